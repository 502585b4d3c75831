import {parseBirthday, serializeBirthday} from '@stampwell/domain';
import {deburr, range} from 'es-toolkit';
import type {Cell} from '../reading/sheet';
import {toPlainText} from './cells';

const MONTH_NAME_LOCALES = [
  'en-US',
  'en-GB',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'nl',
];
/** What Square and Apple Contacts store when a birthday's year is unknown. */
const UNKNOWN_YEARS = ['0000', '1604'];

const TIME_PATTERN =
  /[T ](\d{1,2}):(\d{2})(?::(\d{2})(\.\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(Z|UTC|GMT)?([+-]\d{2}(?::?\d{2})?)?$/i;
const FILLER_PATTERN =
  /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b|(?<=\d)(st|nd|rd|th|er)\b|\b(of|de|at)\b/g;

function splitTokens(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .replace(FILLER_PATTERN, '')
    .replace(/^((?:19|20)\d{2})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(/[\s,./()年月日-]+/)
    .filter(Boolean);
}

function listMonthNames(month: number): string[] {
  const date = new Date(2000, month - 1);
  return MONTH_NAME_LOCALES.flatMap(locale => [
    date.toLocaleString(locale, {month: 'long'}),
    date.toLocaleString(locale, {month: 'short'}),
  ]).flatMap(splitTokens);
}

const MONTHS_BY_NAME = new Map(
  range(1, 13).flatMap(month =>
    listMonthNames(month).map(name => [name, month] as const),
  ),
);

/** A two-digit year is the last such year up to `latestYear`. */
function parseYear(
  token: string | undefined,
  latestYear: number,
): number | null {
  if (token === undefined || UNKNOWN_YEARS.includes(token)) return null;
  const year = Number(token);
  return token.length === 2 ? latestYear - ((latestYear - year) % 100) : year;
}

function buildDate(
  [day, month = '', year]: (string | undefined)[],
  latestYear: number,
): string | undefined {
  const date = serializeBirthday({
    year: parseYear(year, latestYear),
    month: MONTHS_BY_NAME.get(month) ?? Number(month),
    day: Number(day),
  });
  return parseBirthday(date) && date;
}

/** For a spelling that fixes its own order, and so says nothing about the file's other dates. */
function buildEqualReadings(date: string | undefined) {
  return {day_first: date, month_first: date};
}

/** The cell's date, as "1990-03-01" or "--03-01", under each order that gives a real date. */
export function listDateReadings(
  cell: Cell,
  latestYear: number,
): {day_first?: string; month_first?: string} {
  const text = toPlainText(cell);
  const tokens = splitTokens(text.replace(TIME_PATTERN, ''));
  if (tokens.length > 3) return {};

  const [first = '', second, third] = tokens;
  if (/^\d{4}$/.test(first))
    return buildEqualReadings(buildDate([third, second, first], latestYear));

  const dayFirst = buildDate([first, second, third], latestYear);
  const monthFirst = buildDate([second, first, third], latestYear);
  if (text.startsWith('--')) return buildEqualReadings(monthFirst);
  if (tokens.some(token => MONTHS_BY_NAME.has(token)))
    return buildEqualReadings(dayFirst ?? monthFirst);
  return {day_first: dayFirst, month_first: monthFirst};
}

/** The cell's time of day as ISO text, midnight if it has none, and its UTC offset if it has one. */
export function readTimeOfDay(cell: Cell): {time: string; utcOffset?: string} {
  const [
    ,
    hour = '0',
    minute = '00',
    second = '00',
    fraction = '',
    meridiem,
    utcName,
    offset,
  ] = TIME_PATTERN.exec(toPlainText(cell)) ?? [];
  const isAfternoon = meridiem?.toLowerCase() === 'p';
  const hourOfDay = meridiem
    ? (Number(hour) % 12) + (isAfternoon ? 12 : 0)
    : hour;
  return {
    time: `${String(hourOfDay).padStart(2, '0')}:${minute}:${second}${fraction}`,
    utcOffset: offset ?? (utcName && 'Z'),
  };
}

/** Brackets the year of an ISO date whose cell does not show it. A spreadsheet supplies a year if none is typed. */
export function markHiddenYear(date: string): string {
  return date.replace(/^\d{4}/, '($&)');
}

export function hasHiddenYear(cell: Cell): boolean {
  return /^\(\d{4}\)/.test(String(cell));
}
