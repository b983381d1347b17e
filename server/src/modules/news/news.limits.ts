import { createHourlyLimit } from '../../common/rateLimiter.js';

export const NEWS_LIMITS = {
  newsBodyMaxLength: 10_000,
  newsTitleMaxLength: 120,
} as const;

export const NEWS_WRITES_PER_USER = createHourlyLimit('newsWritesPerUser', 300);

export const ANNOUNCEMENTS_PER_USER = createHourlyLimit('announcementsPerUser', 30);
