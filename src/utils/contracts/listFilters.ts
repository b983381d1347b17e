import type { ListFilter } from '../../types/cache';
import type { Contract, ContractFilter, Property, PropertyFilter } from '../../types/contracts';
import { compareDates, compareNames, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';
import { getLastDate } from './contracts';

export function createContractFilter(filter: ContractFilter): ListFilter<Contract> {
  const direction = filter.status === 'active' ? 1 : -1;
  return {
    isListed: contract =>
      (filter.scope === 'section' || contract.membershipId !== null) &&
      matchesValue<string>(contract.section, filter.section) &&
      matchesValue(contract.status, filter.status) &&
      matchesValue(contract.billingAccountId, filter.billingAccountId) &&
      matchesValue(contract.propertyId, filter.propertyId) &&
      (!filter.endsBy || getLastDate(contract) <= filter.endsBy) &&
      matchesSearch(
        [contract.number, contract.tenantName, contract.property?.label],
        filter.search,
      ),
    compareItems: (left, right) => direction * compareDates(getLastDate(left), getLastDate(right)),
  };
}

export function createPropertyFilter({ section, search }: PropertyFilter): ListFilter<Property> {
  return {
    isListed: property => property.section === section && matchesSearch([property.label], search),
    compareItems: (left, right) => compareNames(left.label, right.label),
  };
}
