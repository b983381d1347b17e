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
    .map(identifier => toInvoiceNumber(identifier.subject));
  const ibans = transfers.flatMap(transfer => transfer.payerIban ?? []);
  return new AccountIndex(section, {
    accounts: await listIndexedAccounts(db, section, accountNumbers),
    invoices: await listInvoicesBy(db, 'number', invoiceNumbers),
    ibans: await listKnownIbans(db, section, ibans),
  });
}

/** Matching needs no open invoices for a transfer whose references are all valid. */
export async function loadMatchingContext(
  db: Database,
  section: Section,
  transfers: TransferFacts[],
  purpose: 'matching' | 'suggestions',
): Promise<MatchingContext> {
  const index = await loadAccountIndex(db, section, transfers);
  const hasDoubtfulIdentifier = ({ text }: TransferFacts): boolean =>
    findIdentifiers(text).some(
      identifier => identifier.kind !== 'valid_reference' || !index.findRecord(identifier),
    );
  const accountIds = transfers
    .filter(transfer => purpose === 'suggestions' || hasDoubtfulIdentifier(transfer))
    .flatMap(transfer => index.listCandidateIds(transfer));
  const invoices = await listOpenInvoices(db, accountIds);
  return { index, openInvoices: groupBy(invoices, invoice => invoice.billingAccountId) };
}
