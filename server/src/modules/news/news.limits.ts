import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const NEWS_LIMITS = {
  newsBodyMaxLength: 10_000,
  newsTitleMaxLength: 120,
} as const;

export const NEWS_WRITES_PER_USER: RateLimit = {
  name: 'newsWritesPerUser',
  requestCount: 300,
  windowSeconds: HOUR_SECONDS,
};

export const ANNOUNCEMENTS_PER_USER: RateLimit = {
  name: 'announcementsPerUser',
  requestCount: 30,
  windowSeconds: HOUR_SECONDS,
};
