import { groupBy } from '../../../common/collections.js';
import { MAX_AMOUNT, toCents } from '../../../common/money.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import { createNameKey, createSimilarityKey } from '../formats/textKeys.js';
import type { RowError } from '../imports.schemas.js';
import type { InvoiceCellSchemas, InvoiceReader } from './invoiceFormats.js';
import {
  getPriceField,
  readItemRow,
  sumLines,
  type InvoiceRows,
  type ItemRow,
} from './itemRows.js';
import { NegativeTotalReporter } from './negativeTotals.js';

export type FileInvoice = Pick<ItemRow, 'externalId' | 'title' | 'dueDate' | 'lines'> & {
  rowNumber: number;
  amount: string;
};

type AccountName = Pick<RowError, 'rowNumber' | 'cell'> & { nameKey: string };

/** One ID and all of its rows, including the invalid ones. */
export type AccountReference = {
  externalId: string;
  idKey: string;
  rowNumbers: number[];
  cell: RowError['cell'];
  names: AccountName[];
};

export type FileInvoices = { invoices: FileInvoice[]; accountReferences: AccountReference[] };

/** A repeated item is an error, because a row that was pasted twice would be charged twice. */
function validateItems(rows: InvoiceRows): void {
  const limit = BILLING_LIMITS.invoiceLineMaxCount;
  const rowNumbersByItem = new Map<string, number>();
  let lineCount = 0;
  for (const { reader, lines } of rows) {
    const itemField = reader.isEmpty('item') ? 'title' : 'item';
    lineCount += lines.length;
    if (lineCount > limit) {
      reader.addError(itemField, { code: 'too_many_items', limit });
      return;
    }
    const [itemLine] = lines;
    const otherRowNumber = itemLine && rowNumbersByItem.get(itemLine.title);
    if (otherRowNumber) {
      reader.addError(itemField, { code: 'repeated_item', otherRowNumber });
    } else if (itemLine) {
      rowNumbersByItem.set(itemLine.title, reader.rowNumber);
    }
  }
}

/** A total is that of its row or of the invoice. Any other value shows an unread tax or payment. */
function validateTotals(rows: InvoiceRows, amount: string): void {
  for (const { reader, lines, total } of rows) {
    if (total !== undefined && total !== amount && total !== sumLines(lines)) {
      reader.addError('total', { code: 'total_mismatch' });
    }
  }
}

function areRowsValid(rows: InvoiceRows): boolean {
  return rows.every(row => row.reader.isValid);
}

function buildInvoice(rows: InvoiceRows, reporter: NegativeTotalReporter): FileInvoice | undefined {
  validateItems(rows);
  if (!areRowsValid(rows)) {
    return undefined;
  }
  const [{ reader, externalId, title, dueDate }] = rows;
  const lines = rows.flatMap(row => row.lines);
  const amount = sumLines(lines);
  if (toCents(amount) < 0n) {
    reporter.reportNegativeTotal(rows);
    return undefined;
  }
  if (toCents(amount) > toCents(MAX_AMOUNT)) {
    reader.addError(getPriceField(reader), { code: 'total_too_large' });
  }
  validateTotals(rows, amount);
  if (!areRowsValid(rows)) {
    return undefined;
  }
  return { rowNumber: reader.rowNumber, externalId, title, dueDate, lines, amount };
}

function listAccountNames(rows: ItemRow[]): AccountName[] {
  return rows
    .filter(({ reader }) => !reader.isEmpty('accountName'))
    .map(({ reader }) => ({
      rowNumber: reader.rowNumber,
      cell: reader.describeCell('accountName'),
      nameKey: createNameKey(reader.getText('accountName')),
    }));
}

/** Rows with one ID, title and due date are the items of one invoice. */
export function readInvoices(readers: InvoiceReader[], schemas: InvoiceCellSchemas): FileInvoices {
  const rows = readers.map(reader => readItemRow(reader, schemas)).filter(row => row.externalId);
  const rowsByInvoice = groupBy(
    rows.filter(row => row.title && row.dueDate),
    ({ externalId, title, dueDate }) => `${externalId}\n${dueDate}\n${title.toLowerCase()}`,
  );
  const reporter = new NegativeTotalReporter(rows);
  return {
    invoices: [...rowsByInvoice.values()].flatMap(group => buildInvoice(group, reporter) ?? []),
    accountReferences: [...groupBy(rows, row => row.externalId)].map(([externalId, group]) => ({
      externalId,
      idKey: createSimilarityKey(externalId),
      rowNumbers: group.map(row => row.reader.rowNumber),
      cell: group[0].reader.describeCell('externalId'),
      names: listAccountNames(group),
    })),
  };
}
