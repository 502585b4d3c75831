import {
  type Brand,
  formatAmount,
  type ImportDetail,
  type ImportSummary,
  type SampleCustomer,
} from '@stampwell/domain';
import {pick} from 'es-toolkit';
import {NIL as NIL_ID} from 'uuid';
import {formatInstant} from '../../brandTime';
import type {Context} from '../../context';
import type {Actor} from '../auth/actor';
import {planOpeningBalance} from '../ledger/openingBalances';
import {shortenCell} from './parsing/cells';
import type {ImportedCustomer} from './parsing/parseRow';
import {getImportRecord, type ImportRecord, listImportRecords} from './queries';
import {listFirstReadyRows, listFirstRows, listProblems} from './rowQueries';

function toImportSummary(
  record: ImportRecord,
  {timeZone}: Brand,
): ImportSummary {
  return {
    ...pick(record, [
      'id',
      'state',
      'ready',
      'existing',
      'rejected',
      'imported',
    ]),
    createdAt: formatInstant(record.createdAt, timeZone),
  };
}

/** Uses the ledger's own plan, so the sample cannot differ from what is stored. */
function toSampleCustomer(
  customer: ImportedCustomer,
  actor: Actor,
  now: Date,
): SampleCustomer {
  const {timeZone, currencyDecimals} = actor.brand;
  const {accountAfter} = planOpeningBalance(
    actor,
    {...customer, customerId: NIL_ID},
    now,
  );
  return {
    ...customer,
    balance: accountAfter.balance,
    gifts: accountAfter.gifts.map(gift => pick(gift, ['title', 'expiresOn'])),
    totalSpend: formatAmount(customer.totalSpend, currencyDecimals),
    lastVisitAt:
      customer.lastVisitAt && formatInstant(customer.lastVisitAt, timeZone),
    createdAt: formatInstant(customer.createdAt, timeZone),
  };
}

export async function getImportDetail(
  {db, clock}: Context,
  actor: Actor,
  id: string,
): Promise<ImportDetail> {
  const now = clock.now();
  const record = await getImportRecord(db, actor.brand.id, id, now);
  const isPreview = record.state === 'previewed';
  const firstRows = isPreview ? await listFirstRows(db, id) : [];
  const readyRows = isPreview ? await listFirstReadyRows(db, id) : [];

  return {
    ...toImportSummary(record, actor.brand),
    ...pick(record, ['questions', 'notes', 'fileNote']),
    columns: record.columns.map((column, index) => ({
      ...column,
      example:
        firstRows
          .map(({cells}) => shortenCell(cells[index] ?? ''))
          .find(Boolean) ?? null,
    })),
    sample: readyRows.map(({customer}) =>
      toSampleCustomer(customer, actor, now),
    ),
    problems: await listProblems(db, id),
  };
}

export async function listImports(
  {db, clock}: Context,
  brand: Brand,
): Promise<ImportSummary[]> {
  const records = await listImportRecords(db, brand.id, clock.now());
  return records.map(record => toImportSummary(record, brand));
}
