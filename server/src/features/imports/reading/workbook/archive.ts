import {posix} from 'node:path';
import {
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_MEGABYTES,
  Refusal,
} from '@stampwell/domain';
import {sumBy} from 'es-toolkit';
import {type Entry, fromBufferPromise, type ZipFile} from 'yauzl';
import {parseElements, type XmlElement} from './xml';

const MAX_ENTRY_COUNT = 10_000;

export interface Archive {
  zipFile: ZipFile;
  /** Keys are in lower case, because a workbook's paths are case-insensitive. */
  entriesByPath: Map<string, Entry>;
}

export interface Relationship {
  id?: string;
  /** The last segment of the type's URI, such as "styles". */
  type: string;
  path: string;
}

async function indexEntries(bytes: Buffer): Promise<Archive> {
  const zipFile = await fromBufferPromise(bytes, {validateEntrySizes: true});
  if (zipFile.entryCount > MAX_ENTRY_COUNT)
    throw new Error(`ZIP entry count exceeds ${MAX_ENTRY_COUNT}`);

  const entriesByPath = new Map<string, Entry>();
  for await (const entry of zipFile.eachEntry())
    entriesByPath.set(entry.fileName.toLowerCase(), entry);
  return {zipFile, entriesByPath};
}

export async function openArchive(bytes: Buffer): Promise<Archive> {
  const archive = await indexEntries(bytes).catch(() => {
    throw new Refusal('unreadable_file');
  });
  // Declared sizes are binding: validateEntrySizes fails a stream that inflates past its own.
  const unpackedBytes = sumBy(
    [...archive.entriesByPath.values()],
    entry => entry.uncompressedSize,
  );
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new Refusal(
      'too_large',
      `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the customers’ sheet as CSV and upload that.`,
    );
  }
  return archive;
}

/** Streams the elements called `name` from the XML entry at `path`. */
export async function* readElements(
  {zipFile, entriesByPath}: Archive,
  path: string,
  name: string,
): AsyncIterable<XmlElement> {
  const entry = entriesByPath.get(path);
  if (!entry) throw new Refusal('unreadable_file');
  try {
    const stream = await zipFile.openReadStreamPromise(entry);
    yield* parseElements(stream.setEncoding('utf8'), name);
  } catch {
    throw new Refusal('unreadable_file');
  }
}

export async function findElement(
  archive: Archive,
  path: string,
  name: string,
): Promise<XmlElement | undefined> {
  for await (const element of readElements(archive, path, name)) return element;
  return undefined;
}

/** The existing entries that the one at `sourcePath` refers to. An empty path is the archive's root. */
export async function readRelationships(
  archive: Archive,
  sourcePath: string,
): Promise<Relationship[]> {
  const {dir, base} = posix.parse(sourcePath);
  const root = await findElement(
    archive,
    posix.join(dir, '_rels', `${base}.rels`),
    'Relationships',
  );
  return (root?.children ?? [])
    .map(({attributes: {Id, Type = '', Target = ''}}) => ({
      id: Id,
      type: posix.basename(Type),
      path: posix.resolve('/', dir, Target).slice(1).toLowerCase(),
    }))
    .filter(({path}) => archive.entriesByPath.has(path));
}
