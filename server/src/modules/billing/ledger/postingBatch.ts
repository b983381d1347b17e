import { getLocalDate } from '../../../common/dates.js';
import type { Transaction } from '../../../database/connection.js';
import { AccountLedger } from './accountLedger.js';
import { listChangedInvoices } from './invoiceStates.js';
import { savePosting } from './ledger.repository.js';
import type { AccountRecords, Allocation, InvoiceState } from './ledger.types.js';
import { applyAvailableFunds } from './postingRules.js';

export type Posting = {
  accountIds: string[];
  /** Today by default. */
  effectiveOn?: string;
  voidReason?: string;
  applyRules: (ledgers: AccountLedger[]) => void;
};

export type PostingResult = {
  /** Only those that the posting changed. */
  ledgers: AccountLedger[];
  allocations: Allocation[];
  /** The invoices that the posting paid, reopened or voided, in whole or in part. */
  invoiceIds: string[];
};

/** Postings to locked accounts. Each sees the earlier ones, and one statement saves them all. */
export class PostingBatch {
  private readonly accounts: Map<string, AccountRecords>;
  private readonly ledgers: AccountLedger[] = [];
  private readonly invoiceStates = new Map<string, InvoiceState>();
  private readonly today: string;

  constructor(
    accounts: AccountRecords[],
    private readonly now: Date,
    private readonly timeZone: string,
  ) {
    this.accounts = new Map(accounts.map(account => [account.id, account]));
    this.today = getLocalDate(now, timeZone);
  }

  /** Calls `applyRules` with the accounts' ledgers, and then applies their credit. */
  addPosting({
    accountIds,
    effectiveOn = this.today,
    voidReason,
    applyRules,
  }: Posting): PostingResult {
    const ledgers = [...new Set(accountIds)]
      .flatMap(id => this.accounts.get(id) ?? [])
      .map(account => new AccountLedger(account, effectiveOn));
    applyRules(ledgers);
    for (const ledger of ledgers) {
      applyAvailableFunds(ledger);
      this.accounts.set(ledger.account.id, ledger.getRecords());
      this.ledgers.push(ledger);
    }

    const closing = { now: this.now, timeZone: this.timeZone, voidReason };
    const invoices = ledgers.flatMap(ledger => listChangedInvoices(ledger, closing));
    invoices.forEach(invoice => this.invoiceStates.set(invoice.id, invoice));
    return {
      ledgers: ledgers.filter(ledger => ledger.hasNewRows()),
      allocations: ledgers.flatMap(ledger => ledger.newAllocations),
      invoiceIds: invoices.map(invoice => invoice.id),
    };
  }

  save(transaction: Transaction, actorId: string | null): Promise<void> {
    return savePosting(transaction, this.ledgers, [...this.invoiceStates.values()], {
      actorId,
      createdAt: this.now,
    });
  }
}
