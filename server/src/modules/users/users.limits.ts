import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const PROFILE_UPDATES_PER_USER: RateLimit = {
  name: 'profileUpdatesPerUser',
  requestCount: 30,
  windowSeconds: HOUR_SECONDS,
};
