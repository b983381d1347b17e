import { findAccountMembership, type AuthenticatedUser } from '../../common/access.js';
import type { InvoiceRow } from './invoices.repository.js';
import type { Invoice, InvoiceCursor } from './invoices.schemas.js';

/** `today` is the current date in the configured time zone. */
export function toInvoice(row: InvoiceRow, user: AuthenticatedUser, today: string): Invoice {
  return {
    id: row.id,
    membershipId: findAccountMembership(user, row.billingAccountId)?.id ?? null,
    billingAccountId: row.billingAccountId,
    billingAccountName: row.billingAccountName,
    className: row.className,
    section: row.section,
    number: row.number,
    title: row.title,
    lines: row.lines,
    amount: row.amount,
    currency: row.currency,
    issueDate: row.issueDate,
    dueDate: row.dueDate,
    status: row.status === 'unpaid' && row.dueDate < today ? 'overdue' : row.status,
    paidAt: row.status === 'paid' && row.closedAt ? row.closedAt.toISOString() : null,
    paymentRef: row.paymentReference,
    voidReason: row.voidReason,
  };
}

export function toInvoiceCursor({ id, dueDate, closedAt }: InvoiceRow): InvoiceCursor {
  return closedAt
    ? { group: 'closed', closedAt: closedAt.toISOString(), id }
    : { group: 'open', dueDate, id };
}
