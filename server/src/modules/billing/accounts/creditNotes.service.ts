import type { AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { getToday } from '../../../common/dates.js';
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
import { findCreditNoteByClientId, insertCreditNote } from './creditNotes.repository.js';
import type { ManagerActionRunner } from './managerActions.js';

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

      const issueDate = getToday(this.dependencies);
      const year = Number(issueDate.slice(0, 4));
      const sequenceNumber = await reserveNumbers(transaction, 'creditNoteCounters', {
        section,
        year,
        count: 1,
      });
      const number = formatCreditNoteNumber(section, year, sequenceNumber);
      const creditNote = await insertCreditNote(transaction, {
        ...body,
        invoiceId,
        number,
        issueDate,
        createdBy: user.id,
      });
      const result = await this.ledgerService.postEntries(
        transaction,
        { accountIds: [accountId], actorId: user.id },
        ledger => postCreditNote(ledger, { ...creditNote, creditNoteId: creditNote.id }),
      );
      await storeCreditNoteTaxes(transaction, creditNote);
      await this.notifier.notifyOfPosting(transaction, result, {
        kind: 'credited',
        reference: number,
        note: creditNote.reason,
      });
      return { record: creditNote, isReplay: false, invoiceIds: result.invoiceIds };
    });
  }
}
