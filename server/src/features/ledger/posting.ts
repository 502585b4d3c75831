import {
  type Brand,
  calculateEarning,
  countEarnedGifts,
  formatBalance,
  type Gift,
  type PostingResult,
  Refusal,
} from '@stampwell/domain';
import type {Context} from '../../context';
import {
  type ActionKey,
  buildActionInsert,
  runAction,
} from '../actions/actionKeys';
import type {Actor} from '../auth/actor';
import {invalidateEntryDays} from '../reports/dayTotalsCache';
import {
  type Account,
  getAccount,
  lockAccount,
  toCounterCustomer,
} from './accounts';
import {buildEntry, type Entry, type EntryDraft, toTransaction} from './entry';
import {insertGift} from './gifts';
import {applyEntry, buildEntryInsert} from './postingQueries';

export function toPostingResult(
  brand: Brand,
  entry: Entry,
  account: Account,
  earnedGifts: Gift[] = [],
): PostingResult {
  return {
    transaction: toTransaction(entry, brand),
    customer: toCounterCustomer(account, brand),
    earnedGifts,
  };
}

/** A bill of `amount` minor units. Its points and its rate are fixed now. */
export function draftBill(brand: Brand, amount: number): EntryDraft {
  return {
    type: 'bill',
    pointsDelta: calculateEarning(brand, amount),
    spendDelta: amount,
    purchaseDelta: 1,
    pointsPerCurrency: brand.pointsPerCurrency,
  };
}

function advanceAccount(account: Account, entry: Entry): Account {
  return {
    ...account,
    version: account.version + 1,
    balance: account.balance + entry.pointsDelta,
  };
}

/** An approved bill's row exists already; any other entry is inserted. */
async function applyToLockedAccount(
  tx: Context,
  brand: Brand,
  account: Account,
  entry: Entry,
): Promise<Account> {
  if (account.balance + entry.pointsDelta < 0) {
    throw new Refusal(
      'insufficient_balance',
      `This takes ${formatBalance(-entry.pointsDelta, brand.programType)}, and the card has only ${formatBalance(account.balance, brand.programType)}.`,
    );
  }
  const entryInsert =
    entry.status === 'approved' ? undefined : buildEntryInsert(entry);
  if (!(await applyEntry(tx.db, account, entry, {entryInsert}))) {
    throw new Error(
      `Locked account ${account.customerId} is not at version ${account.version}`,
    );
  }
  await invalidateEntryDays(tx, brand, entry);
  return advanceAccount(account, entry);
}

/** Appends one entry to a locked account, without exchanging stamps for gifts. */
export function appendEntry(
  tx: Context,
  actor: Actor,
  account: Account,
  draft: EntryDraft,
): Promise<Account> {
  return applyToLockedAccount(
    tx,
    actor.brand,
    account,
    buildEntry(actor, account, draft, tx.clock.now()),
  );
}

/** Applies an entry to a locked account, then exchanges each full card of stamps for a gift. */
export async function postEntry(
  tx: Context,
  actor: Actor,
  lockedAccount: Account,
  entry: Entry,
): Promise<PostingResult> {
  const {brand} = actor;
  let account = await applyToLockedAccount(tx, brand, lockedAccount, entry);

  const earnedGifts: Gift[] = [];
  while (countEarnedGifts(brand, account.balance) > 0) {
    const gift = await insertGift(tx, brand, {
      customerId: account.customerId,
      title: brand.giftTitle,
      origin: 'stamps',
    });
    account = await appendEntry(tx, actor, account, {
      type: 'adjust',
      adjustmentKind: 'gift_earned',
      pointsDelta: -brand.stampsForGift,
      giftId: gift.id,
    });
    earnedGifts.push(gift);
  }
  return toPostingResult(
    brand,
    entry,
    {...account, gifts: [...account.gifts, ...earnedGifts]},
    earnedGifts,
  );
}

export function postDraft(
  tx: Context,
  actor: Actor,
  lockedAccount: Account,
  draft: EntryDraft,
): Promise<PostingResult> {
  return postEntry(
    tx,
    actor,
    lockedAccount,
    buildEntry(actor, lockedAccount, draft, tx.clock.now()),
  );
}

/**
 * Posts a bill or stamps from a till. The usual case takes one read and one write, with no
 * explicit transaction. It takes the lock only if a gift is earned or another write came first.
 */
export async function postEarning(
  context: Context,
  actor: Actor,
  customerId: string,
  draft: EntryDraft,
  actionKey?: ActionKey,
): Promise<PostingResult> {
  const {brand} = actor;
  const account = await getAccount(context, brand, customerId);
  const entry = buildEntry(actor, account, draft, context.clock.now());
  const accountAfter = advanceAccount(account, entry);

  if (countEarnedGifts(brand, accountAfter.balance) === 0) {
    const result = toPostingResult(brand, entry, accountAfter);
    const isApplied = await applyEntry(context.db, account, entry, {
      entryInsert: buildEntryInsert(entry),
      actionInsert:
        actionKey && buildActionInsert(actionKey, result, entry.createdAt),
    });
    if (isApplied) return result;
  }

  return runAction(context, actionKey, async tx =>
    postDraft(tx, actor, await lockAccount(tx, brand, customerId), draft),
  );
}
