import {type Brand, type ExportRange, formatAmount} from '@stampwell/domain';
import sql, {empty} from 'sql-template-tag';
import type {Context} from '../../context';
import {SELECT_ENTRIES, type StoredEntry} from '../ledger/entryQueries';
import {
  type CsvColumn,
  type CsvFile,
  EXPORT_BATCH_SIZE,
  formatLocalTime,
} from './csv';
import {buildFileName} from './fileName';

function fetchEntries(
  {db}: Context,
  brand: Brand,
  {from, to}: ExportRange,
  after?: StoredEntry,
) {
  // One lower bound, because an index scan would start from the range's first day if given both.
  const firstDay = after?.day ?? from ?? '-infinity';
  return db.query<StoredEntry>(sql`
    ${SELECT_ENTRIES}
    WHERE t.brand_id = ${brand.id} AND (t.day, t.sequence) > (${firstDay}, ${after?.sequence ?? 0})
      ${to ? sql`AND t.day <= ${to}` : empty}
    ORDER BY t.day, t.sequence LIMIT ${EXPORT_BATCH_SIZE}`);
}

function hasEffect({status}: StoredEntry): boolean {
  return status === 'posted' || status === 'approved';
}

/** "Spend" and "Balance change" hold what counts, so that each column can simply be summed. */
function listColumns(brand: Brand): CsvColumn<StoredEntry>[] {
  const decimals = brand.currencyDecimals;
  return [
    {heading: 'Date', getValue: entry => entry.day},
    {
      heading: 'Recorded at',
      getValue: entry => formatLocalTime(entry.createdAt, brand),
    },
    {heading: 'Customer', getValue: entry => entry.customerName},
    {heading: 'Type', getValue: entry => entry.adjustmentKind ?? entry.type},
    {heading: 'Status', getValue: entry => entry.status},
    {
      heading: 'Spend',
      isAmount: true,
      getValue: entry =>
        formatAmount(hasEffect(entry) ? entry.spendDelta : 0, decimals),
    },
    {
      heading: 'Bill amount',
      getValue: entry =>
        entry.type === 'bill' ? formatAmount(entry.spendDelta, decimals) : null,
    },
    {heading: 'Currency', getValue: () => brand.currency},
    {
      heading: 'Balance change',
      getValue: entry => (hasEffect(entry) ? entry.pointsDelta : 0),
    },
    {heading: 'Balance after', getValue: entry => entry.balanceAfter},
    {heading: 'Gift', getValue: entry => entry.giftTitle},
    {heading: 'Reason', getValue: entry => entry.declineReason ?? entry.reason},
    {heading: 'Recorded by', getValue: entry => entry.actorName},
    {heading: 'Decided by', getValue: entry => entry.decidedByName},
    {
      heading: 'Decided at',
      getValue: entry => formatLocalTime(entry.decidedAt, brand),
    },
    {heading: 'Transaction ID', getValue: entry => entry.id},
    {heading: 'Reverses ID', getValue: entry => entry.reversesId},
    {heading: 'Customer ID', getValue: entry => entry.customerId},
  ];
}

export function buildTransactionExport(
  context: Context,
  brand: Brand,
  range: ExportRange,
): CsvFile<StoredEntry> {
  return {
    fileName: buildFileName(context, brand, 'transactions'),
    columns: listColumns(brand),
    fetchBatch: lastRow => fetchEntries(context, brand, range, lastRow),
  };
}
