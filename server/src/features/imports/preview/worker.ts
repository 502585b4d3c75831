import {readFileSync} from 'node:fs';
import {type ImportChanges, Refusal, type RefusalBody} from '@stampwell/domain';
import {createDatabase, type Database} from '../../../db/database';
import {createPool} from '../../../db/pool';
import {createLogger} from '../../../logger';
import {assignFields} from '../parsing/columns';
import {lockImport} from '../queries';
import {readTable} from '../reading/table';
import {readStoredRows} from '../rowQueries';
import {type PreviewScope, savePreview} from './savePreview';

export interface PreviewTask extends PreviewScope {
  databaseUrl: string;
  /** A new upload, or changes to an existing preview. */
  source: {fileDescriptor: number} | {changes: ImportChanges};
}

async function previewUpload(
  db: Database,
  scope: PreviewScope,
  fileDescriptor: number,
) {
  const table = await readTable(
    readFileSync(fileDescriptor),
    scope.brand.country,
  );
  await db.transaction(tx => savePreview(tx, scope, table, {}));
}

function revisePreview(
  db: Database,
  scope: PreviewScope,
  {fields, ...answers}: ImportChanges,
) {
  return db.transaction(async tx => {
    const record = await lockImport(
      tx,
      scope.brand.id,
      scope.importId,
      scope.now,
    );
    if (record.state !== 'previewed') throw new Refusal('import_started');

    const table = {
      columns: fields ? assignFields(record.columns, fields) : record.columns,
      readRows: () => readStoredRows(tx, record),
      note: record.fileNote ?? undefined,
    };
    await savePreview(tx, scope, table, {...record.answers, ...answers});
  });
}

/**
 * Runs in a worker thread with a connection of its own, so no row passes through the server's
 * event loop. A refusal is returned, because crossing threads would lose its class.
 */
export async function handlePreviewTask({
  databaseUrl,
  source,
  ...scope
}: PreviewTask): Promise<RefusalBody | undefined> {
  const pool = createPool(databaseUrl, 1, createLogger('silent'));
  const db = createDatabase(pool);
  try {
    if ('changes' in source) await revisePreview(db, scope, source.changes);
    else await previewUpload(db, scope, source.fileDescriptor);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.toBody();
    throw error;
  } finally {
    await pool.end();
  }
}
