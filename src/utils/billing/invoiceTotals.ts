import type { Invoice, InvoiceTotals } from '../../types/billing';
import { sumAmounts } from '../money';

export function sumOpenInvoices(openInvoices: Invoice[], today: string): InvoiceTotals {
  const overdueInvoices = openInvoices.filter(({ dueDate }) => dueDate < today);
  const dueDates = openInvoices.map(({ dueDate }) => dueDate).sort();
  return {
    outstandingAmount: sumAmounts(openInvoices.map(({ amount }) => amount)),
    outstandingCount: openInvoices.length,
    overdueAmount: sumAmounts(overdueInvoices.map(({ amount }) => amount)),
    overdueCount: overdueInvoices.length,
    pendingCount: openInvoices.filter(({ status }) => status === 'pending').length,
    nextDueDate: dueDates.find(dueDate => dueDate >= today) ?? null,
  };
}
