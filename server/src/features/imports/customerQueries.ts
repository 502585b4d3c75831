import {isCardNumber} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import {issueCards} from '../cards/queries';

/** The `keys` for which `subquery` finds a row. LATERAL with LIMIT makes each an index probe. */
async function filterKeys(
  db: Database,
  keys: string[],
  subquery: Sql,
): Promise<Set<string>> {
  const rows = await db.query<{key: string}>(
    sql`SELECT key FROM unnest(${keys}::text[]) AS key, LATERAL (${subquery} LIMIT 1) AS found`,
  );
  return new Set(rows.map(row => row.key));
}

export function findTakenMobiles(
  db: Database,
  brandId: string,
  mobiles: string[],
) {
  return filterKeys(
    db,
    mobiles,
    sql`
      SELECT FROM customers WHERE brand_id = ${brandId} AND mobile = key
      UNION ALL
      SELECT FROM former_mobiles WHERE brand_id = ${brandId} AND mobile = key`,
  );
}

/** The codes that already open a customer of the brand. */
export function findTakenCodes(db: Database, brandId: string, codes: string[]) {
  return filterKeys(
    db,
    codes,
    sql`
      SELECT FROM legacy_cards WHERE brand_id = ${brandId} AND code = key
      UNION ALL
      SELECT FROM cards WHERE number = key AND brand_id = ${brandId} AND voided_at IS NULL`,
  );
}

/** A code that has been taken since the preview stays with its holder. */
export async function insertLegacyCards(
  db: Database,
  brandId: string,
  customers: {customerId: string; legacyCodes: string[]}[],
): Promise<void> {
  const cards = customers.flatMap(({customerId, legacyCodes}) =>
    legacyCodes.map(code => ({code, customerId})),
  );
  await db.query(sql`
    INSERT INTO legacy_cards (brand_id, code, customer_id)
    SELECT ${brandId}, * FROM json_to_recordset(${JSON.stringify(cards)}) AS card(code text, "customerId" uuid)
    ON CONFLICT DO NOTHING`);
}

/**
 * Draws again where the import has given someone a card number that is one of `codes`.
 * The counter would otherwise open them when that old card is scanned.
 */
export async function reissueCollidingCards(
  db: Database,
  brandId: string,
  codes: string[],
  now: Date,
): Promise<void> {
  const voided = await db.query<{customerId: string}>(sql`
    UPDATE cards SET voided_at = ${now}
    WHERE number = ANY(${codes.filter(isCardNumber)}) AND brand_id = ${brandId} AND voided_at IS NULL
      AND (SELECT is_imported FROM customers WHERE id = customer_id)
    RETURNING customer_id AS "customerId"`);
  await issueCards(
    db,
    brandId,
    voided.map(card => card.customerId),
  );
}
