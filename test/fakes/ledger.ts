import {randomUUID} from 'node:crypto';
import {
  countEarnedGifts,
  formatAmount,
  listAffordableRewards,
  Refusal,
  toMinorUnits,
} from '@stampwell/domain';
import {sumBy} from 'es-toolkit';
import {formatNow} from './shopState';

export function toCounterCustomer({gifts, brand}, customer) {
  return {
    ...customer,
    gifts: gifts.filter(
      gift => gift.customerId === customer.id && gift.state === 'available',
    ),
    rewards: listAffordableRewards(brand.rewards, customer.balance),
  };
}

/** The bills and stamps that count: neither waiting, declined nor reversed. */
export function listVisitEntries({transactions}) {
  return transactions.filter(
    ({type, status, isReversed}) =>
      ['bill', 'stamp'].includes(type) &&
      ['posted', 'approved'].includes(status) &&
      !isReversed,
  );
}

export function sumAmounts({brand}, entries) {
  const total = sumBy(entries, entry => toMinorUnits(entry.amount ?? '0'));
  return formatAmount(total, brand.currencyDecimals);
}

export function addGift(shop, customer, title, origin) {
  const gift = {
    id: randomUUID(),
    customerId: customer.id,
    title,
    origin,
    state: 'available',
    earnedAt: formatNow(shop),
    expiresOn: null,
    redeemedAt: null,
    redeemedBy: null,
    redeemedByName: null,
  };
  shop.gifts.push(gift);
  return gift;
}

export function applyEntry(customer, entry) {
  if (customer.balance + entry.pointsDelta < 0)
    throw new Refusal('insufficient_balance');
  customer.balance += entry.pointsDelta;
  entry.balanceAfter = customer.balance;
}

export function appendEntry(shop, user, customer, draft) {
  const isStaff = user.role === 'staff';
  const entry = {
    id: randomUUID(),
    customerId: customer.id,
    customerName: customer.name,
    staffId: isStaff ? user.id : null,
    memberId: isStaff ? null : user.id,
    actorName: user.name,
    adjustmentKind: null,
    status: 'posted',
    amount: null,
    pointsPerCurrency: null,
    balanceAfter: null,
    giftTitle: null,
    reason: null,
    reversesId: null,
    refundedAmount: null,
    isReversed: false,
    declineReason: null,
    decidedAt: null,
    decidedByName: null,
    occurredAt: formatNow(shop),
    createdAt: formatNow(shop),
    ...draft,
  };
  if (entry.status === 'posted') applyEntry(customer, entry);
  shop.transactions.push(entry);
  return entry;
}

/** Exchanges each full card of stamps for a gift, and returns the gifts. */
export function exchangeStamps(shop, user, customer) {
  const {giftTitle, stampsForGift} = shop.brand;
  return Array.from(
    {length: countEarnedGifts(shop.brand, customer.balance)},
    () => {
      appendEntry(shop, user, customer, {
        type: 'adjust',
        adjustmentKind: 'gift_earned',
        pointsDelta: -stampsForGift,
        giftTitle,
      });
      return addGift(shop, customer, giftTitle, 'stamps');
    },
  );
}

export function postEntry(shop, user, customer, draft) {
  const transaction = appendEntry(shop, user, customer, draft);
  const earnedGifts = exchangeStamps(shop, user, customer);
  return {
    transaction,
    earnedGifts,
    customer: toCounterCustomer(shop, customer),
  };
}
