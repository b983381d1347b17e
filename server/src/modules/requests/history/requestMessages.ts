import type { NotificationDraft } from '../../notifications/notifications.schemas.js';
import type { RequestType } from '../creation/requestCatalog.js';
import type { RequestRow } from '../records/requests.repository.js';
import type { NewRequestEvent } from './requestEvents.repository.js';

const TYPE_NAMES: Record<RequestType, string> = {
  car_pass: 'Car pass',
  guest_pass: 'Guest pass',
  taxi: 'Taxi',
  cleaning: 'Cleaning',
  problem: 'Problem report',
  certificate: 'Certificate',
  application: 'Application',
  benefit: 'Benefit',
  city_problem: 'City report',
};

/** The author gets these by email too, because a closed app receives no push. */
const EMAIL_HEADLINES: Record<string, string> = {
  request_commented: 'Your request has a new comment',
  request_pass_issued: 'Your pass is ready',
  request_pass_revoked: 'Your pass was revoked',
  request_checked_in: 'Your visitor has arrived',
  request_attached: 'Your document is ready',
  request_attachment_removed: 'A document was taken back',
  request_completed: 'Your request is done',
  request_rejected: 'Your request was rejected',
};

const ASSIGNEE_EMAIL_HEADLINES: Record<string, string> = { job_assigned: 'You have a new job' };

/** A rejection without an actor and a reason comes from the revocation of the author's membership. */
export function isClosedByRevocation({ kind, actorId, text }: NewRequestEvent): boolean {
  return kind === 'rejected' && actorId === null && !text;
}

export function getNotificationKind(
  userId: string,
  request: RequestRow,
  event: NewRequestEvent,
): string {
  const isAuthor = userId === request.userId;
  if (event.kind === 'assigned' && userId === request.assigneeId) {
    return 'job_assigned';
  }
  if (event.kind === 'accepted' && request.pass && isAuthor) {
    return 'request_pass_issued';
  }
  if (isClosedByRevocation(event) && !isAuthor) {
    return 'request_closed';
  }
  if (isClosedByRevocation(event) && request.pass) {
    return 'request_pass_revoked';
  }
  return `request_${event.kind}`;
}

export function composeNotification(
  userId: string,
  request: RequestRow,
  kind: string,
): NotificationDraft {
  const { content, pass } = request;
  const visitor = kind === 'request_checked_in' ? (pass?.guestName ?? pass?.plate) : null;
  const subject = `${visitor ?? TYPE_NAMES[content.type]} · request ${request.number}`;
  const headline =
    userId === request.userId ? EMAIL_HEADLINES[kind] : ASSIGNEE_EMAIL_HEADLINES[kind];
  return {
    userId,
    kind,
    category: 'requests',
    topic: 'requests',
    section: request.section,
    refId: request.id,
    subject,
    email: headline
      ? {
          subject: `${headline}: ${subject}`,
          text: `${headline}. Open the Quadra app to see request ${request.number}.`,
        }
      : undefined,
  };
}

export function composeDeletionNotifications(
  request: RequestRow,
  staffIds: string[],
): NotificationDraft[] {
  const { assigneeId } = request;
  const staffNotifications = staffIds
    .filter(userId => userId !== assigneeId)
    .map(userId => composeNotification(userId, request, 'request_deleted'));
  return assigneeId
    ? [...staffNotifications, composeNotification(assigneeId, request, 'job_deleted')]
    : staffNotifications;
}
