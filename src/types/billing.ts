import type { QueryParams, RequestBody, Schemas } from './api';

export type CheckoutLink = Schemas['CheckoutLink'];
export type Invoice = Schemas['Invoice'];
export type InvoiceDetail = Schemas['InvoiceDetail'];
export type InvoiceEvent = Schemas['InvoiceEvent'];
export type InvoiceTotals = Schemas['InvoiceTotals'];
export type OpenPayment = NonNullable<InvoiceDetail['openPayment']>;
export type PaymentReview = Schemas['PaymentReview'];

export type InvoiceScope = QueryParams<'getInvoiceTotals'>;
export type InvoiceListParams = QueryParams<'listInvoices'>;

/** What the chips above a member's list select. */
export type InvoiceFilter = InvoiceScope & {
  status?: Exclude<InvoiceListParams['status'], 'open'>;
};

export type BillingSection = Schemas['BillingSection'];
export type BillingTotals = Schemas['BillingTotals'];
export type DuplicatePolicy = Schemas['DuplicatePolicy'];
export type InvoiceBatch = Schemas['InvoiceBatch'];
export type MeasuredLine = Schemas['MeasuredLine'];
export type ReminderRun = Schemas['ReminderRun'];
export type SavePreview = Schemas['SavePreview'];
export type SentReminders = Schemas['SentReminders'];
export type VoidedInvoices = Schemas['VoidedInvoices'];

export type BillingFilter = QueryParams<'exportInvoices'>;
export type BillingPeriod = QueryParams<'getBillingTotals'>;
export type InvoiceBatchFilter = QueryParams<'listInvoiceBatches'>;

export type RecipientKind = Extract<InvoiceBatch['kind'], 'account' | 'class'>;

export type InvoiceDraft = Pick<RequestBody<'issueInvoice'>, 'title' | 'dueDate' | 'lines'> & {
  recipientKind: RecipientKind;
  recipientId: string;
};

/** The recipients who already have an invoice like a draft, the others, and one such invoice's number. */
export type DuplicateInvoices = { duplicateCount: number; otherCount: number; number: string };

/** A line as it is typed. A discount's price is positive, because a decimal keypad has no minus. */
export type LineFormValues = Required<MeasuredLine> & { isDiscount: boolean };

export type LinesFormValues = { lines: LineFormValues[] };

export type InvoiceFormValues = LinesFormValues & {
  /** The id of a billing account or of a class. */
  recipientId: string;
  title: string;
  dueDate: string;
};
