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
