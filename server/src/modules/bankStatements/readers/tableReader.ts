import * as z from 'zod';
import { fromCents, toCents } from '../../../common/money.js';
import { createColumnMapping, createRowReaders } from '../../imports/columns/columnMapping.js';
import type { ColumnMapping } from '../../imports/columns/columns.schemas.js';
import {
  createAmountCellSchema,
  createDateCellSchema,
  createValueCellSchema,
  replaceZeroDash,
} from '../../imports/formats/cellSchemas.js';
import { selectFileFormats } from '../../imports/formats/formatSelection.js';
import { NumberParser } from '../../imports/formats/numbers.js';
import { PREVIEW_MAX_ERROR_COUNT } from '../../imports/imports.limits.js';
import type { ImportFormats } from '../../imports/imports.schemas.js';
import { isRepeatedHeader } from '../../imports/skippedRows.js';
import { listCellValues, type RowReader } from '../../imports/spreadsheet/rowReader.js';
import {
  getCellText,
  getCellValue,
  type Cell,
  type CellValue,
} from '../../imports/spreadsheet/sheet.js';
import type { Table } from '../../imports/spreadsheet/table.js';
import type { TableAnswers, TableReport } from '../statements/statements.schemas.js';
import {
  assertEntryCount,
  createDamagedFileError,
  findIban,
  type StatementEntry,
  type StatementFile,
} from './statementFile.js';
import {
  createStatementLayout,
  CURRENCY_CODES,
  parseDirection,
  type StatementField,
} from './statementLayout.js';

type Reader = RowReader<StatementField>;
type CellSchemas = Record<'date' | 'amount' | 'direction' | 'currency', z.ZodType<string>>;

const AMOUNT_FIELDS = ['amount', 'credit', 'debit'] as const;
const CURRENCY_SIGN_PATTERN = /[A-Z]{0,2}\p{Sc}|(?<![A-Z])[A-Z]{3}(?![A-Z])/gu;
const BALANCE_LABEL_PATTERN =
  /^((opening|closing|start(ing)?|end(ing)?) balance|balance( (brought|carried) forward)?|(anfangs|end|schluss)?saldo|(alter |neuer )?kontostand|solde( initial| final)?):?$/i;
// Some banks write one of these instead of a booking date.
const PENDING_LABEL_PATTERN = /^(pending|offen|vorgemerkt)$/i;
const TOTAL_LABEL_PATTERN = /^(sub-? ?|grand )?(totals?|sum|summe|gesamt)($|[ :])/i;

function findCurrencySign(text: string): string | undefined {
  return text
    .match(CURRENCY_SIGN_PATTERN)
    ?.find(sign => CURRENCY_CODES.has(sign) || /\p{Sc}/u.test(sign));
}

function removeCurrencySign(cell: Cell): CellValue {
  const value = getCellValue(replaceZeroDash(cell));
  const sign = findCurrencySign(String(value));
  // Two spaces are not a thousands separator, so "1€500" stays invalid.
  return sign ? String(value).replace(sign, '  ') : value;
}

/** False for a note, a total and a balance. */
function isEntryRow(reader: Reader, index: number, readers: Reader[]): boolean {
  const hasDate = /\d/.test(reader.getText('date'));
  const isLastRow = index === readers.length - 1;
  const labels = reader
    .listTexts()
    .filter(text => /\p{L}{3}/u.test(text) && !findCurrencySign(text));
  // A payer can write "Balance" or "Total" too, but a transfer also has a date and a payer.
  if (
    labels.some(label => BALANCE_LABEL_PATTERN.test(label)) &&
    (!hasDate || labels.length === 1)
  ) {
    return false;
  }
  if (hasDate) {
    return !TOTAL_LABEL_PATTERN.test(reader.getText('date')) && reader.listTexts().length > 1;
  }
  const isTotal =
    labels.some(label => TOTAL_LABEL_PATTERN.test(label)) || (isLastRow && labels.length === 0);
  return !isTotal && AMOUNT_FIELDS.some(field => !reader.isEmpty(field));
}

/** Returns undefined when a cell is invalid. */
function readCents(reader: Reader, schemas: CellSchemas): bigint | undefined {
  const field = reader.hasColumn('credit') ? 'credit' : 'amount';
  const debit = reader.readOptionalCell('debit', schemas.amount);
  // Without a column of debits, an outgoing row has nothing in the column of credits.
  const canBeEmpty = reader.hasColumn('debit') ? !reader.isEmpty('debit') : field === 'credit';
  const amount =
    canBeEmpty && reader.isEmpty(field) ? '0.00' : reader.readCell(field, schemas.amount);
  if (amount === undefined) {
    return undefined;
  }
  const isDebit = reader.readOptionalCell('direction', schemas.direction) === 'debit';
  const toDebitCents = (text: string): bigint => -toCents(text.replace('-', ''));
  return (isDebit ? toDebitCents(amount) : toCents(amount)) + toDebitCents(debit ?? '0.00');
}

/** The currency can have its own column, or be a part of the amount or of its header. */
function readCurrencySign(reader: Reader, schemas: CellSchemas): string | undefined {
  const amountTexts = AMOUNT_FIELDS.flatMap(field => {
    const cell = reader.describeCell(field);
    return cell ? [cell.text, cell.header] : [];
  });
  return (
    reader.readOptionalCell('currency', schemas.currency) ?? findCurrencySign(amountTexts.join(' '))
  );
}

function readEntry(reader: Reader, schemas: CellSchemas, currency: string): StatementEntry[] {
  const bookedOn = reader.readCell('date', schemas.date);
  const cents = readCents(reader, schemas);
  if (bookedOn === undefined || cents === undefined) {
    return [];
  }
  const text = reader.listCells('text').map(getCellText).join(' ');
  return [
    {
      bookedOn,
      amount: fromCents(cents),
      currency,
      text,
      payerName: reader.getText('payerName'),
      payerIban: findIban(`${reader.getText('payerIban').toUpperCase()};${text}`),
      bankAccount: '',
      // A spreadsheet program rounds long ids when it saves, which would change a transfer's key.
      bankId: '',
    },
  ];
}

function createCellSchemas(
  { dateOrder, decimalSeparator }: Required<ImportFormats>,
  numberParser: NumberParser,
): CellSchemas {
  return {
    date: createDateCellSchema(dateOrder),
    amount: z.preprocess(
      removeCurrencySign,
      createAmountCellSchema(decimalSeparator, numberParser),
    ),
    direction: createValueCellSchema(cell => parseDirection(String(cell)), 'invalid_direction'),
    currency: createValueCellSchema(
      cell => findCurrencySign(String(cell).toUpperCase()) ?? null,
      'invalid_currency',
    ),
  };
}

/** Other columns give the same transfer another date or text. */
function describeFormat({ columns, choice }: ColumnMapping): string {
  const assignments = choice.assignments.map(({ field, columnLetter }) => {
    const header = columns.find(column => column.letter === columnLetter)?.header;
    return `${field}=${header || columnLetter}`;
  });
  return `table ${assignments.toSorted().join()}`;
}

/** `file` is undefined while `report` has an open question or an error. */
export function readStatementTable(
  { columns, rows: allRows, isLastRowIncomplete }: Table,
  answers: TableAnswers,
  currency: string,
): { report: TableReport; file?: StatementFile } {
  const rows = allRows.filter(row => !isRepeatedHeader(row, columns));
  const layout = createStatementLayout(currency);
  const mapping = createColumnMapping({ columns, rows }, layout, answers.columnChoice);
  const report: TableReport = { mapping, questions: [], errorCount: 0, errors: [] };
  if (!mapping.isConfirmed) {
    return { report };
  }

  const bookedReaders: Reader[] = createRowReaders(rows, mapping).filter(
    reader => !PENDING_LABEL_PATTERN.test(reader.getText('date')),
  );
  const readers = bookedReaders.filter(isEntryRow);
  assertEntryCount(readers.length);
  const lastRowNumber = rows.at(-1)?.number;
  if (isLastRowIncomplete && readers.some(reader => reader.rowNumber === lastRowNumber)) {
    throw createDamagedFileError(`it ends inside row ${lastRowNumber}`);
  }
  const numberParser = new NumberParser(currency);
  const cells = {
    dates: listCellValues(readers, 'date'),
    numbers: AMOUNT_FIELDS.flatMap(field => listCellValues(readers, field)).map(removeCurrencySign),
  };
  const { formats, questions } = selectFileFormats(cells, answers.formats, numberParser);
  if (!formats) {
    return { report: { ...report, questions } };
  }

  const schemas = createCellSchemas(formats, numberParser);
  const entries = readers.flatMap(reader => {
    const sign = readCurrencySign(reader, schemas) ?? currency;
    return readEntry(reader, schemas, numberParser.isCurrencySign(sign) ? currency : sign);
  });
  const errors = readers.flatMap(reader => reader.errors);
  if (errors.length > 0) {
    const firstErrors = errors.slice(0, PREVIEW_MAX_ERROR_COUNT);
    return { report: { mapping, questions, errorCount: errors.length, errors: firstErrors } };
  }
  const file = {
    format: describeFormat(mapping),
    bankAccounts: [],
    periodDates: [],
    entries,
    pendingCount: rows.length - bookedReaders.length,
    hasBalanceMismatch: false,
  };
  return { report, file };
}
