/** Lists the runs of letters and of digits in `text`, without case and accents. */
export function listWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
  return foldedText.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}

/**
 * Returns one key for IDs or titles that differ only in case, accents, punctuation, leading zeros
 * or thousands separators, such as "S-0701" and "s701".
 */
export function createSimilarityKey(text: string): string {
  const ungroupedText = /^\d{1,3}([,. ]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
  const words = listWords(ungroupedText).map(word => word.replace(/^0+(?=\d)/, ''));
  return words.join(' ') || text;
}

/** Returns one key for "Zoë Novak" and "NOVAK, Zoe". */
export function createNameKey(name: string): string {
  return listWords(name).toSorted().join(' ') || name;
}
