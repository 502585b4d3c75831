import {applyAmountKey} from '../../src/features/counter/applyAmountKey';

test.each([
  ['4 5 . 8 0', 2, '45.80'],
  ['. 5', 2, '0.5'],
  ['0 0 7', 2, '7'],
  ['1 . 0 0 5', 2, '1.00'],
  ['2 . 8 5 5', 3, '2.855'],
  ['1 . . 2 .', 2, '1.2'],
  ['00 5 00', 0, '500'],
  ['9 9 9 9 9 9 9 9 9', 2, '99999999'],
  ['4 . delete', 2, '4'],
  ['4 delete delete', 2, '0'],
])('the keys "%s" with %i decimals type %s', (keys, decimals, expected) => {
  const text = keys
    .split(' ')
    .reduce((typed, key) => applyAmountKey(typed, key, decimals), '0');

  expect(text).toBe(expected);
});
