import type { Creation, RequestBody } from '../../types/api';
import type { RequestDetail, RequestTransition } from '../../types/requests';
import { apiClient, postCreation } from '../apiClient';
import { getRequestPath } from './requestService';

/** `action` is the last segment of the endpoint's path. */
export type RequestCommand =
  | { action: RequestTransition | 'revoke-pass' | 'unmark-duplicate'; body?: undefined }
  | { action: 'reject'; body: RequestBody<'rejectRequest'> }
  | { action: 'assign'; body: RequestBody<'assignRequest'> }
  | { action: 'set-urgency'; body: RequestBody<'setRequestUrgency'> }
  | { action: 'mark-duplicate'; body: RequestBody<'markRequestDuplicate'> }
  | { action: 'attachments' | 'deliver'; body: RequestBody<'addRequestAttachment'> };

export async function sendRequestCommand(
  requestId: string,
  { action, body }: RequestCommand,
): Promise<RequestDetail> {
  const path = `${getRequestPath(requestId)}/${action}`;
  const { data } = await apiClient.post<RequestDetail>(path, body);
  return data;
}

export function addComment(
  requestId: string,
  body: RequestBody<'addRequestComment'>,
): Promise<Creation<RequestDetail>> {
  return postCreation(`${getRequestPath(requestId)}/comments`, body);
}

export function addNote(
  requestId: string,
  body: RequestBody<'addRequestNote'>,
): Promise<Creation<RequestDetail>> {
  return postCreation(`${getRequestPath(requestId)}/notes`, body);
}

export async function removeAttachment(attachmentUrl: string): Promise<RequestDetail> {
  const { data } = await apiClient.delete<RequestDetail>(attachmentUrl);
  return data;
}

export async function updateAssigneePosition(
  requestId: string,
  position: RequestBody<'updateAssigneePosition'>,
): Promise<void> {
  await apiClient.put(`${getRequestPath(requestId)}/position`, position);
}

export async function deleteAssigneePosition(requestId: string): Promise<void> {
  await apiClient.delete(`${getRequestPath(requestId)}/position`);
}
