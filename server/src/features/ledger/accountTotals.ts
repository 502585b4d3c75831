import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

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
        AND (SELECT id FROM transactions WHERE reverses_id = t.id AND completes_reversal) IS NULL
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
