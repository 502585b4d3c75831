import {mapValues} from 'es-toolkit';
import {PKPass} from 'passkit-generator';
import type {AppleSettings} from './settings';

export interface SigningTask {
  /** pass.json and the images, by file name. */
  files: Record<string, Uint8Array>;
  certificates: AppleSettings['certificates'];
}

/** Runs in a worker thread. Returns the .pkpass archive. */
export default function signPass({
  files,
  certificates,
}: SigningTask): Uint8Array {
  const buffers = mapValues(files, file => Buffer.from(file));
  return new PKPass(buffers, certificates).getAsBuffer();
}
