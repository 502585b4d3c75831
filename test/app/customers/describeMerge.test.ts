import {describeMerge} from '../../../src/features/corrections/describeMerge';

const BRAND = {programType: 'stamps', stampsForGift: 8};
const CUSTOMER = {
  name: 'Ana Ruiz',
  mobile: '+34612345678',
  cardNumber: '4812093351',
  email: null,
  birthday: '1990-03-01',
  balance: 5,
};

function listLostDetails(duplicateFields) {
  const duplicate = {...CUSTOMER, ...duplicateFields};
  // The first line is always the duplicate's mobile and card.
  return describeMerge(CUSTOMER, duplicate, BRAND).lost.slice(1);
}

test('stamps that together fill a card are announced as a gift', () => {
  expect(describeMerge(CUSTOMER, CUSTOMER, BRAND).kept).toContain(
    'Both balances, which make 2 stamps and 1 new gift',
  );
});

test('a detail that differs is listed as lost', () => {
  expect(listLostDetails({birthday: '--04-02'})).toEqual([
    'The birthday 2 April',
  ]);
});

test('a detail that only the duplicate has is not lost', () => {
  expect(listLostDetails({email: 'ana@example.com'})).toEqual([]);
});
