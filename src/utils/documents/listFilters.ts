import type { ListFilter } from '../../types/cache';
import type { DocumentFilter, SignDocument } from '../../types/documents';
import { compareDates, matchesValue } from '../listFilters/conditions';

export function createDocumentFilter(
  { scope, status }: DocumentFilter,
  userId: string | undefined,
): ListFilter<SignDocument> {
  return {
    isListed: document =>
      (scope === 'all' || document.expertId === userId) && matchesValue(document.status, status),
    compareItems: (left, right) =>
      Number(right.status === 'awaiting') - Number(left.status === 'awaiting') ||
      compareDates(right.createdAt, left.createdAt),
  };
}
