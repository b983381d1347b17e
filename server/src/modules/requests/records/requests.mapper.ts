import type { AuthenticatedUser } from '../../../common/access.js';
import type { PositionRow } from '../assignees/assignees.repository.js';
import type { RequestEventRow } from '../history/requestEvents.repository.js';
import type { PassRow } from '../passes/passes.repository.js';
import type { Pass } from '../passes/passes.schemas.js';
import { listAllowedActions } from './requests.access.js';
import type { RequestRow } from './requests.repository.js';
import type { RequestDetail, RequestEvent, ServiceRequest } from './requests.schemas.js';

/** Writes the times in UTC. In JSON, PostgreSQL uses the offset of its session's time zone. */
export function toPass(pass: Pass | PassRow): Pass {
  return {
    ...pass,
    validFrom: new Date(pass.validFrom).toISOString(),
    validTo: new Date(pass.validTo).toISOString(),
  };
}

export function toRequest({ content, photoIds, ...row }: RequestRow): ServiceRequest {
  return {
    ...row,
    ...content,
    photos: photoIds.map(fileId => `/requests/${row.id}/photos/${fileId}`),
    pass: row.pass && toPass(row.pass),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

function toRequestEvent(row: RequestEventRow, user: AuthenticatedUser): RequestEvent {
  return {
    id: row.id,
    kind: row.kind,
    actorName: row.actorName,
    isOwn: row.actorId === user.id,
    text: row.text,
    attachmentUrl: row.fileId && `/requests/${row.requestId}/attachments/${row.fileId}`,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toRequestDetail(
  user: AuthenticatedUser,
  row: RequestRow,
  events: RequestEventRow[],
  position: PositionRow | undefined,
): RequestDetail {
  return {
    ...toRequest(row),
    isOwn: row.userId === user.id,
    actions: listAllowedActions(user, row),
    events: events.map(event => toRequestEvent(event, user)),
    assigneePosition: position
      ? { ...position, recordedAt: position.recordedAt.toISOString() }
      : null,
  };
}
