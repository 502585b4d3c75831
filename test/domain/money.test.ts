import {formatAmount, formatMoney, parseAmount} from '@stampwell/domain';
import fc from 'fast-check';

describe('parseAmount', () => {
  test.each([
    ['45.80', 2, 4580],
    ['45.8', 2, 4580],
    [' 45,80 ', 2, 4580],
    ['.5', 2, 50],
    ['45.', 2, 4500],
    ['500', 0, 500],
    ['500.00', 0, 500],
    ['2.855', 3, 2855],
  ])('reads %j with %i decimals as %i', (text, decimals, expected) => {
    expect(parseAmount(text, decimals)).toBe(expected);
  });

  test.each([
    ['1.005', 2, 'at most 2 decimals'],
    ['5.5', 0, 'cannot have decimals'],
    ['0.00', 2, 'above zero'],
    ['-4', 2, 'above zero'],
    ['1e3', 2, 'in digits'],
    ['', 2, 'in digits'],
    ['1,000', 2, 'could mean 1000 or 1.000'],
    ['1.500', 2, 'could mean 1500 or 1.5'],
    ['500.000', 0, 'could mean 500000 or 500'],
    ['100000000', 2, 'under 100,000,000'],
  ])('refuses %j with %i decimals', (text, decimals, expectedMessage) => {
    expect(() => parseAmount(text, decimals)).toThrow(expectedMessage);
  });

  test('inverts formatAmount', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99_999_999}),
        fc.constantFrom(0, 2, 3),
        (minorUnits, decimals) => {
          expect(
            parseAmount(formatAmount(minorUnits, decimals), decimals),
          ).toBe(minorUnits);
        },
      ),
      {seed: 1},
    );
  });
});

test.each([
  ['1284.60', '€', '€1,284.60'],
  ['1234567', '¥', '¥1,234,567'],
  ['2.855', 'BHD', 'BHD\u00a02.855'],
  ['-10.00', '$', '−$10.00'],
])('formatMoney shows %s with %s as %s', (amount, currencySymbol, expected) => {
  expect(formatMoney(amount, {currencySymbol})).toBe(expected);
});
