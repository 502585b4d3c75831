import {
  type Brand,
  countEarnedGifts,
  formatCount,
  parseDecimal,
  titleSchema,
} from '@stampwell/domain';
import {range} from 'es-toolkit';
import {NO_EXPIRY} from '../../exports/cellText';
import type {OpeningGift} from '../../ledger/openingBalances';
import {NUMBER_NOTATION, resolveValue} from './conventions';
import {readDay} from './dateFields';
import {findCurrencyMark} from './numbers';
import {buildProblem, type FieldValue, type Row, RowProblem} from './row';

/** For a balance, and for spend in major units. */
const MAX_TOTAL = 10_000_000_000;
const MAX_VISITS = 100_000;
const MAX_GIFTS = 200;

function readDecimal(row: Row, value: FieldValue, maximum: number): string {
  const decimal = resolveValue(row, NUMBER_NOTATION, value);
  if (Number(decimal) < 0) throw buildProblem(value, 'is negative.');
  if (Number(decimal) > maximum)
    throw buildProblem(value, `is above the limit of ${formatCount(maximum)}.`);
  // What remains with a sign is "-0.00".
  return decimal.replace('-', '');
}

function readCount(
  row: Row,
  field: 'visits' | 'giftCount',
  maximum: number,
): number | undefined {
  const value = row.findValue(field);
  if (!value) return undefined;
  const count = Number(readDecimal(row, value, maximum));
  if (!Number.isInteger(count))
    throw buildProblem(value, 'is not a whole number.');
  return count;
}

export function readVisits(row: Row): number {
  return readCount(row, 'visits', MAX_VISITS) ?? 0;
}

export function readBalance(row: Row): number {
  const value = row.findValue('balance');
  if (!value) return 0;

  const {brand} = row.context;
  const exactBalance = Number(readDecimal(row, value, MAX_TOTAL));
  const balance = Math.floor(exactBalance);
  if (balance !== exactBalance)
    row.notes.add(
      `Balances with a fraction were rounded down to whole ${brand.programType}.`,
    );

  const giftCount = countEarnedGifts(brand, balance);
  if (giftCount > MAX_GIFTS)
    throw buildProblem(value, `would fill more than ${MAX_GIFTS} stamp cards.`);
  if (giftCount > 0)
    row.notes.add(
      `Each full card of ${brand.stampsForGift} stamps becomes a gift.`,
    );
  return balance;
}

/** Local abbreviations such as "Fr." prove nothing, so only signs and ISO codes are compared. */
function isOtherCurrency(
  mark: string,
  {currency, currencySymbol}: Brand,
): boolean {
  return (
    /\p{Sc}|^[A-Z]{3}$/u.test(mark) &&
    mark !== currency &&
    !mark.endsWith(currencySymbol)
  );
}

/** In minor units, rounded half up. */
export function readSpend(row: Row): number {
  const value = row.findValue('totalSpend');
  if (!value) return 0;

  const {brand} = row.context;
  const mark = findCurrencyMark(value.cell);
  if (mark && isOtherCurrency(mark, brand))
    row.notes.add(
      `Spend that is marked with another currency is stored as ${brand.currency}, without conversion.`,
    );

  const decimals = brand.currencyDecimals;
  const [whole, fraction = ''] = readDecimal(row, value, MAX_TOTAL).split('.');
  const excessDigits = fraction.slice(decimals);
  if (/[1-9]/.test(excessDigits))
    row.notes.add(`Spend was rounded to ${decimals} decimals.`);
  const minorUnits = parseDecimal(
    `${whole}.${fraction.slice(0, decimals)}`,
    decimals,
    value.field,
  );
  return minorUnits + (/^[5-9]/.test(excessDigits) ? 1 : 0);
}

function readGiftTitle(value: FieldValue): string {
  const {data: title, error} = titleSchema.safeParse(String(value.cell));
  if (error)
    throw new RowProblem(`${value.heading}: ${error.issues[0]?.message}`);
  return title;
}

function readExpiryDay(row: Row, value: FieldValue): string | null {
  return String(value.cell).toLowerCase() === NO_EXPIRY
    ? null
    : readDay(row, value);
}

/** A single title or expiry day applies to all of the row's gifts. */
export function readGifts(row: Row): OpeningGift[] {
  const titles = row.listValues('giftTitles').map(readGiftTitle);
  const expiryDays = row
    .listValues('giftExpiryDays')
    .map(value => readExpiryDay(row, value));
  const giftCount = readCount(row, 'giftCount', MAX_GIFTS) ?? titles.length;

  if (giftCount > MAX_GIFTS)
    throw new RowProblem(`A customer can be owed at most ${MAX_GIFTS} gifts.`);
  if (
    [titles, expiryDays].some(({length}) => length > 1 && length !== giftCount)
  )
    throw new RowProblem(
      'The number of gifts differs from the number of their titles or expiry dates.',
    );

  return range(giftCount).map(index => ({
    title: titles[index % titles.length],
    expiresOn: expiryDays[index % expiryDays.length],
  }));
}
