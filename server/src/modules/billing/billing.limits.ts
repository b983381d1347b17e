import { createHourlyLimit } from '../../common/rateLimiter.js';

export const BILLING_LIMITS = {
  /** Rent is issued this many days before it is due, and so is a schedule by default. */
  defaultLeadDayCount: 14,
  invoiceLineMaxCount: 50,
  invoiceLineMaxQuantity: 10_000,
  invoiceNoteMaxLength: 300,
  invoiceTitleMaxLength: 120,
  issuerFooterMaxLength: 500,
  issuerNameMaxLength: 120,
  measuredLineMaxDecimalCount: 6,
  measuredLineMaxQuantity: 999_999_999,
  measuredLineUnitMaxLength: 12,
  /** An open invoice that is due more than this many days from today counts as due later. */
  paymentHorizonDayCount: 30,
  paymentMaxInvoiceCount: 50,
} as const;

/** Bounds the memory and the lock time of an action on many invoices. */
export const INVOICES_PER_TRANSACTION = 500;

/** Bounds the time and the memory that one statement's PDF takes. */
export const STATEMENT_MAX_ENTRY_COUNT = 1000;

/** Bounds the time that one PDF of many invoices takes. An invoice counts once per `lineCount` lines. */
export const COMBINED_PDF_LIMITS = { invoiceCount: 400, lineCount: 10 } as const;

export const COMBINED_PDFS_PER_USER = createHourlyLimit('combinedPdfsPerUser', 60);

/** Starting, continuing and cancelling a payment share this limit. */
export const PAYMENTS_PER_USER = createHourlyLimit('paymentsPerUser', 300);

export const ISSUER_EDITS_PER_USER = createHourlyLimit('issuerEditsPerUser', 60);

export const PDF_DOWNLOADS_PER_USER = createHourlyLimit('pdfDownloadsPerUser', 600);

/** Issuing, voiding, recording, reversing, refunding and reminding share this limit. */
export const BILLING_ACTIONS_PER_USER = createHourlyLimit('billingActionsPerUser', 5000);

export const EXPORTS_PER_USER = createHourlyLimit('exportsPerUser', 120);
