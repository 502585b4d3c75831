import type {FileHandle} from 'node:fs/promises';
import {type Brand, type ImportChanges, Refusal} from '@stampwell/domain';
import {v7 as generateId} from 'uuid';
import {type Context, runInTransaction} from '../../context';
import {enqueueJob} from '../../jobs/job';
import type {Actor} from '../auth/actor';
import {importBatchJob, isPreviewCurrent} from './importJobs';
import {runPreviewTask} from './preview/runPreviewTask';
import {
  deleteImport,
  deleteSurplusPreviews,
  lockImport,
  saveImportState,
} from './queries';

const LARGE_FILE_BYTES = 4_000_000;

/** Returns the id of the new import. */
export async function previewImport(
  context: Context,
  brand: Brand,
  file: FileHandle,
): Promise<string> {
  const id = generateId();
  const {size} = await file.stat();
  await runPreviewTask(
    context,
    {brand, importId: id, source: {fileDescriptor: file.fd}},
    {isLarge: size > LARGE_FILE_BYTES},
  );
  await deleteSurplusPreviews(context.db, brand.id);
  return id;
}

export function reviseImport(
  context: Context,
  brand: Brand,
  id: string,
  changes: ImportChanges,
): Promise<void> {
  return runPreviewTask(context, {brand, importId: id, source: {changes}});
}

/** Starts or resumes the job. A repeated call changes nothing. */
export function commitImport(
  context: Context,
  {brand, id: memberId}: Actor,
  id: string,
): Promise<void> {
  return runInTransaction(context, async tx => {
    const now = tx.clock.now();
    const record = await lockImport(tx.db, brand.id, id, now);
    if (record.state === 'running' || record.state === 'done') return;
    if (!isPreviewCurrent(record, brand)) throw new Refusal('preview_outdated');

    await saveImportState(tx.db, id, 'running', now);
    await enqueueJob(tx, importBatchJob, {
      importId: id,
      brandId: brand.id,
      memberId,
    });
  });
}

export function discardImport(
  context: Context,
  brand: Brand,
  id: string,
): Promise<void> {
  return runInTransaction(context, async ({db, clock}) => {
    const {state} = await lockImport(db, brand.id, id, clock.now());
    if (state === 'running') throw new Refusal('import_started');
    await deleteImport(db, id);
  });
}
