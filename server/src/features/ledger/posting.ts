import {
  type Brand,
  calculateEarning,
  type Gift,
  type PostingResult,
} from '@stampwell/domain';
import type {Context} from '../../context';
import {
  type ActionKey,
  buildActionRecord,
  runAction,
} from '../actions/actionKeys';
import type {Actor} from '../auth/actor';
import {invalidateEntryDays} from '../reports/dayTotalsCache';
import {type Account, getAccount, lockAccount} from './accounts';
import {type BillDraft, buildEntry, type Entry, type EntryDraft} from './entry';
import {
  planEntry,
  planGiftExchanges,
  type Posting,
  toPostingResult,
} from './postingPlan';
import {savePostings} from './savePostings';

/** A bill of `amount` minor units. Its points and its rate are fixed now. */
export function draftBill(brand: Brand, amount: number): BillDraft {
  return {
    type: 'bill',
    pointsDelta: calculateEarning(brand, amount),
    spendDelta: amount,
    purchaseDelta: 1,
    pointsPerCurrency: brand.pointsPerCurrency,
  };
}

async function saveLockedPosting(
  tx: Context,
  brand: Brand,
  posting: Posting,
): Promise<void> {
  if (!(await tx.db.runBatched(savePostings, posting))) {
    const {customerId, version} = posting.accountBefore;
    throw new Error(
      `Account ${customerId} is not locked at version ${version}`,
    );
  }
  await invalidateEntryDays(tx, brand, posting.entry);
}

/** Appends one entry to a locked account, without exchanging stamps for gifts. */
export async function appendEntry(
  tx: Context,
  actor: Actor,
  lockedAccount: Account,
  draft: EntryDraft,
): Promise<Account> {
  const entry = buildEntry(actor, lockedAccount, draft, tx.clock.now());
  const posting = planEntry(actor.brand, lockedAccount, entry);
  await saveLockedPosting(tx, actor.brand, posting);
  return posting.accountAfter;
}

/** Applies an entry to a locked account, and exchanges each full card of stamps for a gift. */
export async function postEntry(
  tx: Context,
  actor: Actor,
  lockedAccount: Account,
  entry: Entry,
  newGifts?: Gift[],
): Promise<PostingResult> {
  const posting = planGiftExchanges(
    actor,
    planEntry(actor.brand, lockedAccount, entry, newGifts),
    tx.clock.now(),
  );
  await saveLockedPosting(tx, actor.brand, posting);
  return toPostingResult(posting, actor.brand);
}

export function postDraft(
  tx: Context,
  actor: Actor,
  lockedAccount: Account,
  draft: EntryDraft,
  newGifts?: Gift[],
): Promise<PostingResult> {
  const entry = buildEntry(actor, lockedAccount, draft, tx.clock.now());
  return postEntry(tx, actor, lockedAccount, entry, newGifts);
}

/**
 * Posts a bill or stamps from a till: one read and one write, both shared with concurrent
 * requests. It opens a transaction and takes the lock only if another write came first.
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
  const now = context.clock.now();
  const entry = buildEntry(actor, account, draft, now);
  const posting = planGiftExchanges(
    actor,
    planEntry(brand, account, entry),
    now,
  );
  const result = toPostingResult(posting, brand);

  const action = actionKey && buildActionRecord(actionKey, result, now);
  if (await context.db.runBatched(savePostings, {...posting, action}))
    return result;

  return runAction(context, actionKey, async tx =>
    postDraft(tx, actor, await lockAccount(tx, brand, customerId), draft),
  );
}
