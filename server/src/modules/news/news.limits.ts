import { createHourlyLimit } from '../../common/rateLimiter.js';

export const NEWS_LIMITS = {
  announcementClassMaxCount: 100,
  newsBodyMaxLength: 10_000,
  newsTitleMaxLength: 120,
} as const;

export const NEWS_WRITES_PER_USER = createHourlyLimit('newsWritesPerUser', 300);

/** Announcements and their reminders share this limit. */
export const ANNOUNCEMENTS_PER_USER = createHourlyLimit('announcementsPerUser', 30);

export const NEWS_READS_PER_USER = createHourlyLimit('newsReadsPerUser', 600);
