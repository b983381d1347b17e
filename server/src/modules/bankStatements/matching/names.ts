import { listWords } from '../../imports/formats/textKeys.js';

export type ParsedName = { words: string[]; surname: string };

// Banks write "Müller" as "MUELLER" or "MULLER", and these letters have no accent to remove.
const SPELLINGS: Record<string, string> = {
  ae: 'a',
  oe: 'o',
  ue: 'u',
  aa: 'a',
  ß: 'ss',
  æ: 'a',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const SPELLING_PATTERN = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');
const IGNORED_WORD_PATTERN =
  /^(\p{Script=Latin}|\d+|and|und|the|mr|mrs|ms|dr|prof|jr|family|familie|household|gmbh|ag|kg|ug|co|ltd|llc|inc|bv|sa)$/u;
const ADDRESS_PATTERN = /\s\d+\p{L}?$/u;

/** Omits initials, numbers, titles and legal forms, and folds the spellings of one name. */
export function listNameWords(text: string): string[] {
  return listWords(text.replace(/['\u2019]/g, ''))
    .filter(word => !IGNORED_WORD_PATTERN.test(word))
    .map(word => word.replace(SPELLING_PATTERN, letters => SPELLINGS[letters] ?? letters));
}

/** The surname is "novak" for "Mia Novak" and "Novak, Mia", and empty for "Linden Court 14". */
export function parseName(name: string): ParsedName {
  const words = listNameWords(name);
  const [firstPart = ''] = name.split(',');
  const surname = (firstPart === name ? words : listNameWords(firstPart)).at(-1) ?? '';
  return { words, surname: ADDRESS_PATTERN.test(firstPart) ? '' : surname };
}

/** True when `words` has all of `nameWords`, which must be more than a surname. */
export function containsFullName(words: string[], nameWords: string[]): boolean {
  return nameWords.length > 1 && nameWords.every(word => words.includes(word));
}
