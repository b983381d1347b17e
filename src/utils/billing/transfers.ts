import { t } from 'i18next';
import type { Section } from '../../types/api';
import type { Invoice } from '../../types/billing';
import type { StackParamList } from '../../types/navigation';
import type { Transfer } from '../../types/transfers';
import { getAccountShortName } from '../memberships/memberships';
import { formatAmount } from '../money';
import { joinDetails, joinNames } from '../text';

/** `copiedText` is the form that a banking app's field accepts. */
export type TransferValue = { label: string; text: string; copiedText: string };

/** The length of a SEPA transfer's message. */
const MESSAGE_MAX_LENGTH = 140;

/** Returns the printed form, in groups of four characters. */
export function formatReference(reference: string): string {
  return reference.replace(/.{4}(?!$)/g, '$& ');
}

function areDueFirst(invoices: Invoice[], openInvoices: Invoice[]): boolean {
  const skippedInvoices = openInvoices.filter(
    ({ id, billingAccountId }) =>
      invoices.some(invoice => invoice.billingAccountId === billingAccountId) &&
      invoices.every(invoice => invoice.id !== id),
  );
  return skippedInvoices.every(({ dueDate }) =>
    invoices.every(invoice => invoice.dueDate < dueDate),
  );
}

/**
 * Chooses the references of one transfer for `invoices`. Account references pay the earliest due of
 * `openInvoices`, so any other selection names its invoices. `isExact` is false when those do not fit.
 */
export function chooseReferences(
  invoices: Invoice[],
  openInvoices: Invoice[],
): { references: string[]; isExact: boolean } {
  const invoiceReferences = invoices.map(invoice => invoice.transferReference);
  const accountReferences = [...new Set(invoices.map(invoice => invoice.accountTransferReference))];
  if (invoices.length > 1 && areDueFirst(invoices, openInvoices)) {
    return { references: accountReferences, isExact: true };
  }
  return invoiceReferences.join(' ').length <= MESSAGE_MAX_LENGTH
    ? { references: invoiceReferences, isExact: true }
    : { references: accountReferences, isExact: false };
}

export function listTransferValues(transfer: Transfer): TransferValue[] {
  const { holder, iban, bic, amount, currency, references } = transfer;
  return [
    { label: t('transfers.amount'), text: formatAmount(amount, currency), copiedText: amount },
    {
      label: t('transfers.reference', { count: references.length }),
      text: references.map(formatReference).join('\n'),
      copiedText: references.join(' '),
    },
    { label: t('transfers.iban'), text: iban, copiedText: iban.replaceAll(' ', '') },
    { label: t('transfers.holder'), text: holder, copiedText: holder },
    ...(bic ? [{ label: t('transfers.bic'), text: bic, copiedText: bic }] : []),
  ];
}

/** "Spring term · Mia", or "3 invoices · Mia and Leo" */
export function describeTransferInvoices(invoices: Invoice[]): string {
  const names = invoices.map(invoice =>
    getAccountShortName(invoice.section, invoice.billingAccountName),
  );
  const title =
    invoices.length === 1
      ? invoices[0]?.title
      : t('payments.payAll.selected', { count: invoices.length });
  return joinDetails(title, joinNames([...new Set(names)]));
}

export function createShareText(transfer: Transfer, invoices: Invoice[]): string {
  const lines = listTransferValues(transfer).map(({ label, text }) => `${label}: ${text}`);
  return [describeTransferInvoices(invoices), ...lines].join('\n');
}

export function getTransferRoute(
  section: Section,
  invoices: Invoice[],
): StackParamList['BankTransfer'] {
  return { section, invoiceIds: invoices.map(invoice => invoice.id).join(',') };
}
