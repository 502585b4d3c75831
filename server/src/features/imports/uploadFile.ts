import {randomUUID} from 'node:crypto';
import {type FileHandle, open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Readable} from 'node:stream';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  Refusal,
} from '@stampwell/domain';

/**
 * Gives `work` a temporary file, so that waiting uploads take no memory.
 * It is unlinked while still empty, so that not even a killed server leaves an upload behind.
 */
export async function withUploadFile<Result>(
  work: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `stampwell-import-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

export function assertUploadSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new Refusal(
      'too_large',
      `The file is larger than the limit of ${MAX_IMPORT_MEGABYTES} MB. Split it, or delete the columns that you do not need.`,
    );
  }
}

/** Writes at explicit offsets, which leaves the file's position at the start for its reader. */
export async function writeUpload(
  file: FileHandle,
  upload: Readable,
): Promise<void> {
  let byteCount = 0;
  // Destroying a request would close its socket before the refusal is sent.
  for await (const chunk of upload.iterator({destroyOnReturn: false})) {
    assertUploadSize(byteCount + chunk.length);
    const {bytesWritten} = await file.write(chunk, 0, chunk.length, byteCount);
    if (bytesWritten < chunk.length)
      throw new Error(
        `Wrote ${bytesWritten} of ${chunk.length} bytes of an upload to ${tmpdir()}`,
      );
    byteCount += chunk.length;
  }
}
