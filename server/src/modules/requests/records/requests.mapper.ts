import type { AuthenticatedUser } from '../../../common/access.js';
import type { PositionRow } from '../assignees/assignees.repository.js';
import type { RequestEventRow } from '../history/requestEvents.repository.js';
import { hasFollowUp } from '../links/followUps.js';
import type { RequestLinkRow } from '../links/requestLinks.repository.js';
import type { NoteRow } from '../notes/requestNotes.repository.js';
import type { PassRow } from '../passes/passes.repository.js';
import type { Pass } from '../passes/passes.schemas.js';
import { canReadRequest, listAllowedActions } from './requests.access.js';
import type { RequestRow } from './requests.repository.js';
import type {
  RequestDetail,
  RequestEvent,
  RequestNote,
  ServiceRequest,
} from './requests.schemas.js';

type RelatedRows = {
  events: RequestEventRow[];
  notes: NoteRow[];
  links: RequestLinkRow[];
  position: PositionRow | undefined;
};

/** Writes the times in UTC. In JSON, PostgreSQL uses the offset of its session's time zone. */
export function toPass(pass: Pass | PassRow): Pass {
  return {
    ...pass,
    validFrom: new Date(pass.validFrom).toISOString(),
    validTo: new Date(pass.validTo).toISOString(),
    checkedInAt: pass.checkedInAt && new Date(pass.checkedInAt).toISOString(),
  };
}

export function toRequest({
  content,
  photoIds,
  priorityRank: _priorityRank,
  ...row
}: RequestRow): ServiceRequest {
  return {
    ...row,
    ...content,
    photos: photoIds.map(fileId => `/requests/${row.id}/photos/${fileId}`),
    pass: row.pass && toPass(row.pass),
    dueAt: row.dueAt.toISOString(),
    fulfilledAt: row.fulfilledAt && row.fulfilledAt.toISOString(),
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

function toRequestNote(row: NoteRow, user: AuthenticatedUser): RequestNote {
  return {
    id: row.id,
    actorName: row.actorName,
    isOwn: row.actorId === user.id,
    text: row.text,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toRequestDetail(
  user: AuthenticatedUser,
  row: RequestRow,
  { events, notes, links, position }: RelatedRows,
): RequestDetail {
  return {
    ...toRequest(row),
    isOwn: row.userId === user.id,
    actions: listAllowedActions(user, row).filter(
      action => action !== 'follow_up' || !hasFollowUp(links),
    ),
    events: events.map(event => toRequestEvent(event, user)),
    notes: notes.map(note => toRequestNote(note, user)),
    links: links
      .filter(link => canReadRequest(user, link))
      .map(({ id, number, status, relation }) => ({ id, number, status, relation })),
    assigneePosition: position
      ? { ...position, recordedAt: position.recordedAt.toISOString() }
      : null,
  };
}
