import {Refusal} from '@stampwell/domain';
import {millisecondsInSecond} from 'date-fns/constants';
import {chunk} from 'es-toolkit';
import readExcelFile from 'read-excel-file/node';
import {findHeader, HEADER_SEARCH_ROW_COUNT} from '../parsing/columns';
import {type Cell, type RowSource, toSheetRows} from './sheet';
import {checkWorkbookArchive} from './workbookArchive';

const ROWS_PER_CHUNK = 1000;

/** A workbook's date is a wall-clock time, which the library returns as UTC with float noise. */
function formatWallClock(date: Date): string {
  const seconds = Math.round(date.getTime() / millisecondsInSecond);
  return (
    new Date(seconds * millisecondsInSecond)
      .toJSON()
      ?.slice(0, 19)
      .replace('T', ' ') ?? String(date)
  );
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  return value instanceof Date ? formatWallClock(value) : String(value ?? '');
}

/** JSON takes a fraction of the memory of the library's arrays, whose strings pin the whole XML. */
function serializeRows(rows: unknown[][]): string[] {
  return chunk(rows, ROWS_PER_CHUNK).map(group =>
    JSON.stringify(group.map(row => row.map(toCell))),
  );
}

function* deserializeRows(jsonChunks: string[]): Iterable<Cell[]> {
  for (const json of jsonChunks) yield* JSON.parse(json);
}

async function parseSheets(bytes: Buffer) {
  try {
    checkWorkbookArchive(bytes);
    return await readExcelFile(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_file');
  }
}

/** Reads the sheet whose header matches the most fields, or else the first that is not empty. */
export async function readWorkbook(
  bytes: Buffer,
): Promise<{readRows: RowSource; note?: string}> {
  const sheets = (await parseSheets(bytes)).filter(({data}) => data.length > 0);
  const topRows = sheets.flatMap(sheet =>
    sheet.data.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => ({sheet, row})),
  );
  const chosen =
    findHeader(topRows, ({row}) => row.map(toCell))?.sheet ?? sheets[0];
  const jsonChunks = serializeRows(chosen?.data ?? []);
  return {
    readRows: () => toSheetRows(deserializeRows(jsonChunks)),
    note:
      sheets.length > 1
        ? `Only the sheet “${chosen?.sheet}” was read. Save any other sheet of customers as a file of its own.`
        : undefined,
  };
}
