import type { RequestBody, Section } from '../../types/api';
import type { Issuer } from '../../types/issuers';
import { apiClient } from '../apiClient';

export async function getIssuer(section: Section): Promise<Issuer> {
  // section can come from a deep link.
  const { data } = await apiClient.get<Issuer>(`/issuers/${encodeURIComponent(section)}`);
  return data;
}

export async function updateIssuer(
  section: Section,
  body: RequestBody<'updateIssuer'>,
): Promise<Issuer> {
  const { data } = await apiClient.put<Issuer>(`/issuers/${section}`, body);
  return data;
}
