import swiftParser, { type SwiftStatement, type SwiftTransaction } from '@centrapay/swift-parser';
import { DAY_MS, getLocalDate } from '../../../common/dates.js';
import { MAX_AMOUNT, sumAmounts, toCents } from '../../../common/money.js';
import { MT940_FIELD_MAX_LINE_COUNT, MT940_MAX_LINE_COUNT } from '../bankStatements.limits.js';
import { readDetails } from './mt940Details.js';
import {
  appendReferenceText,
  assertEntryCount,
  createDamagedFileError,
  findIban,
  mergeStatements,
  type StatementEntry,
  type StatementFile,
} from './statementFile.js';

type Field = { tag: string; lines: string[] };

const YEAR_MS = 365 * DAY_MS;
// The parser would read month 13 as January. Day 30 of February is a usual value date.
const INVALID_DATE_PATTERN = /^:61:(?!\d\d((0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])){1,2}\D)/m;
const LINE_BREAK_PATTERN = /[\r\n]+/;
// A payer's text can also put a colon and digits, as in a time, at the start of a line.
const FIELD_START_PATTERN = /^:(?=(?:2[0158]|6[0-5]|86|NS)[A-Z]?:)/m;

/** The entry date has no year, and can be on the other side of New Year from the value date. */
function getBookingDate({ date: valueDate, entryDate }: SwiftTransaction): string {
  const date = new Date(entryDate || valueDate);
  const yearOffset = Math.round((valueDate.getTime() - date.getTime()) / YEAR_MS);
  date.setUTCFullYear(date.getUTCFullYear() + yearOffset);
  return getLocalDate(date, 'UTC');
}

function readAmount(transaction: SwiftTransaction): string {
  const amount = transaction.amount.toFixed(2);
  if (toCents(amount.replace('-', '')) > toCents(MAX_AMOUNT)) {
    throw createDamagedFileError(`amount ${amount} exceeds ${MAX_AMOUNT}`);
  }
  return amount;
}

function readTransaction(
  transaction: SwiftTransaction,
  detailLines: string[],
): Omit<StatementEntry, 'bankAccount' | 'currency'> {
  const { reference, extraDetails } = transaction;
  const { payerName, payerIban, message, fullText } = readDetails(detailLines);
  return {
    bookedOn: getBookingDate(transaction),
    amount: readAmount(transaction),
    payerName,
    payerIban: payerIban || findIban(extraDetails),
    text: appendReferenceText(message, [reference, extraDetails, fullText]),
    bankId: transaction.bankReference,
    flag: transaction.isReversal ? 'reversal' : undefined,
  };
}

/** Lists, for each field 61, the lines of the fields 86 that follow it. */
function listDetailLines(fields: Field[]): string[][] {
  const detailLines: string[][] = [];
  for (const { tag, lines } of fields) {
    if (tag === '61') {
      detailLines.push([]);
    } else if (tag === '86') {
      detailLines.at(-1)?.push(...lines);
    } else if (tag.startsWith('62')) {
      break;
    }
  }
  return detailLines;
}

/**
 * The parser does not get field 86, because it keeps only 390 characters of an entry's first one.
 * Of the other fields, only 61 has a second line; any further ones are the next message's envelope.
 */
function parseStatement(fields: Field[]): SwiftStatement | undefined {
  const data = fields
    .filter(({ tag }) => tag !== '86')
    .map(({ tag, lines }) => `:${tag}:${lines.slice(0, tag === '61' ? 2 : 1).join('\n')}`)
    .join('\n');
  try {
    return swiftParser.parse({ type: 'mt940', data })[0];
  } catch {
    // The parser's message quotes the field, which can be as long as the file.
    throw createDamagedFileError('an MT940 field cannot be parsed');
  }
}

function readStatement(fields: Field[]): Omit<StatementFile, 'format'> {
  const statement = parseStatement(fields);
  const { currency, openingBalance, closingBalance, closingBalanceDate } = statement ?? {};
  if (!statement || !currency || !openingBalance || !closingBalance || !closingBalanceDate) {
    throw createDamagedFileError('a statement has no opening or closing balance');
  }
  const bankAccount = statement.accountIdentification ?? '';
  const detailLines = listDetailLines(fields);
  const entries = statement.transactions.map((transaction, index) => ({
    ...readTransaction(transaction, detailLines[index] ?? []),
    bankAccount,
    currency,
  }));
  const total = sumAmounts([openingBalance.toFixed(2), ...entries.map(entry => entry.amount)]);
  return {
    bankAccounts: [bankAccount],
    periodDates: [getLocalDate(closingBalanceDate, 'UTC')],
    entries,
    pendingCount: 0,
    hasBalanceMismatch: toCents(total) !== toCents(closingBalance.toFixed(2)),
  };
}

/** Returns the fields of each statement, without the headers that banks put before the first one. */
function splitStatements(text: string): Field[][] {
  const [, ...fieldTexts] = text.split(FIELD_START_PATTERN);
  const statements: Field[][] = [];
  for (const fieldText of fieldTexts) {
    const [tag = ''] = fieldText.split(':', 1);
    const lines = fieldText
      .slice(tag.length + 1)
      .split(LINE_BREAK_PATTERN, MT940_FIELD_MAX_LINE_COUNT);
    if (tag === '20') {
      statements.push([]);
    }
    statements.at(-1)?.push({ tag, lines: lines.filter(line => line !== '') });
  }
  return statements;
}

export function readMt940(text: string): StatementFile {
  assertEntryCount(text.match(/^:61:/gm)?.length ?? 0);
  if (text.split(LINE_BREAK_PATTERN, MT940_MAX_LINE_COUNT + 1).length > MT940_MAX_LINE_COUNT) {
    throw createDamagedFileError(`it has more than ${MT940_MAX_LINE_COUNT} lines`);
  }
  if (INVALID_DATE_PATTERN.test(text)) {
    throw createDamagedFileError('a field 61 has no valid date');
  }
  const statements = splitStatements(text);
  if (statements.at(-1)?.some(field => field.tag === '62M')) {
    throw createDamagedFileError('the last statement ends with an intermediate balance');
  }
  return mergeStatements('mt940', statements.map(readStatement));
}
