import type { QueryParams, Schemas } from './api';

export type Reinvitation = Schemas['Reinvitation'];
export type UndeliveredInvoiceTotals = Schemas['UndeliveredInvoiceTotals'];
export type UnjoinedAccount = Schemas['UnjoinedAccount'];
export type UnjoinedContact = Schemas['UnjoinedContact'];
export type UnjoinedTotals = Schemas['UnjoinedTotals'];

/** `id` is the address, because lists and the cache identify a record by it. */
export type RejectedAddress = Schemas['RejectedAddress'] & { id: string };
export type RejectedAddressFilter = QueryParams<'listRejectedAddresses'>;
