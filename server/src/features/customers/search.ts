import {
  type Brand,
  isNumberSearch,
  normalizeCode,
  normalizeMobile,
  parseDigits,
} from '@stampwell/domain';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {Context} from '../../context';
import {matchSearchName} from '../../db/nameSearch';
import {
  buildPage,
  decodeCursor,
  PAGE_FETCH_LIMIT,
  type TimeCursor,
  timeCursorSchema,
} from '../../db/pagination';
import {selectIdByLegacyCode} from '../cards/queries';
import {
  countCustomers,
  CUSTOMER_COLUMNS,
  CUSTOMER_JOINS,
  type CustomerRow,
  toCustomer,
} from './queries';

/** Sorts after every character of a mobile, so it closes a prefix range. */
const RANGE_END = ':';

/** Finds a card number, an imported card's code, a mobile or its last digits. */
function selectByNumber(brand: Brand, query: string, pageClauses: Sql): Sql {
  const code = normalizeCode(query);
  const reversedDigits = [...parseDigits(query)].reverse().join('');
  return sql`
    SELECT * FROM customers WHERE id = ANY(ARRAY(
      SELECT customer_id FROM cards WHERE brand_id = ${brand.id} AND number = ${code} AND voided_at IS NULL
      UNION ALL
      (${selectIdByLegacyCode(brand.id, code)})
      UNION ALL
      SELECT id FROM customers WHERE brand_id = ${brand.id} AND mobile = ${normalizeMobile(query, brand.country)}
      UNION ALL
      (SELECT id FROM customers WHERE brand_id = ${brand.id}
        AND reverse(mobile) >= ${reversedDigits} AND reverse(mobile) < ${reversedDigits + RANGE_END}
        ${pageClauses})
    )) ${pageClauses}`;
}

function matchName(brand: Brand, query: string): Sql {
  // Letters with digits, as in A-1001, can be an imported card's code.
  return /\d/.test(query)
    ? sql`(${matchSearchName(query)} OR id = (${selectIdByLegacyCode(brand.id, normalizeCode(query))}))`
    : matchSearchName(query);
}

function selectPage(brand: Brand, query: string, after?: TimeCursor): Sql {
  const pageClauses = sql`
    ${after ? sql`AND (created_at, id) < (${after.time}, ${after.id})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${PAGE_FETCH_LIMIT}`;
  if (isNumberSearch(query)) return selectByNumber(brand, query, pageClauses);
  return sql`
    SELECT * FROM customers WHERE brand_id = ${brand.id} AND deleted_at IS NULL
      ${query ? sql`AND ${matchName(brand, query)}` : empty} ${pageClauses}`;
}

/** Newest first. */
export async function listCustomers(
  {db}: Context,
  brand: Brand,
  {q = '', cursor}: {q?: string; cursor?: string},
) {
  const after = decodeCursor(cursor, timeCursorSchema);
  const statement = sql`
    WITH c AS (${selectPage(brand, q, after)})
    SELECT ${CUSTOMER_COLUMNS} FROM c ${CUSTOMER_JOINS}
    ORDER BY c.created_at DESC, c.id DESC`;

  const [rows, total] = await Promise.all([
    db.query<CustomerRow>(statement),
    countCustomers(db, brand.id),
  ]);
  const page = buildPage(
    rows,
    row => toCustomer(row, brand),
    row => ({time: row.createdAt, id: row.id}),
  );
  return {...page, total};
}
