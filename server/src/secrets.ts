import {createHmac, hash, randomBytes, randomInt} from 'node:crypto';
import {CODE_ALPHABET} from '@stampwell/domain';

/** A random URL-safe token. The default length holds 192 bits. */
export function generateToken(byteCount = 24): string {
  return randomBytes(byteCount).toString('base64url');
}

/** A random code for a person to read and type. */
export function generateCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

export function computeHash(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

/** For short secrets such as PINs, whose plain hashes could be reversed by enumeration. */
export function computeHmac(
  secret: string,
  purpose: string,
  ...parts: string[]
): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}
