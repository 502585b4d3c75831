import {splitSearchWords} from '@stampwell/domain';
import sql, {join, type Sql} from 'sql-template-tag';

const TRIGRAM_LENGTH = 3;

/** The value of a `search_name` column. */
export function toSearchName(name: string): string {
  return splitSearchWords(name)
    .map(word => ` ${word}`)
    .join('');
}

/**
 * The condition that `search_name` contains every word of `query`.
 * A trigram index can match a shorter word only at the start of a word.
 */
export function matchSearchName(query: string): Sql {
  const conditions = splitSearchWords(query).map(word => {
    const pattern = word.length < TRIGRAM_LENGTH ? `% ${word}%` : `%${word}%`;
    return sql`search_name LIKE ${pattern}`;
  });
  return conditions.length > 0 ? join(conditions, ' AND ') : sql`false`;
}
