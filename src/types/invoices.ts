import type { QueryParams, Schemas } from './api';

export type CheckoutLink = Schemas['CheckoutLink'];
export type Invoice = Schemas['Invoice'];
export type InvoiceDetail = Schemas['InvoiceDetail'];
export type InvoiceEvent = Schemas['InvoiceEvent'];
export type InvoiceStatus = Schemas['InvoiceStatus'];
export type InvoiceTotals = Schemas['InvoiceTotals'];
export type OpenPayment = NonNullable<InvoiceDetail['openPayment']>;
export type PaymentReview = Schemas['PaymentReview'];

export type InvoiceScope = QueryParams<'getInvoiceTotals'>;
export type InvoiceListParams = QueryParams<'listInvoices'>;

/** What the chips above a member's list select. */
export type InvoiceFilter = InvoiceScope & {
  status?: Exclude<InvoiceListParams['status'], 'open'>;
};
