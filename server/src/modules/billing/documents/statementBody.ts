import { formatDate } from '../../../common/dates.js';
import { formatAmount, multiplyAmount, sumAmounts, toCents } from '../../../common/money.js';
import type { AccountEntryKind } from '../../../database/schema.generated.js';
import type { EntryRow } from '../accounts/accounts.repository.js';
import type { PdfBody, PdfCell, PdfTable, PdfTotal } from './pdfContent.js';
import { METHOD_LABELS } from './receiptBody.js';

type Statement = {
  year: number;
  from: string;
  to: string;
  openingBalance: string;
  /** Oldest first. */
  entries: EntryRow[];
  currency: string;
};

const ENTRY_LABELS: Record<AccountEntryKind, string> = {
  invoice: 'Invoice',
  void: 'Voided invoice',
  credit_note: 'Credit note',
  payment: 'Payment',
  payment_reversal: 'Reversed payment',
  refund: 'Refund',
  refund_reversal: 'Reversed refund',
};

const PAYMENT_KINDS: AccountEntryKind[] = ['payment', 'payment_reversal'];
const REFUND_KINDS: AccountEntryKind[] = ['refund', 'refund_reversal'];

function sumEntries(entries: EntryRow[], kinds: AccountEntryKind[]): string {
  return sumAmounts(entries.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount));
}

/** Omits the entry's note, which can name another account. */
function describeEntry(entry: EntryRow): PdfCell {
  const label = ENTRY_LABELS[entry.kind];
  const number = entry.creditNoteNumber ?? entry.invoiceNumber ?? entry.paymentRef;
  return {
    text: number ? `${label} ${number}` : label,
    captions: [entry.invoiceTitle, entry.method && METHOD_LABELS[entry.method], entry.payerName],
  };
}

function listRows({ from, openingBalance, entries, currency }: Statement): PdfCell[][] {
  let balance = openingBalance;
  const rows: PdfCell[][] = [
    [formatDate(from), 'Opening balance', '', formatAmount(balance, currency)],
  ];
  for (const entry of entries) {
    balance = sumAmounts([balance, entry.amount]);
    rows.push([
      formatDate(entry.effectiveOn),
      describeEntry(entry),
      formatAmount(entry.amount, currency),
      formatAmount(balance, currency),
    ]);
  }
  return rows;
}

function listTotals({ openingBalance, entries, currency }: Statement): PdfTotal[] {
  const formatSum = (kinds: AccountEntryKind[]): string =>
    formatAmount(sumEntries(entries, kinds), currency);
  const closingBalance = sumAmounts([openingBalance, ...entries.map(entry => entry.amount)]);
  return [
    { label: 'Opening balance', value: formatAmount(openingBalance, currency) },
    { label: 'Invoiced', value: formatSum(['invoice']) },
    { label: 'Credited or voided', value: formatSum(['credit_note', 'void']) },
    { label: 'Paid', value: formatSum(PAYMENT_KINDS) },
    { label: 'Refunded', value: formatSum(REFUND_KINDS) },
    {
      label: toCents(closingBalance) < 0n ? 'Closing balance, in your favour' : 'Closing balance',
      value: formatAmount(closingBalance, currency),
      isEmphasized: true,
    },
  ];
}

export function createStatementBody(statement: Statement): PdfBody {
  const { year, from, to, entries, currency } = statement;
  const paidAmount = multiplyAmount(sumEntries(entries, [...PAYMENT_KINDS, ...REFUND_KINDS]), -1);
  const table: PdfTable = {
    columns: [
      { heading: 'Date', kind: 'date' },
      { heading: 'Entry', kind: 'description' },
      { heading: 'Amount', kind: 'number' },
      { heading: 'Balance', kind: 'number' },
    ],
    rows: listRows(statement),
    totals: listTotals(statement),
  };
  return {
    heading: 'Statement',
    number: String(year),
    title: null,
    details: [
      { label: 'From', value: formatDate(from) },
      { label: 'To', value: formatDate(to) },
    ],
    tables: [table],
    notes: [
      {
        text: `Total paid in ${year}, after refunds: ${formatAmount(paidAmount, currency)}. This statement serves as proof of payment.`,
        details: [],
      },
    ],
  };
}
