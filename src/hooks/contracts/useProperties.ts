import type { QueryKey } from '@tanstack/react-query';
import { getProperty, listProperties } from '../../services/contracts/propertyService';
import type { Property, PropertyFilter } from '../../types/contracts';
import { createPropertyFilter } from '../../utils/contracts/listFilters';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { CONTRACTS_TOPIC } from './useContracts';

const LIST_QUERY_KEY = [CONTRACTS_TOPIC, 'properties'];

export function getPropertyQueryKey(propertyId: string): QueryKey {
  return [CONTRACTS_TOPIC, 'property', propertyId];
}

export function useProperties(filter: PropertyFilter): PagedQuery<Property> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listProperties({ ...filter, cursor }),
    offlineList: createPropertyFilter(filter),
    isPersisted: !filter.search,
  });
}

export function useProperty(propertyId: string): ListedRecordQuery<Property> {
  return useListedRecord({
    id: propertyId,
    queryKey: getPropertyQueryKey(propertyId),
    fetchRecord: getProperty,
  });
}
