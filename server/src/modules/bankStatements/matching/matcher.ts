import { fromCents, toCents } from '../../../common/money.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import { createInvoiceReference } from '../../billing/transfers/transferReferences.js';
import {
  sumAmountDue,
  type IndexedInvoice,
  type MatchingContext,
  type NamedRecord,
  type TransferFacts,
} from './accountIndex.js';
import { findIdentifiers, isSimilarToReference, type Identifier } from './identifiers.js';

export type Match = {
  /** The section's invoices and accounts that the text names beyond doubt. */
  targets: PaymentTarget[];
  /** True when the whole transfer belongs to `targets`. */
  isComplete: boolean;
  namesOtherSection: boolean;
  /** The identifiers that named nothing, or nothing beyond doubt. */
  unresolvedIdentifiers: Identifier[];
  /** The part of the amount that exceeds what is due on `targets`. */
  excessAmount: string;
};

type Resolution = { identifier: Identifier; record: NamedRecord | undefined };

/**
 * A mistyped number usually names another invoice. So the invoice must be one of the payer's, and the
 * amount must exclude every similar number of a sibling or a namesake.
 */
function isNumberConfirmed(
  { identifier, record }: Resolution,
  namedInvoices: IndexedInvoice[],
  transfer: TransferFacts,
  { index, openInvoices }: MatchingContext,
): boolean {
  const invoice = record?.invoice;
  if (!invoice || !index.findPayerAccounts(transfer).has(invoice.billingAccountId)) {
    return false;
  }
  const isExactAmount = sumAmountDue(namedInvoices) === transfer.amount;
  const isExcluded = ({ id, amountDue }: IndexedInvoice): boolean =>
    isExactAmount &&
    (amountDue !== invoice.amountDue || namedInvoices.some(named => named.id === id));
  return !index
    .listRelatedIds(transfer)
    .filter(accountId => accountId !== invoice.billingAccountId)
    .flatMap(accountId => openInvoices.get(accountId) ?? [])
    .filter(other => !isExcluded(other))
    .some(other => isSimilarToReference(identifier, createInvoiceReference(other.number)));
}

/** A resolution has a `record` only when its identifier names it beyond doubt. */
function resolveIdentifiers(transfer: TransferFacts, context: MatchingContext): Resolution[] {
  const resolutions = findIdentifiers(transfer.text).map(identifier => ({
    identifier,
    record:
      identifier.kind === 'invalid_reference'
        ? undefined
        : context.index.findRecord(identifier, transfer),
  }));
  const namedInvoices = resolutions.flatMap(({ record }) => record?.invoice ?? []);
  return resolutions.map(resolution =>
    resolution.identifier.kind === 'number' &&
    !isNumberConfirmed(resolution, namedInvoices, transfer, context)
      ? { ...resolution, record: undefined }
      : resolution,
  );
}

export function matchTransfer(transfer: TransferFacts, context: MatchingContext): Match {
  const resolutions = resolveIdentifiers(transfer, context);
  const allRecords = resolutions.flatMap(({ record }) => record ?? []);
  const records = allRecords.filter(record => record.section === context.index.section);
  const namesOtherSection = records.length < allRecords.length;
  const unresolvedIdentifiers = resolutions.flatMap(({ identifier, record }) =>
    record ? [] : identifier,
  );

  const invoices = records.flatMap(
    record => record.invoice ?? context.openInvoices.get(record.billingAccountId) ?? [],
  );
  const excessCents = toCents(transfer.amount) - toCents(sumAmountDue(invoices));
  // The excess is probably meant for the mistyped reference, which can be a sibling's.
  const hasUnexplainedExcess = unresolvedIdentifiers.length > 0 && excessCents > 0n;
  return {
    targets: records.map(({ billingAccountId, invoice }) => ({
      billingAccountId,
      invoiceId: invoice?.id,
    })),
    isComplete: records.length > 0 && !namesOtherSection && !hasUnexplainedExcess,
    namesOtherSection,
    unresolvedIdentifiers,
    excessAmount: fromCents(excessCents),
  };
}
