import {idSchema, type Page, PAGE_SIZE, Refusal} from '@stampwell/domain';
import {raw} from 'sql-template-tag';
import * as z from 'zod';

/**
 * One row more than a page, which shows whether another page follows.
 * It is a literal, because PostgreSQL replans a prepared statement whose LIMIT is a parameter.
 */
export const PAGE_FETCH_LIMIT = raw(String(PAGE_SIZE + 1));

export const sequenceCursorSchema = z.int();
export const timeCursorSchema = z.object({
  time: z.iso.datetime().transform(text => new Date(text)),
  id: idSchema,
});
export type TimeCursor = z.infer<typeof timeCursorSchema>;

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw Refusal.forField(
      'cursor',
      'The cursor is not one that this list returned.',
    );
  }
}

/** Builds a page from up to PAGE_FETCH_LIMIT rows. */
export function buildPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  toCursor: (row: Row) => unknown,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(toCursor(lastRow))).toString('base64url')
      : null,
  };
}
