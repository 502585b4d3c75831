import {
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_MEGABYTES,
  Refusal,
} from '@stampwell/domain';
import {Unzip, UnzipInflate} from 'fflate';

/** Small, because a chunk can inflate to a thousand times its size. */
const CHUNK_BYTES = 16 * 1024;
/** Longer than a cell's opening tag, which can span two chunks. */
const OVERLAP_LENGTH = 100;
const ERROR_CELL_PATTERN = /[<:]c r="([A-Z]+\d+)"[^<>]{0,60} t="e"/;

function assertNoErrorCell(xml: string): void {
  const address = ERROR_CELL_PATTERN.exec(xml)?.[1];
  if (address) {
    throw new Refusal(
      'unreadable_file',
      `Cell ${address} in this workbook shows an error such as #REF! or #N/A. Correct it, or save the customers’ sheet as CSV to see every row that is affected.`,
    );
  }
}

/**
 * Refuses what the workbook reader handles badly: it holds the unpacked contents in memory several
 * times over, and it reads an error cell as empty, which would import a lost balance as 0.
 */
export function checkWorkbookArchive(bytes: Buffer): void {
  // Counted while inflating, because an archive's declared sizes can be false.
  let unpackedBytes = 0;
  const archive = new Unzip(file => {
    let xml = '';
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      xml = xml.slice(-OVERLAP_LENGTH) + Buffer.from(chunk).toString('latin1');
      assertNoErrorCell(xml);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    archive.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new Refusal(
        'too_large',
        `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the customers’ sheet as CSV and upload that.`,
      );
    }
  }
}
