import {
  type Brand,
  FLAGGED_SERVICE_COUNT,
  type LoginActivity,
  type ReportFlag,
  shiftDay,
  toMinorUnits,
  UPDATE_WINDOW_DAYS,
} from '@stampwell/domain';
import {range, sumBy} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import {getLocalHour} from '../../brandTime';
import type {Database} from '../../db/database';
import {matchCountedEntries, matchReturningVisits} from './conditions';

export const HOURS = range(24);

interface DayFlag extends Pick<ReportFlag, 'kind' | 'customerId' | 'count'> {
  amount: number;
  actorIds: string[];
}

/** The figures of one day that add up over a range. They hold ids and no names, so they can be cached. */
export interface DayTotals {
  day: string;
  purchases: number;
  spend: number;
  returningCustomers: number;
  earned: number;
  used: number;
  corrected: number;
  busyHours: number[];
  logins: Omit<LoginActivity, 'name'>[];
  /** Latest first. */
  flags: DayFlag[];
  /** Recipients whose first visit since the update was on this day. */
  updateVisitors: {updateId: string; count: number}[];
}

interface TotalsRow extends Omit<DayTotals, 'day' | 'busyHours'> {
  quarterHours: {startsAt: string; count: number}[];
}

function aggregateRows(query: Sql): Sql {
  return sql`to_json(ARRAY(SELECT result FROM (${query}) result))`;
}

/** Every zone's offset is a multiple of 15 minutes, so PostgreSQL need not know the brand's zone. */
const SELECT_QUARTER_HOURS = sql`
  SELECT date_bin('15 minutes', occurred_at, 'epoch') AS "startsAt", count(*)
  FROM services GROUP BY "startsAt"`;

/** An earned gift's withdrawal is a side effect of another reversal, so it is not an undo of its own. */
const SELECT_LOGINS = sql`
  SELECT actor_id AS id,
    count(*) FILTER (WHERE type = 'bill') AS bills,
    coalesce(sum(points_delta) FILTER (WHERE type = 'stamp'), 0) AS stamps,
    count(*) FILTER (WHERE type = 'redeem') AS "handOvers",
    count(reverses_id) AS undos
  FROM entries e
  WHERE type <> 'adjust' OR (
    SELECT adjustment_kind IS DISTINCT FROM 'gift_earned' FROM transactions WHERE id = e.reverses_id)
  GROUP BY actor_id`;

function selectFlags(threshold: number): Sql {
  return sql`
    WITH repeated AS (
      SELECT customer_id, actor_id, occurred_at,
        type = 'bill' AND spend_delta < ${threshold} AS is_small_bill,
        spend_delta + (SELECT coalesce(sum(spend_delta), 0) FROM transactions WHERE reverses_id = s.id) AS amount
      FROM (SELECT *, count(*) OVER (PARTITION BY customer_id) AS service_count FROM services) s
      WHERE service_count > 1
    )
    SELECT kind, customer_id AS "customerId", count(*), sum(amount) AS amount,
      array_agg(DISTINCT actor_id) AS "actorIds"
    FROM repeated JOIN (VALUES ('served_often'), ('split_bills')) kinds(kind)
      ON kind = 'served_often' OR is_small_bill
    GROUP BY kind, customer_id
    HAVING CASE kind
      WHEN 'served_often' THEN count(*) >= ${FLAGGED_SERVICE_COUNT}
      WHEN 'split_bills' THEN sum(amount) >= ${threshold} END
    ORDER BY max(occurred_at) DESC, customer_id, kind`;
}

function selectUpdateVisitors(brandId: string, day: string): Sql {
  const visitors = sql`SELECT customer_id FROM visits WHERE brand_id = ${brandId} AND first_at >= u.sent_at`;
  return sql`
    SELECT u.id AS "updateId", (
      SELECT count(*) FROM update_recipients
      WHERE update_id = u.id AND customer_id = ANY(ARRAY(
        ${visitors} AND day = ${day} EXCEPT ${visitors} AND day >= u.day AND day < ${day}))
    )
    FROM updates u
    WHERE u.brand_id = ${brandId} AND u.day BETWEEN ${shiftDay(day, -UPDATE_WINDOW_DAYS)} AND ${day}`;
}

/**
 * Reads one day in one statement. The fragments above read its `entries`, which include the
 * reversals of the day's entries, and its `services`: the bills and stamps that were not reversed.
 */
export async function calculateDayTotals(
  db: Database,
  brand: Brand,
  day: string,
): Promise<DayTotals> {
  const {quarterHours, ...totals} = await db.queryOne<TotalsRow>(sql`
    WITH entries AS (
      SELECT id, customer_id, coalesce(staff_id, member_id) AS actor_id, type, adjustment_kind,
        points_delta, spend_delta, purchase_delta, reverses_id, completes_reversal, occurred_at
      FROM transactions WHERE ${matchCountedEntries(brand.id)} AND day = ${day}
    ), services AS (
      SELECT id, customer_id, actor_id, type, spend_delta, occurred_at FROM entries
      WHERE type IN ('bill', 'stamp') AND id NOT IN (SELECT reverses_id FROM entries WHERE completes_reversal)
    )
    SELECT coalesce(sum(purchase_delta), 0) AS purchases,
      coalesce(sum(spend_delta), 0)::bigint AS spend,
      coalesce(sum(points_delta) FILTER (WHERE type IN ('bill', 'stamp')), 0)::bigint AS earned,
      coalesce(-sum(points_delta) FILTER (WHERE type = 'redeem' OR adjustment_kind = 'gift_earned'), 0)::bigint AS used,
      coalesce(sum(points_delta) FILTER (WHERE adjustment_kind <> 'gift_earned'), 0)::bigint AS corrected,
      (SELECT count(*) FROM visits WHERE ${matchReturningVisits(brand.id)} AND day = ${day}) AS "returningCustomers",
      ${aggregateRows(SELECT_QUARTER_HOURS)} AS "quarterHours",
      ${aggregateRows(SELECT_LOGINS)} AS logins,
      ${aggregateRows(selectFlags(toMinorUnits(brand.bigBillThreshold)))} AS flags,
      ${aggregateRows(selectUpdateVisitors(brand.id, day))} AS "updateVisitors"
    FROM entries`);

  const localCounts = quarterHours.map(({startsAt, count}) => ({
    hour: getLocalHour(new Date(startsAt), brand.timeZone),
    count,
  }));
  const busyHours = HOURS.map(hour =>
    sumBy(localCounts, local => (local.hour === hour ? local.count : 0)),
  );
  return {...totals, day, busyHours};
}
