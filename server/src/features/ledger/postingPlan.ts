import {
  type Brand,
  countEarnedGifts,
  formatBalance,
  type Gift,
  type PostingResult,
  Refusal,
} from '@stampwell/domain';
import type {ActionRecord} from '../actions/actionKeys';
import type {Actor} from '../auth/actor';
import {type Account, toCounterCustomer} from './accounts';
import {buildEntry, type Entry, toTransaction} from './entry';
import {buildGift} from './gifts';

/** Everything that one entry changes, worked out before anything is written. */
export interface Posting {
  entry: Entry;
  accountBefore: Account;
  accountAfter: Account;
  newEntries: Entry[];
  newGifts: Gift[];
  /** An idempotency key to save with the posting. */
  action?: ActionRecord;
}

function isAvailable(gift: Gift): boolean {
  return gift.state === 'available';
}

/** Plans `entry` alone. `newGifts` are the gifts that the entry itself creates. */
export function planEntry(
  {programType}: Brand,
  account: Account,
  entry: Entry,
  newGifts: Gift[] = [],
): Posting {
  const balance = entry.balanceAfter ?? account.balance;
  if (balance < 0) {
    throw new Refusal(
      'insufficient_balance',
      `This takes ${formatBalance(-entry.pointsDelta, programType)}, and the card has only ${formatBalance(account.balance, programType)}.`,
    );
  }
  return {
    entry,
    accountBefore: account,
    accountAfter: {
      ...account,
      version:
        entry.status === 'pending' ? account.version : account.version + 1,
      balance,
      gifts: [...account.gifts, ...newGifts.filter(isAvailable)],
    },
    // An approved bill was inserted while it was pending.
    newEntries: entry.status === 'approved' ? [] : [entry],
    newGifts,
  };
}

/** Adds a gift, and the entry that pays for it, for each full card of stamps. */
export function planGiftExchanges(
  actor: Actor,
  posting: Posting,
  now: Date,
): Posting {
  const {brand} = actor;
  const account = posting.accountAfter;
  if (
    posting.entry.status === 'pending' ||
    countEarnedGifts(brand, account.balance) === 0
  )
    return posting;

  const gift = buildGift(
    brand,
    {customerId: account.customerId, title: brand.giftTitle, origin: 'stamps'},
    now,
  );
  const exchange = buildEntry(
    actor,
    account,
    {
      type: 'adjust',
      adjustmentKind: 'gift_earned',
      pointsDelta: -brand.stampsForGift,
      giftId: gift.id,
    },
    now,
  );
  const extendedPosting = {
    ...posting,
    accountAfter: planEntry(brand, account, exchange, [gift]).accountAfter,
    newEntries: [...posting.newEntries, exchange],
    newGifts: [...posting.newGifts, gift],
  };
  return planGiftExchanges(actor, extendedPosting, now);
}

export function toPostingResult(
  {
    entry,
    accountAfter,
    newGifts,
  }: Pick<Posting, 'entry' | 'accountAfter' | 'newGifts'>,
  brand: Brand,
): PostingResult {
  return {
    transaction: toTransaction(entry, brand),
    customer: toCounterCustomer(accountAfter, brand),
    earnedGifts: newGifts.filter(isAvailable),
  };
}
