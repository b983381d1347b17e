import { groupBy } from '../../../common/collections.js';
import { getLocalDate, getLocalInstant } from '../../../common/dates.js';
import { fromCents } from '../../../common/money.js';
import { getSourceId, sumCents, type AccountLedger } from './accountLedger.js';
import type { Allocation, InvoiceState, LedgerInvoice } from './ledger.types.js';

/** The values for an invoice that the posting closes. */
type Closing = { now: Date; timeZone: string; voidReason?: string };

/** The time of day of a backdated payment is unknown, so it is noon. */
function getClosingTime(date: string, { now, timeZone }: Closing): Date {
  return date === getLocalDate(now, timeZone) ? now : getLocalInstant(date, '12:00', timeZone);
}

function findLatestPaymentId(allocations: Allocation[]): string | null {
  const allocationsByPayment = groupBy(allocations, getSourceId);
  const latest = allocations.findLast(
    ({ paymentId }) =>
      paymentId !== null && sumCents(allocationsByPayment.get(paymentId) ?? []) > 0n,
  );
  return latest?.paymentId ?? null;
}

/** A decline was about the earlier amount, so "failed" ends with it. */
function getOpenStatus({ hasOpenCheckout }: LedgerInvoice): InvoiceState['status'] {
  return hasOpenCheckout ? 'pending' : 'unpaid';
}

function deriveInvoiceState(ledger: AccountLedger, id: string, closing: Closing): InvoiceState {
  const invoice = ledger.getInvoice(id);
  const allocations = ledger.listInvoiceAllocations(id);
  const centsDue = ledger.getCentsDue(id);
  const openState = {
    id,
    status: getOpenStatus(invoice),
    amountDue: fromCents(centsDue),
    creditedAmount: fromCents(sumCents(allocations.filter(({ creditNoteId }) => creditNoteId))),
    closedAt: null,
    paymentId: null,
    voidReason: null,
  };
  if (centsDue > 0n) {
    return openState;
  }

  const closedAt = getClosingTime(ledger.getSettlementDate(id), closing).toISOString();
  return ledger.isVoid(id)
    ? { ...openState, status: 'void', closedAt, voidReason: closing.voidReason ?? null }
    : { ...openState, status: 'paid', closedAt, paymentId: findLatestPaymentId(allocations) };
}

/** Derives the state of each invoice that the ledger's new rows pay, reopen or void. */
export function listChangedInvoices(ledger: AccountLedger, closing: Closing): InvoiceState[] {
  const allocationGroups = groupBy(
    ledger.newAllocations.filter(({ purpose }) => purpose === 'invoice'),
    allocation => `${getSourceId(allocation)} ${allocation.invoiceId}`,
  );
  const rows = [
    // A reversal also undoes allocations that had cancelled each other, such as those of a void invoice.
    ...[...allocationGroups.values()].filter(group => sumCents(group) !== 0n).flat(),
    ...ledger.newEntries.filter(({ kind }) => kind === 'void'),
  ];
  const invoiceIds = new Set(rows.flatMap(row => row.invoiceId ?? []));
  return [...invoiceIds].map(id => deriveInvoiceState(ledger, id, closing));
}
