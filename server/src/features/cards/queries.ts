import {randomInt} from 'node:crypto';
import {appendCheckDigit} from '@stampwell/domain';
import {difference} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import {generateToken} from '../../secrets';

/** Never starts with 0, which spreadsheets drop. */
function generateCardNumber(): string {
  return appendCheckDigit(String(randomInt(100_000_000, 1_000_000_000)));
}

/** Gives each customer a card, drawing again for any number that is taken or is an imported card's code. */
export async function issueCards(
  db: Database,
  brandId: string,
  customerIds: string[],
): Promise<void> {
  let remainingIds = customerIds;
  while (remainingIds.length > 0) {
    const numbers = remainingIds.map(generateCardNumber);
    const tokens = remainingIds.map(() => generateToken());
    const issued = await db.query<{customerId: string}>(sql`
      INSERT INTO cards (brand_id, customer_id, number, token)
      SELECT ${brandId}, * FROM unnest(${remainingIds}::uuid[], ${numbers}::text[], ${tokens}::text[])
        AS card(customer_id, number, token)
      WHERE (SELECT code FROM legacy_cards WHERE brand_id = ${brandId} AND code = number) IS NULL
      ON CONFLICT (number) DO NOTHING
      RETURNING customer_id AS "customerId"`);
    remainingIds = difference(
      remainingIds,
      issued.map(card => card.customerId),
    );
  }
}

/** Stops every number, link and imported code that opens the customer's card. */
export async function voidCards(
  db: Database,
  customerId: string,
  now: Date,
): Promise<void> {
  await db.query(
    sql`UPDATE cards SET voided_at = ${now} WHERE customer_id = ${customerId} AND voided_at IS NULL`,
  );
  await db.query(
    sql`UPDATE card_handoffs SET expires_at = NULL WHERE customer_id = ${customerId}`,
  );
  await db.query(
    sql`DELETE FROM legacy_cards WHERE customer_id = ${customerId}`,
  );
}

export async function getCardToken(
  db: Database,
  cardNumber: string,
): Promise<string> {
  const {token} = await db.queryOne<{token: string}>(
    sql`SELECT token FROM cards WHERE number = ${cardNumber}`,
  );
  return token;
}

/**
 * Selects the holder of an imported card's `code`, preferring an exact match. In an EAN or UPC-A
 * the leading zeros do not count: scanners add one to a UPC-A, and spreadsheets drop them all.
 */
export function selectIdByLegacyCode(
  brandId: Sql | string,
  code: Sql | string,
): Sql {
  return sql`
    SELECT customer_id FROM legacy_cards
    WHERE brand_id = ${brandId} AND code = ANY(
      CASE WHEN ${code} ~ '^([0-9]{8}|[0-9]{12,13})$'
        THEN ARRAY[${code}, '0' || ${code}, regexp_replace(${code}, '^0', ''), ltrim(${code}, '0')]
        ELSE ARRAY[${code}] END)
    ORDER BY code <> ${code} LIMIT 1`;
}
