import type {CustomerProfile} from '../../customers/queries';
import type {OpeningBalance} from '../../ledger/openingBalances';
import {countUsedColumns} from '../reading/sheet';
import {readBalance, readGifts, readSpend, readVisits} from './balanceFields';
import {isErrorValue} from './cells';
import {readBirthday, readPastInstant} from './dateFields';
import {
  readConsent,
  readEmail,
  readLegacyCodes,
  readName,
} from './identityFields';
import {readMobile} from './mobileField';
import {buildProblem, type Row, RowProblem} from './row';

/** A ready row, in a form that survives JSON. */
export interface ImportedCustomer extends CustomerProfile, OpeningBalance {
  createdAt: string;
  legacyCodes: string[];
}

export interface ParsedRow {
  /** Also set for a rejected row, if it could be read. */
  mobile?: string;
  customer?: ImportedCustomer;
  problem?: string;
}

function assertNoErrorValue({context, cells}: Row): void {
  for (const [index, {heading, field}] of context.columns.entries()) {
    const cell = cells[index] ?? '';
    if (field && isErrorValue(cell)) {
      throw buildProblem(
        {field, heading, cell},
        'is a formula that gave no value. Correct it in your spreadsheet, or type the value.',
      );
    }
  }
}

function readCustomer(row: Row, mobile: string): ImportedCustomer {
  const lastVisitAt = readPastInstant(row, 'lastVisitAt');
  return {
    name: readName(row),
    mobile,
    email: readEmail(row),
    birthday: readBirthday(row),
    acceptsUpdates: readConsent(row),
    balance: readBalance(row),
    gifts: readGifts(row),
    visits: readVisits(row),
    totalSpend: readSpend(row),
    lastVisitAt,
    createdAt:
      readPastInstant(row, 'createdAt') ??
      lastVisitAt ??
      row.context.now.toISOString(),
    legacyCodes: readLegacyCodes(row),
  };
}

export function parseRow(row: Row): ParsedRow {
  if (countUsedColumns(row.cells) > row.context.columns.length) {
    return {
      problem:
        'The row has more cells than there are columns. Put quotation marks around any value that contains the separator.',
    };
  }

  let mobile;
  try {
    mobile = readMobile(row);
    assertNoErrorValue(row);
    return {mobile, customer: readCustomer(row, mobile)};
  } catch (error) {
    if (error instanceof RowProblem) return {mobile, problem: error.message};
    throw error;
  }
}
