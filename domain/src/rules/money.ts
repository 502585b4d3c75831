import {Refusal} from '../refusal';

/** Amounts must be below this many major units. */
export const AMOUNT_CEILING = 100_000_000;

export interface CurrencyFormat {
  currencyDecimals: number;
  currencySymbol: string;
}

const DECIMAL_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;

/**
 * Converts decimal text to an integer count of 10^-`decimals` units, without floats.
 * Throws a refusal for `field` if the text is malformed, ambiguous or too precise.
 */
export function parseDecimal(
  text: string,
  decimals: number,
  field: string,
): number {
  const [, whole = '', separator, fraction = ''] =
    DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (!whole && !fraction) {
    throw Refusal.forField(
      field,
      'Enter an amount above zero in digits, such as 12 or 4.50.',
    );
  }
  if (separator === ',' && fraction.length === 3 && Number(whole) > 0) {
    throw Refusal.forField(
      field,
      `${whole},${fraction} could mean ${whole}${fraction} or ${whole}.${fraction}. Enter it without the comma.`,
    );
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw Refusal.forField(
      field,
      decimals === 0
        ? 'This amount cannot have decimals.'
        : `This amount can have at most ${decimals} decimals.`,
    );
  }
  return Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

/** Converts a decimal amount to minor units, above zero and below the ceiling. */
export function parseAmount(
  text: string,
  currencyDecimals: number,
  field = 'amount',
): number {
  // Much of the world writes 1500 as "1.500". With another last digit, it is refused as too precise.
  const groupedText = /^[1-9]\d{0,2}\.\d\d0$/.exec(text.trim())?.[0];
  if (groupedText && currencyDecimals < 3) {
    throw Refusal.forField(
      field,
      `${groupedText} could mean ${groupedText.replace('.', '')} or ${Number(groupedText)}. Enter one of those.`,
    );
  }

  const minorUnits = parseDecimal(text, currencyDecimals, field);
  if (minorUnits === 0)
    throw Refusal.forField(field, 'The amount must be above zero.');
  if (minorUnits >= AMOUNT_CEILING * 10 ** currencyDecimals) {
    throw Refusal.forField(
      field,
      `The amount must be under ${formatCount(AMOUNT_CEILING)}.`,
    );
  }
  return minorUnits;
}

/** Converts minor units to the wire format: 4580 with 2 decimals is "45.80". */
export function formatAmount(minorUnits: number, decimals: number): string {
  const sign = minorUnits < 0 ? '-' : '';
  const digits = String(Math.abs(minorUnits)).padStart(decimals + 1, '0');
  if (decimals === 0) return sign + digits;
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** The inverse of `formatAmount`, for amounts that the server produced. */
export function toMinorUnits(wireAmount: string): number {
  return Number(wireAmount.replace('.', ''));
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number): string {
  return groupThousands(String(count));
}

/** Formats a wire amount for display: "1284.60" is "€1,284.60". Hermes' Intl is incomplete. */
export function formatMoney(
  wireAmount: string,
  {currencySymbol}: Pick<CurrencyFormat, 'currencySymbol'>,
): string {
  const sign = wireAmount.startsWith('-') ? '−' : '';
  const gap = /[A-Za-z]$/.test(currencySymbol) ? '\u00a0' : '';
  const digits = wireAmount.replace('-', '').replace(/^\d+/, groupThousands);
  return sign + currencySymbol + gap + digits;
}
