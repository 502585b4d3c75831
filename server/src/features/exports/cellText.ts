/** Leading apostrophes count as part of the formula, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@]/;
const LIST_SEPARATOR = ' | ';

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? text.replace(/^'/, '') : text;
}

/** Joins several values in one cell. A bar inside a value is doubled. */
export function joinList(values: string[]): string {
  return values.map(value => value.replaceAll('|', '||')).join(LIST_SEPARATOR);
}

export function splitList(text: string): string[] {
  return text.split(LIST_SEPARATOR).map(value => value.replaceAll('||', '|'));
}

/** Stands for a gift without an expiry day. */
export const NO_EXPIRY = 'never';
