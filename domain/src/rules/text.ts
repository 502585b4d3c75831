import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, so an emoji is one. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
