import {
  applyBillRate,
  type Brand,
  formatBalance,
  isReversibleKind,
  parseAmount,
  type PostingResult,
  Refusal,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import type {Actor} from '../auth/actor';
import {calculateUndoSecondsLeft} from '../counter/recentEntries';
import {type Account, getAccount, lockAccountRows} from '../ledger/accounts';
import {type Entry, type EntryDraft, isVisit} from '../ledger/entry';
import {findEntry, lockEntry} from '../ledger/entryQueries';
import {draftBill, postDraft} from '../ledger/posting';
import {toPostingResult} from '../ledger/postingPlan';
import {recountVisits} from '../ledger/accountTotals';
import {declineBill} from '../requests/service';
import {
  restoreRedeemedGift,
  withdrawEarnedGifts,
  withdrawGivenGift,
} from './giftReversal';
import {
  draftRefund,
  draftReversal,
  getUnrefundedAmount,
} from './reversalDrafts';

interface ReversalInput {
  reason: string;
  /** Refunds only this part of a bill. */
  amount?: string;
}

function assertReversible(
  actor: Actor,
  entry: Entry,
  {amount}: ReversalInput,
  now: Date,
): void {
  const isStaff = actor.role === 'staff';
  const isPartial = amount !== undefined;
  if (isStaff && (entry.staffId !== actor.id || isPartial))
    throw new Refusal('forbidden', 'Only a manager can correct this entry.');
  if (!isReversibleKind(entry)) throw new Refusal('not_reversible');
  if (entry.status === 'declined')
    throw new Refusal(
      'not_reversible',
      'This bill was declined, so it never counted.',
    );
  if (entry.isReversed) throw new Refusal('already_reversed');
  if (isStaff && calculateUndoSecondsLeft(entry, now) === 0) {
    throw new Refusal(
      'forbidden',
      'This can no longer be undone here. Ask a manager to reverse it.',
    );
  }
  if (isPartial && (entry.type !== 'bill' || entry.status === 'pending')) {
    throw Refusal.forField(
      'amount',
      'Only a posted or approved bill can be refunded in part.',
    );
  }
}

function assertBalanceCovers(
  {programType}: Brand,
  {balance}: Account,
  {pointsDelta}: EntryDraft,
): void {
  const shortfall = -pointsDelta - balance;
  if (shortfall <= 0) return;
  throw new Refusal(
    'already_used',
    `This would take back ${formatBalance(-pointsDelta, programType)}, but the customer has used ${formatBalance(shortfall, programType)} of that since. A manager can reverse the hand-over or adjust the balance first.`,
  );
}

export function reverseTransaction(
  context: Context,
  actor: Actor,
  id: string,
  input: ReversalInput,
): Promise<PostingResult> {
  const {brand} = actor;
  const {reason, amount} = input;
  return runInTransaction(context, async tx => {
    const original = await lockEntry(tx, brand, id);
    assertReversible(actor, original, input, tx.clock.now());
    const accountBefore = await getAccount(tx, brand, original.customerId);

    if (original.status === 'pending') {
      const manager = actor.role === 'staff' ? undefined : actor;
      const entry = await declineBill(tx, original, reason, manager);
      return toPostingResult(
        {entry, accountAfter: accountBefore, newGifts: []},
        brand,
      );
    }

    const refund =
      amount === undefined
        ? undefined
        : parseAmount(amount, brand.currencyDecimals);
    const reversal =
      original.type === 'bill'
        ? draftRefund(brand, original, reason, refund)
        : draftReversal(original, reason);
    if (original.type === 'redeem')
      await restoreRedeemedGift(tx, brand, original);
    else if (original.adjustmentKind === 'gift_given')
      await withdrawGivenGift(tx, brand, original);
    else
      await withdrawEarnedGifts(
        tx,
        actor,
        accountBefore,
        -reversal.pointsDelta,
        reason,
      );

    const account = await getAccount(tx, brand, original.customerId);
    assertBalanceCovers(brand, account, reversal);
    const result = await postDraft(tx, actor, account, reversal);
    if (isVisit(original) && reversal.completesReversal)
      await recountVisits(tx.db, original.customerId);
    return result;
  });
}

/** Reverses what is left of a bill, and records it for another customer at the same time and rate. */
export function moveBill(
  context: Context,
  manager: Actor,
  id: string,
  {customerId, reason}: {customerId: string; reason: string},
): Promise<PostingResult> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    const unlockedBill = await findEntry(tx.db, brand.id, id);
    if (!unlockedBill) throw new Refusal('not_found');
    await lockAccountRows(tx.db, brand.id, [
      unlockedBill.customerId,
      customerId,
    ]);

    const bill = await lockEntry(tx, brand, id);
    const target = await getAccount(tx, brand, customerId);
    if (bill.type !== 'bill')
      throw new Refusal('not_reversible', 'Only a bill can be moved.');
    if (bill.status === 'pending')
      throw new Refusal(
        'not_reversible',
        'This bill is still waiting. Approve it first, then move it.',
      );
    if (bill.customerId === customerId)
      throw Refusal.forField(
        'customerId',
        'The bill already belongs to this customer.',
      );

    await reverseTransaction(tx, manager, id, {reason});
    const movedBill = draftBill(
      applyBillRate(brand, bill),
      getUnrefundedAmount(bill),
    );
    return postDraft(tx, manager, target, {
      ...movedBill,
      reason,
      occurredAt: bill.occurredAt,
      day: bill.day,
    });
  });
}
