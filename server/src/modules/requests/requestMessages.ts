import type { RequestEventKind } from '../../database/schema.generated.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { RequestType } from './requestCatalog.js';
import type { RequestRow } from './requests.repository.js';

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

/** The author gets these outcomes by email too, because nothing wakes a closed app. */
const EMAIL_HEADLINES: Record<string, string> = {
  request_pass_issued: 'Your pass is ready',
  request_pass_revoked: 'Your pass was revoked',
  request_attached: 'Your document is ready',
  request_completed: 'Your request is done',
  request_rejected: 'Your request was rejected',
};

function getNotificationKind(
  userId: string,
  request: RequestRow,
  eventKind: RequestEventKind,
): string {
  if (eventKind === 'assigned' && userId === request.assigneeId) {
    return 'job_assigned';
  }
  if (eventKind === 'accepted' && request.pass && userId === request.userId) {
    return 'request_pass_issued';
  }
  return `request_${eventKind}`;
}

export function composeNotification(
  userId: string,
  request: RequestRow,
  eventKind: RequestEventKind,
): NotificationDraft {
  const kind = getNotificationKind(userId, request, eventKind);
  const subject = `${TYPE_NAMES[request.content.type]} · request ${request.number}`;
  const headline = userId === request.userId ? EMAIL_HEADLINES[kind] : undefined;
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
