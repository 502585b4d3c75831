import {matchCustomer} from '../../../src/features/customers/matchCustomer';

const CUSTOMER = {
  name: 'Søren O’Brien',
  mobile: '+447400123456',
  cardNumber: '4812093351',
};

test.each(['soren', "o'brien SØR", '07400 123456', '3456', '48120 93351'])(
  '"%s" matches the customer',
  searchText => {
    expect(matchCustomer(CUSTOMER, searchText, 'GB')).toBe(true);
  },
);

test.each(['soren ruiz', '7400', '456', '48120'])(
  '"%s" does not match the customer',
  searchText => {
    expect(matchCustomer(CUSTOMER, searchText, 'GB')).toBe(false);
  },
);
