import {
  calculateEarning,
  countEarnedGifts,
  parseAmount,
  requiresApproval,
} from '@stampwell/domain';

test.each([
  ['19.99', '100', 2, 1999],
  ['90', '0.7', 2, 63],
  ['100', '1.15', 2, 115],
  ['45.80', '1', 2, 45],
  ['500', '0.01', 0, 5],
  ['2.855', '10', 3, 28],
  ['99999999.999', '999.9999', 3, 99_999_989_999],
])(
  'a bill of %s at rate %s earns exact points',
  (amount, pointsPerCurrency, currencyDecimals, expected) => {
    const brand = {programType: 'points', pointsPerCurrency, currencyDecimals};
    expect(calculateEarning(brand, parseAmount(amount, currencyDecimals))).toBe(
      expected,
    );
  },
);

test('a bill of any size earns one stamp', () => {
  expect(calculateEarning({programType: 'stamps'}, 4580)).toBe(1);
});

test('approval starts at the threshold', () => {
  const brand = {bigBillThreshold: '200.00'};
  expect(requiresApproval(brand, 19_999)).toBe(false);
  expect(requiresApproval(brand, 20_000)).toBe(true);
});

test('points never convert to gifts', () => {
  expect(countEarnedGifts({programType: 'points', stampsForGift: 8}, 500)).toBe(
    0,
  );
});
