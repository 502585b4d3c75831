import {type Brand, type Page, type Transaction} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import type {JsonRow} from '../../db/lookup';
import {buildPage} from '../../db/pagination';
import {readWithAccountLock} from './accounts';
import {type Entry, toTransaction} from './entry';

export interface StoredEntry extends Entry {
  sequence: number;
}

/** Selects `StoredEntry` rows from `transactions t`. Append WHERE, ORDER BY and LIMIT. */
export const SELECT_ENTRIES: Sql = sql`
  SELECT t.id, t.sequence, t.brand_id AS "brandId", t.customer_id AS "customerId",
    t.staff_id AS "staffId", t.member_id AS "memberId", t.type,
    t.adjustment_kind AS "adjustmentKind", t.status, t.points_delta AS "pointsDelta",
    t.spend_delta AS "spendDelta", t.purchase_delta AS "purchaseDelta",
    t.balance_after AS "balanceAfter", trim_scale(t.points_per_currency)::text AS "pointsPerCurrency",
    t.gift_id AS "giftId", t.reverses_id AS "reversesId",
    t.completes_reversal AS "completesReversal", t.reason, t.occurred_at AS "occurredAt", t.day,
    t.created_at AS "createdAt", t.decided_at AS "decidedAt", t.decline_reason AS "declineReason",
    (SELECT name FROM customers WHERE id = t.customer_id) AS "customerName",
    coalesce(
      (SELECT name FROM staff_logins WHERE id = t.staff_id),
      (SELECT email FROM members WHERE id = t.member_id)
    ) AS "actorName",
    (SELECT email FROM members WHERE id = t.decided_by) AS "decidedByName",
    (SELECT title FROM gifts WHERE id = t.gift_id) AS "giftTitle",
    reversals.*
  FROM transactions t, LATERAL (
    SELECT coalesce(-sum(spend_delta), 0)::bigint AS "refundedAmount",
      coalesce(bool_or(completes_reversal), false) AS "isReversed"
    FROM transactions WHERE reverses_id = t.id
  ) reversals`;

export function findEntry(db: Database, brandId: string, id: string) {
  return db.queryFirst<StoredEntry>(
    sql`${SELECT_ENTRIES} WHERE t.id = ${id} AND t.brand_id = ${brandId}`,
    {name: 'find-entry'},
  );
}

export function lockEntry(
  tx: Context,
  brand: Brand,
  id: string,
): Promise<Entry> {
  return readWithAccountLock(tx, brand, () => findEntry(tx.db, brand.id, id));
}

export function buildEntryPage(
  entries: (StoredEntry | JsonRow<StoredEntry>)[],
  brand: Brand,
): Page<Transaction> {
  return buildPage(
    entries,
    entry => toTransaction(entry, brand),
    entry => entry.sequence,
  );
}
