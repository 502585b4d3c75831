import {
  appendCheckDigit,
  classifyScannedCode,
  isCardNumber,
} from '@stampwell/domain';
import fc from 'fast-check';

test('the check digit detects any single mistyped digit', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{9}$/),
      fc.nat(9),
      fc.integer({min: 1, max: 9}),
      (digits, index, offset) => {
        const mistyped = [...appendCheckDigit(digits)];
        mistyped[index] = String((Number(mistyped[index]) + offset) % 10);
        expect(isCardNumber(mistyped.join(''))).toBe(false);
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['12345 67897', 'card'],
  ['t2345-6789a', 'ticket'],
  ['https://example.com/menu', 'link'],
  ['A-1001', 'other'],
  ['1234567890', 'other'],
])('classifies %j as %s', (text, expected) => {
  expect(classifyScannedCode(text)).toBe(expected);
});
