import type { NotificationRow } from './notifications.repository.js';
import type { Notification } from './notifications.schemas.js';

export function toNotification(row: NotificationRow): Notification {
  const { id, userId, kind, section, refId, subject, read, createdAt } = row;
  return { id, userId, kind, section, refId, subject, read, createdAt: createdAt.toISOString() };
}
