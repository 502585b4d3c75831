import {
  type Brand,
  IMPORT_RETENTION_HOURS,
  type ImportAnswers,
  type ImportDetail,
  type ImportSummary,
  Refusal,
} from '@stampwell/domain';
import {addHours} from 'date-fns/addHours';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import type {Column} from './parsing/columns';

/** A brand's older previews are deleted, which bounds what its uploads can store. */
const MAX_OPEN_PREVIEWS = 20;

interface Preview extends Pick<
  ImportDetail,
  'id' | 'questions' | 'notes' | 'fileNote' | 'ready' | 'existing' | 'rejected'
> {
  columns: Column[];
  answers: ImportAnswers;
  lastRowNumber: number;
}

export interface ImportRecord
  extends
    Preview,
    Pick<ImportSummary, 'state' | 'imported'>,
    Pick<Brand, 'currency' | 'programType'> {
  processedRowNumber: number;
  createdAt: Date;
}

function selectImports(brandId: string, now: Date): Sql {
  return sql`
    SELECT id, state, currency, program_type AS "programType", columns, answers, questions, notes,
      file_note AS "fileNote", ready_count AS ready, existing_count AS existing,
      rejected_count AS rejected, imported_count AS imported, last_row_number AS "lastRowNumber",
      processed_row_number AS "processedRowNumber", created_at AS "createdAt"
    FROM imports WHERE brand_id = ${brandId} AND (expires_at IS NULL OR expires_at > ${now})`;
}

export async function getImportRecord(
  db: Database,
  brandId: string,
  id: string,
  now: Date,
  lockClause: Sql = empty,
): Promise<ImportRecord> {
  const record = await db.queryFirst<ImportRecord>(
    sql`${selectImports(brandId, now)} AND id = ${id} ${lockClause}`,
  );
  if (!record) {
    throw new Refusal(
      'not_found',
      `We could not find that import. Previews and results are kept for ${IMPORT_RETENTION_HOURS} hours.`,
    );
  }
  return record;
}

export function lockImport(
  db: Database,
  brandId: string,
  id: string,
  now: Date,
) {
  return getImportRecord(db, brandId, id, now, sql`FOR NO KEY UPDATE`);
}

/** Newest first. */
export function listImportRecords(db: Database, brandId: string, now: Date) {
  return db.query<ImportRecord>(
    sql`${selectImports(brandId, now)} ORDER BY created_at DESC`,
  );
}

export async function savePreviewedImport(
  db: Database,
  brand: Brand,
  preview: Preview,
  now: Date,
): Promise<void> {
  const columnNames = sql`currency, program_type, columns, answers, questions, notes, file_note,
    ready_count, existing_count, rejected_count, last_row_number`;
  const values = sql`${brand.currency}, ${brand.programType},
    ${JSON.stringify(preview.columns)}, ${JSON.stringify(preview.answers)},
    ${JSON.stringify(preview.questions)}, ${JSON.stringify(preview.notes)}, ${preview.fileNote},
    ${preview.ready}, ${preview.existing}, ${preview.rejected}, ${preview.lastRowNumber}`;
  await db.query(sql`
    INSERT INTO imports (id, brand_id, state, created_at, expires_at, ${columnNames})
    VALUES (${preview.id}, ${brand.id}, 'previewed', ${now}, ${addHours(now, IMPORT_RETENTION_HOURS)}, ${values})
    ON CONFLICT (id, brand_id) DO UPDATE SET (${columnNames}) = (${values})`);
}

export async function saveImportState(
  db: Database,
  id: string,
  state: 'running' | 'done' | 'failed',
  now: Date,
): Promise<void> {
  const expiresAt =
    state === 'running' ? null : addHours(now, IMPORT_RETENTION_HOURS);
  await db.query(
    sql`UPDATE imports SET state = ${state}, expires_at = ${expiresAt} WHERE id = ${id} AND state <> 'done'`,
  );
}

interface BatchResult {
  processedRowNumber: number;
  importedCount: number;
  /** Ready rows whose mobile has become a customer's since the preview. */
  skippedCount: number;
}

export async function saveProgress(
  db: Database,
  id: string,
  {processedRowNumber, importedCount, skippedCount}: BatchResult,
): Promise<void> {
  await db.query(sql`
    UPDATE imports SET processed_row_number = ${processedRowNumber},
      imported_count = imported_count + ${importedCount},
      ready_count = ready_count - ${skippedCount}, existing_count = existing_count + ${skippedCount}
    WHERE id = ${id}`);
}

export async function deleteImport(db: Database, id: string): Promise<void> {
  await db.query(sql`DELETE FROM imports WHERE id = ${id}`);
}

export async function deleteSurplusPreviews(
  db: Database,
  brandId: string,
): Promise<void> {
  await db.query(sql`
    DELETE FROM imports WHERE state = 'previewed' AND id IN (
      SELECT id FROM imports WHERE brand_id = ${brandId} AND state = 'previewed'
      ORDER BY created_at DESC OFFSET ${MAX_OPEN_PREVIEWS})`);
}
