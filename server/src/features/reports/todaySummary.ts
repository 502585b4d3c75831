import {tz} from '@date-fns/tz';
import {
  type Brand,
  type DayActivity,
  type DayFigures,
  formatAmount,
  shiftDay,
  type TodaySummary,
} from '@stampwell/domain';
import {subWeeks} from 'date-fns';
import {daysInWeek} from 'date-fns/constants';
import sql, {type Sql} from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {countCustomers} from '../customers/queries';
import {
  matchCountedEntries,
  matchNewCustomers,
  matchReturningVisits,
} from './conditions';

interface Sales {
  purchases: number;
  spend: number;
}

/** Selects one `Sales` row. Further conditions can be appended with AND. */
function selectSales(brandId: string, day: Sql): Sql {
  return sql`
    SELECT coalesce(sum(purchase_delta), 0) AS purchases, coalesce(sum(spend_delta), 0)::bigint AS spend
    FROM transactions WHERE ${matchCountedEntries(brandId)} AND day = ${day}`;
}

type CustomerCounts = Pick<DayFigures, 'newCustomers' | 'returningCustomers'>;

/** Selects the `CustomerCounts` of `day`, up to and including the instant `cutoff`. */
function selectCustomerCounts(
  brandId: string,
  day: string,
  cutoff: Date | 'infinity',
): Sql {
  return sql`
    SELECT
      (SELECT count(*) FROM customers
        WHERE ${matchNewCustomers(brandId)} AND joined_on = ${day} AND created_at <= ${cutoff}
      ) AS "newCustomers",
      (SELECT count(*) FROM visits
        WHERE ${matchReturningVisits(brandId)} AND day = ${day} AND first_at <= ${cutoff}
      ) AS "returningCustomers"`;
}

/** The figures of `day`, up to and including the instant `cutoff`. */
async function getDayFigures(
  db: Database,
  brand: Brand,
  day: string,
  cutoff: Date,
): Promise<DayFigures> {
  const {spend, ...counts} = await db.queryOne<Sales & CustomerCounts>(sql`
    SELECT * FROM (${selectSales(brand.id, sql`${day}`)} AND occurred_at <= ${cutoff}) sales,
      (${selectCustomerCounts(brand.id, day, cutoff)}) counts`);
  return {...counts, moneySpent: formatAmount(spend, brand.currencyDecimals)};
}

/** Oldest first, ending with `today`. */
async function listLastSevenDays(
  db: Database,
  brand: Brand,
  today: string,
): Promise<DayActivity[]> {
  const rows = await db.query<Sales & {day: string; visits: number}>(sql`
    SELECT week.day, sales.*,
      (SELECT count(*) FROM visits WHERE brand_id = ${brand.id} AND day = week.day) AS visits
    FROM (SELECT ${today}::date - generate_series(0, 6) AS day) week,
      LATERAL (${selectSales(brand.id, sql`week.day`)}) sales
    ORDER BY week.day`);
  return rows.map(({spend, ...row}) => ({
    ...row,
    moneySpent: formatAmount(spend, brand.currencyDecimals),
  }));
}

async function hasStaffLogins(db: Database, brandId: string): Promise<boolean> {
  const {exists} = await db.queryOne<{exists: boolean}>(
    sql`SELECT EXISTS (SELECT FROM staff_logins WHERE brand_id = ${brandId})`,
  );
  return exists;
}

export async function getTodaySummary(
  {db, clock}: Context,
  brand: Brand,
): Promise<TodaySummary> {
  const now = clock.now();
  const today = getLocalDay(now, brand.timeZone);
  // The same wall-clock time, which is not 168 hours ago across a daylight-saving change.
  const weekAgo = new Date(
    subWeeks(now, 1, {in: tz(brand.timeZone)}).getTime(),
  );

  const lastSevenDays = await listLastSevenDays(db, brand, today);
  const todaysActivity = lastSevenDays.at(-1);
  if (!todaysActivity)
    throw new Error(`Expected an activity row for day=${today}`);

  const customerCounts = await db.queryOne<CustomerCounts>(
    selectCustomerCounts(brand.id, today, 'infinity'),
  );
  return {
    ...customerCounts,
    purchases: todaysActivity.purchases,
    moneySpent: todaysActivity.moneySpent,
    day: today,
    lastWeek: await getDayFigures(
      db,
      brand,
      shiftDay(today, -daysInWeek),
      weekAgo,
    ),
    lastSevenDays,
    totalCustomers: await countCustomers(db, brand.id),
    hasStaffLogins: await hasStaffLogins(db, brand.id),
  };
}
