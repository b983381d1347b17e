import { t } from 'i18next';

/** An abbreviation such as "Dr." or "Dipl.-Ing.", or a title that is also written without a full stop. */
const TITLE_PATTERN =
  /^(\p{L}{2}\S*\.|dr|doctor|prof|professor|mr|mrs|ms|miss|mx|sir|dame|rev|herr|frau)$/iu;
const INITIAL_PATTERN = /^\p{L}\./u;

function listWordsAfterTitles(fullName: string): string[] {
  const words = fullName.split(/\s+/);
  const nameIndex = words.findIndex(word => !TITLE_PATTERN.test(word));
  return words.slice(Math.max(nameIndex, 0));
}

/** "Anna" for "Dr. Anna Schmidt" and "Schmidt, Anna". "Dr. Schmidt" and "A. Schmidt" stay whole. */
export function getFirstName(fullName: string): string {
  const [firstWord, secondWord] = listWordsAfterTitles(fullName).filter(
    word => !INITIAL_PATTERN.test(word),
  );
  if (!firstWord || !secondWord) {
    return fullName;
  }
  return firstWord.endsWith(',') ? secondWord : firstWord;
}

export function getInitials(fullName: string): string {
  return listWordsAfterTitles(fullName)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Pasted text can hold control characters, which the user cannot see and the server rejects. */
export function replaceControlCharacters(text: string, isMultiline: boolean): string {
  return text.replace(isMultiline ? /(?![\t\n\r])\p{Cc}/gu : /\p{Cc}+/gu, ' ');
}

/** "Mia, Leo and Ana" */
export function joinNames(names: string[]): string {
  if (names.length < 2) {
    return names.join('');
  }
  return t('common.list', { items: names.slice(0, -1).join(', '), lastItem: names.at(-1) });
}

/** "Overdue 3". A count of zero is omitted. */
export function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

/** "Mia Novak · 5B". Empty parts are omitted. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
