import {deburr} from 'es-toolkit/string';
import {parseDigits} from 'libphonenumber-js/min';

export {parseDigits};

const CHINESE_CHARACTER = /[\u3400-\u9fff]/g;
const MIN_NUMBER_SEARCH_DIGITS = 4;

/** Whether `text` is searched for as a card number, a mobile or its last digits, and not as a name. */
export function isNumberSearch(text: string): boolean {
  return (
    !/\p{L}/u.test(text) && parseDigits(text).length >= MIN_NUMBER_SEARCH_DIGITS
  );
}

/** Lower-case words without accents or apostrophes. None contains a LIKE wildcard. */
export function splitSearchWords(text: string): string[] {
  // deburr covers the Latin letters that do not decompose, such as ø and ß.
  const folded = deburr(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}'’]/gu, '')
    // Such names have no spaces, so each character counts as a word.
    .replace(CHINESE_CHARACTER, ' $& ');
  return folded.match(/[\p{L}\p{M}\p{N}\p{So}]+/gu) ?? [];
}
