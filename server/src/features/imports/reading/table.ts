import {formatCount, MAX_IMPORT_ROWS, Refusal} from '@stampwell/domain';
import {type Column, findHeader, matchColumns} from '../parsing/columns';
import {buildEncodingNote, detectEncoding} from './encodings';
import {readTopRows, type RowSource, type Sheet} from './sheet';
import {readTextFile} from './textFile';
import {readWorkbook} from './workbook/readWorkbook';

/** A file's columns, and the rows below its header. */
export interface Table extends Sheet {
  columns: Column[];
}

async function readSheet(bytes: Buffer, country: string): Promise<Sheet> {
  const encoding = detectEncoding(bytes, country);
  if (!encoding) return readWorkbook(bytes);
  return {
    readRows: readTextFile(bytes, encoding),
    note: buildEncodingNote(bytes, encoding),
  };
}

async function* readRowsBelow(readRows: RowSource, headerRowNumber: number) {
  let rowCount = 0;
  for await (const row of readRows()) {
    if (row.rowNumber <= headerRowNumber) continue;
    rowCount += 1;
    if (rowCount > MAX_IMPORT_ROWS) {
      throw new Refusal(
        'too_large',
        `The file has more than ${formatCount(MAX_IMPORT_ROWS)} rows. Split it, and import one part at a time.`,
      );
    }
    yield row;
  }
  if (rowCount === 0)
    throw new Refusal(
      'unreadable_file',
      'The file has column names, but no customers below them.',
    );
}

/** Without a recognized header every row is data, and the owner matches the columns. */
export async function readTable(
  bytes: Buffer,
  country: string,
): Promise<Table> {
  if (bytes.length === 0)
    throw new Refusal('unreadable_file', 'The file is empty.');

  const {readRows, note} = await readSheet(bytes, country);
  const topRows = await readTopRows(readRows());
  const header = findHeader(topRows, row => row.cells);
  const columnCount = Math.max(0, ...topRows.map(row => row.cells.length));
  if (!header && columnCount < 2) {
    throw new Refusal(
      'unreadable_file',
      'We found no table of customers in this file. It needs a row of column names, such as Name and Mobile, and a row for each customer.',
    );
  }

  return {
    columns: matchColumns(header?.cells ?? Array(columnCount).fill('')),
    readRows: () => readRowsBelow(readRows, header?.rowNumber ?? 0),
    note,
  };
}
