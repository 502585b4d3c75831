import {
  type Brand,
  type DayRange,
  formatAmount,
  type Report,
} from '@stampwell/domain';
import {orderBy} from 'es-toolkit';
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

/** Groups each half of the customers separately, so that PostgreSQL can run the halves in parallel. */
function groupByCustomer(query: Sql): Sql {
  return sql`
    ${query} AND uuid_hash(customer_id) < 0 GROUP BY customer_id
    UNION ALL
    ${query} AND uuid_hash(customer_id) >= 0 GROUP BY customer_id`;
}

/** The highest scores of customers who are not deleted, by id. `scores` selects `customer_id` and `score`. */
async function findTopScores(
  db: Database,
  brandId: string,
  {from}: DayRange,
  scores: Sql,
): Promise<Map<string, number>> {
  // Only a customer who was deleted since the range began, in any zone, can have a score in it.
  // Taking that many more is faster than looking up every scored customer.
  const deletedCount = sql`
    SELECT count(*) FROM customers WHERE brand_id = ${brandId} AND deleted_at >= ${from}::date - 2`;
  const rows = await db.query<{id: string; score: number}>(sql`
    SELECT c.id, top.score::bigint FROM (
      ${scores} ORDER BY score DESC, customer_id LIMIT ${TOP_CUSTOMER_COUNT} + (${deletedCount})
    ) top, LATERAL (SELECT id FROM customers WHERE id = top.customer_id AND deleted_at IS NULL LIMIT 1) c
    WHERE top.score > 0
    ORDER BY top.score DESC, top.customer_id LIMIT ${TOP_CUSTOMER_COUNT}`);
  return new Map(rows.map(({id, score}) => [id, score]));
}

/** The biggest spenders, followed by the most frequent visitors: a stamp card needs no bills. */
export async function listTopCustomers(
  db: Database,
  brand: Brand,
  range: DayRange,
): Promise<Report['topCustomers']> {
  const isInRange = sql`day BETWEEN ${range.from} AND ${range.to}`;
  // float8 adds safe integers exactly, and faster than the numeric that sum(bigint) uses.
  const spendScores = groupByCustomer(sql`
    SELECT customer_id, sum(spend_delta::float8) AS score FROM transactions
    WHERE ${matchCountedEntries(brand.id)} AND ${isInRange} AND spend_delta <> 0`);
  const visitScores = groupByCustomer(sql`
    SELECT customer_id, count(*) AS score FROM visits
    WHERE brand_id = ${brand.id} AND ${isInRange}`);

  const spendById = await findTopScores(db, brand.id, range, spendScores);
  const ids = [...spendById.keys()];
  if (ids.length < TOP_CUSTOMER_COUNT) {
    const visitsById = await findTopScores(db, brand.id, range, visitScores);
    ids.push(...visitsById.keys());
  }

  const customers = await db.query<{
    id: string;
    name: string;
    visits: number;
  }>(sql`
    SELECT id, name, (SELECT count(*) FROM visits WHERE customer_id = c.id AND ${isInRange}) AS visits
    FROM customers c WHERE id = ANY(${ids})`);
  const getSpend = ({id}: {id: string}) => spendById.get(id) ?? 0;
  return orderBy(customers, [getSpend, 'visits', 'id'], ['desc', 'desc', 'asc'])
    .slice(0, TOP_CUSTOMER_COUNT)
    .map(customer => ({
      ...customer,
      moneySpent: formatAmount(getSpend(customer), brand.currencyDecimals),
    }));
}
