import { formatDate, getLocalDate } from '../../../common/dates.js';
import { formatAmount, toCents } from '../../../common/money.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';
import type { Issuer } from '../issuers/issuers.schemas.js';
import type { Tax } from '../taxes/taxes.schemas.js';
import { createQrText } from '../transfers/transferQrCode.js';
import { createInvoiceReference, formatReference } from '../transfers/transferReferences.js';
import type { CreditNoteRow } from './documents.repository.js';
import type { PdfBody, PdfNote, PdfTable, PdfTotal } from './pdfContent.js';

type InvoiceContext = { currentIssuer: Issuer; timeZone: string };

export function isFullyCredited({ amount, creditedAmount }: InvoiceRow): boolean {
  return toCents(amount) > 0n && creditedAmount === amount;
}

function listTaxTotals(taxes: Tax[] | null, currency: string): PdfTotal[] {
  return (taxes ?? []).flatMap(({ rate, netAmount, taxAmount }) => [
    { label: `Net amount at ${rate}%`, value: formatAmount(netAmount, currency) },
    { label: `Included tax at ${rate}%`, value: formatAmount(taxAmount, currency) },
  ]);
}

export function createLineTable(invoice: InvoiceRow, totalLabel: string): PdfTable {
  const { lines, amount, taxes, currency } = invoice;
  return {
    columns: [
      { heading: 'Item', kind: 'description' },
      { heading: 'Quantity', kind: 'number' },
      { heading: 'Price', kind: 'number' },
      { heading: 'Amount', kind: 'number' },
    ],
    rows: lines.map(({ title, taxRate, qty, price, total }) => [
      { text: title, captions: taxRate ? [`Includes ${taxRate}% tax`] : [] },
      String(qty),
      formatAmount(price, currency),
      formatAmount(total, currency),
    ]),
    totals: [
      { label: totalLabel, value: formatAmount(amount, currency), isEmphasized: true },
      ...listTaxTotals(taxes, currency),
    ],
  };
}

function createPaymentInstructions(invoice: InvoiceRow, { name, iban, bic }: Issuer): PdfNote {
  const { number, amountDue: amount, currency, dueDate } = invoice;
  const request = `Please pay ${formatAmount(amount, currency)} by ${formatDate(dueDate)}`;
  if (!iban) {
    return { text: `${request} in the Quadra app.`, details: [] };
  }
  const reference = createInvoiceReference(number);
  return {
    text: `${request}. To pay by bank transfer:`,
    details: [
      { label: 'Account holder', value: name },
      { label: 'IBAN', value: iban },
      { label: 'BIC', value: bic },
      { label: 'Reference', value: formatReference(reference) },
    ],
    qrText: createQrText({ holder: name, iban, bic, amount, currency, reference }),
  };
}

/** The only part of an invoice that follows later payments and bank details. */
function describeState(invoice: InvoiceRow, { currentIssuer, timeZone }: InvoiceContext): PdfNote {
  if (invoice.closedAt === null) {
    return createPaymentInstructions(invoice, currentIssuer);
  }
  if (invoice.status === 'void') {
    return {
      text: 'This invoice is void, so there is nothing to pay.',
      details: [{ label: 'Reason', value: invoice.voidReason }],
    };
  }
  const outcome = isFullyCredited(invoice) ? 'Credited' : 'Paid';
  const date = formatDate(getLocalDate(invoice.closedAt, timeZone));
  return { text: `${outcome} on ${date}. There is nothing more to pay.`, details: [] };
}

export function createInvoiceBody(invoice: InvoiceRow, context: InvoiceContext): PdfBody {
  return {
    heading: invoice.status === 'void' ? 'Void invoice' : 'Invoice',
    number: invoice.number,
    title: invoice.title,
    details: [
      { label: 'Issued', value: formatDate(invoice.issueDate) },
      { label: 'Due', value: formatDate(invoice.originalDueDate ?? invoice.dueDate) },
    ],
    tables: [createLineTable(invoice, 'Total')],
    notes: [describeState(invoice, context)],
  };
}

export function createCreditNoteBody(creditNote: CreditNoteRow, invoice: InvoiceRow): PdfBody {
  const amount = formatAmount(creditNote.amount, invoice.currency);
  const table: PdfTable = {
    columns: [
      { heading: 'Reason', kind: 'description' },
      { heading: 'Amount', kind: 'number' },
    ],
    rows: [[creditNote.reason, amount]],
    totals: [
      { label: 'Total credited', value: amount, isEmphasized: true },
      ...listTaxTotals(creditNote.taxes, invoice.currency),
    ],
  };
  return {
    heading: 'Credit note',
    number: creditNote.number,
    title: invoice.title,
    details: [
      { label: 'Issued', value: formatDate(creditNote.issueDate) },
      { label: 'For invoice', value: invoice.number },
      { label: 'Invoice date', value: formatDate(invoice.issueDate) },
    ],
    tables: [table],
    notes: [],
  };
}
