import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const BILLING_LIMITS = {} as const;

export const PAYMENTS_PER_USER: RateLimit = {
  name: 'paymentsPerUser',
  requestCount: 300,
  windowSeconds: HOUR_SECONDS,
};

export const PDF_DOWNLOADS_PER_USER: RateLimit = {
  name: 'pdfDownloadsPerUser',
  requestCount: 600,
  windowSeconds: HOUR_SECONDS,
};
