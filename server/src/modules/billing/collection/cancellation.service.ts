import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../database/connection.js';
import type { CreditNoteIssue, CreditNoteService } from '../accounts/creditNotes.service.js';
import { lockAccounts, lockSection } from '../ledger/ledger.repository.js';
import { listCancellableInvoices } from './cancellation.repository.js';
import type { AccountInvoice, Voiding, VoidingService } from './voiding.service.js';

/**
 * Takes back charges inside another module's transaction. The caller checks access. After the
 * commit, it passes the returned invoice ids to `cancelOutdatedCheckouts`.
 */
export class InvoiceCancellationService {
  constructor(
    private readonly voidingService: VoidingService,
    private readonly creditNoteService: CreditNoteService,
  ) {}

  /** Throws ConflictError when the ledger does not allow it, as for a paid invoice. */
  async voidInvoice(
    transaction: Transaction,
    voiding: Voiding,
    invoice: AccountInvoice,
  ): Promise<string[]> {
    await lockSection(transaction, voiding.section, 'shared');
    return this.voidingService.createVoids(transaction, voiding, [invoice]);
  }

  /** Voids the invoices that nobody has paid towards, and credits the others in full. */
  async cancelInvoices(
    transaction: Transaction,
    cancellation: CreditNoteIssue,
    invoices: AccountInvoice[],
  ): Promise<string[]> {
    await lockSection(transaction, cancellation.section, 'shared');
    await lockAccounts(
      transaction,
      invoices.map(invoice => invoice.billingAccountId),
    );
    const rows = await listCancellableInvoices(
      transaction,
      invoices.map(invoice => invoice.id),
    );

    const unsettledInvoices = rows.filter(row => row.isUnsettled);
    const drafts = rows
      .filter(row => !row.isUnsettled)
      .map(({ id, billingAccountId, creditableAmount }) => ({
        billingAccountId,
        invoiceId: id,
        amount: creditableAmount,
        clientId: randomUUID(),
      }));
    const changedIds: string[] = [];
    if (unsettledInvoices.length > 0) {
      changedIds.push(
        ...(await this.voidingService.createVoids(transaction, cancellation, unsettledInvoices)),
      );
    }
    if (drafts.length > 0) {
      const { invoiceIds } = await this.creditNoteService.createCreditNotes(
        transaction,
        cancellation,
        drafts,
      );
      changedIds.push(...invoiceIds);
    }
    return changedIds;
  }
}
