import { createHash } from 'node:crypto';
import { LIMITS } from '../../../common/limits.js';
import { sumAmounts, toCents } from '../../../common/money.js';
import { listWords } from '../../imports/formats/textKeys.js';
import { stringifyBatches, type JsonBatches } from '../../imports/jsonBatches.js';
import { normalizeText } from '../../imports/spreadsheet/sheet.js';
import { TRANSFER_TEXT_MAX_LENGTH } from '../bankStatements.limits.js';
import type { FileTotals } from '../statements/statements.schemas.js';
import { assertEntryCount, type StatementEntry, type StatementFile } from './statementFile.js';

/** An incoming transfer, or the reversal of one, in the district's currency. */
export type FileTransfer = Pick<StatementEntry, 'bookedOn' | 'amount' | 'text' | 'flag'> & {
  key: string;
  format: string;
  payerName: string | null;
  payerIban: string | null;
  hasBankId: boolean;
};

/** All that is kept of a file. */
export type StatementContent = Pick<StatementFile, 'bankAccounts' | 'hasBalanceMismatch'> & {
  totals: FileTotals;
  transfers: JsonBatches<FileTransfer>;
};

const MISSING_ID_PATTERN = /^(NONREF|NOTPROVIDED)?$/i;
const IBAN_PATTERN = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3}|[A-Z\d]{1,3})?\b/;

/** PostgreSQL cannot store NUL characters or lone surrogates. */
function cleanText(text: string, maxLength: number): string {
  return normalizeText(text.replace(/\p{Cc}/gu, ' '))
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, '');
}

/** Two identical entries of one file differ in their occurrence number. */
function createTransfers(entries: StatementEntry[], format: string): FileTransfer[] {
  const occurrenceCounts = new Map<string, number>();
  return entries.map(({ bankAccount, bookedOn, amount, flag, ...entry }) => {
    // The name is printed on the receipt, and a payer's IBAN is only for managers.
    const name = cleanText(entry.payerName.replace(IBAN_PATTERN, ''), LIMITS.displayNameMaxLength);
    const [payerIban = null] = IBAN_PATTERN.exec(entry.payerIban.replace(/\s/g, '')) ?? [];
    const text = cleanText(entry.text, TRANSFER_TEXT_MAX_LENGTH);
    const hasBankId = !MISSING_ID_PATTERN.test(entry.bankId.trim());

    const texts = [bankAccount, name, payerIban ?? '', text, hasBankId ? entry.bankId : ''];
    const identity = [bookedOn, amount, ...texts.map(part => listWords(part).join(''))].join();
    const occurrenceNumber = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrenceNumber);
    const key = createHash('sha256').update(`${identity},${occurrenceNumber}`).digest('base64url');
    return {
      key,
      format,
      bookedOn,
      amount,
      payerName: name || null,
      payerIban,
      text,
      hasBankId,
      flag,
    };
  });
}

export function createStatementContent(file: StatementFile, currency: string): StatementContent {
  const { entries, pendingCount, bankAccounts, hasBalanceMismatch } = file;
  assertEntryCount(entries.length + pendingCount);
  const isCredit = (entry: StatementEntry): boolean => toCents(entry.amount) > 0n;
  const credits = entries.filter(isCredit);
  const ownEntries = entries.filter(entry => entry.currency === currency);
  const keptEntries = ownEntries.filter(entry => isCredit(entry) || entry.flag === 'reversal');
  const otherCurrencyCount = credits.filter(entry => entry.currency !== currency).length;

  // A statement in another currency does not extend the period that the section's statements cover.
  const isForeign = entries.length > 0 && ownEntries.length === 0;
  const dates = isForeign
    ? []
    : [...file.periodDates, ...ownEntries.map(entry => entry.bookedOn)].toSorted();
  const format = cleanText(file.format, TRANSFER_TEXT_MAX_LENGTH);
  return {
    bankAccounts,
    hasBalanceMismatch,
    transfers: stringifyBatches(createTransfers(keptEntries, format)),
    totals: {
      firstDate: dates[0] ?? null,
      lastDate: dates.at(-1) ?? null,
      creditCount: credits.length,
      creditTotal: sumAmounts(credits.map(entry => entry.amount)),
      outgoingCount: entries.length - keptEntries.length - otherCurrencyCount,
      pendingCount,
      otherCurrencyCount,
    },
  };
}
