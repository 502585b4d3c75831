import {Refusal} from '@stampwell/domain';
import {appendEntry, postEntry, toCounterCustomer} from '../ledger';
import {getById} from '../shopState';
import {calculateUndoSecondsLeft} from './counter';
import {declineBill} from './requests';

const REVERSAL = {type: 'adjust', adjustmentKind: 'reversal'};

/** Turns an unused gift back into its stamps. */
function withdrawGift(shop, user, customer) {
  const gift = toCounterCustomer(shop, customer).gifts.at(-1);
  if (!gift) throw new Refusal('already_used');
  gift.state = 'withdrawn';
  appendEntry(shop, user, customer, {
    ...REVERSAL,
    pointsDelta: shop.brand.stampsForGift,
    giftTitle: gift.title,
  });
}

export const correctionHandlers = {
  /** Covers the counter's undo only. */
  reverseTransaction({shop, user, params, body: {reason, amount}}) {
    const entry = getById(shop.transactions, params.id);
    const customer = getById(shop.customers, entry.customerId);
    if (amount || !['bill', 'stamp'].includes(entry.type)) {
      throw new Error('The fake reverses only whole bills and stamps');
    }
    if (entry.isReversed) throw new Refusal('already_reversed');
    const isUndoable =
      entry.staffId === user.id && calculateUndoSecondsLeft(shop, entry) > 0;
    if (user.role === 'staff' && !isUndoable) throw new Refusal('forbidden');

    if (entry.status === 'pending') {
      return {
        transaction: declineBill(shop, entry, reason),
        customer: toCounterCustomer(shop, customer),
        earnedGifts: [],
      };
    }
    if (customer.balance < entry.pointsDelta)
      withdrawGift(shop, user, customer);
    Object.assign(entry, {isReversed: true, refundedAmount: entry.amount});
    return postEntry(shop, user, customer, {
      ...REVERSAL,
      pointsDelta: -entry.pointsDelta,
      amount: entry.amount,
      reversesId: entry.id,
      reason,
    });
  },
};
