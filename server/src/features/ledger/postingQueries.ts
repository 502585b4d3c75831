import sql, {empty, type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import type {Account} from './accounts';
import {type Entry, isVisit} from './entry';

/** An INSERT … SELECT without a FROM clause, so that a caller can make it conditional. */
export function buildEntryInsert(entry: Entry): Sql {
  return sql`
    INSERT INTO transactions (
      id, brand_id, customer_id, staff_id, member_id, type, adjustment_kind, status,
      points_delta, spend_delta, purchase_delta, balance_after, points_per_currency,
      gift_id, reverses_id, completes_reversal, reason, occurred_at, day, created_at)
    SELECT ${entry.id}, ${entry.brandId}, ${entry.customerId}, ${entry.staffId}, ${entry.memberId},
      ${entry.type}, ${entry.adjustmentKind}, ${entry.status},
      ${entry.pointsDelta}, ${entry.spendDelta}, ${entry.purchaseDelta}, ${entry.balanceAfter},
      ${entry.pointsPerCurrency}, ${entry.giftId}, ${entry.reversesId}, ${entry.completesReversal},
      ${entry.reason}, ${entry.occurredAt}, ${entry.day}, ${entry.createdAt}`;
}

interface DependentInserts {
  entryInsert?: Sql;
  actionInsert?: Sql;
}

/**
 * Applies an entry to the account's totals and visits, and runs the dependent inserts, all in
 * one statement. Writes nothing and returns false if the account is no longer at its `version`.
 */
export async function applyEntry(
  db: Database,
  account: Account,
  entry: Entry,
  {entryInsert, actionInsert}: DependentInserts,
): Promise<boolean> {
  const visitedAt = isVisit(entry) ? entry.occurredAt : null;
  const isReturning = account.joinedOn === null || account.joinedOn < entry.day;
  const statement = sql`
    WITH visit AS (
      SELECT * FROM (VALUES (${visitedAt}::timestamptz, ${entry.day}::date)) AS input(at, day)
      WHERE at IS NOT NULL
    ), account AS (
      UPDATE accounts a SET
        version = version + 1,
        balance = balance + ${entry.pointsDelta},
        total_spend = total_spend + ${entry.spendDelta},
        last_visit_at = greatest(last_visit_at, (SELECT at FROM visit)),
        visit_count = visit_count + (
          SELECT count(*) FROM visit WHERE NOT EXISTS (
            SELECT FROM visits WHERE customer_id = a.customer_id AND day = ${entry.day}))
      WHERE customer_id = ${account.customerId} AND version = ${account.version}
      RETURNING customer_id, brand_id
    ), saved_visit AS (
      INSERT INTO visits (customer_id, brand_id, day, first_at, is_returning)
      SELECT customer_id, brand_id, day, at, ${isReturning} FROM account, visit
      ON CONFLICT (customer_id, day) DO UPDATE SET first_at = excluded.first_at
        WHERE excluded.first_at < visits.first_at
    )
    ${entryInsert ? sql`, saved_entry AS (${entryInsert} FROM account)` : empty}
    ${actionInsert ? sql`, saved_action AS (${actionInsert} FROM account)` : empty}
    SELECT FROM account`;

  const name = `apply-entry${entryInsert ? '+entry' : ''}${actionInsert ? '+action' : ''}`;
  const updatedRows = await db.query(statement, {name});
  return updatedRows.length === 1;
}

/** Recomputes a customer's visits from their entries, after a reversal or a merge. */
export async function recountVisits(
  db: Database,
  customerId: string,
): Promise<void> {
  await db.query(sql`
    WITH counted AS (
      SELECT t.customer_id, t.brand_id, t.day,
        min(t.occurred_at) AS first_at, max(t.occurred_at) AS last_at,
        bool_or(c.is_imported OR c.joined_on < t.day) AS is_returning
      FROM transactions t JOIN customers c ON c.id = t.customer_id
      WHERE t.customer_id = ${customerId}
        AND t.type IN ('bill', 'stamp') AND t.status IN ('posted', 'approved')
        AND NOT EXISTS (SELECT FROM transactions WHERE reverses_id = t.id AND completes_reversal)
      GROUP BY t.customer_id, t.brand_id, t.day
    ), deleted AS (
      DELETE FROM visits WHERE customer_id = ${customerId} AND day NOT IN (SELECT day FROM counted)
    ), saved AS (
      INSERT INTO visits (customer_id, brand_id, day, first_at, is_returning)
      SELECT customer_id, brand_id, day, first_at, is_returning FROM counted
      ON CONFLICT (customer_id, day) DO UPDATE
        SET first_at = excluded.first_at, is_returning = excluded.is_returning
        WHERE (visits.first_at, visits.is_returning) <> (excluded.first_at, excluded.is_returning)
    )
    UPDATE accounts SET
      visit_count = imported_visit_count + (SELECT count(*) FROM counted),
      last_visit_at = greatest(imported_last_visit_at, (SELECT max(last_at) FROM counted))
    WHERE customer_id = ${customerId}`);
}

/** Moves every entry, gift and total of one locked account to another. */
export async function transferAccount(
  db: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await db.query(
    sql`UPDATE transactions SET customer_id = ${targetId} WHERE customer_id = ${sourceId}`,
  );
  await db.query(
    sql`UPDATE gifts SET customer_id = ${targetId} WHERE customer_id = ${sourceId}`,
  );
  await db.query(sql`
    UPDATE accounts target SET
      balance = target.balance + source.balance,
      total_spend = target.total_spend + source.total_spend,
      imported_visit_count = target.imported_visit_count + source.imported_visit_count,
      imported_last_visit_at = greatest(target.imported_last_visit_at, source.imported_last_visit_at)
    FROM accounts source
    WHERE target.customer_id = ${targetId} AND source.customer_id = ${sourceId}`);
  await db.query(sql`
    UPDATE accounts
    SET balance = 0, total_spend = 0, imported_visit_count = 0, imported_last_visit_at = NULL
    WHERE customer_id = ${sourceId}`);
  await recountVisits(db, sourceId);
  await recountVisits(db, targetId);
}
