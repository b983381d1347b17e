import { groupBy } from '../../../common/collections.js';
import { getToday } from '../../../common/dates.js';
import { fromCents } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { AllocationPurpose } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import { AccountLedger, sumCents } from './accountLedger.js';
import { listAccountsWithCredit } from './balances.repository.js';
import { listChangedInvoices } from './invoiceStates.js';
import {
  insertInvoiceEntries,
  loadAccounts,
  lockAccounts,
  savePosting,
} from './ledger.repository.js';
import type { Allocation } from './ledger.types.js';
import { applyAvailableFunds } from './postingRules.js';

type Posting = {
  accountIds: string[];
  actorId: string | null;
  /** Today by default. */
  effectiveOn?: string;
  voidReason?: string;
};

export type PostingResult = {
  ledgers: AccountLedger[];
  allocations: Allocation[];
  /** The invoices that the posting paid, reopened or voided, in whole or in part. */
  invoiceIds: string[];
};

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
    { accountIds, actorId, effectiveOn = getToday(this.dependencies), voidReason }: Posting,
    applyRules: (ledger: AccountLedger) => void,
  ): Promise<PostingResult> {
    await lockAccounts(transaction, accountIds);
    const accounts = await loadAccounts(transaction, accountIds);
    const ledgers = accounts.map(account => new AccountLedger(account, effectiveOn));
    for (const ledger of ledgers) {
      applyRules(ledger);
      applyAvailableFunds(ledger);
    }

    const createdAt = this.dependencies.clock.now();
    const closing = { now: createdAt, timeZone: this.dependencies.config.TIME_ZONE, voidReason };
    const invoiceStates = ledgers.flatMap(ledger => listChangedInvoices(ledger, closing));
    await savePosting(transaction, ledgers, invoiceStates, { actorId, createdAt });
    return {
      ledgers,
      allocations: ledgers.flatMap(ledger => ledger.newAllocations),
      invoiceIds: invoiceStates.map(invoice => invoice.id),
    };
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
