import type { Creation, Page, RequestBody, Versioned } from '../../types/api';
import type { Property, PropertyFields, PropertyFilter } from '../../types/contracts';
import { apiClient, postCreation } from '../apiClient';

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

export function createProperty(body: RequestBody<'createProperty'>): Promise<Creation<Property>> {
  return postCreation('/properties', body);
}

export async function updateProperty(
  propertyId: string,
  body: Versioned<PropertyFields>,
): Promise<Property> {
  const { data } = await apiClient.put<Property>(getPropertyPath(propertyId), body);
  return data;
}

export async function deleteProperty(propertyId: string): Promise<void> {
  await apiClient.delete(getPropertyPath(propertyId));
}
