import {pipeline} from 'node:stream';
import {Refusal} from '@stampwell/domain';
import {CsvError, parse} from 'csv-parse';
import {noop, range} from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {findHeader, HEADER_SEARCH_ROW_COUNT} from '../parsing/columns';
import {cleanRows, type RowSource} from './sheet';

const CHUNK_BYTES = 64 * 1024;
const MAX_ROW_LENGTH = 100_000;
const LINE_ENDS = ['\r\n', '\n', '\r'];

/** Goes by the header line, because titles and decimal commas on other lines would mislead. */
function detectSeparator(text: string): string {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
  const headerLine = findHeader(lines, line => line.split(/[,;\t|]/));
  return Papa.parse(headerLine ?? text, {preview: 1, skipEmptyLines: true}).meta
    .delimiter;
}

async function* parseRecords(
  bytes: Buffer,
  encoding: string,
  delimiter: string,
) {
  const chunks = range(0, bytes.length, CHUNK_BYTES).map(offset =>
    bytes.subarray(offset, offset + CHUNK_BYTES),
  );
  const parser = parse({
    delimiter,
    record_delimiter: LINE_ENDS,
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  try {
    // An error reaches the parser's iterator, so the callback has nothing to do.
    const records = pipeline(
      chunks,
      iconv.decodeStream(encoding),
      parser,
      noop,
    );
    let rowNumber = 0;
    for await (const cells of records) {
      rowNumber += 1;
      yield {rowNumber, cells};
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(
      'unreadable_file',
      `Row ${parser.info.records + 1} has a quotation mark (") that is never closed, or is far too long. Correct it and upload the file again.`,
    );
  }
}

export function readTextFile(bytes: Buffer, encoding: string): RowSource {
  const separator = detectSeparator(
    iconv.decode(bytes.subarray(0, CHUNK_BYTES), encoding),
  );
  return () => cleanRows(parseRecords(bytes, encoding, separator));
}
