import type { QueryParams, RequestBody, Schemas } from './api';

export type BillingSection = Schemas['BillingSection'];
export type BillingTotals = Schemas['BillingTotals'];
export type IssuedInvoices = Schemas['IssuedInvoices'];
export type SentReminders = Schemas['SentReminders'];

export type BillingFilter = QueryParams<'exportInvoices'>;
export type BillingPeriod = QueryParams<'getBillingTotals'>;

export type InvoiceDraft = Pick<RequestBody<'issueInvoice'>, 'title' | 'dueDate'> & {
  lines: Omit<Schemas['InvoiceLine'], 'total'>[];
};

/** A line as it is typed. A discount's `price` is positive, because a decimal keypad has no minus. */
export type LineFormValues = { title: string; qty: string; price: string; isDiscount: boolean };

export type InvoiceFormValues = {
  /** The id of a billing account or of a class. */
  recipientId: string;
  title: string;
  dueDate: string;
  lines: LineFormValues[];
};
