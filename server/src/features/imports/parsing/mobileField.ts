import {isInMobileRange, normalizeMobile} from '@stampwell/domain';
import {compact, uniq} from 'es-toolkit';
import {splitContactValues} from './cells';
import {
  assertAllDigitsKept,
  buildProblem,
  type FieldValue,
  type Row,
  RowProblem,
} from './row';

/** Bounds the parsing that one cell can cause. */
const MAX_NUMBERS_PER_CELL = 3;
/** Longer than a national number with one digit too many is likely to be. */
const UNMARKED_INTERNATIONAL_PATTERN = /^[1-9]( ?\d){10,14}$/;

interface PhoneCandidate {
  value: FieldValue;
  /** The E.164 numbers that the text can mean. */
  numbers: string[];
  wasPlusAdded?: boolean;
}

function parseCandidate(
  value: FieldValue,
  cellText: string,
  countries: string[],
): PhoneCandidate {
  // A tool that took the number for a quantity writes it with ".0".
  const text = cellText.replace(/^(\d+)\.0$/, '$1');
  const numbers = uniq(
    compact(countries.map(country => normalizeMobile(text, country))),
  );
  if (numbers.length > 0 || !UNMARKED_INTERNATIONAL_PATTERN.test(text))
    return {value, numbers};
  return {...parseCandidate(value, `+${text}`, countries), wasPlusAdded: true};
}

/** Every phone number of the row, the most specific column first. */
function listCandidates(row: Row): PhoneCandidate[] {
  const rowCountry = row
    .findValue('countryCode')
    ?.cell.toString()
    .toUpperCase();
  const countries = uniq(compact([row.context.brand.country, rowCountry]));
  return row.listValues('mobile').flatMap(value =>
    splitContactValues(value.cell)
      .slice(0, MAX_NUMBERS_PER_CELL)
      .map(text => parseCandidate(value, text, countries)),
  );
}

/** The row's first mobile, or else its first number. */
export function readMobile(row: Row): string {
  if (!row.hasColumn('mobile'))
    throw new RowProblem(
      'No column is matched to the mobile number. Choose it under Columns.',
    );

  const candidates = listCandidates(row);
  const candidate =
    candidates.find(({numbers}) => numbers.some(isInMobileRange)) ??
    candidates[0];
  if (!candidate) throw new RowProblem('There is no mobile number.');

  const {value, numbers, wasPlusAdded} = candidate;
  const [mobile, otherMobile] = numbers;
  assertAllDigitsKept(value);
  if (!mobile)
    throw buildProblem(
      value,
      'is not a valid mobile number. For another country, start with + and its code.',
    );
  if (otherMobile)
    throw buildProblem(
      value,
      `could be ${mobile} or, by this row’s country, ${otherMobile}. Enter one of those.`,
    );

  if (wasPlusAdded)
    row.notes.add(
      'Mobiles that start with another country’s code were given their missing +.',
    );
  if (candidate !== candidates[0])
    row.notes.add(
      'Where the first phone number is not a mobile, a later one was used.',
    );
  return mobile;
}
