import {dateFromSerial, getFormatDateInfo, isDateFormat} from 'numfmt';
import {markHiddenYear} from '../../parsing/dates';
import type {Cell} from '../sheet';
import {type Archive, findElement} from './archive';

/** The inclusive id ranges of ECMA-376's built-in date and time formats, in all locales. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
/** The built-in format d-mmm. */
const DAY_AND_MONTH_FORMAT_ID = 16;
/** The serial number of 1 January 1904 in the 1900 date system. */
const EPOCH_1904_SERIAL = 1462;

export interface NumberFormat {
  isDate: boolean;
  hidesYear: boolean;
  /** "00000" shows the card code 123 as 00123. */
  minDigitCount: number;
}

function isDayAndMonthFormat(pattern: string): boolean {
  const {type, year} = getFormatDateInfo(pattern);
  return type === 'date' && !year;
}

function parseNumberFormat(id: number, pattern?: string): NumberFormat {
  return {
    isDate: pattern
      ? isDateFormat(pattern)
      : DATE_FORMAT_ID_RANGES.some(([min, max]) => id >= min && id <= max),
    hidesYear: pattern
      ? isDayAndMonthFormat(pattern)
      : id === DAY_AND_MONTH_FORMAT_ID,
    minDigitCount: pattern && /^0+$/.test(pattern) ? pattern.length : 0,
  };
}

/** The number format of each cell style, by the style's index. */
export async function readNumberFormats(
  archive: Archive,
  path: string | undefined,
): Promise<NumberFormat[]> {
  if (!path) return [];
  const customFormats = await findElement(archive, path, 'numFmts');
  const styles = await findElement(archive, path, 'cellXfs');
  const patternsById = new Map(
    customFormats?.children.map(({attributes}) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  return (styles?.children ?? []).map(({attributes: {numFmtId}}) =>
    parseNumberFormat(Number(numFmtId), patternsById.get(numFmtId)),
  );
}

function formatWallClock(serial: number): string {
  const parts = dateFromSerial(serial).map(part =>
    String(part).padStart(2, '0'),
  );
  return `${parts.slice(0, 3).join('-')} ${parts.slice(3).join(':')}`;
}

/** A date or a zero-padded code becomes text. Any other number is returned unrounded. */
export function applyNumberFormat(
  value: number,
  {isDate, hidesYear, minDigitCount}: NumberFormat,
  uses1904Dates: boolean,
): Cell {
  if (isDate) {
    const text = formatWallClock(
      uses1904Dates ? value + EPOCH_1904_SERIAL : value,
    );
    return hidesYear ? markHiddenYear(text) : text;
  }
  return Number.isInteger(value) && String(value).length < minDigitCount
    ? String(value).padStart(minDigitCount, '0')
    : value;
}
