import { ConflictError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import { listEqualInvoices, type InvoiceContent } from './issuing.repository.js';
import type { DuplicatePolicy } from './issuing.schemas.js';

/** Returns the accounts to invoice. Throws ConflictError when `policy` rejects or skips them all. */
export async function applyDuplicatePolicy(
  transaction: Transaction,
  accountIds: string[],
  content: InvoiceContent,
  policy: DuplicatePolicy,
): Promise<string[]> {
  if (policy === 'issue') {
    return accountIds;
  }
  const duplicates = await listEqualInvoices(transaction, accountIds, content);
  const invoicedIds = new Set(duplicates.map(invoice => invoice.billingAccountId));
  const otherIds = accountIds.filter(accountId => !invoicedIds.has(accountId));
  const [duplicate] = duplicates;

  if (duplicate && (policy === 'reject' || otherIds.length === 0)) {
    const { number } = duplicate;
    throw new ConflictError(
      'invoice_duplicate',
      `${invoicedIds.size} of ${accountIds.length} accounts have an invoice with this title, dueDate and amount, such as ${number}`,
      { params: { duplicateCount: invoicedIds.size, otherCount: otherIds.length, number } },
    );
  }
  return otherIds;
}
