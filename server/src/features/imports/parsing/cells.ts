import truncate from 'es-toolkit/compat/truncate';
import type {Cell} from '../reading/sheet';

const MAX_QUOTED_LENGTH = 40;
const PLACEHOLDER_PATTERN = /^(n\/?a|null|none|[-–—?]*)$/i;
/** A failed formula's result, also as other languages save it: #N/A, #DIV/0!, #NV, #¿NOMBRE? */
const ERROR_VALUE_PATTERN = /^#(N\/[ABD]|NV|[¡¿]?[\p{Lu}/.0]+[!?])$/u;
/** It needs a decimal mark or a sign, because "1E5" can be a card's code. */
export const EXPONENT_PATTERN = /^\d([.,]\d+e[+-]?|e[+-])\d+$/i;
/** A spreadsheet keeps 15 significant digits of a number. */
const SMALLEST_TRUNCATED_NUMBER = 1e15;
/** What 4.47401E+11 in a CSV becomes when that file is saved as a workbook. */
const ZERO_PADDED_PATTERN = /^\d{6}0{6,}$/;

/** The text of a number, date or code, without the marks that keep it text in a spreadsheet. */
export function toPlainText(cell: Cell): string {
  return String(cell)
    .normalize('NFKC')
    .replace(/^['’]+|^="(.*)"$/, '$1')
    .replace(/[‐-―−]/g, '-')
    .trim();
}

/** Google Contacts puts several phone numbers or addresses in one cell. */
export function splitContactValues(cell: Cell): string[] {
  return toPlainText(cell)
    .split(/:::|;/)
    .map(text => text.trim());
}

export function isPlaceholder(cell: Cell): boolean {
  return PLACEHOLDER_PATTERN.test(toPlainText(cell));
}

export function isErrorValue(cell: Cell): boolean {
  return typeof cell === 'string' && ERROR_VALUE_PATTERN.test(cell);
}

/** Whether a spreadsheet took a phone number or code for a quantity, and dropped digits. */
export function hasLostDigits(cell: Cell): boolean {
  return typeof cell === 'number'
    ? cell >= SMALLEST_TRUNCATED_NUMBER ||
        ZERO_PADDED_PATTERN.test(String(cell))
    : EXPONENT_PATTERN.test(toPlainText(cell));
}

export function shortenCell(cell: Cell): string {
  return truncate(String(cell), {length: MAX_QUOTED_LENGTH, omission: '…'});
}

export function quoteCell(cell: Cell): string {
  return `“${shortenCell(cell)}”`;
}
