import {type Brand, formatAmount, type Gift} from '@stampwell/domain';
import sql, {empty} from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import {buildTokenUrl} from '../../urls';
import {
  CUSTOMER_COLUMNS,
  CUSTOMER_JOINS,
  type CustomerRow,
} from '../customers/queries';
import {selectAvailableGifts} from '../ledger/gifts';
import {joinList, NO_EXPIRY} from './cellText';
import {
  type CsvColumn,
  type CsvFile,
  EXPORT_BATCH_SIZE,
  formatLocalTime,
} from './csv';
import {buildFileName} from './fileName';

interface ExportedCustomer extends CustomerRow {
  /** The cursor between batches. A Date would drop the microseconds. */
  exactCreatedAt: string;
  cardToken: string;
  gifts: Gift[];
  legacyCodes: string[];
}

function fetchCustomers(
  {db, clock}: Context,
  brand: Brand,
  after?: ExportedCustomer,
) {
  const today = getLocalDay(clock.now(), brand.timeZone);
  const isAfter = sql`(created_at, id) > (${after?.exactCreatedAt}, ${after?.id})`;
  return db.query<ExportedCustomer>(sql`
    WITH c AS (
      SELECT * FROM customers
      WHERE brand_id = ${brand.id} AND deleted_at IS NULL ${after ? sql`AND ${isAfter}` : empty}
      ORDER BY created_at, id LIMIT ${EXPORT_BATCH_SIZE}
    )
    SELECT ${CUSTOMER_COLUMNS}, card.token AS "cardToken", c.created_at::text AS "exactCreatedAt",
      ${selectAvailableGifts(sql`c.id`, sql`${today}`)} AS gifts,
      ARRAY(SELECT code FROM legacy_cards WHERE customer_id = c.id ORDER BY code) AS "legacyCodes"
    FROM c ${CUSTOMER_JOINS}
    ORDER BY c.created_at, c.id`);
}

/** The import recognizes these headings, so that the file can be imported as it is. */
function listColumns(
  {settings}: Context,
  brand: Brand,
): CsvColumn<ExportedCustomer>[] {
  return [
    {heading: 'Name', getValue: row => row.name},
    {heading: 'Mobile', getValue: row => row.mobile},
    {heading: 'Email', getValue: row => row.email},
    {heading: 'Birthday', getValue: row => row.birthday},
    {heading: 'Balance', getValue: row => row.balance},
    {heading: 'Gifts', getValue: row => row.gifts.length},
    {
      heading: 'Gift titles',
      getValue: row => joinList(row.gifts.map(gift => gift.title)),
    },
    {
      heading: 'Gift expiry dates',
      getValue: row =>
        joinList(row.gifts.map(gift => gift.expiresOn ?? NO_EXPIRY)),
    },
    {heading: 'Visits', getValue: row => row.visits},
    {
      heading: 'Total spend',
      getValue: row => formatAmount(row.totalSpend, brand.currencyDecimals),
    },
    {heading: 'Currency', getValue: () => brand.currency},
    {heading: 'Joined', getValue: row => formatLocalTime(row.createdAt, brand)},
    {
      heading: 'Last visit',
      getValue: row => formatLocalTime(row.lastVisitAt, brand),
    },
    {
      heading: 'Accepts updates',
      getValue: row => (row.acceptsUpdates ? 'yes' : 'no'),
    },
    {heading: 'Card number', getValue: row => row.cardNumber},
    {heading: 'Old card codes', getValue: row => joinList(row.legacyCodes)},
    {
      heading: 'Card link',
      getValue: row => buildTokenUrl(settings, 'card', row.cardToken),
    },
    {heading: 'Customer ID', getValue: row => row.id},
  ];
}

export function buildCustomerExport(
  context: Context,
  brand: Brand,
): CsvFile<ExportedCustomer> {
  return {
    fileName: buildFileName(context, brand, 'customers'),
    columns: listColumns(context, brand),
    fetchBatch: lastRow => fetchCustomers(context, brand, lastRow),
  };
}
