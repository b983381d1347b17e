import type { Section } from '../../../common/schemas.js';
import type {
  AccountEntryKind,
  AllocationPurpose,
  InvoiceStatus,
} from '../../../database/schema.generated.js';

// Amounts in the ledger are cents.

/** The payment or the credit note that money comes from. */
export type Source = { paymentId: string | null; creditNoteId: string | null };

export type Entry = Source & {
  kind: AccountEntryKind;
  /** Positive means owed. */
  cents: bigint;
  effectiveOn: string;
  invoiceId: string | null;
  refundId: string | null;
};

export type Allocation = Source & {
  purpose: AllocationPurpose;
  /** The invoice that is paid or, for the other purposes, that the money was meant for. */
  invoiceId: string | null;
  refundId: string | null;
  /** Negative in a correction. */
  cents: bigint;
  effectiveOn: string;
  isAppliedAtIssue: boolean;
};

/** Money of one source that can still be applied. `invoiceId` is the invoice that it was meant for. */
export type Funds = Source & { invoiceId: string | null; cents: bigint; isRefundDue: boolean };

export type InvoiceState = {
  id: string;
  status: InvoiceStatus;
  amountDue: string;
  creditedAmount: string;
  closedAt: string | null;
  /** The latest payment of a paid invoice. */
  paymentId: string | null;
  voidReason: string | null;
};

export type LedgerInvoice = {
  id: string;
  amount: string;
  issueDate: string;
  hasOpenCheckout: boolean;
};

/** An account's whole ledger. Invoices are ordered by due date, and the rest by creation. */
export type AccountRecords = {
  id: string;
  name: string;
  section: Section;
  /** Null when the section has no closed month. */
  firstOpenDate: string | null;
  invoices: LedgerInvoice[];
  entries: Entry[];
  allocations: Allocation[];
};
