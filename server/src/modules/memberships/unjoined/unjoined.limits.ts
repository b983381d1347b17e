import { DAY_MS } from '../../../common/dates.js';
import { createHourlyLimit } from '../../../common/rateLimiter.js';

/** Per address and account. It also makes a repeated request harmless. */
export const REINVITATION_INTERVAL_MS = DAY_MS;

export const REINVITATIONS_PER_USER = createHourlyLimit('reinvitationsPerUser', 30);
