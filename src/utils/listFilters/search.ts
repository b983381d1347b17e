const SUBSTRING_MIN_LENGTH = 3;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
};

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđς]/g, letter => BASE_LETTERS[letter] ?? letter);
}

function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Removes an English plural ending, so that "pharmacies" and "pharmacy" find each other. */
function getStem(word: string): string {
  return word.length > 4 ? word.replace(/(ies|es|s|y)$/, '') : word;
}

/** Approximates the server's search: it ignores case, accents, punctuation and word order. */
export function matchesSearch(
  texts: (string | null | undefined)[],
  search: string | undefined,
): boolean {
  if (search === undefined) {
    return true;
  }
  const text = texts.join(' ');
  // "Wi-Fi" is found as "wi", "fi" and "wifi".
  const words = [...splitWords(text), ...splitWords(text.replace(/\p{P}/gu, ''))];
  return splitWords(search)
    .map(getStem)
    .every(term =>
      words.some(word =>
        term.length < SUBSTRING_MIN_LENGTH ? word.startsWith(term) : word.includes(term),
      ),
    );
}
