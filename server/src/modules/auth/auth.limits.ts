import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

// The per-IP limits allow for a whole school behind one address.

export const CODE_REQUESTS_PER_IP: RateLimit = {
  name: 'codeRequestsPerIp',
  requestCount: 10_000,
  windowSeconds: HOUR_SECONDS,
};

export const CODE_VERIFICATIONS_PER_IP: RateLimit = {
  name: 'codeVerificationsPerIp',
  requestCount: 20_000,
  windowSeconds: HOUR_SECONDS,
};

export const HOURLY_CODES_PER_RECIPIENT: RateLimit = {
  name: 'hourlyCodesPerRecipient',
  requestCount: 10,
  windowSeconds: HOUR_SECONDS,
};

export const DAILY_CODES_PER_RECIPIENT: RateLimit = {
  name: 'dailyCodesPerRecipient',
  requestCount: 30,
  windowSeconds: 24 * HOUR_SECONDS,
};

export const GUEST_TOKENS_PER_IP: RateLimit = {
  name: 'guestTokensPerIp',
  requestCount: 60,
  windowSeconds: HOUR_SECONDS,
};

export const UNLOCK_KEYS_PER_RECIPIENT: RateLimit = {
  name: 'unlockKeysPerRecipient',
  requestCount: 1,
  windowSeconds: HOUR_SECONDS,
};

/** Longer than the window above, so that a recipient who cannot get a new key has a valid one. */
export const UNLOCK_KEY_LIFETIME_HOURS = 2;
