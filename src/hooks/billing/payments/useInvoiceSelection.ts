import { useState } from 'react';
import type { Section } from '../../../types/api';
import type { Invoice } from '../../../types/billing';
import { sumAmountsDue } from '../../../utils/billing/invoiceTotals';
import { usePaymentHorizon } from '../invoices/usePaymentHorizon';

export type InvoiceSelection = {
  /** `section`, and the others that have a payable invoice. One payment covers one section. */
  sections: Section[];
  section: Section | undefined;
  /** The payable invoices of `section`. */
  invoices: Invoice[];
  selectedInvoices: Invoice[];
  total: string;
  selectSection: (section: Section | undefined) => void;
  setSelected: (invoices: Invoice[], isSelected: boolean) => void;
};

/**
 * Chooses the invoices of one payment. Those that are payable when `openInvoices` first loads start
 * selected, unless they are due later. New ones do not, so the total never grows without the payer's action.
 */
export function useInvoiceSelection(openInvoices: Invoice[] | undefined): InvoiceSelection {
  const { isDueLater } = usePaymentHorizon();
  const [section, selectSection] = useState<Section>();
  const [selectedIds, setSelectedIds] = useState<string[]>();

  const payableInvoices = openInvoices?.filter(invoice => invoice.status !== 'pending') ?? [];
  if (openInvoices && !selectedIds) {
    setSelectedIds(
      payableInvoices.filter(invoice => !isDueLater(invoice)).map(invoice => invoice.id),
    );
  }
  if (!section && payableInvoices[0]) {
    selectSection(payableInvoices[0].section);
  }

  const sections = new Set(payableInvoices.map(invoice => invoice.section));
  const invoices = payableInvoices.filter(invoice => invoice.section === section);
  const selectedInvoices = invoices.filter(invoice => selectedIds?.includes(invoice.id));

  function setSelected(changedInvoices: Invoice[], isSelected: boolean): void {
    const changedIds = changedInvoices.map(invoice => invoice.id);
    setSelectedIds((ids = []) =>
      isSelected ? [...ids, ...changedIds] : ids.filter(id => !changedIds.includes(id)),
    );
  }

  return {
    sections: [...(section ? sections.add(section) : sections)],
    section,
    invoices,
    selectedInvoices,
    total: sumAmountsDue(selectedInvoices),
    selectSection,
    setSelected,
  };
}
