import type {Brand, DayRange, Statement} from '@stampwell/domain';
import {sumBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {matchAvailableGifts} from '../ledger/gifts';
import type {RangeTotals} from './rangeTotals';

/** Records that a deleted customer's `balance`, which stays in the ledger, is no longer owed. */
export async function recordWriteOff(
  {db, clock}: Context,
  brand: Brand,
  balance: number,
): Promise<void> {
  await db.query(sql`
    INSERT INTO write_offs (brand_id, day, balance)
    VALUES (${brand.id}, ${getLocalDay(clock.now(), brand.timeZone)}, ${balance})
    ON CONFLICT (brand_id, day) DO UPDATE SET balance = write_offs.balance + excluded.balance`);
}

function sumWriteOffs(db: Database, brandId: string, {from, to}: DayRange) {
  return db.queryOne<{beforeRange: number; inRange: number}>(sql`
    SELECT coalesce(sum(balance) FILTER (WHERE day < ${from}), 0)::bigint AS "beforeRange",
      coalesce(sum(balance) FILTER (WHERE day >= ${from}), 0)::bigint AS "inRange"
    FROM write_offs WHERE brand_id = ${brandId} AND day <= ${to}`);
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
  {db, clock}: Context,
  brand: Brand,
  range: DayRange,
  {earlierBalance, days}: RangeTotals,
): Promise<Statement> {
  const today = getLocalDay(clock.now(), brand.timeZone);
  const writeOffs = await sumWriteOffs(db, brand.id, range);
  const openingBalance = earlierBalance - writeOffs.beforeRange;
  const earned = sumBy(days, totals => totals.earned);
  const used = sumBy(days, totals => totals.used);
  const corrected = sumBy(days, totals => totals.corrected) - writeOffs.inRange;
  return {
    openingBalance,
    earned,
    used,
    corrected,
    closingBalance: openingBalance + earned - used + corrected,
    giftsOwed: await countOwedGifts(db, brand.id, today),
  };
}
