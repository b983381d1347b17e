import { formatDate } from '../../../common/dates.js';
import { formatAmount, fromCents, sumAmounts, toCents } from '../../../common/money.js';
import type { PaymentMethod } from '../../../database/schema.generated.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';
import type { PaymentShare, ReceiptItem } from './documents.repository.js';
import { createLineTable } from './invoiceBody.js';
import type { LabelledValue, PdfBody, PdfCell, PdfTable } from './pdfContent.js';

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  online: 'Online',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
};

function describePayment({ paidOn, payerName, method, reference }: PaymentShare): LabelledValue[] {
  return [
    { label: 'Paid on', value: formatDate(paidOn) },
    { label: 'Paid by', value: payerName },
    { label: 'Method', value: METHOD_LABELS[method] },
    { label: 'Reference', value: reference },
  ];
}

function createPaymentTable(invoice: InvoiceRow, payments: PaymentShare[]): PdfTable {
  const { creditedAmount, currency } = invoice;
  const paidAmount = sumAmounts(payments.map(payment => payment.amount));
  const creditTotal = {
    label: 'Settled by credit notes',
    value: formatAmount(creditedAmount, currency),
  };
  return {
    columns: [
      { heading: 'Paid on', kind: 'date' },
      { heading: 'Payment', kind: 'description' },
      { heading: 'Amount', kind: 'number' },
    ],
    rows: payments.map(({ paidOn, method, payerName, reference, amount }) => [
      formatDate(paidOn),
      { text: METHOD_LABELS[method], captions: [payerName, reference] },
      formatAmount(amount, currency),
    ]),
    totals: [
      { label: 'Total paid', value: formatAmount(paidAmount, currency), isEmphasized: true },
      ...(toCents(creditedAmount) > 0n ? [creditTotal] : []),
    ],
  };
}

/** The receipt for a whole invoice. It lists the payments, unless one of them paid everything. */
export function createInvoiceReceiptBody(invoice: InvoiceRow, payments: PaymentShare[]): PdfBody {
  const isPaidInParts = payments.some(payment => payment.amount !== invoice.amount);
  return {
    heading: 'Receipt',
    number: invoice.number,
    title: invoice.title,
    details: isPaidInParts ? [] : payments.flatMap(describePayment),
    tables: isPaidInParts
      ? [createLineTable(invoice, 'Total'), createPaymentTable(invoice, payments)]
      : [createLineTable(invoice, 'Total paid')],
    notes: [{ text: 'This invoice is paid in full. Thank you.', details: [] }],
  };
}

/** The receipt for one account's share of a payment. */
export function createPaymentReceiptBody(
  payment: PaymentShare,
  items: ReceiptItem[],
  currency: string,
): PdfBody {
  const rows = items.map(({ title, number, amount, isSurplus }): PdfCell[] => [
    { text: title, captions: [`Invoice ${number}`, isSurplus ? 'More than was due' : null] },
    formatAmount(amount, currency),
  ]);
  const creditCents = toCents(payment.amount) - toCents(sumAmounts(items.map(item => item.amount)));
  if (creditCents > 0n) {
    rows.push(['Credit for later invoices', formatAmount(fromCents(creditCents), currency)]);
  }
  const table: PdfTable = {
    columns: [
      { heading: 'Paid towards', kind: 'description' },
      { heading: 'Amount', kind: 'number' },
    ],
    rows,
    totals: [
      { label: 'Total paid', value: formatAmount(payment.amount, currency), isEmphasized: true },
    ],
  };
  return {
    heading: 'Receipt',
    number: payment.reference,
    title: null,
    details: describePayment(payment),
    tables: [table],
    notes: [{ text: 'We have received this payment. Thank you.', details: [] }],
  };
}
