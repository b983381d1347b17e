import type { Page, RequestBody } from '../../types/api';
import type { Property, PropertyFields, PropertyFilter } from '../../types/contracts';
import { apiClient } from '../apiClient';

/** `propertyId` can come from a deep link. */
function getPropertyPath(propertyId: string): string {
  return `/properties/${encodeURIComponent(propertyId)}`;
}

export async function listProperties(params: PropertyFilter): Promise<Page<Property>> {
  const { data } = await apiClient.get<Page<Property>>('/properties', { params });
  return data;
}

export async function getProperty(propertyId: string): Promise<Property> {
  const { data } = await apiClient.get<Property>(getPropertyPath(propertyId));
  return data;
}

export async function createProperty(body: RequestBody<'createProperty'>): Promise<Property> {
  const { data } = await apiClient.post<Property>('/properties', body);
  return data;
}

export async function updateProperty(
  propertyId: string,
  fields: PropertyFields,
): Promise<Property> {
  const { data } = await apiClient.put<Property>(getPropertyPath(propertyId), fields);
  return data;
}

export async function deleteProperty(propertyId: string): Promise<void> {
  await apiClient.delete(getPropertyPath(propertyId));
}
