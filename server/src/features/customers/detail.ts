import {
  type Brand,
  type CustomerDetail,
  type Page,
  Refusal,
  type Transaction,
} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {formatInstant, getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import {
  decodeCursor,
  PAGE_FETCH_LIMIT,
  sequenceCursorSchema,
} from '../../db/pagination';
import {buildTokenUrl} from '../../urls';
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
    CustomerRow,
    Pick<CustomerDetail, 'gifts' | 'cardHandoffs' | 'wallets'> {
  cardToken: string;
}

function findDetailRow({db, clock}: Context, brand: Brand, id: string) {
  const today = getLocalDay(clock.now(), brand.timeZone);
  return db.queryFirst<DetailRow>(
    sql`
      SELECT ${CUSTOMER_COLUMNS}, card.token AS "cardToken",
        ${selectAvailableGifts(sql`c.id`, today)} AS gifts,
        '[]'::json AS wallets,
        to_json(ARRAY(
          SELECT json_build_object('actorName', actor_name, 'createdAt', created_at)
          FROM card_handoffs WHERE customer_id = c.id ORDER BY created_at DESC LIMIT 5
        )) AS "cardHandoffs"
      FROM customers c ${CUSTOMER_JOINS}
      WHERE c.id = ${id} AND a.brand_id = ${brand.id}`,
    {name: 'find-customer-detail'},
  );
}

async function getHistoryPage(
  {db}: Context,
  brand: Brand,
  customerId: string,
  beforeSequence = Number.MAX_SAFE_INTEGER,
): Promise<Page<Transaction>> {
  const entries = await db.query<StoredEntry>(
    sql`
      ${SELECT_ENTRIES}
      WHERE t.customer_id = ${customerId} AND t.sequence < ${beforeSequence}
      ORDER BY t.sequence DESC LIMIT ${PAGE_FETCH_LIMIT}`,
    {name: 'list-history'},
  );
  return buildEntryPage(entries, brand);
}

export async function getCustomerDetail(
  context: Context,
  brand: Brand,
  id: string,
): Promise<CustomerDetail> {
  const row = await findDetailRow(context, brand, id);
  if (!row) throw new Refusal('not_found', 'We could not find that customer.');

  const {cardToken, gifts, cardHandoffs, wallets, ...customer} = row;
  const history = await getHistoryPage(context, brand, id);
  return {
    ...toCustomer(customer, brand),
    cardUrl: buildTokenUrl(context.settings, 'card', cardToken),
    wallets,
    gifts: gifts.map(gift => localizeGift(gift, brand)),
    history: history.items,
    historyCursor: history.nextCursor,
    cardHandoffs: cardHandoffs.map(({actorName, createdAt}) => ({
      actorName,
      createdAt: formatInstant(new Date(createdAt), brand.timeZone),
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
  return getHistoryPage(
    context,
    brand,
    customerId,
    decodeCursor(cursor, sequenceCursorSchema),
  );
}
