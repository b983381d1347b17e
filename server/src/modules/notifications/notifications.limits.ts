import { createHourlyLimit } from '../../common/rateLimiter.js';

export const PUSH_LIMITS = {
  alertsPerMessageMaxCount: 5,
  openPollsPerUserMaxCount: 10,
  // Shorter than the 30 s after which many proxies close a silent request.
  waitMaxSeconds: 25,
} as const;

export const NOTIFICATION_RETENTION_DAYS = 180;

export const NOTIFICATION_DELETION_BATCH_SIZE = 2000;

export const PREFERENCE_UPDATES_PER_USER = createHourlyLimit('preferenceUpdatesPerUser', 300);

export const READ_MARKS_PER_USER = createHourlyLimit('notificationReadMarksPerUser', 5000);
