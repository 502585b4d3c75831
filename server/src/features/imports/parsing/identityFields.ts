import {
  emailSchema,
  type ImportField,
  MAX_CARD_CODE_LENGTH,
  nameSchema,
  normalizeCode,
} from '@stampwell/domain';
import {compact, uniq} from 'es-toolkit';
import {REPLACEMENT_CHARACTER} from '../reading/sheet';
import {quoteCell, splitContactValues, toPlainText} from './cells';
import {
  assertAllDigitsKept,
  buildProblem,
  type FieldValue,
  type Row,
  RowProblem,
} from './row';

export const PLACEHOLDER_NAME = 'Customer';

const MAX_LEGACY_CODES = 20;
const YES_PATTERN =
  /^(y|yes|true|1|x|✓|✔|on|subscribed|opted.?in|s[ií]|sim|oui|ja|verdadero|vrai|wahr|vero)$/i;
const NO_PATTERN =
  /^(n|no|false|0|off|(un|no[nt].?)subscribed|opted.?out|bounced|cleaned|pending|unknown|non|nein|nee|não|falso|faux|falsch)$/i;
/** Mailchimp marks an opt-out by its time. */
const DATE_PATTERN = /^\d+[./-]\d+[./-]\d+/;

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
    row.hasColumn('lastName') ? lastName : name,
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
  const email = emailSchema.safeParse(splitContactValues(value.cell)[0]).data;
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
