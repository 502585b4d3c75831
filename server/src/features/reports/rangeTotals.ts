import type {Brand, DayRange} from '@stampwell/domain';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import {matchCountedEntries} from './conditions';
import {calculateDayTotals, type DayTotals} from './dayTotals';
import {
  type CacheRow,
  findActiveDays,
  getLastClosedDay,
  refreshDay,
} from './dayTotalsCache';

export interface RangeTotals {
  /** The sum of all entries before the range. */
  earlierBalance: number;
  /** The days of the range that have entries, oldest first. */
  days: DayTotals[];
}

async function refreshTotals(
  context: Context,
  brand: Brand,
  day: string,
): Promise<DayTotals> {
  const row = await refreshDay(context, brand, day, async tx => {
    const totals = await calculateDayTotals(tx, brand, day);
    const {earned, used, corrected} = totals;
    return {totals, balanceChange: earned - used + corrected};
  });
  return row.totals;
}

/** Several times faster than `refreshTotals`, and all that a day before the range needs. */
async function refreshBalanceChange(
  context: Context,
  brand: Brand,
  day: string,
): Promise<number> {
  const row = await refreshDay(context, brand, day, tx =>
    tx.queryOne<CacheRow>(sql`
      SELECT coalesce(sum(points_delta), 0)::bigint AS "balanceChange", NULL AS totals
      FROM transactions WHERE ${matchCountedEntries(brand.id)} AND day = ${day}`),
  );
  return row.balanceChange;
}

/** Reads the cached days, and calculates the others. */
export async function getRangeTotals(
  context: Context,
  brand: Brand,
  range: DayRange,
): Promise<RangeTotals> {
  const activeDays = await findActiveDays(context.db, brand.id, range);
  let earlierBalance = 0;
  const days: DayTotals[] = [];
  for (const {day, balanceChange, totals} of activeDays) {
    if (day < range.from) {
      earlierBalance +=
        balanceChange ?? (await refreshBalanceChange(context, brand, day));
    } else {
      days.push(totals ?? (await refreshTotals(context, brand, day)));
    }
  }
  return {earlierBalance, days};
}

/** Caches the totals of every closed day that lacks them. */
export async function cacheClosedDays(
  context: Context,
  brand: Brand,
): Promise<void> {
  const to = getLastClosedDay(brand, context.clock.now());
  const activeDays = await findActiveDays(context.db, brand.id, {from: to, to});
  for (const {day, hasTotals} of activeDays) {
    if (!hasTotals) await refreshTotals(context, brand, day);
  }
}
