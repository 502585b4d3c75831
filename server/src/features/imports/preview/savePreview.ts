import type {Brand, ImportAnswers} from '@stampwell/domain';
import type {Database} from '../../../db/database';
import {createRowContext} from '../parsing/row';
import {surveyRows} from '../parsing/survey';
import {savePreviewedImport} from '../queries';
import type {RowSource, SheetRow} from '../reading/sheet';
import type {Table} from '../reading/table';
import {PREVIEW_BATCH_SIZE, saveRows} from '../rowQueries';
import {RowClassifier} from './classifier';

export interface PreviewScope {
  importId: string;
  brand: Brand;
  now: Date;
}

async function* readBatches(readRows: RowSource) {
  let batch: SheetRow[] = [];
  for await (const row of readRows()) {
    batch.push(row);
    if (batch.length === PREVIEW_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Works out what importing `table` would do, and saves that. It changes no customer. */
export async function savePreview(
  db: Database,
  {importId, brand, now}: PreviewScope,
  {columns, readRows, note}: Table,
  answers: ImportAnswers,
): Promise<void> {
  const context = createRowContext(brand, now, columns, answers);
  const questions = await surveyRows(context, readRows);

  const classifier = new RowClassifier(db, context);
  let lastRowNumber = 0;
  for await (const batch of readBatches(readRows)) {
    await saveRows(
      db,
      brand.id,
      importId,
      await classifier.classifyBatch(batch),
    );
    lastRowNumber = batch.at(-1)?.rowNumber ?? lastRowNumber;
  }

  await savePreviewedImport(
    db,
    brand,
    {
      id: importId,
      columns,
      answers,
      questions,
      notes: classifier.listNotes(),
      fileNote: note ?? null,
      lastRowNumber,
      ...classifier.counts,
    },
    now,
  );
}
