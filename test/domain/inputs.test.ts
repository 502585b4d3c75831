import {
  customerInputSchema,
  normalizeMobile,
  parseBirthday,
  parseInput,
  updateInputSchema,
} from '@stampwell/domain';

test.each([
  ['07400 123456', 'GB', '+447400123456'],
  ['(202) 555-0143', 'US', '+12025550143'],
  ['0034 622 11 22 33', 'ES', '+34622112233'],
  ['+44 (0)7400-123456', 'ES', '+447400123456'],
  ['4915123450001', 'DE', '+4915123450001'],
  ['62812345678', 'ID', '+62812345678'],
  ['393 123 4567', 'IT', '+393931234567'],
  ['91234 56789', 'IN', '+919123456789'],
  ['11 2345-6789', 'AR', '+5491123456789'],
  ['+52 1 55 1234 5678', 'MX', '+525512345678'],
  ['020 7946 0018', 'GB', '+442079460018'],
  ['0176 123', 'DE', undefined],
  ['12345', 'ES', undefined],
])('reads the mobile %j in %s as %s', (text, country, expected) => {
  expect(normalizeMobile(text, country)).toBe(expected);
});

test.each([
  ['1990-03-01', {year: 1990, month: 3, day: 1}],
  ['--02-29', {year: null, month: 2, day: 29}],
  ['1991-02-29', undefined],
  ['--13-01', undefined],
  ['1990-03-01T00:00:00Z', undefined],
])('reads the birthday %s', (text, expected) => {
  expect(parseBirthday(text)).toEqual(expected);
});

describe('customer input', () => {
  test('ignores stray spaces and letter case', () => {
    const input = {
      name: '  Ana \t Ruiz ',
      mobile: '612345678',
      email: ' Ana@Example.COM ',
      birthday: '',
    };
    expect(parseInput(customerInputSchema, input)).toEqual({
      name: 'Ana Ruiz',
      mobile: '612345678',
      email: 'ana@example.com',
      birthday: null,
    });
  });

  test('names every invalid field', () => {
    expect(() => parseInput(customerInputSchema, {name: 'A\0'})).toThrow(
      'The name contains a character that cannot be saved. Enter the mobile number.',
    );
  });
});

describe('update text', () => {
  const familyEmoji = '👨‍👩‍👧‍👦';

  test('needs a visible character', () => {
    expect(() =>
      parseInput(updateInputSchema, {text: ' \u200b ', segment: 'all'}),
    ).toThrow('Enter the message.');
  });

  test('counts an emoji as one character', () => {
    const text = familyEmoji.repeat(120);
    expect(parseInput(updateInputSchema, {text, segment: 'all'}).text).toBe(
      text,
    );
  });

  test('refuses the 121st character', () => {
    const text = familyEmoji.repeat(121);
    expect(() => parseInput(updateInputSchema, {text, segment: 'all'})).toThrow(
      'at most 120 characters',
    );
  });
});
