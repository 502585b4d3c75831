import {uniqBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Database} from '../../db/database';
import {buildActionInsert} from '../actions/actionKeys';
import {isVisit} from './entry';
import type {Posting} from './postingPlan';

function toRecord({
  entry,
  accountBefore,
  accountAfter,
  newEntries,
  newGifts,
  action,
}: Posting) {
  const hasEffect = entry.status !== 'pending';
  return {
    customer_id: entry.customerId,
    brand_id: entry.brandId,
    version_before: accountBefore.version,
    version_after: accountAfter.version,
    balance: accountAfter.balance,
    spend_delta: hasEffect ? entry.spendDelta : 0,
    visited_at: hasEffect && isVisit(entry) ? entry.occurredAt : null,
    day: entry.day,
    is_returning:
      accountBefore.joinedOn === null || accountBefore.joinedOn < entry.day,
    entries: newEntries,
    gifts: newGifts,
    action,
  };
}

/**
 * Saves postings in one statement, each of them whole or not at all, and returns which were saved.
 * It never waits for an account: it skips a posting whose account has changed or is locked by
 * another transaction, whose idempotency key is taken, or whose customer is earlier in the list.
 */
export async function savePostings(
  db: Database,
  postings: readonly Posting[],
): Promise<boolean[]> {
  const candidates = uniqBy(postings, posting => posting.entry.customerId);
  const statement = sql`
    WITH locked AS (
      SELECT posting.*
      FROM json_to_recordset(${JSON.stringify(candidates.map(toRecord))}) AS posting(
          customer_id uuid, brand_id uuid, version_before integer, version_after integer,
          balance bigint, spend_delta bigint, visited_at timestamptz, day date,
          is_returning boolean, entries json, gifts json, action json),
        LATERAL (
          SELECT FROM accounts WHERE customer_id = posting.customer_id AND version = version_before
          FOR NO KEY UPDATE SKIP LOCKED
        ) account
    ), saved_actions AS (
      ${buildActionInsert(sql`SELECT action FROM locked WHERE action IS NOT NULL`)}
      ON CONFLICT DO NOTHING
      RETURNING subject_id
    ), posting AS (
      SELECT * FROM locked WHERE action IS NULL OR customer_id IN (TABLE saved_actions)
    ), saved_accounts AS (
      UPDATE accounts a SET
        version = version_after,
        balance = posting.balance,
        total_spend = total_spend + spend_delta,
        last_visit_at = greatest(last_visit_at, visited_at),
        visit_count = visit_count + CASE WHEN visited_at IS NULL THEN 0 ELSE
          1 - (SELECT count(*) FROM visits WHERE customer_id = a.customer_id AND day = posting.day) END
      FROM posting
      -- The second condition keeps the planner on the index, whatever it guesses of the row count.
      WHERE a.customer_id = posting.customer_id
        AND a.customer_id = ANY(ARRAY(SELECT customer_id FROM posting))
    ), saved_visits AS (
      INSERT INTO visits (customer_id, brand_id, day, first_at, is_returning)
      SELECT customer_id, brand_id, day, visited_at, is_returning
      FROM posting WHERE visited_at IS NOT NULL
      ON CONFLICT (customer_id, day) DO UPDATE SET first_at = excluded.first_at
        WHERE excluded.first_at < visits.first_at
    ), saved_gifts AS (
      INSERT INTO gifts (customer_id, brand_id, id, title, state, origin, earned_at, expires_on,
        redeemed_at, redeemed_by, redeemed_by_name)
      SELECT customer_id, brand_id, gift.*
      FROM posting, json_to_recordset(gifts) AS gift(
        id uuid, title text, state text, origin text, "earnedAt" timestamptz, "expiresOn" date,
        "redeemedAt" timestamptz, "redeemedBy" uuid, "redeemedByName" text)
    ), saved_entries AS (
      INSERT INTO transactions (customer_id, brand_id, id, staff_id, member_id,
        type, adjustment_kind, status, points_delta, spend_delta, purchase_delta,
        balance_after, points_per_currency, gift_id, reverses_id, completes_reversal,
        reason, occurred_at, day, created_at)
      SELECT customer_id, brand_id, entry.*
      FROM posting, json_to_recordset(entries) AS entry(id uuid, "staffId" uuid, "memberId" uuid,
        type entry_type, "adjustmentKind" adjustment_kind, status entry_status,
        "pointsDelta" bigint, "spendDelta" bigint, "purchaseDelta" smallint,
        "balanceAfter" bigint, "pointsPerCurrency" numeric,
        "giftId" uuid, "reversesId" uuid, "completesReversal" boolean,
        reason text, "occurredAt" timestamptz, day date, "createdAt" timestamptz)
    )
    SELECT customer_id AS "customerId" FROM posting`;

  const rows = await db.query<{customerId: string}>(statement, {
    name: 'save-postings',
  });
  const savedIds = new Set(rows.map(row => row.customerId));
  return postings.map(
    posting =>
      candidates.includes(posting) && savedIds.has(posting.entry.customerId),
  );
}
