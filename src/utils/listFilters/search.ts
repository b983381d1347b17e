function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[^\p{L}\p{N}\s]/gu, '');
}

/** Removes an English plural ending, so that "pharmacies" and "pharmacy" find each other. */
function getStem(word: string): string {
  return word.length > 4 ? word.replace(/(ies|es|s|y)$/, '') : word;
}

/** As the server's search, it ignores case, accents, punctuation and word order. */
export function matchesSearch(
  texts: (string | null | undefined)[],
  search: string | undefined,
): boolean {
  if (search === undefined) {
    return true;
  }
  const searchedText = foldText(texts.join(' '));
  return foldText(search)
    .split(/\s+/)
    .every(word => searchedText.includes(getStem(word)));
}
