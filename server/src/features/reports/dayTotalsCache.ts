import {
  type Brand,
  type DayRange,
  shiftDay,
  toMinorUnits,
  UPDATE_WINDOW_DAYS,
} from '@stampwell/domain';
import {subHours} from 'date-fns';
import sql, {type Sql} from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {acquireLock} from '../../db/locks';
import type {Entry} from '../ledger/entry';
import type {DayTotals} from './dayTotals';
import {runReportTransaction} from './reportTransaction';

/** Covers requests in flight at midnight, and clock skew between servers. */
const CLOSING_DELAY_HOURS = 1;

export interface CacheRow {
  balanceChange: number;
  totals: DayTotals | null;
}

/** Closed days and busy hours depend on the zone, and flags on the threshold, in minor units. */
interface CacheSettings {
  timeZone: string;
  bigBillThreshold: number;
}

interface ActiveDay {
  day: string;
  /** Null if the day is not cached. */
  balanceChange: number | null;
  hasTotals: boolean;
  /** Loaded only for the days of the range. */
  totals: DayTotals | null;
}

/** No till writes to a closed day, so only the changes that invalidate it below can alter it. */
export function getLastClosedDay({timeZone}: Brand, now: Date): string {
  return shiftDay(
    getLocalDay(subHours(now, CLOSING_DELAY_HOURS), timeZone),
    -1,
  );
}

/** Held to write and to invalidate, so a row calculated before a change is never saved after it. */
function lockCache(tx: Database, brandId: string): Promise<void> {
  return acquireLock(tx, `day-totals:${brandId}`);
}

function matchSavedSettings(
  brandId: string,
  {timeZone, bigBillThreshold}: CacheSettings,
): Sql {
  return sql`EXISTS (
    SELECT FROM brands
    WHERE id = ${brandId} AND time_zone = ${timeZone} AND big_bill_threshold = ${bigBillThreshold})`;
}

/** Lists every day with entries up to the end of the range, with one index probe a day. */
export function findActiveDays(
  db: Database,
  brandId: string,
  {from, to}: DayRange,
) {
  return db.query<ActiveDay>(sql`
    WITH RECURSIVE active(day) AS (
      SELECT min(day) FROM transactions WHERE brand_id = ${brandId}
      UNION ALL
      SELECT (SELECT min(day) FROM transactions WHERE brand_id = ${brandId} AND day > active.day)
      FROM active WHERE day < ${to}
    )
    SELECT active.day, balance_change AS "balanceChange", totals IS NOT NULL AS "hasTotals",
      CASE WHEN active.day >= ${from} THEN totals END AS totals
    FROM active LEFT JOIN day_totals cached ON cached.brand_id = ${brandId} AND cached.day = active.day
    WHERE active.day <= ${to} ORDER BY active.day`);
}

/** Calculates a day's row, and saves it if the day is closed and `brand`'s settings are still current. */
export function refreshDay<Row extends CacheRow>(
  {db, clock}: Context,
  brand: Brand,
  day: string,
  calculateRow: (tx: Database) => Promise<Row>,
): Promise<Row> {
  return runReportTransaction(db, async tx => {
    if (day > getLastClosedDay(brand, clock.now())) return calculateRow(tx);

    await lockCache(tx, brand.id);
    const row = await calculateRow(tx);
    const bigBillThreshold = toMinorUnits(brand.bigBillThreshold);
    await tx.query(sql`
      INSERT INTO day_totals (brand_id, day, balance_change, totals)
      SELECT ${brand.id}, ${day}, ${row.balanceChange}, ${row.totals}
      WHERE ${matchSavedSettings(brand.id, {...brand, bigBillThreshold})}
      ON CONFLICT (brand_id, day) DO UPDATE SET totals = excluded.totals WHERE day_totals.totals IS NULL`);
    return row;
  });
}

/** Call in the transaction that makes the change, after it has locked its accounts. */
async function invalidateDays(
  tx: Database,
  brandId: string,
  condition: Sql,
): Promise<void> {
  await lockCache(tx, brandId);
  await tx.query(
    sql`DELETE FROM day_totals WHERE brand_id = ${brandId} AND ${condition}`,
  );
}

function matchCustomerDays(customerId: string): Sql {
  return sql`day IN (SELECT day FROM transactions WHERE customer_id = ${customerId})`;
}

/** For an entry that has been applied. It does nothing unless the entry is back-dated. */
export async function invalidateEntryDays(
  {db, clock}: Context,
  brand: Brand,
  {customerId, day}: Entry,
): Promise<void> {
  if (day >= getLocalDay(clock.now(), brand.timeZone)) return;

  // The entry can also change which later visit is the customer's first since an update.
  const lastDay = shiftDay(day, UPDATE_WINDOW_DAYS);
  await invalidateDays(
    db,
    brand.id,
    sql`${matchCustomerDays(customerId)} AND day BETWEEN ${day} AND ${lastDay}`,
  );
}

/** For a merge, after the duplicate's entries have moved to `customerId`. */
export function invalidateCustomerDays(
  tx: Database,
  brandId: string,
  customerId: string,
): Promise<void> {
  return invalidateDays(tx, brandId, matchCustomerDays(customerId));
}

/** For a new set-up, before it is saved. It does nothing unless a setting in `CacheSettings` changes. */
export function invalidateBrandDays(
  tx: Database,
  brandId: string,
  settings: CacheSettings,
): Promise<void> {
  return invalidateDays(
    tx,
    brandId,
    sql`NOT ${matchSavedSettings(brandId, settings)}`,
  );
}
