import type { QueryParams, Schemas } from './api';

export type AccountEntry = Schemas['AccountEntry'];
export type InvoiceCreditNote = Schemas['InvoiceCreditNote'];
export type InvoicePayment = Schemas['InvoicePayment'];
export type StatementSummary = Schemas['StatementSummary'];

export type EntryListParams = QueryParams<'listAccountEntries'>;

/** Inclusive YYYY-MM-DD dates. */
export type StatementPeriod = { from: string; to?: string };
