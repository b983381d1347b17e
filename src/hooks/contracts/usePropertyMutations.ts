import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import {
  createProperty,
  deleteProperty,
  getProperty,
  updateProperty,
} from '../../services/contracts/propertyService';
import type { Section } from '../../types/api';
import type { Property, PropertyFields } from '../../types/contracts';
import {
  describePropertyFields,
  describeSize,
  removeTrailingZeros,
} from '../../utils/contracts/properties';
import { joinDetails } from '../../utils/text';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
import { CONTRACT_RELATED_TOPICS } from './useContracts';
import { getPropertyQueryKey } from './useProperties';

function getResultKey({ id }: Property): QueryKey {
  return getPropertyQueryKey(id);
}

export function useCreateProperty(
  section: Section,
): UseMutationResult<Property, Error, PropertyFields> {
  return useCreateMutation(CONTRACT_RELATED_TOPICS, body => createProperty({ ...body, section }), {
    getResultKey,
    describeSaved: property => ({
      summary: joinDetails(property.label, describeSize(property)),
      path: `staff/${section}/properties/${property.id}`,
    }),
  });
}

export function usePropertyEditor(propertyId: string): RecordEditor<Property, PropertyFields> {
  return useRecordEditor<Property, PropertyFields>({
    id: propertyId,
    topics: CONTRACT_RELATED_TOPICS,
    fetchRecord: getProperty,
    updateRecord: updateProperty,
    getFields: property => ({ ...property, area: removeTrailingZeros(property.area) }),
    describeFields: describePropertyFields,
    getResultKey,
  });
}

export function useDeleteProperty(propertyId: string): DeleteMutation {
  return useDeleteMutation(CONTRACT_RELATED_TOPICS, () => deleteProperty(propertyId));
}
