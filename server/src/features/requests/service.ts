import {
  type Brand,
  formatAmount,
  type PostingResult,
  Refusal,
  type Transaction,
  type Verdict,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {decodeCursor, sequenceCursorSchema} from '../../db/pagination';
import {publishNotification} from '../../live/liveServer';
import {enqueueRequestAlerts} from '../../push/requestAlertJob';
import type {Actor} from '../auth/actor';
import {getAccount, lockAccount} from '../ledger/accounts';
import {type Entry, type BillDraft, toTransaction} from '../ledger/entry';
import {buildEntryPage, lockEntry} from '../ledger/entryQueries';
import {postDraft, postEntry} from '../ledger/posting';
import {countPendingBills, findPendingPage, saveDecision} from './queries';

/** Records a bill that has no effect until a manager approves it. */
export async function createRequest(
  tx: Context,
  actor: Actor,
  customerId: string,
  draft: BillDraft,
): Promise<PostingResult> {
  const {brand} = actor;
  const account = await lockAccount(tx, brand, customerId);
  const result = await postDraft(tx, actor, account, {
    ...draft,
    status: 'pending',
  });
  await enqueueRequestAlerts(tx, brand.id, result.transaction.id);

  publishNotification(tx, brand.id, 'manager', {
    type: 'request_created',
    pendingCount: await countPendingBills(tx.db, brand.id),
    customerName: account.name,
    amount: formatAmount(draft.spendDelta, brand.currencyDecimals),
  });
  return result;
}

export async function listRequests(
  {db}: Context,
  brand: Brand,
  cursor?: string,
) {
  const bills = await findPendingPage(
    db,
    brand.id,
    decodeCursor(cursor, sequenceCursorSchema),
  );
  return {
    ...buildEntryPage(bills, brand),
    total: await countPendingBills(db, brand.id),
  };
}

async function recordDecision(
  tx: Context,
  bill: Entry,
  manager: Actor | undefined,
): Promise<Entry> {
  const decidedBill = {
    ...bill,
    decidedAt: tx.clock.now(),
    decidedByName: manager?.name ?? null,
  };
  await saveDecision(tx.db, decidedBill, manager?.id);
  publishNotification(tx, bill.brandId, 'manager', {
    type: 'request_decided',
    pendingCount: await countPendingBills(tx.db, bill.brandId),
  });
  return decidedBill;
}

/** Declines a locked pending bill. There is no manager when staff undo it or the customer leaves. */
export function declineBill(
  tx: Context,
  bill: Entry,
  declineReason: string | null,
  manager?: Actor,
): Promise<Entry> {
  return recordDecision(
    tx,
    {...bill, status: 'declined', declineReason},
    manager,
  );
}

export function decideRequest(
  context: Context,
  manager: Actor,
  id: string,
  verdict: Verdict,
): Promise<Transaction> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    const bill = await lockEntry(tx, brand, id);
    if (bill.status !== 'pending') throw new Refusal('already_decided');

    if (verdict.decision === 'decline') {
      return toTransaction(
        await declineBill(tx, bill, verdict.reason ?? null, manager),
        brand,
      );
    }
    const account = await getAccount(tx, brand, bill.customerId);
    const balanceAfter = account.balance + bill.pointsDelta;
    const approvedBill = await recordDecision(
      tx,
      {...bill, status: 'approved', balanceAfter},
      manager,
    );
    const {transaction} = await postEntry(tx, manager, account, approvedBill);
    return transaction;
  });
}
