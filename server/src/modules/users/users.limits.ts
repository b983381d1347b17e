import { createHourlyLimit } from '../../common/rateLimiter.js';

export const PROFILE_UPDATES_PER_USER = createHourlyLimit('profileUpdatesPerUser', 30);
