import { groupBy } from '../../../common/collections.js';
import { toCents } from '../../../common/money.js';
import type { AccountEntryKind } from '../../../database/schema.generated.js';
import type {
  AccountRecords,
  Allocation,
  Entry,
  Funds,
  LedgerInvoice,
  Source,
} from './ledger.types.js';

const NO_RECORDS = { invoiceId: null, paymentId: null, creditNoteId: null, refundId: null };

type NewEntry = Pick<Entry, 'kind' | 'cents'> & Partial<Omit<Entry, 'effectiveOn'>>;
type Target = Pick<Allocation, 'purpose'> &
  Partial<Pick<Allocation, 'invoiceId' | 'refundId' | 'isAppliedAtIssue'>>;

export function sumCents(rows: { cents: bigint }[]): bigint {
  return rows.reduce((sum, { cents }) => sum + cents, 0n);
}

export function getSourceId({ paymentId, creditNoteId }: Source): string {
  return String(paymentId ?? creditNoteId);
}

function getLatestDate(date: string, otherDates: string[]): string {
  return otherDates.reduce((latest, other) => (other > latest ? other : latest), date);
}

/** One account's ledger in memory. It derives every figure from the rows, and only appends to them. */
export class AccountLedger {
  readonly newEntries: Entry[] = [];
  readonly newAllocations: Allocation[] = [];
  /** The date of the new entries: the requested one, or the first that is not in a closed month. */
  private readonly effectiveOn: string;

  constructor(
    readonly account: AccountRecords,
    private readonly requestedDate: string,
  ) {
    this.effectiveOn = getLatestDate(requestedDate, [account.firstOpenDate ?? requestedDate]);
  }

  /** Returns the account with the new rows included. */
  getRecords(): AccountRecords {
    const entries = [...this.account.entries, ...this.newEntries];
    return { ...this.account, entries, allocations: this.listAllocations() };
  }

  hasNewRows(): boolean {
    return this.newEntries.length > 0 || this.newAllocations.length > 0;
  }

  listEntries(...kinds: AccountEntryKind[]): Entry[] {
    return [...this.account.entries, ...this.newEntries].filter(({ kind }) => kinds.includes(kind));
  }

  listAllocations(): Allocation[] {
    return [...this.account.allocations, ...this.newAllocations];
  }

  listInvoiceAllocations(invoiceId: string): Allocation[] {
    return this.listAllocations().filter(
      allocation => allocation.purpose === 'invoice' && allocation.invoiceId === invoiceId,
    );
  }

  hasInvoice(invoiceId: string): boolean {
    return this.account.invoices.some(({ id }) => id === invoiceId);
  }

  getInvoice(invoiceId: string): LedgerInvoice {
    const invoice = this.account.invoices.find(({ id }) => id === invoiceId);
    if (!invoice) {
      throw new RangeError(`Invoice ${invoiceId} is not on billing account ${this.account.id}`);
    }
    return invoice;
  }

  isVoid(invoiceId: string): boolean {
    return this.listEntries('void').some(entry => entry.invoiceId === invoiceId);
  }

  getCentsDue(invoiceId: string): bigint {
    return this.isVoid(invoiceId)
      ? 0n
      : toCents(this.getInvoice(invoiceId).amount) -
          sumCents(this.listInvoiceAllocations(invoiceId));
  }

  getTotalCentsDue(): bigint {
    return this.account.invoices.reduce((sum, { id }) => sum + this.getCentsDue(id), 0n);
  }

  /** The requested date, or the later one of a stored payment or credit note that also pays the invoice. */
  getSettlementDate(invoiceId: string): string {
    const allocationsBySource = groupBy(this.listInvoiceAllocations(invoiceId), getSourceId);
    const sourceDates = this.account.entries
      .filter(entry => sumCents(allocationsBySource.get(getSourceId(entry)) ?? []) > 0n)
      .map(entry => entry.effectiveOn);
    return getLatestDate(this.requestedDate, sourceDates);
  }

  /** Lists the money without an allocation, oldest first. */
  listCredit(): Funds[] {
    const entriesBySource = groupBy(
      this.listEntries('payment', 'payment_reversal', 'credit_note'),
      getSourceId,
    );
    const allocationsBySource = groupBy(this.listAllocations(), getSourceId);
    return [...entriesBySource]
      .map(([sourceId, entries]) => {
        const [{ paymentId, creditNoteId, invoiceId }] = entries;
        const cents = -sumCents(entries) - sumCents(allocationsBySource.get(sourceId) ?? []);
        return { paymentId, creditNoteId, invoiceId, cents, isRefundDue: false };
      })
      .filter(({ cents }) => cents > 0n);
  }

  /** Lists the money that should go back, oldest first. */
  listRefundsDue(): Funds[] {
    const allocations = this.listAllocations().filter(({ purpose }) => purpose === 'refund_due');
    const groups = groupBy(
      allocations,
      allocation => `${getSourceId(allocation)} ${allocation.invoiceId}`,
    );
    return [...groups.values()]
      .map(group => {
        const [{ paymentId, creditNoteId, invoiceId }] = group;
        return { paymentId, creditNoteId, invoiceId, cents: sumCents(group), isRefundDue: true };
      })
      .filter(({ cents }) => cents > 0n);
  }

  /** The entry is dated no earlier than `reversedEntries`, which a closed month may have postponed. */
  addEntry(entry: NewEntry, reversedEntries: Entry[] = []): void {
    const reversedDates = reversedEntries.map(reversedEntry => reversedEntry.effectiveOn);
    const effectiveOn = getLatestDate(this.effectiveOn, reversedDates);
    this.newEntries.push({ ...NO_RECORDS, ...entry, effectiveOn });
  }

  /** Moves up to `maxCents` of `funds` to `target`, and returns the amount that it moved. */
  allocateFunds(funds: Funds, maxCents: bigint, target: Target): bigint {
    const cents = funds.cents < maxCents ? funds.cents : maxCents;
    if (cents === 0n) {
      return 0n;
    }
    const { paymentId, creditNoteId, invoiceId } = funds;
    const effectiveOn = this.getAllocationDate(funds, target.invoiceId ?? invoiceId);
    const allocation = {
      paymentId,
      creditNoteId,
      invoiceId,
      effectiveOn,
      refundId: null,
      isAppliedAtIssue: false,
    };
    if (funds.isRefundDue) {
      this.newAllocations.push({ ...allocation, purpose: 'refund_due', cents: -cents });
    }
    this.newAllocations.push({ ...allocation, ...target, cents });
    return cents;
  }

  /** Appends the opposite of each allocation, dated no earlier than the allocation itself. */
  undoAllocations(allocations: Allocation[]): void {
    for (const allocation of allocations) {
      const effectiveOn = getLatestDate(this.effectiveOn, [allocation.effectiveOn]);
      this.newAllocations.push({ ...allocation, cents: -allocation.cents, effectiveOn });
    }
  }

  /**
   * A backdated entry cannot apply money before the money was free or the invoice was open.
   * A report for a day in between would otherwise show a negative debt or a negative credit.
   */
  private getAllocationDate(source: Source, invoiceId: string | null): string {
    const isOfSource = (row: Source): boolean => getSourceId(row) === getSourceId(source);
    const sourceRows = [
      ...this.listEntries('payment', 'credit_note'),
      ...this.listAllocations().filter(({ cents }) => cents < 0n),
    ].filter(isOfSource);
    return getLatestDate(this.effectiveOn, [
      ...sourceRows.map(row => row.effectiveOn),
      ...(invoiceId ? [this.getLastDebtIncreaseDate(invoiceId)] : []),
    ]);
  }

  /** A payment that was reversed on its own date never changed the debt, so each day is netted. */
  private getLastDebtIncreaseDate(invoiceId: string): string {
    const allocationsByDate = groupBy(
      this.listInvoiceAllocations(invoiceId),
      row => row.effectiveOn,
    );
    const reopeningDates = [...allocationsByDate]
      .filter(([, allocations]) => sumCents(allocations) < 0n)
      .map(([date]) => date);
    return getLatestDate(this.getInvoice(invoiceId).issueDate, reopeningDates);
  }
}
