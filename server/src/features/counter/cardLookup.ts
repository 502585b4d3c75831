import {
  type Brand,
  type CardLookup,
  classifyScannedCode,
  isCardNumber,
  normalizeCode,
  normalizeMobile,
  Refusal,
  type ScannedCodeKind,
} from '@stampwell/domain';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import {selectIdByLegacyCode} from '../cards/queries';
import {
  defineAccountLookup,
  findAccount,
  toCounterCustomer,
} from '../ledger/accounts';

const NOT_FOUND_MESSAGES: Record<ScannedCodeKind, string> = {
  card: 'No card with that number belongs to this shop.',
  ticket: 'That is an event ticket, not a loyalty card. Use Scan ticket.',
  link: 'That QR code is a web link, not a loyalty card.',
  other: 'No customer has that card number or mobile. Check it and try again.',
};

const PHONE_NUMBER_PATTERN = /^[^\p{L}]+$/u;

const accountByCardNumber = defineAccountLookup(
  'find-accounts-by-card-number',
  sql`SELECT customer_id FROM cards WHERE number = input.key AND voided_at IS NULL`,
);
const accountByMobile = defineAccountLookup(
  'find-accounts-by-mobile',
  sql`SELECT id FROM customers WHERE brand_id = input."brandId" AND mobile = input.key`,
);
const accountByLegacyCode = defineAccountLookup(
  'find-accounts-by-legacy-code',
  selectIdByLegacyCode(sql`input."brandId"`, sql`input.key`),
);

async function explainMissingCard(
  {db}: Context,
  brand: Brand,
  code: string,
): Promise<string> {
  const voidedCard = await db.queryFirst(
    sql`SELECT FROM cards WHERE number = ${code} AND brand_id = ${brand.id}`,
  );
  return voidedCard
    ? 'This card was replaced or deleted, and no longer works. Try their mobile.'
    : NOT_FOUND_MESSAGES[classifyScannedCode(code)];
}

function findByCardNumber(context: Context, brand: Brand, code: string) {
  if (!isCardNumber(code)) return undefined;
  return findAccount(context, brand, accountByCardNumber, code);
}

function findByMobile(context: Context, brand: Brand, text: string) {
  const mobile =
    PHONE_NUMBER_PATTERN.test(text) && normalizeMobile(text, brand.country);
  if (!mobile) return undefined;
  return findAccount(context, brand, accountByMobile, mobile);
}

/** Matches exactly, so that staff cannot browse customers. */
export async function lookUpCard(
  context: Context,
  brand: Brand,
  text: string,
): Promise<CardLookup> {
  const code = normalizeCode(text);
  const cardAccount = await findByCardNumber(context, brand, code);
  if (cardAccount) return toCounterCustomer(cardAccount, brand);

  const [mobileAccount, legacyAccount] = await Promise.all([
    findByMobile(context, brand, text),
    findAccount(context, brand, accountByLegacyCode, code),
  ]);
  if (
    mobileAccount &&
    legacyAccount &&
    mobileAccount.customerId !== legacyAccount.customerId
  )
    throw new Refusal('ambiguous_code');
  if (legacyAccount)
    return {...toCounterCustomer(legacyAccount, brand), isLegacyCard: true};
  if (mobileAccount) return toCounterCustomer(mobileAccount, brand);

  throw new Refusal(
    'not_found',
    await explainMissingCard(context, brand, code),
  );
}
