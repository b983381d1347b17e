import { createHourlyLimit } from '../../common/rateLimiter.js';

export const DOCUMENT_LIMITS = {
  documentDeclineReasonMaxLength: 1000,
  documentTitleMaxLength: 120,
  /** Admins are warned from this many days before the certificate expires. */
  signingCertificateWarningDays: 30,
  signingLockMinutes: 15,
  /** Per expert. The last wrong code starts the lock. */
  signingMaxAttemptCount: 3,
} as const;

export const DOCUMENT_WRITES_PER_USER = createHourlyLimit('documentWritesPerUser', 300);

export const SIGNING_CODES_PER_USER = createHourlyLimit('signingCodesPerUser', 30);

export const SIGNED_PDF_DOWNLOADS_PER_USER = createHourlyLimit('signedPdfDownloadsPerUser', 600);
