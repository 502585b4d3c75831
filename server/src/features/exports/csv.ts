import {pipeline} from 'node:stream/promises';
import type {Brand} from '@stampwell/domain';
import type {Response} from 'express';
import {unparse} from 'papaparse';
import {formatInstant} from '../../brandTime';
import {escapeFormula} from './cellText';

export const EXPORT_BATCH_SIZE = 500;

/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet in another locale splits unquoted text at these. */
const OTHER_SEPARATORS = /[;\t]/;

export interface CsvColumn<Row> {
  heading: string;
  getValue(row: Row): string | number | null;
  /** The value is decimal text, whose minus sign must not be escaped. */
  isAmount?: true;
}

export interface CsvFile<Row> {
  fileName: string;
  columns: CsvColumn<Row>[];
  /** The rows that follow `lastRow`, or none at the end. */
  fetchBatch(lastRow?: Row): Promise<Row[]>;
}

/** "2027-01-08 19:05:00" in the brand's zone, which spreadsheets read as a date and time. */
export function formatLocalTime(
  instant: Date | null,
  {timeZone}: Brand,
): string | null {
  return (
    instant && formatInstant(instant, timeZone).slice(0, 19).replace('T', ' ')
  );
}

function formatCell<Row>(column: CsvColumn<Row>, row: Row) {
  const value = column.getValue(row);
  return typeof value === 'string' && !column.isAmount
    ? escapeFormula(value)
    : value;
}

function formatLines(records: unknown[][]): string {
  return `${unparse(records, {quotes: value => OTHER_SEPARATORS.test(value)})}\r\n`;
}

async function* generateChunks<Row>(
  {columns, fetchBatch}: CsvFile<Row>,
  firstBatch: Row[],
) {
  yield (
    BYTE_ORDER_MARK +
    formatLines([columns.map(({heading}) => escapeFormula(heading))])
  );

  let rows = firstBatch;
  while (rows.length > 0) {
    yield formatLines(
      rows.map(row => columns.map(column => formatCell(column, row))),
    );
    rows = await fetchBatch(rows.at(-1));
  }
}

/** Streams at the client's pace. Each batch is a query of its own, so a slow client holds no connection. */
export async function sendCsv<Row>(
  response: Response,
  file: CsvFile<Row>,
): Promise<void> {
  // Fetched before the headers are sent, so that a failure can still be answered with its status.
  const firstBatch = await file.fetchBatch();
  response.attachment(file.fileName).flushHeaders();
  await pipeline(generateChunks(file, firstBatch), response).catch(
    (error: NodeJS.ErrnoException) => {
      const isCanceledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCanceledByClient) throw error;
    },
  );
}
