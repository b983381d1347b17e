import type { AuthenticatedUser } from '../../../common/access.js';
import { groupBy } from '../../../common/collections.js';
import { fromCents } from '../../../common/money.js';
import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipService } from '../../memberships/members/memberships.service.js';
import { getManagedInvoiceAccount } from '../accounts/accounts.access.js';
import type { ManagerActionRunner } from '../accounts/managerActions.js';
import { INVOICES_PER_TRANSACTION } from '../billing.limits.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';
import { sumCents, type AccountLedger } from '../ledger/accountLedger.js';
import type { LedgerService } from '../ledger/ledger.service.js';
import type { Entry } from '../ledger/ledger.types.js';
import { findVoidConflict, postVoid } from '../ledger/postingRules.js';
import type { VoidedInvoices } from './collection.schemas.js';

export type AccountInvoice = Pick<InvoiceRow, 'id' | 'billingAccountId'>;

export type Voiding = { section: Section; actorId: string; reason: string };

export class VoidingService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly actionRunner: ManagerActionRunner,
    private readonly notifier: InvoiceNotifier,
    private readonly membershipService: MembershipService,
  ) {}

  async voidInvoice(user: AuthenticatedUser, invoiceId: string, reason: string): Promise<void> {
    const { id: accountId, section } = await getManagedInvoiceAccount(
      this.dependencies.db,
      user,
      invoiceId,
    );
    await this.postVoids({ section, actorId: user.id, reason }, [accountId], ledger =>
      postVoid(ledger, invoiceId),
    );
  }

  /** Skips an invoice that cannot be voided. Each member gets one message. The caller checks access. */
  async voidInvoices(voiding: Voiding, invoices: AccountInvoice[]): Promise<VoidedInvoices> {
    const chunks = await this.membershipService.splitByFamily(
      this.dependencies.db,
      invoices,
      INVOICES_PER_TRANSACTION,
    );
    const invoiceIds = new Set(invoices.map(invoice => invoice.id));
    const voidEntries: Entry[] = [];

    for (const chunk of chunks) {
      const accountIds = chunk.map(invoice => invoice.billingAccountId);
      const entries = await this.postVoids(voiding, accountIds, ledger =>
        ledger.account.invoices
          .filter(({ id }) => invoiceIds.has(id) && !findVoidConflict(ledger, id))
          .forEach(({ id }) => postVoid(ledger, id)),
      );
      voidEntries.push(...entries);
    }
    return { invoiceCount: voidEntries.length, totalAmount: fromCents(-sumCents(voidEntries)) };
  }

  /**
   * Returns the ids of the invoices whose amount due has changed, or throws for one that cannot be
   * voided. The caller checks access, and has locked the section.
   */
  async createVoids(
    transaction: Transaction,
    voiding: Voiding,
    invoices: AccountInvoice[],
  ): Promise<string[]> {
    const invoicesByAccount = groupBy(invoices, invoice => invoice.billingAccountId);
    const { invoiceIds } = await this.storeVoids(
      transaction,
      voiding,
      [...invoicesByAccount.keys()],
      ledger => invoicesByAccount.get(ledger.account.id)?.forEach(({ id }) => postVoid(ledger, id)),
    );
    return invoiceIds;
  }

  private async postVoids(
    voiding: Voiding,
    accountIds: string[],
    applyRules: (ledger: AccountLedger) => void,
  ): Promise<Entry[]> {
    const { entries } = await this.actionRunner.runAction(voiding.section, transaction =>
      this.storeVoids(transaction, voiding, accountIds, applyRules),
    );
    return entries;
  }

  private async storeVoids(
    transaction: Transaction,
    { actorId, reason }: Voiding,
    accountIds: string[],
    applyRules: (ledger: AccountLedger) => void,
  ): Promise<{ entries: Entry[]; invoiceIds: string[] }> {
    const result = await this.ledgerService.postEntries(
      transaction,
      { accountIds, actorId, voidReason: reason },
      applyRules,
    );
    const newEntries = result.ledgers.flatMap(ledger => ledger.newEntries);
    const voidedIds = newEntries.flatMap(entry => entry.invoiceId ?? []);
    const createdAt = this.dependencies.clock.now();
    await insertInvoiceEvents(transaction, voidedIds, {
      kind: 'voided',
      note: reason,
      actorId,
      createdAt,
    });
    await this.notifier.notifyOfPosting(transaction, result, { kind: 'voided' });
    return { entries: newEntries, invoiceIds: result.invoiceIds };
  }
}
