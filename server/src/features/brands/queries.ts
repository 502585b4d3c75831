import {
  type Brand,
  type BrandInput,
  formatAmount,
  Refusal,
} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {generateToken} from '../../secrets';
import {buildLogoUrl, buildTokenUrl} from '../../urls';
import {getCurrencySymbol} from './currencies';

/** Short, because the join link is public and a smaller QR scans from further away. */
const JOIN_TOKEN_BYTES = 9;

type BrandRow = Omit<
  Brand,
  'bigBillThreshold' | 'currencySymbol' | 'logoUrl' | 'joinUrl'
> & {
  bigBillThreshold: number;
  logoVersion: number | null;
  joinToken: string;
};

/** A validated set-up, with the threshold in minor units. */
export type BrandSetup = Omit<BrandInput, 'bigBillThreshold'> & {
  bigBillThreshold: number;
  currencyDecimals: number;
};

async function findBrandWhere(
  {db, settings}: Context,
  condition: Sql,
): Promise<Brand | undefined> {
  const row = await db.queryFirst<BrandRow>(sql`
    SELECT id, name, code, join_token AS "joinToken", program_type AS "programType",
      trim_scale(points_per_currency) AS "pointsPerCurrency", stamps_for_gift AS "stampsForGift",
      gift_title AS "giftTitle", gift_lifetime_days AS "giftLifetimeDays",
      big_bill_threshold AS "bigBillThreshold", currency, currency_decimals AS "currencyDecimals",
      country, time_zone AS "timeZone", lapsed_days AS "lapsedDays", card_color AS "cardColor",
      terms, contact,
      (SELECT version FROM brand_logos WHERE brand_id = brands.id) AS "logoVersion",
      ARRAY(
        SELECT json_build_object('id', id, 'title', title, 'cost', cost)
        FROM rewards WHERE brand_id = brands.id ORDER BY cost, title
      ) AS rewards
    FROM brands WHERE ${condition}`);
  if (!row) return undefined;

  const {joinToken, logoVersion, ...fields} = row;
  return {
    ...fields,
    bigBillThreshold: formatAmount(row.bigBillThreshold, row.currencyDecimals),
    currencySymbol: getCurrencySymbol(row.currency),
    logoUrl:
      logoVersion === null ? null : buildLogoUrl(settings, row.id, logoVersion),
    joinUrl: buildTokenUrl(settings, 'join', joinToken),
  };
}

export async function getBrand(context: Context, id: string): Promise<Brand> {
  const brand = await findBrandWhere(context, sql`id = ${id}`);
  if (!brand) throw new Refusal('not_found');
  return brand;
}

export function findBrandByCode(context: Context, code: string) {
  return findBrandWhere(context, sql`code = ${code}`);
}

export function findBrandByJoinToken(context: Context, joinToken: string) {
  return findBrandWhere(context, sql`join_token = ${joinToken}`);
}

const SETUP_COLUMNS = sql`
  name, card_color, country, currency, currency_decimals, time_zone,
  program_type, points_per_currency, stamps_for_gift, gift_title, gift_lifetime_days,
  big_bill_threshold, lapsed_days, terms, contact`;

function listSetupValues(setup: BrandSetup): Sql {
  return sql`
    ${setup.name}, ${setup.cardColor}, ${setup.country}, ${setup.currency},
    ${setup.currencyDecimals}, ${setup.timeZone},
    ${setup.programType}, ${setup.pointsPerCurrency}, ${setup.stampsForGift},
    ${setup.giftTitle}, ${setup.giftLifetimeDays},
    ${setup.bigBillThreshold}, ${setup.lapsedDays}, ${setup.terms}, ${setup.contact}`;
}

export async function insertBrand(
  db: Database,
  setup: BrandSetup,
  code: string,
  now: Date,
): Promise<string> {
  const id = generateId();
  await db.query(sql`
    INSERT INTO brands (id, code, join_token, created_at, ${SETUP_COLUMNS})
    VALUES (${id}, ${code}, ${generateToken(JOIN_TOKEN_BYTES)}, ${now}, ${listSetupValues(setup)})`);
  return id;
}

export async function saveBrandSetup(
  db: Database,
  id: string,
  setup: BrandSetup,
): Promise<void> {
  await db.query(
    sql`UPDATE brands SET (${SETUP_COLUMNS}) = (${listSetupValues(setup)}) WHERE id = ${id}`,
  );
}

export async function saveBrandCode(
  db: Database,
  id: string,
  code: string,
): Promise<void> {
  await db.query(sql`UPDATE brands SET code = ${code} WHERE id = ${id}`);
}

export async function incrementBrandVersion(
  db: Database,
  id: string,
): Promise<void> {
  await db.query(sql`UPDATE brands SET version = version + 1 WHERE id = ${id}`);
}

/** A reward whose title or cost changes gets a new id, so a till cannot charge a cost it did not show. */
export async function replaceRewards(
  db: Database,
  brandId: string,
  rewards: BrandInput['rewards'],
): Promise<void> {
  await db.query(sql`
    WITH listed AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rewards)}) AS reward(title text, cost integer)
    ), removed AS (
      DELETE FROM rewards
      WHERE brand_id = ${brandId} AND (title, cost) NOT IN (SELECT title, cost FROM listed)
    )
    INSERT INTO rewards (id, brand_id, title, cost)
    SELECT gen_random_uuid(), ${brandId}, title, cost FROM listed
    ON CONFLICT DO NOTHING`);
}

export async function hasLedgerEntries(
  db: Database,
  brandId: string,
): Promise<boolean> {
  const {firstDay} = await db.queryOne<{firstDay: string | null}>(sql`
    SELECT min(day) AS "firstDay" FROM transactions WHERE brand_id = ${brandId}`);
  return firstDay !== null;
}

export async function findLogo(
  db: Database,
  brandId: string,
): Promise<Buffer | undefined> {
  const logo = await db.queryFirst<{png: Buffer}>(
    sql`SELECT png FROM brand_logos WHERE brand_id = ${brandId}`,
  );
  return logo?.png;
}
