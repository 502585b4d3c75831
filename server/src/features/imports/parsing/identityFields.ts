import {
  emailSchema,
  type ImportField,
  MAX_CARD_CODE_LENGTH,
  nameSchema,
  normalizeCode,
  normalizeMobile,
} from '@stampwell/domain';
import {compact, uniq} from 'es-toolkit';
import {REPLACEMENT_CHARACTER} from '../reading/sheet';
import {hasLostDigits, quoteCell, toPlainText} from './cells';
import {buildProblem, type FieldValue, type Row, RowProblem} from './row';

export const PLACEHOLDER_NAME = 'Customer';

const MAX_LEGACY_CODES = 20;
/** Google Contacts puts several values in one cell. */
const VALUE_SEPARATOR = /:::|;/;
/** Longer than a national number with one digit too many is likely to be. */
const UNMARKED_INTERNATIONAL_PATTERN = /^[1-9]( ?\d){10,14}$/;
const YES_PATTERN =
  /^(y|yes|true|1|x|✓|✔|on|subscribed|opted.?in|s[ií]|sim|oui|ja|verdadero|vrai|wahr|vero)$/i;
const NO_PATTERN =
  /^(n|no|false|0|off|(un|no[nt].?)subscribed|opted.?out|cleaned|pending|unknown|non|nein|nee|não|falso|faux|falsch)$/i;
/** Mailchimp marks an opt-out by its time. */
const DATE_PATTERN = /^\d+[./-]\d+[./-]\d+/;

function readFirstText({cell}: FieldValue): string {
  return toPlainText(cell).split(VALUE_SEPARATOR, 1).join('').trim();
}

function assertAllDigitsKept(value: FieldValue): void {
  if (hasLostDigits(value.cell)) {
    throw buildProblem(
      value,
      'has lost digits, because a spreadsheet shortened it to scientific notation. Format the column as text and enter it again.',
    );
  }
}

export function readMobile(row: Row): string {
  if (!row.hasColumn('mobile'))
    throw new RowProblem(
      'No column is matched to the mobile number. Choose it under Columns.',
    );
  const value = row.findValue('mobile');
  if (!value) throw new RowProblem('There is no mobile number.');
  assertAllDigitsKept(value);

  const {country} = row.context.brand;
  // A tool that took the number for a quantity writes it with ".0".
  const text = readFirstText(value).replace(/^(\d+)\.0$/, '$1');
  const mobile = normalizeMobile(text, country);
  if (mobile) return mobile;

  const foreignMobile =
    UNMARKED_INTERNATIONAL_PATTERN.test(text) &&
    normalizeMobile(`+${text}`, country);
  if (!foreignMobile)
    throw buildProblem(
      value,
      'is not a valid mobile number. For another country, start with + and its code.',
    );
  row.notes.add(
    'Mobiles that start with another country’s code were given their missing +.',
  );
  return foreignMobile;
}

function readNamePart(row: Row, field: ImportField): string {
  return String(row.findValue(field)?.cell ?? '');
}

/** Empty if the row has no name. */
export function joinName(row: Row): string {
  const name = readNamePart(row, 'name');
  const firstName = readNamePart(row, 'firstName');
  const lastName = readNamePart(row, 'lastName');
  const includesPart = (part: string) =>
    !part || ` ${name} `.toLowerCase().includes(` ${part.toLowerCase()} `);
  if (name && includesPart(firstName) && includesPart(lastName)) return name;

  // Beside "Surname" or "Vorname", a column called "Name" holds the other part.
  return compact([
    firstName || name,
    readNamePart(row, 'middleName'),
    lastName || name,
  ]).join(' ');
}

export function readName(row: Row): string {
  const text = joinName(row);
  if (!text) {
    if (row.context.answers.missingName === 'use_placeholder')
      return PLACEHOLDER_NAME;
    throw new RowProblem('There is no name.');
  }
  if (text.includes(REPLACEMENT_CHARACTER))
    throw new RowProblem(
      `The name ${quoteCell(text)} has a damaged character. Type it again.`,
    );

  const {data: name, error} = nameSchema.safeParse(text);
  if (error) throw new RowProblem(error.issues[0]?.message);
  return name;
}

export function readEmail(row: Row): string | null {
  const value = row.findValue('email');
  if (!value) return null;
  const email = emailSchema.safeParse(readFirstText(value)).data;
  if (!email) throw buildProblem(value, 'is not an email address.');
  return email;
}

function readFlag(value: FieldValue): boolean {
  const text = toPlainText(value.cell);
  if (YES_PATTERN.test(text) || DATE_PATTERN.test(text)) return true;
  if (NO_PATTERN.test(text)) return false;
  throw buildProblem(value, 'is neither yes nor no.');
}

/** In a file that records consent, only a yes counts. Without such a column, updates are on. */
export function readConsent(row: Row): boolean {
  const optOut = row.findValue('declinesUpdates');
  const optIn = row.findValue('acceptsUpdates');
  const hasOptedOut = optOut !== undefined && readFlag(optOut);
  const hasOptedIn = optIn ? readFlag(optIn) : !row.hasColumn('acceptsUpdates');

  if (hasOptedIn && !hasOptedOut) return true;
  row.notes.add(
    'Updates are off for people who opted out or gave no consent. They can turn them on from their card.',
  );
  return false;
}

function readLegacyCode(value: FieldValue): string {
  assertAllDigitsKept(value);
  // Code 39 is printed between asterisks, which a scanner does not report.
  const code = normalizeCode(
    toPlainText(value.cell).replace(/^\*(.+)\*$/, '$1'),
  );
  if (code.length > MAX_CARD_CODE_LENGTH)
    throw buildProblem(
      value,
      `is longer than a card code’s ${MAX_CARD_CODE_LENGTH} characters.`,
    );
  return code;
}

export function readLegacyCodes(row: Row): string[] {
  const codes = uniq(compact(row.listValues('legacyCode').map(readLegacyCode)));
  if (codes.length > MAX_LEGACY_CODES)
    throw new RowProblem(
      `A customer can have at most ${MAX_LEGACY_CODES} old card codes.`,
    );
  return codes;
}
