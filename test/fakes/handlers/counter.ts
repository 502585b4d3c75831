import {
  calculateEarning,
  formatAmount,
  parseAmount,
  Refusal,
  requiresApproval,
  UNDO_WINDOW_SECONDS,
} from '@stampwell/domain';
import {differenceInSeconds} from 'date-fns';
import {addGift, postEntry, toCounterCustomer} from '../ledger';
import {formatNow, getById, WEBSITE_URL} from '../shopState';
import {hasNumberOrMobile} from './customers';

const RECENT_ENTRY_COUNT = 20;

export function calculateUndoSecondsLeft({clock}, entry) {
  if (entry.type === 'redeem' || entry.isReversed || entry.decidedAt) return 0;
  return Math.max(
    0,
    UNDO_WINDOW_SECONDS - differenceInSeconds(clock.now(), entry.createdAt),
  );
}

function markRedeemed(shop, user, gift) {
  Object.assign(gift, {
    state: 'redeemed',
    redeemedAt: formatNow(shop),
    redeemedBy: user.id,
    redeemedByName: user.name,
  });
}

export const counterHandlers = {
  lookUpCard({shop, params}) {
    const customer = shop.customers.find(candidate =>
      hasNumberOrMobile(shop, candidate, params.numberOrMobile),
    );
    if (!customer) throw new Refusal('not_found');
    return toCounterCustomer(shop, customer);
  },

  recordBill({shop, user, body}) {
    const {brand} = shop;
    const amount = parseAmount(body.amount, brand.currencyDecimals);
    return postEntry(shop, user, getById(shop.customers, body.customerId), {
      type: 'bill',
      status: requiresApproval(brand, amount) ? 'pending' : 'posted',
      amount: formatAmount(amount, brand.currencyDecimals),
      pointsDelta: calculateEarning(brand, amount),
      pointsPerCurrency: brand.pointsPerCurrency,
    });
  },

  addStamps({shop, user, body: {customerId, count}}) {
    const {programType, stampsForGift} = shop.brand;
    if (programType !== 'stamps') throw new Refusal('wrong_program');
    if (count > stampsForGift) {
      throw Refusal.forField(
        'count',
        `Add at most ${stampsForGift} stamps at a time.`,
      );
    }
    const customer = getById(shop.customers, customerId);
    return postEntry(shop, user, customer, {type: 'stamp', pointsDelta: count});
  },

  redeemGift({shop, user, params}) {
    const gift = getById(shop.gifts, params.id);
    const customer = getById(shop.customers, gift.customerId);
    const alreadyRedeemed = gift.state === 'redeemed';
    if (gift.state === 'withdrawn') throw new Refusal('gift_unavailable');
    if (!alreadyRedeemed) {
      markRedeemed(shop, user, gift);
      postEntry(shop, user, customer, {
        type: 'redeem',
        pointsDelta: 0,
        giftTitle: gift.title,
      });
    }
    return {gift, alreadyRedeemed, customer: toCounterCustomer(shop, customer)};
  },

  redeemReward({shop, user, params, body}) {
    const {title, cost} = getById(shop.brand.rewards, params.id);
    const customer = getById(shop.customers, body.customerId);
    const result = postEntry(shop, user, customer, {
      type: 'redeem',
      pointsDelta: -cost,
      giftTitle: title,
    });
    markRedeemed(shop, user, addGift(shop, customer, title, 'reward'));
    return result;
  },

  listRecentEntries({shop, user}) {
    const items = shop.transactions
      .filter(
        ({type, staffId, memberId}) =>
          type !== 'adjust' && (staffId ?? memberId) === user.id,
      )
      .slice(-RECENT_ENTRY_COUNT)
      .reverse()
      .map(entry => ({
        ...entry,
        undoSecondsLeft: calculateUndoSecondsLeft(shop, entry),
      }));
    return {items, nextCursor: null};
  },

  createCardHandoff: ({shop, params}) => ({
    url: `${WEBSITE_URL}/open/${getById(shop.customers, params.id).id}`,
    expiresInSeconds: 300,
  }),
};
