import { groupBy } from '../../../common/collections.js';
import { ValidationError } from '../../../common/errors.js';
import { multiplyAmount } from '../../../common/money.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import type { InvoiceDraft } from '../../billing/issuing/invoiceCreation.service.js';
import { calculateInvoice, type DraftLine } from '../../billing/issuing/invoiceLines.js';
import type { BillingAccount } from '../../memberships/billingAccounts.schemas.js';
import { externalIdCellSchema } from '../accounts/accountRows.js';
import type { Field } from '../spreadsheet/header.js';
import { createTextCellSchema, type RowReader } from '../spreadsheet/rowReader.js';
import type { InvoiceCellSchemas } from './invoiceFormats.js';

type InvoiceKey = Omit<InvoiceDraft, 'lines'>;
/** `line` is undefined when the row's quantity or price is invalid. */
type ItemRow = InvoiceKey & { reader: RowReader; accountName: string; line: DraftLine | undefined };
type InvoiceRows = [ItemRow, ...ItemRow[]];
type AccountsByExternalId = Map<string, BillingAccount>;

export type FileInvoice = InvoiceDraft & { rowNumber: number; accountName: string; amount: string };

const titleCellSchema = createTextCellSchema(BILLING_LIMITS.invoiceTitleMaxLength);

export function formatInvoiceKey({ billingAccountId, dueDate, title }: InvoiceKey): string {
  return `${billingAccountId} ${dueDate} ${title.toLowerCase()}`;
}

function getPriceField(reader: RowReader): Field {
  return reader.isEmpty('price') && reader.hasColumn('amount') ? 'amount' : 'price';
}

function readAccount(
  reader: RowReader,
  accounts: AccountsByExternalId,
): BillingAccount | undefined {
  const externalId = reader.readCell('externalId', externalIdCellSchema);
  if (externalId === undefined) {
    return undefined;
  }
  if (!accounts.has(externalId)) {
    reader.addError('externalId', { code: 'unknown_account' });
  }
  return accounts.get(externalId);
}

/** "Amount" can mean one item or the whole row, so it replaces "Price" only for a quantity of 1. */
function readQuantityAndPrice(
  reader: RowReader,
  schemas: InvoiceCellSchemas,
): Omit<DraftLine, 'title'> | undefined {
  const qty = reader.isEmpty('quantity') ? 1 : reader.readCell('quantity', schemas.quantity);
  const priceField = getPriceField(reader);
  const price = reader.readCell(priceField, schemas.amount);
  if (qty === undefined || price === undefined) {
    return undefined;
  }
  const amount = reader.readOptionalCell('amount', schemas.amount);
  if (amount !== undefined && amount !== multiplyAmount(price, qty)) {
    const code = priceField === 'amount' ? 'price_required' : 'amount_mismatch';
    reader.addError('amount', { code });
  }
  return { qty, price };
}

function readItemRow(
  reader: RowReader,
  schemas: InvoiceCellSchemas,
  accounts: AccountsByExternalId,
): ItemRow | undefined {
  const hasTitleColumn = reader.hasColumn('title');
  const account = readAccount(reader, accounts);
  const title = reader.readCell(hasTitleColumn ? 'title' : 'item', titleCellSchema);
  const dueDate = reader.readCell('dueDate', schemas.dueDate);
  const item = hasTitleColumn ? reader.readOptionalCell('item', titleCellSchema) : undefined;
  const quantityAndPrice = readQuantityAndPrice(reader, schemas);
  reader.readOptionalCell('currency', schemas.currency);
  if (!account || !title || !dueDate) {
    return undefined;
  }
  const line = quantityAndPrice && { title: item ?? title, ...quantityAndPrice };
  return { reader, billingAccountId: account.id, accountName: account.name, title, dueDate, line };
}

/** A repeated item is an error, because a row that was pasted twice would be charged twice. */
function validateItems(rows: InvoiceRows): void {
  const limit = BILLING_LIMITS.invoiceLineMaxCount;
  for (const [index, { reader, line }] of rows.entries()) {
    const itemField = reader.isEmpty('item') ? 'title' : 'item';
    if (index === limit) {
      reader.addError(itemField, { code: 'too_many_items', limit });
      return;
    }
    const otherRow = line && rows.slice(0, index).find(row => row.line?.title === line.title);
    if (otherRow) {
      const otherRowNumber = otherRow.reader.rowNumber;
      reader.addError(itemField, { code: 'repeated_item', otherRowNumber });
    }
  }
}

/** An invoice with an invalid row has no total. An invalid total is reported at the first row. */
function buildInvoice(rows: InvoiceRows): FileInvoice | undefined {
  validateItems(rows);
  if (rows.some(row => !row.reader.isValid)) {
    return undefined;
  }
  const [{ reader, line: _line, ...invoice }] = rows;
  const lines = rows.flatMap(row => row.line ?? []);
  try {
    const { amount } = calculateInvoice(lines);
    return { ...invoice, rowNumber: reader.rowNumber, lines, amount };
  } catch (error) {
    const code = error instanceof ValidationError && error.extensions.fieldErrors?.lines?.code;
    if (!code) {
      throw error;
    }
    reader.addError(getPriceField(reader), { code });
    return undefined;
  }
}

/** Rows with one account, title and due date are the items of one invoice. */
export function readInvoices(
  readers: RowReader[],
  schemas: InvoiceCellSchemas,
  accounts: AccountsByExternalId,
): FileInvoice[] {
  const rows = readers.flatMap(reader => readItemRow(reader, schemas, accounts) ?? []);
  const rowsByInvoice = groupBy(rows, formatInvoiceKey);
  return [...rowsByInvoice.values()].flatMap(invoiceRows => buildInvoice(invoiceRows) ?? []);
}
