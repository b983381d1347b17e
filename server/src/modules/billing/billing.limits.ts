import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const BILLING_LIMITS = {
  invoiceLineMaxCount: 50,
  invoiceLineMaxQuantity: 10_000,
  invoiceNoteMaxLength: 300,
  invoiceTitleMaxLength: 120,
  measuredLineMaxDecimalCount: 6,
  measuredLineMaxQuantity: 999_999_999,
  measuredLineUnitMaxLength: 12,
  paymentMaxInvoiceCount: 50,
} as const;

/** Bounds the memory and the lock time of an action on many invoices. */
export const INVOICES_PER_TRANSACTION = 500;

/** Starting, continuing and cancelling a payment share this limit. */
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

/** Issuing, voiding, recording, reversing, refunding and reminding share this limit. */
export const BILLING_ACTIONS_PER_USER: RateLimit = {
  name: 'billingActionsPerUser',
  requestCount: 5000,
  windowSeconds: HOUR_SECONDS,
};

export const EXPORTS_PER_USER: RateLimit = {
  name: 'exportsPerUser',
  requestCount: 120,
  windowSeconds: HOUR_SECONDS,
};
