// These functions run in the thread pool. A table travels as JSON text, so that the main thread
// never parses or clones its cells.
import { createAccountLayout } from './accounts/accountLayout.js';
import { readAccounts, type FileAccount } from './accounts/accountRows.js';
import { createColumnMapping, createRowReaders } from './columns/columnMapping.js';
import type { ColumnMapping, ConfirmedColumnChoice } from './columns/columns.schemas.js';
import type { Layout } from './columns/layout.js';
import { NumberParser } from './formats/numbers.js';
import { IMPORT_LIMITS, PREVIEW_MAX_ERROR_COUNT } from './imports.limits.js';
import type {
  FormatQuestion,
  ImportFormats,
  ImportReport,
  ImportTarget,
  Omissions,
} from './imports.schemas.js';
import { createInvoiceCellSchemas, selectInvoiceFormats } from './invoices/invoiceFormats.js';
import { createInvoiceLayout } from './invoices/invoiceLayout.js';
import { readInvoices, type AccountReference, type FileInvoice } from './invoices/invoiceRows.js';
import { stringifyBatches, type JsonBatches } from './jsonBatches.js';
import { isExampleRow, isRepeatedHeader, isTotalsRow } from './skippedRows.js';
import type { RowReader } from './spreadsheet/rowReader.js';
import { TooManyRowsError } from './spreadsheet/sheet.js';
import {
  listColumnHeaders,
  readTable,
  type ColumnHeader,
  type SpreadsheetFile,
  type Table,
} from './spreadsheet/table.js';

type LayoutOptions = ImportTarget & { currency: string };

export type RecordOptions = LayoutOptions & {
  tableJson: string;
  columnChoice: ConfirmedColumnChoice | null;
  formats: ImportFormats;
};

type RowErrors = Pick<ImportReport, 'errorCount' | 'errors'>;

type FileRecords =
  | { accounts: JsonBatches<FileAccount> }
  | { invoices: JsonBatches<FileInvoice>; accountReferences: JsonBatches<AccountReference> };

export type FileContent = {
  mapping: ColumnMapping;
  questions: FormatQuestion[];
  omissions: Omit<Omissions, 'sheetNames'>;
  /** Undefined until the mapping is confirmed and every question has an answer. */
  records?: RowErrors & FileRecords;
};

export function createLayout({ section, kind, currency }: LayoutOptions): Layout {
  return kind === 'accounts'
    ? createAccountLayout(section, currency)
    : createInvoiceLayout(section, currency);
}

export async function readImportTable(options: LayoutOptions & { file: SpreadsheetFile }): Promise<{
  tableJson: string;
  columns: ColumnHeader[];
  otherSheetNames: string[];
}> {
  const { table, otherSheetNames } = await readTable(options.file, createLayout(options));
  return { tableJson: JSON.stringify(table), columns: listColumnHeaders(table), otherSheetNames };
}

function collectErrors(readers: RowReader[]): RowErrors {
  const errors = readers.flatMap(reader => reader.errors);
  return { errorCount: errors.length, errors: errors.slice(0, PREVIEW_MAX_ERROR_COUNT) };
}

function readRecords(
  readers: RowReader[],
  { kind, currency, formats: answers }: RecordOptions,
): Pick<FileContent, 'questions' | 'records'> {
  if (kind === 'accounts') {
    const accounts = stringifyBatches(readAccounts(readers));
    return { questions: [], records: { accounts, ...collectErrors(readers) } };
  }
  const numberParser = new NumberParser(currency);
  const { formats, questions } = selectInvoiceFormats(readers, answers, numberParser);
  if (!formats) {
    return { questions };
  }
  const file = readInvoices(readers, createInvoiceCellSchemas(formats, numberParser));
  const invoices = stringifyBatches(file.invoices);
  const accountReferences = stringifyBatches(file.accountReferences);
  return { questions, records: { invoices, accountReferences, ...collectErrors(readers) } };
}

function listUnreadHeaders({ columns, choice }: ColumnMapping): string[] {
  const readLetters = [...choice.assignments, ...choice.rowFilters].map(item => item.columnLetter);
  return columns
    .filter(({ letter, header }) => header !== '' && !readLetters.includes(letter))
    .map(column => column.header);
}

export function readImportRecords(options: RecordOptions): FileContent {
  const layout = createLayout(options);
  const { columns, rows: allRows } = JSON.parse(options.tableJson) as Table;
  const headerRows = allRows.filter(row => isRepeatedHeader(row, columns));
  const rows = allRows.filter(row => !isRepeatedHeader(row, columns));
  const mapping = createColumnMapping({ columns, rows }, layout, options.columnChoice);

  const includedReaders = createRowReaders(rows, mapping);
  const skippedReaders = new Set([
    ...includedReaders.filter(isTotalsRow),
    ...includedReaders.filter(isExampleRow),
  ]);
  const readers = includedReaders.filter(reader => !skippedReaders.has(reader));
  if (readers.length > IMPORT_LIMITS.importMaxRowCount) {
    throw new TooManyRowsError();
  }

  const omissions = {
    headers: listUnreadHeaders(mapping),
    rowNumbers: [
      ...headerRows.map(row => row.number),
      ...[...skippedReaders].map(reader => reader.rowNumber),
    ].toSorted((left, right) => left - right),
    filteredRowCount: rows.length - includedReaders.length || undefined,
  };
  if (!mapping.isConfirmed) {
    return { mapping, omissions, questions: [] };
  }
  return { mapping, omissions, ...readRecords(readers, options) };
}
