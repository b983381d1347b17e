import { groupBy } from '../../../common/collections.js';
import type { Database } from '../../../database/connection.js';
import { getSourceId, sumCents, type AccountLedger } from '../ledger/accountLedger.js';
import { listInvoiceSummaries, type InvoiceSummary } from './invoices.repository.js';

export type ChangedInvoice = InvoiceSummary & {
  /** By how much the posting reduced the amount due. Negative when it took money off the invoice. */
  appliedCents: bigint;
  /** The posting voided the invoice, or issued a credit note for it. */
  hasNewEntry: boolean;
};

/** What one posting did to one account, and the funds that the account has afterwards. */
export type AccountChange = Pick<
  InvoiceSummary,
  'billingAccountId' | 'billingAccountName' | 'section'
> & {
  /** This account's share of the posting, without a sign. */
  cents: bigint;
  invoices: ChangedInvoice[];
  creditCents: bigint;
  refundDueCents: bigint;
};

function listAffectedInvoiceIds({ newEntries, newAllocations }: AccountLedger): string[] {
  const groups = groupBy(
    newAllocations,
    row => `${getSourceId(row)} ${row.purpose} ${row.invoiceId}`,
  );
  // A reversal also undoes allocations that had cancelled each other, such as those of a void invoice.
  const allocations = [...groups.values()].filter(group => sumCents(group) !== 0n).flat();
  return [...newEntries, ...allocations].flatMap(row => row.invoiceId ?? []);
}

/** Keeping a refund due as credit is the one posting without an entry. */
function getPostedCents({ newEntries, newAllocations }: AccountLedger): bigint {
  const cents = sumCents(
    newEntries.length > 0
      ? newEntries
      : newAllocations.filter(({ purpose }) => purpose === 'refund_due'),
  );
  return cents < 0n ? -cents : cents;
}

function toChangedInvoice(ledger: AccountLedger, invoice: InvoiceSummary): ChangedInvoice {
  const allocations = ledger.newAllocations.filter(
    ({ purpose, invoiceId }) => purpose === 'invoice' && invoiceId === invoice.id,
  );
  return {
    ...invoice,
    appliedCents: sumCents(allocations),
    hasNewEntry: ledger.newEntries.some(entry => entry.invoiceId === invoice.id),
  };
}

function toAccountChange(ledger: AccountLedger, invoices: InvoiceSummary[] = []): AccountChange {
  const { id, name, section } = ledger.account;
  const affectedIds = listAffectedInvoiceIds(ledger);
  return {
    billingAccountId: id,
    billingAccountName: name,
    section,
    cents: getPostedCents(ledger),
    invoices: invoices
      .filter(invoice => affectedIds.includes(invoice.id))
      .map(invoice => toChangedInvoice(ledger, invoice)),
    creditCents: sumCents(ledger.listCredit()),
    refundDueCents: sumCents(ledger.listRefundsDue()),
  };
}

/** Call it after `postings` have been saved. */
export async function listAccountChanges<Posting extends { ledgers: AccountLedger[] }>(
  db: Database,
  postings: Posting[],
): Promise<(AccountChange & { posting: Posting; postingIndex: number })[]> {
  const invoiceIds = postings.flatMap(({ ledgers }) => ledgers.flatMap(listAffectedInvoiceIds));
  const invoices = await listInvoiceSummaries(db, invoiceIds);
  const invoicesByAccount = groupBy(invoices, invoice => invoice.billingAccountId);

  return postings.flatMap((posting, postingIndex) =>
    posting.ledgers
      .map(ledger => toAccountChange(ledger, invoicesByAccount.get(ledger.account.id)))
      .filter(change => change.cents > 0n)
      .map(change => ({ ...change, posting, postingIndex })),
  );
}
