import { groupBy } from '../../../common/collections.js';
import { toCents } from '../../../common/money.js';
import { getPriceField, sumLines, type InvoiceRows, type ItemRow } from './itemRows.js';

function formatTitleAndDate({ title, dueDate }: ItemRow): string {
  return `${dueDate} ${title.toLowerCase()}`;
}

function isNegative(row: ItemRow): boolean {
  return toCents(sumLines(row.lines)) < 0n;
}

/**
 * Reports a negative invoice at its cause. Usually a title or a due date was changed in one row,
 * which separated a discount from the item that it reduces.
 */
export class NegativeTotalReporter {
  private readonly rowsByTitleAndDate: Map<string, ItemRow[]>;
  /** For each row, the previous row with the same ID, or else the next one. */
  private readonly adjacentRows = new Map<ItemRow, ItemRow | undefined>();

  constructor(fileRows: ItemRow[]) {
    this.rowsByTitleAndDate = groupBy(fileRows, formatTitleAndDate);
    for (const rows of groupBy(fileRows, row => row.externalId).values()) {
      rows.forEach((row, index) => this.adjacentRows.set(row, rows[index - 1] ?? rows[index + 1]));
    }
  }

  reportNegativeTotal(rows: InvoiceRows): void {
    const discountRow = rows.find(isNegative) ?? rows[0];
    const itemRow = this.adjacentRows.get(discountRow);
    const { reader } = discountRow;
    if (!itemRow || isNegative(itemRow) || !rows.every(isNegative) || !reader.hasColumn('title')) {
      const field = reader.isEmpty('discount') ? getPriceField(reader) : 'discount';
      reader.addError(field, { code: 'negative_total' });
    } else if (itemRow.reader.isValid) {
      // Otherwise the item's own error is the cause, and already stops the import.
      this.reportSeparatedRows(itemRow, discountRow);
    }
  }

  /** The changed row is the one whose title and due date are rarer in the file. */
  private reportSeparatedRows(itemRow: ItemRow, discountRow: ItemRow): void {
    const countRows = (row: ItemRow): number =>
      this.rowsByTitleAndDate.get(formatTitleAndDate(row))?.length ?? 0;
    const [changedRow, otherRow] =
      countRows(discountRow) < countRows(itemRow) ? [discountRow, itemRow] : [itemRow, discountRow];
    changedRow.reader.addError(itemRow.dueDate === discountRow.dueDate ? 'title' : 'dueDate', {
      code: 'separated_discount',
      otherRowNumber: otherRow.reader.rowNumber,
    });
  }
}
