import {formatCount, MAX_IMPORT_COLUMNS, Refusal} from '@stampwell/domain';
import {dropRightWhile} from 'es-toolkit';
import {HEADER_SEARCH_ROW_COUNT} from '../parsing/columns';

/** A number comes only from a workbook, where no decimal mark can be misread. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Cell[];
}

/** Yields the rows that are not empty, from the start on each call. */
export type RowSource = () => AsyncIterable<SheetRow>;

export interface Sheet {
  readRows: RowSource;
  /** Something that the owner should know about the file as a whole. */
  note?: string;
}

/** As many as a spreadsheet has. It bounds the work that empty rows cause. */
const MAX_ROW_NUMBER = 1_048_576;
/** NUL and lone surrogates, which PostgreSQL rejects. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
/** Zero-width spaces and direction marks, which copying from a phone or a web page adds. */
const INVISIBLE_CHARACTERS = /[\u200b\u202a-\u202e\ufeff]/g;
export const REPLACEMENT_CHARACTER = '\ufffd';

function cleanCell(cell: Cell): Cell {
  return typeof cell === 'number'
    ? cell
    : cell
        .replace(UNSTORABLE_CHARACTERS, REPLACEMENT_CHARACTER)
        .replace(INVISIBLE_CHARACTERS, '')
        .trim();
}

export function countUsedColumns(cells: Cell[]): number {
  return dropRightWhile(cells, cell => cell === '').length;
}

export async function readTopRows(
  rows: AsyncIterable<SheetRow>,
): Promise<SheetRow[]> {
  const topRows = [];
  for await (const row of rows) {
    topRows.push(row);
    if (topRows.length === HEADER_SEARCH_ROW_COUNT) break;
  }
  return topRows;
}

/** Cleans the cells of each row, and drops the empty rows. */
export async function* cleanRows(
  rows: AsyncIterable<SheetRow>,
): AsyncIterable<SheetRow> {
  for await (const {rowNumber, cells: rawCells} of rows) {
    if (rowNumber > MAX_ROW_NUMBER) {
      throw new Refusal(
        'too_large',
        `The file has more than ${formatCount(MAX_ROW_NUMBER)} rows, counting empty ones. Delete the empty rows.`,
      );
    }

    const cells = rawCells.map(cleanCell);
    const columnCount = countUsedColumns(cells);
    if (columnCount > MAX_IMPORT_COLUMNS) {
      throw new Refusal(
        'too_large',
        `Row ${rowNumber} has more than ${MAX_IMPORT_COLUMNS} columns. Delete the columns that you do not need.`,
      );
    }
    if (columnCount > 0)
      yield {rowNumber, cells: cells.slice(0, MAX_IMPORT_COLUMNS)};
  }
}
