import type { AuthenticatedUser } from '../../../common/access.js';
import { getToday } from '../../../common/dates.js';
import { ConflictError, NotFoundError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import { getVisibleAccount } from '../accounts/accounts.access.js';
import { listEntryPage } from '../accounts/accounts.repository.js';
import { STATEMENT_MAX_ENTRY_COUNT } from '../billing.limits.js';
import { assertInvoiceVisible, isInvoiceVisible } from '../invoices/invoices.access.js';
import { findInvoice, getInvoice, type InvoiceRow } from '../invoices/invoices.repository.js';
import { getCurrentIssuer } from '../issuers/currentIssuer.js';
import type { DocumentPrinter } from './documentPrinter.js';
import {
  findAccountPayment,
  findCreditNote,
  getBalanceBefore,
  listPaymentShares,
  listReceiptItems,
} from './documents.repository.js';
import { createCreditNoteBody, createInvoiceBody, isFullyCredited } from './invoiceBody.js';
import { createInvoiceReceiptBody, createPaymentReceiptBody } from './receiptBody.js';
import { getSnapshot, type DocumentKey } from './snapshots.repository.js';
import { createStatementBody } from './statementBody.js';

type PdfFile = { name: string; content: Buffer };

function assertInvoiceHasReceipt(invoice: InvoiceRow): void {
  const { id, status } = invoice;
  if (status !== 'paid') {
    throw new ConflictError('invoice_not_paid', `Invoice ${id} has status "${status}"`);
  }
  if (isFullyCredited(invoice)) {
    throw new ConflictError('invoice_credited', `Invoice ${id} is settled only by credit notes`);
  }
}

export class BillingDocumentService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly printer: DocumentPrinter,
  ) {}

  async createInvoicePdf(user: AuthenticatedUser, invoiceId: string): Promise<PdfFile> {
    const { db, config } = this.dependencies;
    const invoice = await findInvoice(db, invoiceId);
    assertInvoiceVisible(user, invoiceId, invoice);

    const { billingAccountId, section } = invoice;
    const snapshot = await getSnapshot(db, billingAccountId, { kind: 'invoice', invoiceId });
    const body = createInvoiceBody(invoice, {
      currentIssuer: await getCurrentIssuer(db, config, section),
      timeZone: config.TIME_ZONE,
    });
    const content = await this.printer.printWithSnapshot(body, section, snapshot);
    return { name: `Invoice ${invoice.number}.pdf`, content };
  }

  async createInvoiceReceiptPdf(user: AuthenticatedUser, invoiceId: string): Promise<PdfFile> {
    const { db } = this.dependencies;
    const invoice = await findInvoice(db, invoiceId);
    assertInvoiceVisible(user, invoiceId, invoice);
    assertInvoiceHasReceipt(invoice);

    const payments = await listPaymentShares(db, invoiceId);
    const lastPayment = payments.at(-1);
    // An invoice of 0.00 is paid without a payment.
    const key: DocumentKey = lastPayment
      ? { kind: 'payment', paymentId: lastPayment.id }
      : { kind: 'invoice', invoiceId };
    const snapshot = await getSnapshot(db, invoice.billingAccountId, key);
    const body = createInvoiceReceiptBody(invoice, payments);
    const content = await this.printer.printWithSnapshot(body, invoice.section, snapshot);
    return { name: `Receipt ${invoice.number}.pdf`, content };
  }

  async createPaymentReceiptPdf(
    user: AuthenticatedUser,
    accountId: string,
    paymentId: string,
  ): Promise<PdfFile> {
    const { db, config } = this.dependencies;
    const { section } = await getVisibleAccount(db, user, accountId);
    const payment = await findAccountPayment(db, accountId, paymentId);
    if (!payment) {
      throw new NotFoundError('Payment', paymentId);
    }
    if (payment.isReversed) {
      throw new ConflictError('payment_reversed', `Payment ${paymentId} has status "reversed"`);
    }

    const snapshot = await getSnapshot(db, accountId, { kind: 'payment', paymentId });
    const { lastAllocationId } = snapshot;
    const items = await listReceiptItems(db, { accountId, paymentId, lastAllocationId });
    const body = createPaymentReceiptBody(payment, items, config.CURRENCY);
    const content = await this.printer.printWithSnapshot(body, section, snapshot);
    return { name: `Receipt ${payment.reference}.pdf`, content };
  }

  async createCreditNotePdf(user: AuthenticatedUser, creditNoteId: string): Promise<PdfFile> {
    const { db } = this.dependencies;
    const creditNote = await findCreditNote(db, creditNoteId);
    const invoice = creditNote && (await getInvoice(db, creditNote.invoiceId));
    if (!invoice || !isInvoiceVisible(user, invoice)) {
      throw new NotFoundError('Credit note', creditNoteId);
    }

    const { billingAccountId, section } = invoice;
    const snapshot = await getSnapshot(db, billingAccountId, { kind: 'credit_note', creditNoteId });
    const body = createCreditNoteBody(creditNote, invoice);
    const content = await this.printer.printWithSnapshot(body, section, snapshot);
    return { name: `Credit note ${creditNote.number}.pdf`, content };
  }

  /** The statement of the current year ends today. */
  async createStatementPdf(
    user: AuthenticatedUser,
    accountId: string,
    year: number,
  ): Promise<PdfFile> {
    const { db, config } = this.dependencies;
    const { section } = await getVisibleAccount(db, user, accountId);
    const today = getToday(this.dependencies);
    const from = `${year}-01-01`;
    const to = today.startsWith(String(year)) ? today : `${year}-12-31`;
    const limit = STATEMENT_MAX_ENTRY_COUNT;
    const entries = await listEntryPage(db, { accountId, from, to, limit: limit + 1 });
    if (entries.length > limit) {
      throw new ConflictError(
        'statement_too_long',
        `Billing account ${accountId} has more than ${limit} entries in ${year}`,
        { params: { limit } },
      );
    }

    const body = createStatementBody({
      year,
      from,
      to,
      openingBalance: await getBalanceBefore(db, accountId, from),
      entries: entries.toReversed(),
      currency: config.CURRENCY,
    });
    const content = await this.printer.printWithCurrentNames(body, section, accountId);
    return { name: `Statement ${year}.pdf`, content };
  }
}
