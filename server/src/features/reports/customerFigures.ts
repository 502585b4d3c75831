import {
  type Brand,
  type DayRange,
  formatAmount,
  type Report,
} from '@stampwell/domain';
import {union} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import {
  matchCountedEntries,
  matchNewCustomers,
  matchReturningVisits,
} from './conditions';

const TOP_CUSTOMER_COUNT = 10;

export async function countNewCustomersByDay(
  db: Database,
  brandId: string,
  {from, to}: DayRange,
): Promise<Map<string, number>> {
  const rows = await db.query<{day: string; count: number}>(sql`
    SELECT joined_on AS day, count(*) FROM customers
    WHERE ${matchNewCustomers(brandId)} AND joined_on BETWEEN ${from} AND ${to}
    GROUP BY joined_on`);
  return new Map(rows.map(({day, count}) => [day, count]));
}

export async function countReturningCustomers(
  db: Database,
  brandId: string,
  {from, to}: DayRange,
): Promise<number> {
  const {count} = await db.queryOne<{count: number}>(sql`
    SELECT count(DISTINCT customer_id) FROM visits
    WHERE ${matchReturningVisits(brandId)} AND day BETWEEN ${from} AND ${to}`);
  return count;
}

/** Returns the ids of the highest scorers who are not deleted. `scores` selects `customer_id` and `score`. */
async function rankCustomers(
  db: Database,
  brandId: string,
  scores: Sql,
): Promise<string[]> {
  const rows = await db.query<{id: string}>(sql`
    SELECT customer_id AS id FROM (${scores}) scores
    WHERE score > 0 AND NOT EXISTS (
      SELECT FROM customers WHERE id = customer_id AND brand_id = ${brandId} AND deleted_at IS NOT NULL)
    ORDER BY score DESC, customer_id LIMIT ${TOP_CUSTOMER_COUNT}`);
  return rows.map(({id}) => id);
}

/** The biggest spenders, followed by the most frequent visitors: a stamp card needs no bills. */
export async function listTopCustomers(
  db: Database,
  brand: Brand,
  {from, to}: DayRange,
): Promise<Report['topCustomers']> {
  const entries = sql`transactions WHERE ${matchCountedEntries(brand.id)} AND day BETWEEN ${from} AND ${to}`;
  const visits = sql`visits WHERE brand_id = ${brand.id} AND day BETWEEN ${from} AND ${to}`;

  const spenderIds = await rankCustomers(
    db,
    brand.id,
    sql`SELECT customer_id, sum(spend_delta) AS score FROM ${entries} AND spend_delta <> 0 GROUP BY customer_id`,
  );
  const visitorIds =
    spenderIds.length < TOP_CUSTOMER_COUNT
      ? await rankCustomers(
          db,
          brand.id,
          sql`SELECT customer_id, count(*) AS score FROM ${visits} GROUP BY customer_id`,
        )
      : [];

  const rows = await db.query<{
    id: string;
    name: string;
    visits: number;
    spend: number;
  }>(sql`
    SELECT id, name,
      (SELECT count(*) FROM ${visits} AND customer_id = c.id) AS visits,
      (SELECT sum(spend_delta)::bigint FROM ${entries} AND customer_id = c.id) AS spend
    FROM customers c WHERE id = ANY(${union(spenderIds, visitorIds)})
    ORDER BY spend DESC, visits DESC, id LIMIT ${TOP_CUSTOMER_COUNT}`);
  return rows.map(({spend, ...customer}) => ({
    ...customer,
    moneySpent: formatAmount(spend, brand.currencyDecimals),
  }));
}
