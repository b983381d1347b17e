import type { RequestBody, Schemas } from './api';

export type CreditNote = Schemas['CreditNote'];
export type DueDateExtension = Schemas['DueDateExtension'];
export type OpenInvoice = Schemas['OpenInvoice'];
export type PaymentDetail = Schemas['PaymentDetail'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type PaymentSettings = Schemas['PaymentSettings'];
export type Receivables = Schemas['Receivables'];
export type RecordedPayment = Schemas['RecordedPayment'];
export type Refund = Schemas['Refund'];

export type CreditNoteFields = Omit<RequestBody<'issueCreditNote'>, 'clientId'>;
export type ExtensionFields = Omit<RequestBody<'extendDueDate'>, 'clientId'>;
export type PaymentFields = Omit<RequestBody<'recordAccountPayment'>, 'clientId'>;
export type RefundFields = Omit<RequestBody<'recordRefund'>, 'clientId'>;

/** The values that one recorded payment passes on to the next. */
export type PaymentDefaults = Partial<Pick<PaymentFields, 'method' | 'paidOn'>>;

/** What the manager has chosen under "Goes towards". */
export type AllocationChoice = {
  siblingIds: string[];
  isManual: boolean;
  /** Typed amounts by invoice id. They apply only when `isManual` is true. */
  typedAmounts: Record<string, string>;
};

export type PaymentFormValues = Required<Omit<PaymentFields, 'allocations'>> & {
  choice: AllocationChoice;
};

export type PlannedAllocation = { invoice: OpenInvoice; amount: string };

export type PaymentPlan = {
  /** The allocations that the request names. */
  explicitAllocations: PlannedAllocation[];
  /** What the server pays with the rest of the payment. */
  implicitAllocations: PlannedAllocation[];
  /** Negative when the explicit allocations exceed the payment. */
  creditAmount: string;
};
