import { createHourlyLimit, HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

// The per-IP limits allow for a whole school behind one address.

export const CODE_REQUESTS_PER_IP = createHourlyLimit('codeRequestsPerIp', 10_000);

export const CODE_VERIFICATIONS_PER_IP = createHourlyLimit('codeVerificationsPerIp', 20_000);

export const HOURLY_CODES_PER_RECIPIENT = createHourlyLimit('hourlyCodesPerRecipient', 10);

export const DAILY_CODES_PER_RECIPIENT: RateLimit = {
  name: 'dailyCodesPerRecipient',
  requestCount: 30,
  windowSeconds: 24 * HOUR_SECONDS,
};

export const MAX_ATTEMPTS_PER_CODE = 5;

/** Not per user: a stolen phone could then use up the limit, and its owner could not sign it out. */
export const REMOTE_SIGN_OUTS_PER_SESSION = createHourlyLimit('remoteSignOutsPerSession', 120);

export const GUEST_TOKENS_PER_IP = createHourlyLimit('guestTokensPerIp', 60);

export const UNLOCK_KEYS_PER_RECIPIENT = createHourlyLimit('unlockKeysPerRecipient', 1);

/** Longer than the window above, so that a recipient who cannot get a new key has a valid one. */
export const UNLOCK_KEY_LIFETIME_HOURS = 2;
