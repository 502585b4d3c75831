import {type Brand, type Customer, formatAmount} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import {formatInstant, getLocalDay} from '../../brandTime';
import type {Database} from '../../db/database';
import type {JsonRow} from '../../db/lookup';
import {toSearchName} from '../../db/nameSearch';
import {issueCards} from '../cards/queries';

/** Replaces the name of a deleted customer, on their tickets too. */
export const ERASED_NAME = 'Deleted customer';

export type CustomerProfile = Pick<
  Customer,
  'name' | 'mobile' | 'email' | 'birthday' | 'acceptsUpdates'
>;

interface NewCustomer extends CustomerProfile {
  isImported: boolean;
  createdAt: Date;
}

export interface CustomerRow extends Omit<
  Customer,
  'totalSpend' | 'lastVisitAt' | 'createdAt'
> {
  totalSpend: number;
  lastVisitAt: Date | null;
  createdAt: Date;
}

export const CUSTOMER_COLUMNS = sql`
  c.id, c.brand_id AS "brandId", c.name, c.mobile, c.email, c.birthday,
  card.number AS "cardNumber", a.balance, a.visit_count AS visits, a.total_spend AS "totalSpend",
  a.last_visit_at AS "lastVisitAt", c.accepts_updates AS "acceptsUpdates",
  c.created_at AS "createdAt"`;

/** Joins what CUSTOMER_COLUMNS needs to `customers c`. It drops deleted customers. */
export const CUSTOMER_JOINS = sql`
  JOIN accounts a ON a.customer_id = c.id
  JOIN cards card ON card.customer_id = c.id AND card.voided_at IS NULL`;

export function toCustomer(
  row: CustomerRow | JsonRow<CustomerRow>,
  {timeZone, currencyDecimals}: Brand,
): Customer {
  return {
    ...row,
    totalSpend: formatAmount(row.totalSpend, currencyDecimals),
    lastVisitAt: row.lastVisitAt && formatInstant(row.lastVisitAt, timeZone),
    createdAt: formatInstant(row.createdAt, timeZone),
  };
}

/**
 * Inserts customers with an empty account and a card each, and skips those whose mobile is taken.
 * Returns the ids of the inserted customers by mobile.
 */
export function insertCustomers(
  db: Database,
  brand: Brand,
  customers: NewCustomer[],
): Promise<Map<string, string>> {
  const records = customers.map(customer => ({
    ...customer,
    id: generateId(),
    searchName: toSearchName(customer.name),
    joinedOn: getLocalDay(customer.createdAt, brand.timeZone),
  }));
  return db.transaction(async tx => {
    const inserted = await tx.query<{id: string; mobile: string}>(sql`
      WITH customer AS (
        INSERT INTO customers (brand_id, id, name, search_name, mobile, email, birthday,
          accepts_updates, is_imported, created_at, joined_on)
        SELECT ${brand.id}, * FROM json_to_recordset(${JSON.stringify(records)}) AS record(
          id uuid, name text, "searchName" text, mobile text, email text, birthday text,
          "acceptsUpdates" boolean, "isImported" boolean, "createdAt" timestamptz, "joinedOn" date)
        ON CONFLICT (brand_id, mobile) DO NOTHING
        RETURNING id, brand_id, mobile, accepts_updates
      ), account AS (
        INSERT INTO accounts (customer_id, brand_id, accepts_updates)
        SELECT id, brand_id, accepts_updates FROM customer
      )
      SELECT id, mobile FROM customer`);
    await issueCards(
      tx,
      brand.id,
      inserted.map(({id}) => id),
    );
    return new Map(inserted.map(({id, mobile}) => [mobile, id]));
  });
}

export async function findCustomerIdByMobile(
  db: Database,
  brandId: string,
  mobile: string,
): Promise<string | undefined> {
  const customer = await db.queryFirst<{id: string}>(
    sql`SELECT id FROM customers WHERE brand_id = ${brandId} AND mobile = ${mobile}`,
  );
  return customer?.id;
}

export function getProfile(db: Database, id: string) {
  return db.queryOne<CustomerProfile>(sql`
    SELECT name, mobile, email, birthday, accepts_updates AS "acceptsUpdates"
    FROM customers WHERE id = ${id}`);
}

export async function saveProfile(
  db: Database,
  id: string,
  profile: CustomerProfile,
): Promise<void> {
  await db.query(sql`
    UPDATE customers SET name = ${profile.name}, search_name = ${toSearchName(profile.name)},
      mobile = ${profile.mobile}, email = ${profile.email}, birthday = ${profile.birthday},
      accepts_updates = ${profile.acceptsUpdates}
    WHERE id = ${id}`);
}

export async function countCustomers(
  db: Database,
  brandId: string,
): Promise<number> {
  const counts = await db.queryFirst<{total: number}>(
    sql`SELECT total FROM customer_counts WHERE brand_id = ${brandId}`,
    {name: 'count-customers'},
  );
  return counts?.total ?? 0;
}
