import {type ImportProblem, MAX_LISTED_PROBLEMS} from '@stampwell/domain';
import {range} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import type {ImportedCustomer, ParsedRow} from './parsing/parseRow';
import type {ImportRecord} from './queries';
import type {SheetRow} from './reading/sheet';

export const PREVIEW_BATCH_SIZE = 1000;
const SAMPLE_SIZE = 10;

export interface StoredRow extends SheetRow, ParsedRow {}

export interface RejectedRow extends SheetRow {
  problem: string;
}

/** A bounded range costs the same whatever statistics the planner has of a table just filled. */
function matchRowRange(
  importId: string,
  afterRowNumber: number,
  rowCount: number,
): Sql {
  return sql`import_id = ${importId}
    AND row_number > ${afterRowNumber} AND row_number <= ${afterRowNumber + rowCount}`;
}

export async function saveRows(
  db: Database,
  brandId: string,
  importId: string,
  rows: StoredRow[],
): Promise<void> {
  await db.query(sql`
    INSERT INTO import_rows (import_id, brand_id, row_number, cells, mobile, customer, problem)
    SELECT ${importId}, ${brandId}, * FROM json_to_recordset(${JSON.stringify(rows)})
      AS record("rowNumber" integer, cells json, mobile text, customer json, problem text)
    ON CONFLICT (import_id, row_number) DO UPDATE
      SET mobile = excluded.mobile, customer = excluded.customer, problem = excluded.problem`);
}

export async function* readStoredRows(
  db: Database,
  {id, lastRowNumber}: ImportRecord,
): AsyncIterable<SheetRow> {
  for (const afterRowNumber of range(0, lastRowNumber, PREVIEW_BATCH_SIZE)) {
    yield* await db.query<SheetRow>(sql`
      SELECT row_number AS "rowNumber", cells FROM import_rows
      WHERE ${matchRowRange(id, afterRowNumber, PREVIEW_BATCH_SIZE)} ORDER BY row_number`);
  }
}

/** Deletes the next `rowCount` rows, except the rejected ones, and returns the ready ones' customers. */
export async function takeReadyCustomers(
  db: Database,
  {id, processedRowNumber}: ImportRecord,
  rowCount: number,
): Promise<ImportedCustomer[]> {
  const rows = await db.query<{customer: ImportedCustomer | null}>(sql`
    DELETE FROM import_rows
    WHERE ${matchRowRange(id, processedRowNumber, rowCount)} AND problem IS NULL
    RETURNING customer`);
  return rows.flatMap(row => row.customer ?? []);
}

export function listFirstRows(db: Database, importId: string) {
  return db.query<Pick<SheetRow, 'cells'>>(sql`
    SELECT cells FROM import_rows WHERE import_id = ${importId} ORDER BY row_number LIMIT ${SAMPLE_SIZE}`);
}

export function listFirstReadyRows(db: Database, importId: string) {
  return db.query<{customer: ImportedCustomer}>(sql`
    SELECT customer FROM import_rows WHERE import_id = ${importId} AND customer IS NOT NULL
    ORDER BY row_number LIMIT ${SAMPLE_SIZE}`);
}

export function listProblems(db: Database, importId: string) {
  return db.query<ImportProblem>(sql`
    SELECT row_number AS row, problem AS message FROM import_rows
    WHERE import_id = ${importId} AND problem IS NOT NULL
    ORDER BY row_number LIMIT ${MAX_LISTED_PROBLEMS}`);
}

export function listRejectedRows(
  db: Database,
  importId: string,
  afterRowNumber: number,
  limit: number,
) {
  return db.query<RejectedRow>(sql`
    SELECT row_number AS "rowNumber", cells, problem FROM import_rows
    WHERE import_id = ${importId} AND problem IS NOT NULL AND row_number > ${afterRowNumber}
    ORDER BY row_number LIMIT ${limit}`);
}

/** Deletes the rows that have the customer's mobile from every import of their brand. */
export async function eraseImportRows(
  db: Database,
  customerId: string,
): Promise<void> {
  await db.query(sql`
    DELETE FROM import_rows r USING customers c
    WHERE c.id = ${customerId} AND r.brand_id = c.brand_id AND r.mobile = c.mobile`);
}
