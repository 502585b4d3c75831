import sql from 'sql-template-tag';
import type {Database} from '../../db/database';
import {PAGE_FETCH_LIMIT} from '../../db/pagination';
import type {Entry} from '../ledger/entry';
import {SELECT_ENTRIES, type StoredEntry} from '../ledger/entryQueries';

export function findPendingPage(
  db: Database,
  brandId: string,
  afterSequence = 0,
) {
  return db.query<StoredEntry>(sql`
    ${SELECT_ENTRIES}
    WHERE t.brand_id = ${brandId} AND t.status = 'pending' AND t.sequence > ${afterSequence}
    ORDER BY t.sequence LIMIT ${PAGE_FETCH_LIMIT}`);
}

export function findCustomerPendingBills(db: Database, customerId: string) {
  return db.query<Entry>(
    sql`${SELECT_ENTRIES} WHERE t.customer_id = ${customerId} AND t.status = 'pending'`,
  );
}

export async function countPendingBills(
  db: Database,
  brandId: string,
): Promise<number> {
  const {count} = await db.queryOne<{count: number}>(sql`
    SELECT count(*) FROM transactions WHERE brand_id = ${brandId} AND status = 'pending'`);
  return count;
}

export async function saveDecision(
  db: Database,
  bill: Entry,
  memberId: string | undefined,
): Promise<void> {
  await db.query(sql`
    UPDATE transactions SET status = ${bill.status}, balance_after = ${bill.balanceAfter},
      decided_at = ${bill.decidedAt}, decided_by = ${memberId}, decline_reason = ${bill.declineReason}
    WHERE id = ${bill.id}`);
}
