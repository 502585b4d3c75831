import type {Brand} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import {acquireLock} from '../../db/locks';
import {enqueueJob, type Job} from '../../jobs/job';
import type {Actor} from '../auth/actor';
import {getBrand} from '../brands/queries';
import {insertCustomers} from '../customers/queries';
import {postOpeningBalances} from '../ledger/openingBalances';
import {insertLegacyCards, reissueCollidingCards} from './customerQueries';
import type {ImportedCustomer} from './parsing/parseRow';
import {
  type ImportRecord,
  lockImport,
  saveImportState,
  saveProgress,
} from './queries';
import {takeReadyCustomers} from './rowQueries';

/** Small, because a customer who joins meanwhile waits for the batch to commit. */
export const IMPORT_BATCH_SIZE = 250;

interface ImportJobData {
  importId: string;
  brandId: string;
  /** The member who confirmed the import, whom its ledger entries name. */
  memberId: string;
}

/** Whether the previewed amounts and balances still mean what the owner saw. */
export function isPreviewCurrent(record: ImportRecord, brand: Brand): boolean {
  return (
    record.currency === brand.currency &&
    record.programType === brand.programType
  );
}

/** Also finds a member who has been removed since confirming. */
async function getImportActor(
  context: Context,
  {brandId, memberId}: ImportJobData,
): Promise<Actor> {
  const member = await context.db.queryOne<Omit<Actor, 'brand'>>(
    sql`SELECT id, email AS name, role FROM members WHERE id = ${memberId} AND brand_id = ${brandId}`,
  );
  return {...member, brand: await getBrand(context, brandId)};
}

/** Returns how many were added. The others' mobiles have been taken since the preview. */
async function addCustomers(
  tx: Context,
  actor: Actor,
  customers: ImportedCustomer[],
): Promise<number> {
  const idsByMobile = await insertCustomers(
    tx.db,
    actor.brand,
    customers.map(customer => ({
      ...customer,
      isImported: true,
      createdAt: new Date(customer.createdAt),
    })),
  );
  const added = customers.flatMap(customer => {
    const customerId = idsByMobile.get(customer.mobile);
    return customerId ? {...customer, customerId} : [];
  });
  await postOpeningBalances(tx, actor, added);
  await insertLegacyCards(tx.db, actor.brand.id, added);
  const codes = added.flatMap(customer => customer.legacyCodes);
  await reissueCollidingCards(tx.db, actor.brand.id, codes, tx.clock.now());
  return added.length;
}

async function importNextBatch(
  tx: Context,
  data: ImportJobData,
): Promise<void> {
  const {db} = tx;
  const now = tx.clock.now();
  // Two imports that insert the same mobiles in different orders would deadlock.
  await acquireLock(db, `import-batch:${data.brandId}`);
  const record = await lockImport(db, data.brandId, data.importId, now);
  if (record.state !== 'running') return;

  const actor = await getImportActor(tx, data);
  if (!isPreviewCurrent(record, actor.brand))
    return saveImportState(db, record.id, 'failed', now);

  const customers = await takeReadyCustomers(db, record, IMPORT_BATCH_SIZE);
  const importedCount = await addCustomers(tx, actor, customers);
  const processedRowNumber = record.processedRowNumber + IMPORT_BATCH_SIZE;
  await saveProgress(db, record.id, {
    processedRowNumber,
    importedCount,
    skippedCount: customers.length - importedCount,
  });

  if (processedRowNumber < record.lastRowNumber)
    await enqueueJob(tx, importBatchJob, data);
  else await saveImportState(db, record.id, 'done', now);
}

/** Receives a batch job that has used up its retries. */
export const importFailureJob: Job<ImportJobData> = {
  name: 'fail-import',
  run: ({db, clock}, {importId}) =>
    saveImportState(db, importId, 'failed', clock.now()),
};

/**
 * A batch's customers, the removal of its rows and the job for the next batch commit together,
 * so each row is imported exactly once wherever the server stops.
 */
export const importBatchJob: Job<ImportJobData> = {
  name: 'import-batch',
  options: {
    retryLimit: 6,
    retryDelay: 1,
    retryBackoff: true,
    expireInSeconds: 15,
    deadLetter: importFailureJob.name,
  },
  run: (context, data) =>
    runInTransaction(context, tx => importNextBatch(tx, data)),
};
