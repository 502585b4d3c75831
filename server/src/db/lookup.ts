import type {Sql} from 'sql-template-tag';
import type {BatchQuery} from './database';

/** Every call starts with a look-up, so this decides how soon a silent database gets a 503. */
const LOOKUP_TIMEOUT_MS = 4000;

/** A row as JSON carries it, where an instant is an ISO 8601 string. */
export type JsonRow<Row> = {
  [Column in keyof Row]: Date extends Row[Column]
    ? Exclude<Row[Column], Date> | string
    : Row[Column];
};

/**
 * Defines a prepared statement that finds at most one row for each of several inputs.
 * `query` reads an input's properties as `input.<column>`, with the types in `inputColumns`.
 */
export function defineLookup<Input extends object, Row>(
  name: string,
  inputColumns: Sql,
  query: Sql,
): BatchQuery<Input, Row | undefined> {
  const text = `
    SELECT (SELECT to_json(found) FROM (${query.text}) found) AS row
    FROM ROWS FROM (json_to_recordset($1) AS (${inputColumns.text})) WITH ORDINALITY AS input
    ORDER BY ordinality`;

  return async (db, inputs) => {
    const results = await db.query<{row: Row | null}>(
      {text, values: [JSON.stringify(inputs)]},
      {name, timeoutMs: LOOKUP_TIMEOUT_MS},
    );
    return results.map(({row}) => row ?? undefined);
  };
}
