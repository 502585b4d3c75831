import {type Brand, type DayRange, UPDATE_WINDOW_DAYS} from '@stampwell/domain';
import {subHours} from 'date-fns';
import sql, {empty} from 'sql-template-tag';
import {getLocalDay, shiftDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {acquireLock} from '../../db/locks';
import type {Entry} from '../ledger/entry';
import {
  calculateDayTotals,
  type DayTotals,
  getBalanceChange,
} from './dayTotals';
import {runReportTransaction} from './reportTransaction';

/**
 * A day ends 12 hours after UTC in the last time zone, and a brand can change its zone.
 * The extra hour covers requests in flight and clock skew between servers.
 */
const CLOSING_DELAY_HOURS = 13;

interface CachedDay {
  day: string;
  balanceChange: number | null;
  totals: DayTotals | null;
}

export interface RangeTotals {
  /** The sum of all entries before the range. */
  earlierBalance: number;
  /** The days of the range that have entries, oldest first. */
  days: DayTotals[];
}

/** No till can write to a closed day, so only a back-dated change can alter its totals. */
function getLastClosedDay(now: Date): string {
  return shiftDay(getLocalDay(subHours(now, CLOSING_DELAY_HOURS), 'UTC'), -1);
}

/** The brand's settings that a day's totals depend on. */
function getSettingsKey({timeZone, bigBillThreshold}: Brand): string {
  return `${timeZone} ${bigBillThreshold}`;
}

/** Held by writers and invalidators alike, so totals read before a change are never saved after it. */
function lockCache(tx: Database, brandId: string): Promise<void> {
  return acquireLock(tx, `day-totals:${brandId}`);
}

/** Lists every day up to `to` that has entries, with one index probe a day. `totals` is null before `from`. */
function findCachedDays(db: Database, brand: Brand, {from, to}: DayRange) {
  return db.query<CachedDay>(sql`
    WITH RECURSIVE active(day) AS (
      SELECT min(day) FROM transactions WHERE brand_id = ${brand.id}
      UNION ALL
      SELECT (SELECT min(day) FROM transactions WHERE brand_id = ${brand.id} AND day > active.day)
      FROM active WHERE day < ${to}
    )
    SELECT active.day, balance_change AS "balanceChange",
      CASE WHEN active.day >= ${from} AND settings_key = ${getSettingsKey(brand)} THEN totals END AS totals
    FROM active LEFT JOIN day_totals cached ON cached.brand_id = ${brand.id} AND cached.day = active.day
    WHERE active.day <= ${to} ORDER BY active.day`);
}

/** Calculates a day's totals, and caches them if the day is closed. */
function refreshDayTotals(
  {db, clock}: Context,
  brand: Brand,
  day: string,
): Promise<DayTotals> {
  return runReportTransaction(db, async tx => {
    if (day > getLastClosedDay(clock.now()))
      return calculateDayTotals(tx, brand, day);

    await lockCache(tx, brand.id);
    const totals = await calculateDayTotals(tx, brand, day);
    await tx.query(sql`
      INSERT INTO day_totals (brand_id, day, balance_change, settings_key, totals)
      VALUES (${brand.id}, ${day}, ${getBalanceChange(totals)}, ${getSettingsKey(brand)}, ${JSON.stringify(totals)})
      ON CONFLICT (brand_id, day) DO UPDATE SET settings_key = excluded.settings_key, totals = excluded.totals`);
    return totals;
  });
}

/** Reads the cached days, and calculates the others. */
export async function getRangeTotals(
  context: Context,
  brand: Brand,
  range: DayRange,
): Promise<RangeTotals> {
  const cachedDays = await findCachedDays(context.db, brand, range);
  let earlierBalance = 0;
  const days: DayTotals[] = [];
  for (const {day, balanceChange, totals} of cachedDays) {
    if (day < range.from) {
      earlierBalance +=
        balanceChange ??
        getBalanceChange(await refreshDayTotals(context, brand, day));
    } else {
      days.push(totals ?? (await refreshDayTotals(context, brand, day)));
    }
  }
  return {earlierBalance, days};
}

/** Caches every closed day that is missing. */
export async function cacheClosedDays(
  context: Context,
  brand: Brand,
): Promise<void> {
  const day = getLastClosedDay(context.clock.now());
  await getRangeTotals(context, brand, {from: day, to: day});
}

/** Invalidates the days on which a locked customer has entries: all of them, or those in `range`. */
export async function invalidateCustomerDays(
  tx: Database,
  brandId: string,
  customerId: string,
  range?: DayRange,
): Promise<void> {
  await lockCache(tx, brandId);
  await tx.query(sql`
    DELETE FROM day_totals
    WHERE brand_id = ${brandId} AND day IN (SELECT day FROM transactions WHERE customer_id = ${customerId})
      ${range ? sql`AND day BETWEEN ${range.from} AND ${range.to}` : empty}`);
}

/** Call in the transaction that applied `entry`. It does nothing unless the entry is back-dated. */
export async function invalidateEntryDays(
  {db, clock}: Context,
  brand: Brand,
  {customerId, day}: Entry,
): Promise<void> {
  if (day >= getLocalDay(clock.now(), brand.timeZone)) return;

  // The entry can also change which later visit is the customer's first since an update.
  const range = {from: day, to: shiftDay(day, UPDATE_WINDOW_DAYS)};
  await invalidateCustomerDays(db, brand.id, customerId, range);
}
