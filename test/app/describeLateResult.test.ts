import {describeLateResult} from '../../src/features/counter/summaries/describeLateResult';

const BRAND = {programType: 'points', currencySymbol: '€'};
const BILL = {type: 'bill', amount: '250.00', pointsDelta: 250};

test.each([
  [{alreadyRedeemed: false}, 'success', 'Confirmed – it was saved'],
  [
    {alreadyRedeemed: true, gift: {title: 'Cake'}},
    'warning',
    'Already handed over',
  ],
  [
    {transaction: {...BILL, status: 'posted'}},
    'success',
    'Confirmed – it was saved',
  ],
  [{transaction: {...BILL, status: 'pending'}}, 'warning', 'Sent to a manager'],
  [{result: 'already_arrived'}, 'warning', 'Already arrived'],
  [{result: 'not_valid'}, 'danger', 'Not valid'],
])('the late result %j is reported as %s: %s', (result, tone, title) => {
  expect(describeLateResult(result, BRAND)).toMatchObject({tone, title});
});

test('a late check-in names the guest and the event', () => {
  const checkIn = {
    result: 'checked_in',
    ticket: {guestName: 'Mei Tan'},
    event: {title: 'Tasting'},
  };

  expect(describeLateResult(checkIn, BRAND).message).toBe('Mei Tan · Tasting');
});
