import { t } from 'i18next';

export function getFirstName(fullName: string): string {
  return fullName.replace(/\s.*/, '');
}

export function getInitials(fullName: string): string {
  return fullName
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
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
