import {render, screen} from '@testing-library/react-native';
import {BalanceCard} from '../../src/components/common/BalanceCard';
import {TransactionRow} from '../../src/components/common/TransactionRow';
import {SessionContext} from '../../src/store/context';

const BRAND = {currencySymbol: '€', programType: 'stamps', stampsForGift: 8};
const INSTANT = '2020-01-07T09:14:00+01:00';
const BILL = {
  type: 'bill',
  status: 'posted',
  amount: '45.80',
  pointsDelta: 45,
  actorName: 'Sam',
  occurredAt: INSTANT,
  createdAt: INSTANT,
};
const ADJUSTMENT = {type: 'adjust', amount: null};

function renderInBrand(element) {
  render(<SessionContext value={{brand: BRAND}}>{element}</SessionContext>);
}

test.each([
  ['Bill €45.80', {}],
  ['7 January 2020 09:14 · Sam', {}],
  ['+45', {}],
  ['Waiting', {status: 'pending'}],
  ['Approved by Maya', {status: 'approved', decidedByName: 'Maya'}],
  [
    'Declined by Maya: No receipt',
    {status: 'declined', decidedByName: 'Maya', declineReason: 'No receipt'},
  ],
  ['€10.00 refunded', {refundedAmount: '10.00'}],
  ['Reversed', {refundedAmount: '45.80', isReversed: true}],
  [
    'For 3 January 2020 · Outage',
    {occurredAt: '2020-01-03T12:00:00+01:00', reason: 'Outage'},
  ],
  ['2 stamps', {type: 'stamp', amount: null, pointsDelta: 2}],
  [
    'Flat white handed over',
    {type: 'redeem', amount: null, giftTitle: 'Flat white'},
  ],
  ['−100', {type: 'redeem', amount: null, pointsDelta: -100}],
  [
    'Reversal: €10.00',
    {...ADJUSTMENT, adjustmentKind: 'reversal', amount: '10.00'},
  ],
  [
    'Gift earned: Free coffee',
    {...ADJUSTMENT, adjustmentKind: 'gift_earned', giftTitle: 'Free coffee'},
  ],
  ['Balance adjusted', {...ADJUSTMENT, adjustmentKind: 'manual'}],
])('a history row says "%s"', (expectedText, fields) => {
  renderInBrand(<TransactionRow transaction={{...BILL, ...fields}} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['pending', 'declined'])('a %s bill shows no points', status => {
  renderInBrand(<TransactionRow transaction={{...BILL, status}} />);

  expect(screen.queryByText('+45')).toBeNull();
});

test('a balance above a lowered stampsForGift promises the gift', () => {
  renderInBrand(<BalanceCard balance={9} />);

  expect(screen.getByText('Gift with the next stamp')).toBeOnTheScreen();
});
