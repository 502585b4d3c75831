import {
  type Brand,
  type CounterCustomer,
  type Gift,
  listAffordableRewards,
  Refusal,
} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {defineLookup} from '../../db/lookup';
import {localizeGift, selectAvailableGifts} from './gifts';

/** A customer as the ledger sees them, at one `version`. */
export interface Account {
  customerId: string;
  version: number;
  name: string;
  cardNumber: string;
  /** Null for an imported customer, who is never new. */
  joinedOn: string | null;
  balance: number;
  gifts: Gift[];
}

/** `customerId` is an SQL expression of `input.key` and `input."brandId"`. */
export function defineAccountLookup(name: string, customerId: Sql) {
  return defineLookup<{key: string; brandId: string; today: string}, Account>(
    name,
    sql`key text, "brandId" uuid, today date`,
    sql`
      SELECT a.customer_id AS "customerId", a.version, c.name, card.number AS "cardNumber",
        CASE WHEN NOT c.is_imported THEN c.joined_on END AS "joinedOn", a.balance,
        ${selectAvailableGifts(sql`a.customer_id`, sql`input.today`)} AS gifts
      FROM accounts a
      JOIN customers c ON c.id = a.customer_id
      JOIN cards card ON card.customer_id = a.customer_id AND card.voided_at IS NULL
      WHERE a.customer_id = (${customerId}) AND a.brand_id = input."brandId"`,
  );
}

const accountById = defineAccountLookup(
  'find-accounts-by-id',
  sql`input.key::uuid`,
);

/** A deleted customer has no account. */
export async function findAccount(
  {db, clock}: Context,
  brand: Brand,
  lookup: typeof accountById,
  key: string,
): Promise<Account | undefined> {
  const today = getLocalDay(clock.now(), brand.timeZone);
  const account = await db.runBatched(lookup, {key, brandId: brand.id, today});
  return (
    account && {
      ...account,
      gifts: account.gifts.map(gift => localizeGift(gift, brand)),
    }
  );
}

export async function getAccount(
  context: Context,
  brand: Brand,
  customerId: string,
): Promise<Account> {
  const account = await findAccount(context, brand, accountById, customerId);
  if (!account)
    throw new Refusal('not_found', 'We could not find that customer.');
  return account;
}

/** Locks in id order, so that two transactions on the same customers cannot deadlock. */
export async function lockAccountRows(
  db: Database,
  brandId: string,
  customerIds: string[],
): Promise<void> {
  for (const customerId of customerIds.toSorted()) {
    await db.query(
      sql`SELECT FROM accounts WHERE customer_id = ${customerId} AND brand_id = ${brandId} FOR NO KEY UPDATE`,
      {name: 'lock-account'},
    );
  }
}

/** The account's row lock guards all of a customer's rows, so take it before any other. */
export async function lockAccount(
  tx: Context,
  brand: Brand,
  customerId: string,
): Promise<Account> {
  await lockAccountRows(tx.db, brand.id, [customerId]);
  // A separate statement, because one that waited for the lock would read stale gifts.
  return getAccount(tx, brand, customerId);
}

/** Reads a gift or an entry while holding its customer's lock. */
export async function readWithAccountLock<Row extends {customerId: string}>(
  tx: Context,
  brand: Brand,
  findRow: () => Promise<Row | undefined>,
): Promise<Row> {
  const unlockedRow = await findRow();
  if (!unlockedRow) throw new Refusal('not_found');

  await lockAccountRows(tx.db, brand.id, [unlockedRow.customerId]);
  const row = await findRow();
  // A merge can move the row to another customer while this waits for the lock.
  return row?.customerId === unlockedRow.customerId
    ? row
    : readWithAccountLock(tx, brand, findRow);
}

/** Records a change that the card shows but that has no ledger entry, such as a new name. */
export async function incrementAccountVersion(
  db: Database,
  customerId: string,
): Promise<void> {
  await db.query(
    sql`UPDATE accounts SET version = version + 1 WHERE customer_id = ${customerId}`,
  );
}

export function toCounterCustomer(
  {customerId, name, cardNumber, balance, gifts}: Account,
  brand: Brand,
): CounterCustomer {
  return {
    id: customerId,
    name,
    cardNumber,
    balance,
    gifts,
    rewards: listAffordableRewards(brand.rewards, balance),
  };
}
