import {
  fromCents,
  multiplyAmount,
  multiplyDecimals,
  sumAmounts,
  toCents,
} from '../../../common/money.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import type { DraftLine } from '../../billing/issuing/invoiceLines.js';
import { createDraftLine } from '../../billing/issuing/measuredLines.js';
import { externalIdCellSchema } from '../accounts/accountRows.js';
import { createTextCellSchema } from '../spreadsheet/rowReader.js';
import { findUnit, type InvoiceCellSchemas, type InvoiceReader } from './invoiceFormats.js';

/** An invalid text is empty. */
export type ItemRow = {
  reader: InvoiceReader;
  externalId: string;
  title: string;
  dueDate: string;
  lines: DraftLine[];
  /** The cell of the "Total" or "Amount due" column. */
  total: string | undefined;
};
export type InvoiceRows = [ItemRow, ...ItemRow[]];

const DISCOUNT_TITLE = 'Discount';
const UNNAMED_CHARGE_TITLE = 'Extra charge';

const titleCellSchema = createTextCellSchema(BILLING_LIMITS.invoiceTitleMaxLength);
const unitCellSchema = createTextCellSchema(BILLING_LIMITS.measuredLineUnitMaxLength);

export function getPriceField(reader: InvoiceReader): 'price' | 'amount' {
  return reader.isEmpty('price') && reader.hasColumn('amount') ? 'amount' : 'price';
}

export function sumLines(lines: DraftLine[]): string {
  return sumAmounts(lines.map(line => multiplyAmount(line.price, line.qty)));
}

/** Only the price of a measured quantity can have a fraction of a cent. */
function readItemLine(
  reader: InvoiceReader,
  schemas: InvoiceCellSchemas,
  title: string,
): DraftLine | undefined {
  const quantity = reader.isEmpty('quantity') ? '1' : reader.readCell('quantity', schemas.quantity);
  const unit =
    reader.readOptionalCell('unit', unitCellSchema) ?? findUnit(reader.getText('quantity'));
  const priceField = getPriceField(reader);
  const isMeasured = priceField === 'price' && (quantity !== '1' || unit !== undefined);
  const unitPrice = reader.readCell(priceField, isMeasured ? schemas.unitPrice : schemas.amount);
  if (quantity === undefined || unitPrice === undefined) {
    return undefined;
  }
  return createDraftLine({ title, quantity, unit, unitPrice });
}

/** Returns the amount to subtract, whichever sign the cell has. */
function readDiscount(
  reader: InvoiceReader,
  field: 'discount' | 'discountPercent',
  schemas: InvoiceCellSchemas,
  itemAmount: string,
): string | undefined {
  if (reader.isEmpty(field)) {
    return undefined;
  }
  if (field === 'discount' && !reader.getText(field).endsWith('%')) {
    return reader.readCell(field, schemas.adjustment)?.replace('-', '');
  }
  const rate = reader.readCell(field, schemas.discountRate);
  return rate && multiplyDecimals(itemAmount, rate);
}

function readDiscountLines(
  reader: InvoiceReader,
  schemas: InvoiceCellSchemas,
  itemAmount: string,
): DraftLine[] {
  return (['discount', 'discountPercent'] as const).flatMap(field => {
    const cents = toCents(readDiscount(reader, field, schemas, itemAmount) ?? '0.00');
    return cents === 0n ? [] : { title: DISCOUNT_TITLE, qty: 1, price: fromCents(-cents) };
  });
}

/** A column such as "Lunch" or "Tax" gives a line that has its header as the title. */
function readChargeLines(reader: InvoiceReader, schemas: InvoiceCellSchemas): DraftLine[] {
  return reader
    .readCells('charges', schemas.adjustment)
    .filter(({ value }) => toCents(value) !== 0n)
    .map(({ header, value }) => ({
      title: titleCellSchema.safeParse(header).data ?? UNNAMED_CHARGE_TITLE,
      qty: 1,
      price: value,
    }));
}

/**
 * Returns the row's item, discount and charges, or no line when its quantity or price is invalid.
 * "Amount" can mean one item or the whole row, so it replaces "Price" only for a quantity of 1.
 */
function readRowLines(
  reader: InvoiceReader,
  schemas: InvoiceCellSchemas,
  itemTitle: string,
): DraftLine[] {
  const itemLine = readItemLine(reader, schemas, itemTitle);
  if (!itemLine) {
    return [];
  }
  const itemAmount = sumLines([itemLine]);
  const discountedLines = [itemLine, ...readDiscountLines(reader, schemas, itemAmount)];
  const lines = [...discountedLines, ...readChargeLines(reader, schemas)];
  const amount = reader.readOptionalCell('amount', schemas.amount);
  if (
    amount !== undefined &&
    ![itemAmount, sumLines(discountedLines), sumLines(lines)].includes(amount)
  ) {
    const code = getPriceField(reader) === 'amount' ? 'price_required' : 'amount_mismatch';
    reader.addError('amount', { code });
  }
  return lines;
}

export function readItemRow(reader: InvoiceReader, schemas: InvoiceCellSchemas): ItemRow {
  const hasTitleColumn = reader.hasColumn('title');
  const externalId = reader.readCell('externalId', externalIdCellSchema) ?? '';
  const title = reader.readCell(hasTitleColumn ? 'title' : 'item', titleCellSchema) ?? '';
  const dueDate = reader.readCell('dueDate', schemas.dueDate) ?? '';
  const item = hasTitleColumn ? reader.readOptionalCell('item', titleCellSchema) : undefined;
  const taxRate = reader.readOptionalCell('taxRate', schemas.taxRate);
  const lines = readRowLines(reader, schemas, item ?? title).map(line => ({ ...line, taxRate }));
  const total = reader.readOptionalCell('total', schemas.amount);
  reader.readOptionalCell('currency', schemas.currency);
  return { reader, externalId, title, dueDate, lines, total };
}
