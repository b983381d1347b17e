import type { UseMutationResult } from '@tanstack/react-query';
import { createProperty, deleteProperty, updateProperty } from '../../services/api/propertyService';
import type { Section } from '../../types/api';
import type { Property, PropertyFields } from '../../types/contracts';
import { useClientId } from '../common/useClientId';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { CONTRACT_RELATED_TOPICS } from '../contracts/useContracts';
import { getPropertyQueryKey } from './useProperties';

type PropertyMutation = UseMutationResult<Property, Error, PropertyFields>;

function useSaveProperty(
  mutationFn: (fields: PropertyFields) => Promise<Property>,
): PropertyMutation {
  return useSaveMutation(CONTRACT_RELATED_TOPICS, mutationFn, {
    getResultKey: ({ id }) => getPropertyQueryKey(id),
  });
}

export function useCreateProperty(section: Section): PropertyMutation {
  const clientId = useClientId();
  return useSaveProperty(fields => createProperty({ ...fields, section, clientId }));
}

export function useUpdateProperty(propertyId: string): PropertyMutation {
  return useSaveProperty(fields => updateProperty(propertyId, fields));
}

export function useDeleteProperty(propertyId: string): DeleteMutation {
  return useDeleteMutation(CONTRACT_RELATED_TOPICS, () => deleteProperty(propertyId));
}
