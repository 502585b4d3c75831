import {Refusal} from '@stampwell/domain';
import {isErrorValue} from '../../parsing/cells';
import type {Cell, SheetRow} from '../sheet';
import {type Archive, readElements} from './archive';
import {applyNumberFormat, type NumberFormat} from './numberFormats';
import {
  assertTextSize,
  getSharedString,
  readText,
  type SharedStrings,
  unescapeText,
} from './strings';
import {findChild, parseBoolean, type XmlElement} from './xml';

/** For a formula that was saved without its result, which must not be read as empty. */
const UNCALCULATED_ERROR = '#UNCALCULATED!';
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ADDRESS_PATTERN = /^([A-Z]{1,3})\d+$/;

export interface Workbook {
  archive: Archive;
  sharedStrings: SharedStrings;
  numberFormats: NumberFormat[];
  uses1904Dates: boolean;
}

function readCell(workbook: Workbook, element: XmlElement): Cell {
  const {t: type = 'n', s: styleIndex = 0} = element.attributes;
  const inlineString = findChild(element, 'is');
  if (inlineString) return readText(inlineString);

  const value = findChild(element, 'v')?.text;
  if (type === 'e') return value && isErrorValue(value) ? value : '#VALUE!';
  if (type === 'str' && value !== undefined) return unescapeText(value);
  if (!value) return findChild(element, 'f') ? UNCALCULATED_ERROR : '';
  if (type === 's')
    return getSharedString(workbook.sharedStrings, Number(value));
  if (type === 'b') return String(parseBoolean(value));

  const number = Number(value);
  // Type "d" holds an ISO 8601 date.
  if (!Number.isFinite(number)) return value;
  const format = workbook.numberFormats[Number(styleIndex)];
  return format
    ? applyNumberFormat(number, format, workbook.uses1904Dates)
    : number;
}

/** "A7" is 0, and "AB7" is 27. */
function parseColumnIndex(address: string): number {
  const letters = ADDRESS_PATTERN.exec(address)?.[1];
  if (!letters) throw new Refusal('unreadable_file');

  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber *= COLUMN_LETTERS.length;
    columnNumber += COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}

/** Yields the rows that have a value. A row or cell without an address (r) follows the previous one. */
export async function* readWorksheetRows(
  workbook: Workbook,
  path: string,
): AsyncIterable<SheetRow> {
  let rowNumber = 0;
  // Counted per cell, because any number of cells can repeat one shared string.
  let textLength = 0;

  for await (const row of readElements(workbook.archive, path, 'row')) {
    const nextRowNumber = Number(row.attributes.r ?? rowNumber + 1);
    if (!Number.isInteger(nextRowNumber) || nextRowNumber <= rowNumber)
      throw new Refusal('unreadable_file');
    rowNumber = nextRowNumber;

    const sparseCells: (Cell | undefined)[] = [];
    let columnIndex = -1;
    for (const element of row.children) {
      const address = element.attributes.r;
      columnIndex = address ? parseColumnIndex(address) : columnIndex + 1;
      const cell = readCell(workbook, element);
      textLength += String(cell).length;
      assertTextSize(textLength);
      if (cell !== '') sparseCells[columnIndex] = cell;
    }
    if (sparseCells.length > 0)
      yield {rowNumber, cells: Array.from(sparseCells, cell => cell ?? '')};
  }
}
