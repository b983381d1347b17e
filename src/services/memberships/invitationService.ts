import type { Creation, Page, RequestBody, Section } from '../../types/api';
import type { Invitation, InvitationFilter, InvitationOptions } from '../../types/memberships';
import { apiClient, postCreation } from '../apiClient';

export async function listInvitations(params: InvitationFilter): Promise<Page<Invitation>> {
  const { data } = await apiClient.get<Page<Invitation>>('/invitations', { params });
  return data;
}

export async function getInvitationOptions(section: Section): Promise<InvitationOptions> {
  const { data } = await apiClient.get<InvitationOptions>('/invitations/options', {
    params: { section },
  });
  return data;
}

export async function getInvitation(invitationId: string): Promise<Invitation> {
  // invitationId can come from a deep link.
  const path = `/invitations/${encodeURIComponent(invitationId)}`;
  const { data } = await apiClient.get<Invitation>(path);
  return data;
}

export function createInvitation(
  body: RequestBody<'createInvitation'>,
): Promise<Creation<Invitation>> {
  return postCreation('/invitations', body);
}

export async function sendInvitation(
  invitationId: string,
  body: RequestBody<'sendInvitation'>,
): Promise<void> {
  await apiClient.post(`/invitations/${invitationId}/send`, body);
}

export async function withdrawInvitation(invitationId: string): Promise<void> {
  await apiClient.post(`/invitations/${invitationId}/withdraw`);
}
