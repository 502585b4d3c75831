import {
  describeCountChange,
  describeMoneyChange,
} from '../../src/features/today/describeChange';

const EURO = {currencySymbol: '€', currencyDecimals: 2};

test.each([
  [1143, 134, '1,009 above last Thu', true],
  [11, 13, '2 below last Thu', false],
  [4, 4, 'Same as last Thu', false],
  [4, 0, 'Up from 0 last Thu', true],
  [0, 0, 'None yet today', false],
])(
  'a count of %i against %i is "%s"',
  (current, previous, text, isIncrease) => {
    expect(describeCountChange(current, previous, 'Thu')).toEqual({
      text,
      isIncrease,
    });
  },
);

test.each([
  ['112.00', '100.00', '12% above last Thu'],
  ['75.00', '100.00', '25% below last Thu'],
  ['100.40', '100.00', '€0.40 above last Thu'],
  ['900.00', '2.00', '€898.00 above last Thu'],
  ['0.00', '45.80', '€45.80 below last Thu'],
  ['45.80', '0.00', 'Up from 0 last Thu'],
])('a spend of %s against %s is "%s"', (current, previous, expected) => {
  expect(describeMoneyChange(current, previous, 'Thu', EURO).text).toBe(
    expected,
  );
});
