import swiftParser, { type SwiftStatement, type SwiftTransaction } from '@centrapay/swift-parser';
import { DAY_MS, getLocalDate } from '../../../common/dates.js';
import { MAX_AMOUNT, sumAmounts, toCents } from '../../../common/money.js';
import {
  appendReferenceText,
  assertEntryCount,
  createDamagedFileError,
  findIban,
  mergeStatements,
  type StatementEntry,
  type StatementFile,
} from './statementFile.js';

type Details = Pick<StatementEntry, 'payerName' | 'payerIban' | 'text'>;

const YEAR_MS = 365 * DAY_MS;
// The parser would read month 13 as January. Day 30 of February is a usual value date.
const INVALID_DATE_PATTERN = /^:61:(?!\d\d((0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])){1,2}\D)/m;
// A line holds 65 characters, which can include the tag. A full line ends in the middle of a word.
const FULL_LINE_PATTERN = /^(.{61,})\n/gm;
const FULL_SUBFIELD_LENGTH = 27;
// Field 86 has numbered subfields in Germany and Poland, and named ones in the Netherlands.
const MESSAGE_SUBFIELD_PATTERN = /^(2\d|6[0-3]|REMI)$/;
const NAME_SUBFIELD_PATTERN = /^(32|33|NAME)$/;
const MESSAGE_PREFIX_PATTERN = /^.*SVWZ\+|^(USTD|STRD)\/*/;

/** The entry date has no year, and can be on the other side of New Year from the value date. */
function getBookingDate({ date: valueDate, entryDate }: SwiftTransaction): string {
  const date = new Date(entryDate || valueDate);
  const yearOffset = Math.round((valueDate.getTime() - date.getTime()) / YEAR_MS);
  date.setUTCFullYear(date.getUTCFullYear() + yearOffset);
  return getLocalDate(date, 'UTC');
}

function joinSubfields(subfields: Record<string, string>, namePattern: RegExp): string {
  return Object.entries(subfields)
    .filter(([name]) => namePattern.test(name))
    .map(([, value]) => (value.length < FULL_SUBFIELD_LENGTH ? `${value} ` : value))
    .join('')
    .trim();
}

function readDetails(transaction: SwiftTransaction): Details {
  const { structuredDetails: subfields = {}, reference, extraDetails } = transaction;
  const details = transaction.details.replace(FULL_LINE_PATTERN, '$1');
  const [, , counterpartyName = ''] = subfields.CNTP?.split('/') ?? [];
  const payerName = joinSubfields(subfields, NAME_SUBFIELD_PATTERN) || counterpartyName;
  const message = joinSubfields(subfields, MESSAGE_SUBFIELD_PATTERN)
    .replace(MESSAGE_PREFIX_PATTERN, '')
    .replace(/\/$/, '');
  const isStructured = payerName !== '' || message !== '';
  return {
    payerName,
    payerIban: findIban([subfields['38'], subfields['31'], details, extraDetails].join(';')),
    text: appendReferenceText(isStructured ? message : details, [reference, extraDetails, details]),
  };
}

function readAmount(transaction: SwiftTransaction): string {
  const amount = transaction.amount.toFixed(2);
  if (toCents(amount.replace('-', '')) > toCents(MAX_AMOUNT)) {
    throw createDamagedFileError(`amount ${amount} exceeds ${MAX_AMOUNT}`);
  }
  return amount;
}

function readStatement(statement: SwiftStatement): Omit<StatementFile, 'format'> {
  const { currency, openingBalance, closingBalance, closingBalanceDate } = statement;
  if (!currency || !openingBalance || !closingBalance || !closingBalanceDate) {
    throw createDamagedFileError('a statement has no opening or closing balance');
  }
  const bankAccount = statement.accountIdentification ?? '';
  const entries = statement.transactions.map((transaction): StatementEntry => ({
    ...readDetails(transaction),
    bankAccount,
    currency,
    bookedOn: getBookingDate(transaction),
    amount: readAmount(transaction),
    bankId: transaction.bankReference,
    flag: transaction.isReversal ? 'reversal' : undefined,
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

function parseStatements(text: string): SwiftStatement[] {
  try {
    // The parser rejects the headers that banks put before the first field.
    return swiftParser.parse({ type: 'mt940', data: text.slice(text.search(/^:20:/m)) });
  } catch {
    // The parser's message quotes the field, which can be as long as the file.
    throw createDamagedFileError('an MT940 field cannot be parsed');
  }
}

export function readMt940(text: string): StatementFile {
  assertEntryCount(text.match(/^:61:/gm)?.length ?? 0);
  if (INVALID_DATE_PATTERN.test(text)) {
    throw createDamagedFileError('a field 61 has no valid date');
  }
  return mergeStatements('mt940', parseStatements(text).map(readStatement));
}
