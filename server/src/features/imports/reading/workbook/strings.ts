import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  Refusal,
} from '@stampwell/domain';
import {type Archive, readElements} from './archive';
import type {XmlElement} from './xml';

/** How a workbook writes a control character: "_x000D_". */
const ESCAPE_PATTERN = /_x([\dA-Fa-f]{4})_/g;
const OFFSET_BYTES = Uint32Array.BYTES_PER_ELEMENT;

/** UTF-8 outside the heap, where a million separate strings would not fit. */
export interface SharedStrings {
  bytes: Buffer;
  /** The string at an index ends where the next one starts. */
  offsets: Uint32Array;
}

/** A workbook may hold as much text as a CSV file. */
export function assertTextSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new Refusal(
      'too_large',
      `This workbook holds more than ${MAX_IMPORT_MEGABYTES} MB of text. Split it, or delete the columns that you do not need.`,
    );
  }
}

export function unescapeText(text: string): string {
  return text.replace(ESCAPE_PATTERN, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** Joins plain text (t) and rich text runs (r), and omits phonetic guides. */
export function readText({children}: XmlElement): string {
  return children
    .map(child => {
      if (child.name === 'r') return readText(child);
      return child.name === 't' ? unescapeText(child.text) : '';
    })
    .join('');
}

export async function readSharedStrings(
  archive: Archive,
  path: string | undefined,
): Promise<SharedStrings> {
  // Only the pages that are written to become resident.
  const bytes = Buffer.alloc(MAX_IMPORT_BYTES);
  const offsets = new Uint32Array(MAX_IMPORT_BYTES / OFFSET_BYTES + 1);
  let stringCount = 0;
  let byteCount = 0;

  for await (const item of path ? readElements(archive, path, 'si') : []) {
    stringCount += 1;
    byteCount += bytes.write(readText(item), byteCount);
    assertTextSize(byteCount + stringCount * OFFSET_BYTES);
    offsets[stringCount] = byteCount;
  }
  return {bytes, offsets: offsets.subarray(0, stringCount + 1)};
}

export function getSharedString(
  {bytes, offsets}: SharedStrings,
  index: number,
): string {
  const start = offsets[index];
  const end = offsets[index + 1];
  if (start === undefined || end === undefined)
    throw new Refusal('unreadable_file');
  return bytes.toString('utf8', start, end);
}
