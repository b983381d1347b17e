import type { BillingSection } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { listInvoicesBy } from '../matching/matching.repository.js';
import { loadMatchingContext } from '../matching/matchingContext.js';
import { suggestTargets, type Suggestion } from '../matching/suggestions.js';
import { loadAccountNames, type TransferRow } from './transferPages.repository.js';
import type { BankTransfer } from './transfers.schemas.js';

/** A batch names several payers, and what a reversed payment's text suggests has proved wrong. */
function needsSuggestion({ status, flag }: TransferRow): boolean {
  return status === 'review' && flag !== 'batch' && flag !== 'payment_reversed';
}

/** Suggestions are not stored, so they follow every payment and every newly known IBAN. */
async function loadSuggestions(
  db: Database,
  section: BillingSection,
  rows: TransferRow[],
): Promise<Map<string, Suggestion | undefined>> {
  if (rows.length === 0) {
    return new Map();
  }
  const context = await loadMatchingContext(db, section, rows, 'suggestions');
  return new Map(rows.map(row => [row.id, suggestTargets(row, context)]));
}

export async function toBankTransfers(
  db: Database,
  section: BillingSection,
  rows: TransferRow[],
): Promise<BankTransfer[]> {
  const suggestions = await loadSuggestions(db, section, rows.filter(needsSuggestion));
  const transfers = rows.map(({ paidAccountIds, ...row }) => {
    const suggestion = suggestions.get(row.id);
    const targetsByStatus = {
      matched: row.targets,
      recorded: row.targets.filter(target => paidAccountIds.includes(target.billingAccountId)),
      review: suggestion?.targets ?? [],
      skipped: [],
    };
    const targets = targetsByStatus[row.status];
    return { ...row, targets, suggestionReason: suggestion?.reason ?? null };
  });

  const targets = transfers.flatMap(transfer => transfer.targets);
  const accountIds = targets.map(target => target.billingAccountId);
  const invoiceIds = targets.flatMap(target => target.invoiceId ?? []);
  const accountNames = await loadAccountNames(db, section, accountIds);
  const invoices = await listInvoicesBy(db, 'id', invoiceIds);
  return transfers.map(transfer => ({
    ...transfer,
    targets: transfer.targets.map(({ billingAccountId, invoiceId }) => ({
      billingAccountId,
      billingAccountName: accountNames.get(billingAccountId) ?? '',
      invoiceId,
      invoiceTitle: invoices.find(invoice => invoice.id === invoiceId)?.title,
    })),
  }));
}
