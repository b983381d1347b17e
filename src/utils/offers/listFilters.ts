import type { ListFilter } from '../../types/cache';
import type { OfferStudent, OfferStudentFilter, OfferStudentStatus } from '../../types/offers';
import { compareNames, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';
import { isGoing } from './offers';

function matchesStatus(status: OfferStudentStatus, filter: OfferStudentFilter['status']): boolean {
  switch (filter) {
    case 'going':
      return isGoing(status);
    case 'declined':
      return status === 'declined' || status === 'withdrawn';
    default:
      return matchesValue(status, filter);
  }
}

export function createOfferStudentFilter({
  status,
  search,
}: OfferStudentFilter): ListFilter<OfferStudent> {
  return {
    isListed: student =>
      matchesStatus(student.status, status) && matchesSearch([student.name], search),
    compareItems: (left, right) => compareNames(left.name, right.name),
  };
}
