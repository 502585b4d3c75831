import type {Cell} from '../reading/sheet';
import {EXPONENT_PATTERN, toPlainText} from './cells';

/** Enough for every currency, and few enough to drop a float's noise. */
const FLOAT_DECIMALS = 6;

const CURRENCY = [
  '[A-Z]{0,3}\\p{Sc}',
  ...Intl.supportedValuesOf('currency'),
  '(?:kr|fr|rs)\\.?|zł|kč|ft|lei|rp|rm|r|円|元',
].join('|');
const CURRENCY_PATTERN = new RegExp(
  `(?<=^-?)(?:${CURRENCY})(?!\\p{L})|(?<!\\p{L})(?:${CURRENCY})$`,
  'iu',
);
const UNIT_PATTERN = /(pt|point|stamp|visit|gift|euro|dollar|pound)s?$/i;
const GROUPING_SPACE = /(?<=\d)[ '’](?=\d{3}(?!\d))/g;

/** Groups of two allow for "1,23,456". */
const POINT_PATTERN =
  /^([+-]?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/;
const COMMA_PATTERN = /^([+-]?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/;

/** The currency sign or code that is written with a number. */
export function findCurrencyMark(cell: Cell): string | undefined {
  return CURRENCY_PATTERN.exec(toPlainText(cell))?.[0];
}

function matchDecimal(text: string, pattern: RegExp): string | undefined {
  const [, sign, whole = '', fraction = ''] = pattern.exec(text) ?? [];
  if (!whole && !fraction) return undefined;
  return `${sign === '-' ? sign : ''}${whole.replace(/\D/g, '') || 0}.${fraction || 0}`;
}

/** The cell as decimal text such as "1045.5", under each decimal mark that can read it. */
export function listNumberReadings(cell: Cell): {
  point?: string;
  comma?: string;
} {
  const text = toPlainText(cell);
  if (typeof cell === 'number' || EXPONENT_PATTERN.test(text)) {
    const decimal = Number(text.replace(',', '.')).toFixed(FLOAT_DECIMALS);
    return {point: decimal, comma: decimal};
  }

  const digits = text
    .replace(UNIT_PATTERN, '')
    .replace(CURRENCY_PATTERN, '')
    .replace(GROUPING_SPACE, '')
    .trim()
    // The accounting format shows zero as a dash.
    .replace(/^-$/, '0');
  return {
    point: matchDecimal(digits, POINT_PATTERN),
    comma: matchDecimal(digits, COMMA_PATTERN),
  };
}
