import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  createProperty,
  deleteProperty,
  getProperty,
  listProperties,
  updateProperty,
} from '../../services/api/propertyService';
import type { Section } from '../../types/api';
import type { Property, PropertyFields, PropertyFilter } from '../../types/contracts';
import { createClientId } from '../../utils/clientId';
import { useEditedRecord } from '../common/useEditedRecord';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { CONTRACTS_QUERY_KEY, getRecordQueryKey } from '../contracts/useContracts';
import {
  useDeleteRecord,
  useSaveRecord,
  type DeleteMutation,
} from '../contracts/useRecordMutations';

const LIST_QUERY_KEY = [CONTRACTS_QUERY_KEY, 'property-list'];

type PropertyMutation = UseMutationResult<Property, Error, PropertyFields>;

export function useProperties(filter: PropertyFilter): PagedQuery<Property> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listProperties({ ...filter, cursor }),
    isPersisted: !filter.search,
  });
}

export function useProperty(propertyId: string): ListedRecordQuery<Property> {
  return useListedRecord({
    id: propertyId,
    queryKey: getRecordQueryKey('property', propertyId),
    fetchRecord: getProperty,
    listQueryKey: LIST_QUERY_KEY,
  });
}

export function useEditedProperty(propertyId: string): UseQueryResult<Property> {
  return useEditedRecord(propertyId, getProperty);
}

export function useCreateProperty(section: Section): PropertyMutation {
  const [clientId] = useState(createClientId);
  return useSaveRecord('property', fields => createProperty({ ...fields, section, clientId }));
}

export function useUpdateProperty(propertyId: string): PropertyMutation {
  return useSaveRecord('property', fields => updateProperty(propertyId, fields));
}

export function useDeleteProperty(propertyId: string): DeleteMutation {
  return useDeleteRecord(() => deleteProperty(propertyId));
}
