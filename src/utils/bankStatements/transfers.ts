import { t } from 'i18next';
import type { BankTransfer, TransferAssignment } from '../../types/bankStatements';
import type { Receivables } from '../../types/collection';
import type { DistrictCalendar } from '../dates';
import { getAccountKind } from '../memberships/memberships';
import { formatAmount, isPositiveAmount } from '../money';
import { joinDetails, joinNames } from '../text';

function joinAccountNames({ targets }: BankTransfer): string {
  const namesById = new Map(
    targets.map(target => [target.billingAccountId, target.billingAccountName]),
  );
  return joinNames([...namesById.values()]);
}

/** "Omar Haddad · December fees", or "Mia Novak and Leo Novak · 2 invoices". */
export function formatTargets(transfer: BankTransfer): string {
  const titles = transfer.targets.flatMap(target => target.invoiceTitle ?? []);
  return joinDetails(
    joinAccountNames(transfer),
    titles.length > 1 ? t('bankTransfers.invoiceCount', { count: titles.length }) : titles[0],
  );
}

export function describeRecording(transfer: BankTransfer, currency: string): string {
  return t('bankTransfers.recordedFor', {
    amount: formatAmount(transfer.amount, currency),
    names: joinAccountNames(transfer),
  });
}

export function isLikelyDuplicate({ flag }: BankTransfer): boolean {
  return flag === 'similar_payment' || flag === 'similar_transfer';
}

/** The request that accepts the suggestion. Undefined when there is nothing to accept. */
export function findSuggestedAssignment(transfer: BankTransfer): TransferAssignment | undefined {
  const { status, amount, targets } = transfer;
  const [firstTarget] = targets;
  if (!firstTarget || status !== 'review' || !isPositiveAmount(amount)) {
    return undefined;
  }
  return {
    billingAccountId: firstTarget.billingAccountId,
    targets: targets.map(({ billingAccountId, invoiceId }) => ({ billingAccountId, invoiceId })),
  };
}

/** Says where the transfer goes, or why it goes nowhere yet. */
export function describeOutcome(
  transfer: BankTransfer,
  calendar: DistrictCalendar,
): { title: string; subtitle?: string } {
  const { section, status, amount, flag, similarOn, suggestionReason } = transfer;
  if (flag) {
    const name = isPositiveAmount(amount) ? flag : 'taken_back';
    const date = similarOn && calendar.formatShortDate(similarOn);
    return {
      title: t(`bankTransfers.flags.${name}.title`),
      subtitle: joinDetails(
        joinAccountNames(transfer),
        t(`bankTransfers.flags.${name}.hint`, { date }),
      ),
    };
  }
  if (status === 'skipped') {
    return { title: t('bankTransfers.skippedByManager') };
  }
  if (suggestionReason) {
    return {
      title: formatTargets(transfer),
      subtitle: t(`bankTransfers.reasons.${suggestionReason}`),
    };
  }
  if (status === 'review') {
    return {
      title: t('bankTransfers.noMatch'),
      subtitle: t(`bankTransfers.${getAccountKind(section)}.noMatchHint`),
    };
  }
  return { title: formatTargets(transfer) };
}

/** Presents the chosen accounts as the first one and its siblings, which a payment plan can cover. */
export function mergeReceivables(allReceivables: Receivables[]): Receivables | undefined {
  const [first, ...others] = allReceivables;
  const invoices = allReceivables
    .flatMap(({ account, invoices: familyInvoices }) =>
      familyInvoices.filter(invoice => invoice.billingAccountId === account.id),
    )
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
  return first && { ...first, siblings: others.map(other => other.account), invoices };
}
