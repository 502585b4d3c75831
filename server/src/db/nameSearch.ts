import {deburr} from 'es-toolkit';
import sql, {join, type Sql} from 'sql-template-tag';

const TRIGRAM_LENGTH = 3;

/** Lower-case words without accents or apostrophes. None contains a LIKE wildcard. */
function splitWords(text: string): string[] {
  // deburr covers the Latin letters that do not decompose, such as ø and ß.
  const folded = deburr(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}'’]/gu, '');
  return folded.match(/[\p{L}\p{M}\p{N}\p{So}]+/gu) ?? [];
}

/** The value of a `search_name` column. */
export function toSearchName(name: string): string {
  return splitWords(name)
    .map(word => ` ${word}`)
    .join('');
}

/**
 * The condition that `search_name` contains every word of `query`.
 * A trigram index can match a shorter word only at the start of a word.
 */
export function matchSearchName(query: string): Sql {
  const conditions = splitWords(query).map(word => {
    const pattern = word.length < TRIGRAM_LENGTH ? `% ${word}%` : `%${word}%`;
    return sql`search_name LIKE ${pattern}`;
  });
  return conditions.length > 0 ? join(conditions, ' AND ') : sql`false`;
}
