/** Excludes 0, 1, I, L and O, which are confused when read aloud or typed. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const BRAND_CODE_LENGTH = 6;
export const TICKET_CODE_PREFIX = 'T';
export const TICKET_CODE_RANDOM_LENGTH = 9;

const TICKET_CODE_PATTERN = new RegExp(
  `^${TICKET_CODE_PREFIX}[${CODE_ALPHABET}]{${TICKET_CODE_RANDOM_LENGTH}}$`,
);

/** Removes the spaces, hyphens and letter case that typing adds to a code. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Appends the Luhn check digit, which detects any single mistyped digit. */
export function appendCheckDigit(digits: string): string {
  let sum = 0;
  [...digits].reverse().forEach((digit, index) => {
    const weighted = Number(digit) * (index % 2 === 0 ? 2 : 1);
    sum += weighted > 9 ? weighted - 9 : weighted;
  });
  return digits + ((10 - (sum % 10)) % 10);
}

export function isCardNumber(code: string): boolean {
  return /^\d{10}$/.test(code) && appendCheckDigit(code.slice(0, 9)) === code;
}

/** Splits a card number or ticket code for display: "48120 93351". */
export function formatCode(code: string): string {
  return `${code.slice(0, 5)} ${code.slice(5)}`;
}

/** `other` may still be a card from an imported system, which only the server knows. */
export type ScannedCodeKind = 'card' | 'ticket' | 'link' | 'other';

export function classifyScannedCode(text: string): ScannedCodeKind {
  const code = normalizeCode(text);
  if (isCardNumber(code)) return 'card';
  if (TICKET_CODE_PATTERN.test(code)) return 'ticket';
  return /^HTTPS?:\/\//.test(code) ? 'link' : 'other';
}
