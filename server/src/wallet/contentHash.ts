import {computeHash} from '../secrets';

const HASH_BYTES = 12;

/** A short URL-safe digest of a JSON value, for detecting changes without storing the value. */
export function hashContent(content: unknown): string {
  return computeHash(JSON.stringify(content)).toString(
    'base64url',
    0,
    HASH_BYTES,
  );
}
