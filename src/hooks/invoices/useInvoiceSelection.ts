import { useState } from 'react';
import type { Section } from '../../types/api';
import type { Invoice } from '../../types/invoices';
import { sumAmounts } from '../../utils/money';

type InvoiceSelection = {
  /** The sections that have a payable invoice. One payment covers one section. */
  sections: Section[];
  section: Section | undefined;
  /** The payable invoices of `section`. */
  invoices: Invoice[];
  selectedIds: string[];
  total: string;
  selectSection: (section: Section | undefined) => void;
  toggleInvoice: (invoiceId: string) => void;
};

/** Chooses the invoices of one payment. Every payable invoice starts selected. */
export function useInvoiceSelection(openInvoices: Invoice[]): InvoiceSelection {
  const [chosenSection, selectSection] = useState<Section>();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const payableInvoices = openInvoices.filter(invoice => invoice.status !== 'pending');
  const sections = [...new Set(payableInvoices.map(invoice => invoice.section))];
  const section = sections.find(candidate => candidate === chosenSection) ?? sections[0];
  const invoices = payableInvoices.filter(invoice => invoice.section === section);
  const selectedInvoices = invoices.filter(invoice => !excludedIds.includes(invoice.id));

  function toggleInvoice(invoiceId: string): void {
    setExcludedIds(ids =>
      ids.includes(invoiceId) ? ids.filter(id => id !== invoiceId) : [...ids, invoiceId],
    );
  }

  return {
    sections,
    section,
    invoices,
    selectedIds: selectedInvoices.map(invoice => invoice.id),
    total: sumAmounts(selectedInvoices.map(invoice => invoice.amount)),
    selectSection,
    toggleInvoice,
  };
}
