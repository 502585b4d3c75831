import {deburr} from 'es-toolkit/string';

const MIN_NUMBER_SEARCH_DIGITS = 4;

/** Whether `text` is searched for as a card number, a mobile or its last digits, and not as a name. */
export function isNumberSearch(text: string): boolean {
  return (
    !/\p{L}/u.test(text) &&
    text.replace(/\D/g, '').length >= MIN_NUMBER_SEARCH_DIGITS
  );
}

/** Lower-case words without accents or apostrophes. None contains a LIKE wildcard. */
export function splitSearchWords(text: string): string[] {
  // deburr covers the Latin letters that do not decompose, such as ø and ß.
  const folded = deburr(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}'’]/gu, '');
  return folded.match(/[\p{L}\p{M}\p{N}\p{So}]+/gu) ?? [];
}
