import { findPayerMembership, type AuthenticatedUser } from '../../../common/access.js';
import { createPage, type Page } from '../../../common/pagination.js';
import type { OpenPayment } from '../payments/payments.repository.js';
import { createAccountReference, createInvoiceReference } from '../transfers/transferReferences.js';
import type { InvoiceSummary, ListedInvoiceRow } from './invoices.repository.js';
import type { Invoice, InvoiceCursor, InvoiceDetail } from './invoices.schemas.js';

/** `today` is the current date in the configured time zone. */
export function getInvoiceStatus(row: InvoiceSummary, today: string): Invoice['status'] {
  return row.status === 'unpaid' && row.dueDate < today ? 'overdue' : row.status;
}

export function toInvoice(row: ListedInvoiceRow, user: AuthenticatedUser, today: string): Invoice {
  return {
    id: row.id,
    membershipId: findPayerMembership(user, row.billingAccountId)?.id ?? null,
    billingAccountId: row.billingAccountId,
    billingAccountName: row.billingAccountName,
    className: row.className,
    section: row.section,
    number: row.number,
    transferReference: createInvoiceReference(row.number),
    accountTransferReference: createAccountReference(row.accountNumber),
    title: row.title,
    lines: row.lines,
    taxes: row.taxes ?? undefined,
    amount: row.amount,
    amountDue: row.amountDue,
    creditedAmount: row.creditedAmount,
    currency: row.currency,
    issueDate: row.issueDate,
    dueDate: row.dueDate,
    status: getInvoiceStatus(row, today),
    paidAt: row.status === 'paid' && row.closedAt ? row.closedAt.toISOString() : null,
    paymentRef: row.paymentReference,
    voidReason: row.voidReason,
  };
}

function toInvoiceCursor({ id, dueDate, closedAt }: ListedInvoiceRow): InvoiceCursor {
  return closedAt
    ? { group: 'closed', closedAt: closedAt.toISOString(), id }
    : { group: 'open', dueDate, id };
}

/** `rows` is the result of a query for `limit + 1` rows. */
export function toInvoicePage(
  rows: ListedInvoiceRow[],
  limit: number,
  user: AuthenticatedUser,
  today: string,
): Page<Invoice> {
  const page = createPage(rows, limit, toInvoiceCursor);
  return { ...page, items: page.items.map(row => toInvoice(row, user, today)) };
}

function toOtherInvoice({
  id,
  title,
  billingAccountName,
  amountDue,
}: InvoiceSummary): Pick<Invoice, 'id' | 'title' | 'billingAccountName' | 'amount'> {
  return { id, title, billingAccountName, amount: amountDue };
}

export function toOpenPayment(
  { id, amount, payerId, payerName, invoiceIds, expiresAt }: OpenPayment,
  pendingAmount: string,
  otherInvoices: InvoiceSummary[],
  user: AuthenticatedUser,
): InvoiceDetail['openPayment'] {
  const isOwn = payerId === user.id;
  return {
    id,
    amount: pendingAmount,
    payerName,
    isOwn,
    total: isOwn ? { amount, invoiceCount: invoiceIds.length } : null,
    otherInvoices: isOwn ? otherInvoices.map(toOtherInvoice) : [],
    expiresAt: expiresAt.toISOString(),
  };
}
