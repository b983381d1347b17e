import { fromCents, sumAmounts, toCents } from '../../../common/money.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import { createInvoiceReference } from '../../billing/transfers/transferReferences.js';
import type { MatchingContext, NamedRecord, TransferFacts } from './accountIndex.js';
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

/**
 * A mistyped number usually names another invoice. So the invoice must be one of the payer's, and no
 * sibling or namesake may owe the same amount under a similar number.
 */
function isNumberConfirmed(
  identifier: Identifier,
  { billingAccountId }: NamedRecord,
  transfer: TransferFacts,
  { index, openInvoices }: MatchingContext,
): boolean {
  const isAmbiguous = index
    .listRelatedIds(transfer)
    .filter(accountId => accountId !== billingAccountId)
    .flatMap(accountId => openInvoices.get(accountId) ?? [])
    .filter(other => other.amountDue === transfer.amount)
    .some(other => isSimilarToReference(identifier, createInvoiceReference(other.number)));
  return index.findPayerAccounts(transfer).has(billingAccountId) && !isAmbiguous;
}

function resolveIdentifier(
  identifier: Identifier,
  transfer: TransferFacts,
  context: MatchingContext,
): NamedRecord | undefined {
  const record = context.index.findRecord(identifier);
  switch (identifier.kind) {
    case 'valid_reference':
      return record;
    case 'number':
      return record && isNumberConfirmed(identifier, record, transfer, context)
        ? record
        : undefined;
    case 'invalid_reference':
      return undefined;
  }
}

export function matchTransfer(transfer: TransferFacts, context: MatchingContext): Match {
  const resolutions = findIdentifiers(transfer.text).map(identifier => ({
    identifier,
    record: resolveIdentifier(identifier, transfer, context),
  }));
  const allRecords = resolutions.flatMap(({ record }) => record ?? []);
  const records = allRecords.filter(record => record.section === context.index.section);
  const namesOtherSection = records.length < allRecords.length;
  const unresolvedIdentifiers = resolutions.flatMap(({ identifier, record }) =>
    record ? [] : identifier,
  );

  const invoices = records.flatMap(
    record => record.invoice ?? context.openInvoices.get(record.billingAccountId) ?? [],
  );
  const excessCents =
    toCents(transfer.amount) - toCents(sumAmounts(invoices.map(invoice => invoice.amountDue)));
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
