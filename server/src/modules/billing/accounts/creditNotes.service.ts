import type { AuthenticatedUser } from '../../../common/access.js';
import { groupBy } from '../../../common/collections.js';
import type { Creation } from '../../../common/creation.js';
import { getToday } from '../../../common/dates.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { formatCreditNoteNumber } from '../invoices/invoiceNumbers.js';
import { reserveNumbers } from '../issuing/invoiceCreation.repository.js';
import { lockAccounts } from '../ledger/ledger.repository.js';
import type { LedgerService } from '../ledger/ledger.service.js';
import { postCreditNote } from '../ledger/postingRules.js';
import { storeCreditNoteTaxes } from '../taxes/taxes.repository.js';
import { getManagedInvoiceAccount } from './accounts.access.js';
import type { CreditNote, IssueCreditNoteBody } from './accounts.schemas.js';
import { findCreditNoteByClientId, insertCreditNotes } from './creditNotes.repository.js';
import type { ManagerActionRunner } from './managerActions.js';

export type CreditNoteIssue = {
  section: BillingSection;
  actorId: string;
  reason: string;
  isRefundDue: boolean;
};

type CreditNoteDraft = {
  billingAccountId: string;
  invoiceId: string;
  amount: string;
  clientId: string;
};

export class CreditNoteService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly actionRunner: ManagerActionRunner,
    private readonly notifier: InvoiceNotifier,
  ) {}

  async issueCreditNote(
    user: AuthenticatedUser,
    invoiceId: string,
    body: IssueCreditNoteBody,
  ): Promise<Creation<CreditNote>> {
    const { id: accountId, section } = await getManagedInvoiceAccount(
      this.dependencies.db,
      user,
      invoiceId,
    );

    return this.actionRunner.runAction(section, async transaction => {
      await lockAccounts(transaction, [accountId]);
      const earlierNote = await findCreditNoteByClientId(transaction, user.id, body.clientId);
      if (earlierNote) {
        return { record: earlierNote, isReplay: true };
      }

      const { clientId, amount, reason, isRefundDue } = body;
      const { creditNotes, invoiceIds } = await this.createCreditNotes(
        transaction,
        { section, actorId: user.id, reason, isRefundDue },
        [{ billingAccountId: accountId, invoiceId, amount, clientId }],
      );
      const [record] = creditNotes;
      if (!record) {
        throw new Error(`No credit note was stored for invoice ${invoiceId}`);
      }
      return { record, isReplay: false, invoiceIds };
    });
  }

  /**
   * Numbers and posts at least one draft. `invoiceIds` are those whose amount due has changed.
   * The caller checks access, and has locked the section and the accounts.
   */
  async createCreditNotes(
    transaction: Transaction,
    { section, actorId, reason, isRefundDue }: CreditNoteIssue,
    drafts: CreditNoteDraft[],
  ): Promise<{ creditNotes: CreditNote[]; invoiceIds: string[] }> {
    const issueDate = getToday(this.dependencies);
    const year = Number(issueDate.slice(0, 4));
    const firstNumber = await reserveNumbers(transaction, 'creditNoteCounters', {
      section,
      year,
      count: drafts.length,
    });
    const creditNotes = await insertCreditNotes(
      transaction,
      drafts.map(({ invoiceId, amount, clientId }, index) => ({
        invoiceId,
        amount,
        clientId,
        reason,
        isRefundDue,
        number: formatCreditNoteNumber(section, year, firstNumber + index),
        issueDate,
        createdBy: actorId,
      })),
    );
    const notesByInvoice = groupBy(creditNotes, note => note.invoiceId);
    const result = await this.ledgerService.postEntries(
      transaction,
      { accountIds: drafts.map(draft => draft.billingAccountId), actorId },
      ledger =>
        ledger.account.invoices
          .flatMap(invoice => notesByInvoice.get(invoice.id) ?? [])
          .forEach(note => postCreditNote(ledger, { ...note, creditNoteId: note.id })),
    );
    for (const creditNote of creditNotes) {
      await storeCreditNoteTaxes(transaction, creditNote);
    }
    await this.notifier.notifyOfPosting(transaction, result, {
      kind: 'credited',
      reference: creditNotes.length === 1 ? creditNotes[0]?.number : undefined,
      note: reason,
    });
    return { creditNotes, invoiceIds: result.invoiceIds };
  }
}
