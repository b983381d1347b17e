import { groupBy } from '../../../common/collections.js';
import { ConflictError, NotFoundError, ValidationError } from '../../../common/errors.js';
import { fromCents, toCents } from '../../../common/money.js';
import { getSourceId, sumCents, type AccountLedger } from './accountLedger.js';
import type { Funds } from './ledger.types.js';

/** The part of a payment that goes to one account. What `items` leave of `amount` becomes credit. */
export type PaymentShare = {
  paymentId: string;
  amount: string;
  items: { invoiceId: string; amount: string }[];
};

export type NewCreditNote = {
  creditNoteId: string;
  invoiceId: string;
  amount: string;
  isRefundDue: boolean;
};

/** `surplus` limits the refund to what one payment overpaid on one invoice. */
export type NewRefund = {
  refundId: string;
  amount: string;
  surplus?: { paymentId: string; invoiceId: string };
};

function assertAtMost(amount: string, maxCents: bigint, code: string): void {
  if (toCents(amount) > maxCents) {
    const maxAmount = fromCents(maxCents);
    throw new ValidationError({
      amount: { code, message: `Amount ${amount} exceeds ${maxAmount}`, limit: Number(maxAmount) },
    });
  }
}

/** Payments less refunds, both net of their reversals. */
function getRetainedCents(ledger: AccountLedger): bigint {
  return -sumCents(ledger.listEntries('payment', 'payment_reversal', 'refund', 'refund_reversal'));
}

/** Pays as much of the invoice as `funds` cover, and returns the rest of them. */
function payInvoice(
  ledger: AccountLedger,
  funds: Funds,
  invoiceId: string,
  isAppliedAtIssue = false,
): Funds {
  const target = { purpose: 'invoice', invoiceId, isAppliedAtIssue } as const;
  const paidCents = ledger.allocateFunds(funds, ledger.getCentsDue(invoiceId), target);
  return { ...funds, cents: funds.cents - paidCents };
}

function markRefundDue(ledger: AccountLedger, funds: Funds): void {
  ledger.allocateFunds(funds, funds.cents, { purpose: 'refund_due' });
}

/** Ends every posting: refund due pays its own reopened invoice, then credit pays the earliest due. */
export function applyAvailableFunds(
  ledger: AccountLedger,
  issuedInvoiceIds = new Set<string>(),
): void {
  for (const funds of ledger.listRefundsDue()) {
    if (funds.invoiceId) {
      payInvoice(ledger, funds, funds.invoiceId);
    }
  }
  for (let funds of ledger.listCredit()) {
    for (const { id } of ledger.account.invoices) {
      funds = payInvoice(ledger, funds, id, issuedInvoiceIds.has(id));
    }
  }
}

/** An item beyond what is still due on its invoice becomes refund due. */
export function postPayment(
  ledger: AccountLedger,
  { paymentId, amount, items }: PaymentShare,
): void {
  ledger.addEntry({ kind: 'payment', paymentId, cents: -toCents(amount) });
  for (const { invoiceId, amount: itemAmount } of items) {
    const funds = {
      paymentId,
      creditNoteId: null,
      invoiceId,
      cents: toCents(itemAmount),
      isRefundDue: false,
    };
    markRefundDue(ledger, payInvoice(ledger, funds, invoiceId));
  }
}

export function postPaymentReversal(ledger: AccountLedger, paymentId: string): void {
  const entries = ledger.listEntries('payment').filter(entry => entry.paymentId === paymentId);
  const cents = -sumCents(entries);
  const allocations = ledger
    .listAllocations()
    .filter(allocation => allocation.paymentId === paymentId);
  const refundedCents = sumCents(allocations.filter(({ purpose }) => purpose === 'refund'));
  if (refundedCents > 0n || cents > getRetainedCents(ledger)) {
    throw new ConflictError(
      'payment_refunded',
      `A refund on billing account ${ledger.account.id} depends on payment ${paymentId}`,
    );
  }
  ledger.addEntry({ kind: 'payment_reversal', paymentId, cents }, entries);
  ledger.undoAllocations(allocations);
}

export function postCreditNote(
  ledger: AccountLedger,
  { creditNoteId, invoiceId, amount, isRefundDue }: NewCreditNote,
): void {
  if (ledger.isVoid(invoiceId)) {
    throw new ConflictError('invoice_void', `Invoice ${invoiceId} has status "void"`);
  }
  const earlierNotes = ledger
    .listEntries('credit_note')
    .filter(entry => entry.invoiceId === invoiceId);
  const creditableCents = toCents(ledger.getInvoice(invoiceId).amount) + sumCents(earlierNotes);
  assertAtMost(amount, creditableCents, 'exceeds_creditable_amount');

  const cents = toCents(amount);
  ledger.addEntry({ kind: 'credit_note', creditNoteId, invoiceId, cents: -cents });
  const funds = { paymentId: null, creditNoteId, invoiceId, cents, isRefundDue: false };
  const remainingFunds = payInvoice(ledger, funds, invoiceId);
  if (isRefundDue) {
    markRefundDue(ledger, remainingFunds);
  }
}

function isPaidOnlyAtIssue(ledger: AccountLedger, invoiceId: string): boolean {
  const allocations = ledger.listInvoiceAllocations(invoiceId);
  const atIssueCents = sumCents(allocations.filter(allocation => allocation.isAppliedAtIssue));
  return atIssueCents > 0n && atIssueCents === sumCents(allocations);
}

/** Returns null when the invoice can be voided. */
export function findVoidConflict(ledger: AccountLedger, invoiceId: string): ConflictError | null {
  if (ledger.isVoid(invoiceId)) {
    return new ConflictError('invoice_void', `Invoice ${invoiceId} has status "void"`);
  }
  if (ledger.listEntries('credit_note').some(entry => entry.invoiceId === invoiceId)) {
    return new ConflictError('invoice_has_credit_note', `Invoice ${invoiceId} has a credit note`);
  }
  if (ledger.getCentsDue(invoiceId) === 0n && !isPaidOnlyAtIssue(ledger, invoiceId)) {
    return new ConflictError('invoice_already_paid', `Invoice ${invoiceId} has status "paid"`);
  }
  return null;
}

export function postVoid(ledger: AccountLedger, invoiceId: string): void {
  const conflict = findVoidConflict(ledger, invoiceId);
  if (conflict) {
    throw conflict;
  }
  ledger.addEntry({
    kind: 'void',
    invoiceId,
    cents: -toCents(ledger.getInvoice(invoiceId).amount),
  });
  ledger.undoAllocations(ledger.listInvoiceAllocations(invoiceId));
}

/** Takes refund due first, then credit. */
export function postRefund(ledger: AccountLedger, { refundId, amount, surplus }: NewRefund): void {
  const availableFunds = surplus
    ? ledger
        .listRefundsDue()
        .filter(
          funds => funds.paymentId === surplus.paymentId && funds.invoiceId === surplus.invoiceId,
        )
    : [...ledger.listRefundsDue(), ...ledger.listCredit()];
  assertAtMost(amount, sumCents(availableFunds), 'exceeds_refundable_amount');
  assertAtMost(amount, getRetainedCents(ledger), 'exceeds_refundable_amount');

  let remainingCents = toCents(amount);
  ledger.addEntry({ kind: 'refund', refundId, cents: remainingCents });
  for (const funds of availableFunds) {
    remainingCents -= ledger.allocateFunds(funds, remainingCents, { purpose: 'refund', refundId });
  }
}

/** The refund's money becomes refund due. */
export function postRefundReversal(ledger: AccountLedger, refundId: string): void {
  const entries = ledger
    .listEntries('refund', 'refund_reversal')
    .filter(entry => entry.refundId === refundId);
  if (entries.length === 0) {
    throw new NotFoundError('Refund', refundId);
  }
  if (sumCents(entries) === 0n) {
    throw new ConflictError('refund_already_reversed', `Refund ${refundId} is already reversed`);
  }
  const allocations = ledger
    .listAllocations()
    .filter(allocation => allocation.refundId === refundId);
  ledger.addEntry({ kind: 'refund_reversal', refundId, cents: -sumCents(entries) });
  ledger.undoAllocations(allocations);
  allocations.forEach(allocation => markRefundDue(ledger, { ...allocation, isRefundDue: false }));
}

/** Turns the refund due for `invoiceId`, or all of it, into credit. */
export function keepRefundDueAsCredit(ledger: AccountLedger, invoiceId: string | undefined): void {
  const allocations = ledger
    .listAllocations()
    .filter(({ purpose }) => purpose === 'refund_due')
    .filter(allocation => invoiceId === undefined || allocation.invoiceId === invoiceId);
  const openGroups = [...groupBy(allocations, getSourceId).values()].filter(
    group => sumCents(group) > 0n,
  );
  if (openGroups.length === 0) {
    throw new ConflictError(
      'refund_not_due',
      `Billing account ${ledger.account.id} has no such refund due`,
    );
  }
  ledger.undoAllocations(openGroups.flat());
}
