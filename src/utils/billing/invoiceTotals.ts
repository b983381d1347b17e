import { t } from 'i18next';
import type { Invoice, InvoiceTotals } from '../../types/billing';
import { formatAmount, sumAmounts } from '../money';

export function sumAmountsDue(invoices: Invoice[]): string {
  return sumAmounts(invoices.map(({ amountDue }) => amountDue));
}

export function sumOpenInvoices(
  openInvoices: Invoice[],
  today: string,
  isDueLater: (invoice: Invoice) => boolean,
): InvoiceTotals {
  const overdueInvoices = openInvoices.filter(({ dueDate }) => dueDate < today);
  const dueSoonInvoices = openInvoices.filter(invoice => !isDueLater(invoice));
  const dueLaterInvoices = openInvoices.filter(isDueLater);
  const dueDates = openInvoices.map(({ dueDate }) => dueDate).sort();
  return {
    outstandingAmount: sumAmountsDue(openInvoices),
    outstandingCount: openInvoices.length,
    overdueAmount: sumAmountsDue(overdueInvoices),
    overdueCount: overdueInvoices.length,
    dueSoonAmount: sumAmountsDue(dueSoonInvoices),
    dueSoonCount: dueSoonInvoices.length,
    dueLaterAmount: sumAmountsDue(dueLaterInvoices),
    dueLaterCount: dueLaterInvoices.length,
    pendingCount: openInvoices.filter(({ status }) => status === 'pending').length,
    nextDueDate: dueDates.find(dueDate => dueDate >= today) ?? null,
  };
}

/** The `notes` of a summary card whose main figure is what is due soon. */
export function listDueLaterNotes(
  { dueLaterAmount, dueLaterCount: count }: InvoiceTotals,
  currency: string,
): string[] {
  const amount = formatAmount(dueLaterAmount, currency);
  return count > 0 ? [t('dueDates.laterAmount', { amount, count })] : [];
}
