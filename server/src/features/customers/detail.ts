import {
  type Brand,
  type CustomerDetail,
  type Page,
  Refusal,
  type Transaction,
} from '@stampwell/domain';
import sql, {empty, type Sql} from 'sql-template-tag';
import {formatInstant, getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import {defineLookup, type JsonRow} from '../../db/lookup';
import {
  decodeCursor,
  PAGE_FETCH_LIMIT,
  sequenceCursorSchema,
} from '../../db/pagination';
import {buildTokenUrl} from '../../urls';
import {selectCardWallets} from '../../wallet/passes';
import {getAccount} from '../ledger/accounts';
import {
  buildEntryPage,
  SELECT_ENTRIES,
  type StoredEntry,
} from '../ledger/entryQueries';
import {localizeGift, selectAvailableGifts} from '../ledger/gifts';
import {
  CUSTOMER_COLUMNS,
  CUSTOMER_JOINS,
  type CustomerRow,
  toCustomer,
} from './queries';

interface DetailRow
  extends
    JsonRow<CustomerRow>,
    Pick<CustomerDetail, 'gifts' | 'cardHandoffs' | 'wallets'> {
  cardToken: string;
  entries: JsonRow<StoredEntry>[];
}

function selectHistoryPage(
  customerId: Sql | string,
  beforeSequence?: number,
): Sql {
  return sql`
    ${SELECT_ENTRIES}
    WHERE t.customer_id = ${customerId}
      ${beforeSequence === undefined ? empty : sql`AND t.sequence < ${beforeSequence}`}
    ORDER BY t.sequence DESC LIMIT ${PAGE_FETCH_LIMIT}`;
}

const detailLookup = defineLookup<
  {id: string; brandId: string; today: string},
  DetailRow
>(
  'find-customer-details',
  sql`id uuid, "brandId" uuid, today date`,
  sql`
    SELECT ${CUSTOMER_COLUMNS}, card.token AS "cardToken",
      ${selectAvailableGifts(sql`c.id`, sql`input.today`)} AS gifts,
      ${selectCardWallets(sql`card.number`)} AS wallets,
      (SELECT coalesce(json_agg(entry), '[]') FROM (${selectHistoryPage(sql`c.id`)}) entry) AS entries,
      ARRAY(
        SELECT json_build_object('actorName', actor_name, 'createdAt', created_at)
        FROM card_handoffs WHERE customer_id = c.id ORDER BY created_at DESC LIMIT 5
      ) AS "cardHandoffs"
    FROM customers c ${CUSTOMER_JOINS}
    WHERE c.id = input.id AND a.brand_id = input."brandId"`,
);

export async function getCustomerDetail(
  context: Context,
  brand: Brand,
  id: string,
): Promise<CustomerDetail> {
  const today = getLocalDay(context.clock.now(), brand.timeZone);
  const row = await context.db.runBatched(detailLookup, {
    id,
    brandId: brand.id,
    today,
  });
  if (!row) throw new Refusal('not_found', 'We could not find that customer.');

  const {cardToken, gifts, cardHandoffs, wallets, entries, ...customer} = row;
  const history = buildEntryPage(entries, brand);
  return {
    ...toCustomer(customer, brand),
    cardUrl: buildTokenUrl(context.settings, 'card', cardToken),
    wallets,
    gifts: gifts.map(gift => localizeGift(gift, brand)),
    history: history.items,
    historyCursor: history.nextCursor,
    cardHandoffs: cardHandoffs.map(({actorName, createdAt}) => ({
      actorName,
      createdAt: formatInstant(createdAt, brand.timeZone),
    })),
  };
}

export async function listHistory(
  context: Context,
  brand: Brand,
  id: string,
  cursor?: string,
): Promise<Page<Transaction>> {
  const {customerId} = await getAccount(context, brand, id);
  const statement = selectHistoryPage(
    customerId,
    decodeCursor(cursor, sequenceCursorSchema),
  );
  return buildEntryPage(await context.db.query<StoredEntry>(statement), brand);
}
