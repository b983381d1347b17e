import { groupBy } from '../../../common/collections.js';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { findReferences } from '../../billing/transfers/transferReferences.js';
import { AccountIndex, type MatchingContext, type TransferFacts } from './accountIndex.js';
import { findIdentifiers, toInvoiceNumber } from './identifiers.js';
import {
  listIndexedAccounts,
  listInvoicesBy,
  listKnownIbans,
  listOpenInvoices,
} from './matching.repository.js';

async function loadAccountIndex(
  db: Database,
  section: Section,
  transfers: TransferFacts[],
): Promise<AccountIndex> {
  const accountNumbers = transfers
    .flatMap(transfer => findReferences(transfer.text))
    .flatMap(target => (target.kind === 'account' ? target.accountNumber : []));
  const invoiceNumbers = transfers
    .flatMap(transfer => findIdentifiers(transfer.text))
    .flatMap(identifier => identifier.subjects.map(toInvoiceNumber));
  const ibans = transfers.flatMap(transfer => transfer.payerIban ?? []);
  return new AccountIndex(section, {
    accounts: await listIndexedAccounts(db, section, accountNumbers),
    invoices: await listInvoicesBy(db, 'number', invoiceNumbers),
    ibans: await listKnownIbans(db, section, ibans),
  });
}

/** A single reference matches, or does not, by its check digits alone. */
function needsOpenInvoices({ text }: TransferFacts): boolean {
  const identifiers = findIdentifiers(text);
  return identifiers.some(({ kind }) =>
    identifiers.length > 1 ? kind !== 'valid_reference' : kind === 'number',
  );
}

export async function loadMatchingContext(
  db: Database,
  section: Section,
  transfers: TransferFacts[],
  purpose: 'matching' | 'suggestions',
): Promise<MatchingContext> {
  const index = await loadAccountIndex(db, section, transfers);
  const accountIds = transfers
    .filter(transfer => purpose === 'suggestions' || needsOpenInvoices(transfer))
    .flatMap(transfer => index.listCandidateIds(transfer));
  const invoices = await listOpenInvoices(db, accountIds);
  return { index, openInvoices: groupBy(invoices, invoice => invoice.billingAccountId) };
}
