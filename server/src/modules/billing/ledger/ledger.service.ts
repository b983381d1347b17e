import { groupBy } from '../../../common/collections.js';
import { fromCents } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { AllocationPurpose } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import { sumCents, type AccountLedger } from './accountLedger.js';
import { listAccountsWithCredit } from './balances.repository.js';
import { insertInvoiceEntries, loadAccounts, lockAccounts } from './ledger.repository.js';
import { PostingBatch, type Posting, type PostingResult } from './postingBatch.js';
import { applyAvailableFunds } from './postingRules.js';

export type { PostingResult };

/** Nets what a posting moved from one payment to each invoice, and omits the invoices where that is zero. */
export function listPaymentItems(
  { allocations }: PostingResult,
  paymentId: string,
  purpose: AllocationPurpose,
): { invoiceId: string; amount: string }[] {
  const rows = allocations.flatMap(({ invoiceId, ...row }) =>
    invoiceId && row.paymentId === paymentId && row.purpose === purpose
      ? { ...row, invoiceId }
      : [],
  );
  return [...groupBy(rows, row => row.invoiceId)]
    .filter(([, group]) => sumCents(group) !== 0n)
    .map(([invoiceId, group]) => ({ invoiceId, amount: fromCents(sumCents(group)) }));
}

/** The only writer of entries and allocations, and so of an invoice's amount due. */
export class LedgerService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Locks the accounts, calls `applyRules` with each one's ledger, applies their credit, and saves. */
  async postEntries(
    transaction: Transaction,
    { actorId, ...posting }: Omit<Posting, 'applyRules'> & { actorId: string | null },
    applyRules: (ledger: AccountLedger) => void,
  ): Promise<PostingResult> {
    const batch = await this.openBatch(transaction, posting.accountIds);
    const result = batch.addPosting({
      ...posting,
      applyRules: ledgers => ledgers.forEach(applyRules),
    });
    await batch.save(transaction, actorId);
    return result;
  }

  /** Locks and loads the accounts, for several postings that are saved together. */
  async openBatch(transaction: Transaction, accountIds: string[]): Promise<PostingBatch> {
    const { clock, config } = this.dependencies;
    await lockAccounts(transaction, accountIds);
    const accounts = await loadAccounts(transaction, accountIds);
    return new PostingBatch(accounts, clock.now(), config.TIME_ZONE);
  }

  /** Enters newly stored invoices, and pays them from credit. The section must be locked exclusively. */
  async postInvoices(
    transaction: Transaction,
    invoices: { id: string; billingAccountId: string }[],
    actorId: string | null,
  ): Promise<void> {
    const invoiceIds = new Set(invoices.map(invoice => invoice.id));
    const createdAt = this.dependencies.clock.now();
    await insertInvoiceEntries(transaction, [...invoiceIds], { actorId, createdAt });

    const accountIds = await listAccountsWithCredit(
      transaction,
      invoices.map(invoice => invoice.billingAccountId),
    );
    if (accountIds.length > 0) {
      await this.postEntries(transaction, { accountIds, actorId }, ledger =>
        applyAvailableFunds(ledger, invoiceIds),
      );
    }
  }
}
