import { getPayerAccountIds, isManager, type AuthenticatedUser } from '../../../common/access.js';
import { getToday } from '../../../common/dates.js';
import { decodeCursor, type Page } from '../../../common/pagination.js';
import { StartupError } from '../../../common/startup.js';
import type { Database } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { listExtensions } from '../collection/extensions.repository.js';
import { findInvoiceDetail, type InvoiceDetailRow } from './invoiceDetails.repository.js';
import { listInvoicePage } from './invoicePages.repository.js';
import { assertInvoiceVisible } from './invoices.access.js';
import { toInvoice, toInvoicePage, toOpenPayment } from './invoices.mapper.js';
import {
  findInvoiceCurrency,
  listInvoiceSummaries,
  sumOpenInvoices,
} from './invoices.repository.js';
import {
  invoiceCursorSchema,
  type Invoice,
  type InvoiceDetail,
  type InvoiceScope,
  type InvoiceTotals,
  type ListInvoicesQuery,
} from './invoices.schemas.js';
import { listUnconfirmedItems } from '../payments/checkouts.repository.js';
import { listOpenReviews } from '../payments/paymentReviews.repository.js';
import { listOpenPayments } from '../payments/payments.repository.js';

async function flagUnconfirmedPayments(db: Database, invoices: Invoice[]): Promise<Invoice[]> {
  const items = await listUnconfirmedItems(
    db,
    invoices.map(invoice => invoice.id),
  );
  return invoices.map(invoice => ({
    ...invoice,
    hasUnconfirmedPayment: items.some(({ invoiceId }) => invoiceId === invoice.id),
  }));
}

async function getVisibleDetail(
  db: Database,
  user: AuthenticatedUser,
  invoiceId: string,
): Promise<InvoiceDetailRow> {
  const row = await findInvoiceDetail(db, invoiceId);
  assertInvoiceVisible(user, invoiceId, row);
  return row;
}

async function findOpenPayment(
  db: Database,
  user: AuthenticatedUser,
  { id: invoiceId, pendingAmount }: InvoiceDetailRow,
): Promise<InvoiceDetail['openPayment']> {
  const [payment] = await listOpenPayments(db, [invoiceId]);
  if (!payment || !pendingAmount) {
    return null;
  }
  const otherIds = payment.invoiceIds.filter(id => id !== invoiceId);
  const otherInvoices = otherIds.length > 0 ? await listInvoiceSummaries(db, otherIds) : [];
  return toOpenPayment(payment, pendingAmount, otherInvoices, user);
}

export class InvoiceService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Lists the open invoices of the user's billing accounts, followed by the closed ones. */
  async listInvoices(user: AuthenticatedUser, query: ListInvoicesQuery): Promise<Page<Invoice>> {
    const { status, limit } = query;
    const today = getToday(this.dependencies);
    const rows = await listInvoicePage(this.dependencies.db, {
      billingAccountIds: getPayerAccountIds(user, query),
      status,
      today,
      cursor: decodeCursor(query.cursor, invoiceCursorSchema),
      limit: limit + 1,
    });
    const page = toInvoicePage(rows, limit, user, today);
    // The payer selects the invoices of one payment from the open list.
    return status === 'open'
      ? { ...page, items: await flagUnconfirmedPayments(this.dependencies.db, page.items) }
      : page;
  }

  getTotals(user: AuthenticatedUser, scope: InvoiceScope): Promise<InvoiceTotals> {
    return sumOpenInvoices(
      this.dependencies.db,
      getPayerAccountIds(user, scope),
      getToday(this.dependencies),
    );
  }

  /** Totals add the amounts of many invoices, which is correct only within one currency. */
  async assertCurrencyUnchanged(): Promise<void> {
    const { db, config } = this.dependencies;
    const currency = await findInvoiceCurrency(db);
    if (currency && currency !== config.CURRENCY) {
      throw new StartupError(
        `CURRENCY is ${config.CURRENCY}, but the existing invoices are in ${currency}`,
      );
    }
  }

  async getInvoice(user: AuthenticatedUser, invoiceId: string): Promise<InvoiceDetail> {
    const { db } = this.dependencies;
    const row = await getVisibleDetail(db, user, invoiceId);
    if (row.status !== 'pending') {
      return this.completeDetail(db, user, row);
    }
    // The open payment is a second statement, which must agree with the status.
    const snapshot = db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute(async transaction =>
      this.completeDetail(transaction, user, await getVisibleDetail(transaction, user, invoiceId)),
    );
  }

  private async completeDetail(
    db: Database,
    user: AuthenticatedUser,
    row: InvoiceDetailRow,
  ): Promise<InvoiceDetail> {
    const onlinePayment = row.payments.find(
      ({ method, reference }) => method === 'online' && reference === row.paymentReference,
    );
    return {
      ...toInvoice(row, user, getToday(this.dependencies)),
      hasUnconfirmedPayment: row.hasUnconfirmedPayment,
      openPayment: row.status === 'pending' ? await findOpenPayment(db, user, row) : null,
      paymentReviews: isManager(user, row.section) ? await listOpenReviews(db, row.id) : undefined,
      paidBy: onlinePayment?.payerName ?? null,
      payments: row.payments,
      creditNotes: row.creditNotes,
      extensions: row.originalDueDate ? await listExtensions(db, row.id) : [],
      isVoidable: row.isVoidable,
      refundDueAmount: row.refundDueAmount,
      allowsPartPayments: row.allowsPartPayments,
      history: row.history,
    };
  }
}
