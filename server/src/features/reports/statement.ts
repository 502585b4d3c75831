import type {Brand, DayRange, Statement} from '@stampwell/domain';
import {sumBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import {parseLocalTime} from '../../brandTime';
import type {Database} from '../../db/database';
import {matchAvailableGifts} from '../ledger/gifts';
import type {RangeTotals} from './dayTotalsCache';

/** A deleted customer's balance stays in the ledger, but it is no longer owed. */
function sumForfeitedBalances(
  db: Database,
  brand: Brand,
  {from, to}: DayRange,
) {
  const start = parseLocalTime(from, '00:00', brand.timeZone);
  const end = parseLocalTime(to, '24:00', brand.timeZone);
  return db.queryOne<{beforeRange: number; inRange: number}>(sql`
    SELECT coalesce(sum(balance) FILTER (WHERE deleted_at < ${start}), 0)::bigint AS "beforeRange",
      coalesce(sum(balance) FILTER (WHERE deleted_at >= ${start}), 0)::bigint AS "inRange"
    FROM customers c JOIN accounts a ON a.customer_id = c.id
    WHERE c.brand_id = ${brand.id} AND deleted_at < ${end}`);
}

async function countOwedGifts(
  db: Database,
  brandId: string,
  today: string,
): Promise<number> {
  const {count} = await db.queryOne<{count: number}>(
    sql`SELECT count(*) FROM gifts WHERE brand_id = ${brandId} AND ${matchAvailableGifts(today)}`,
  );
  return count;
}

export async function buildStatement(
  db: Database,
  brand: Brand,
  range: DayRange,
  {earlierBalance, days}: RangeTotals,
  today: string,
): Promise<Statement> {
  const forfeited = await sumForfeitedBalances(db, brand, range);
  const openingBalance = earlierBalance - forfeited.beforeRange;
  const earned = sumBy(days, totals => totals.earned);
  const used = sumBy(days, totals => totals.used);
  const corrected = sumBy(days, totals => totals.corrected) - forfeited.inRange;
  return {
    openingBalance,
    earned,
    used,
    corrected,
    closingBalance: openingBalance + earned - used + corrected,
    giftsOwed: await countOwedGifts(db, brand.id, today),
  };
}
