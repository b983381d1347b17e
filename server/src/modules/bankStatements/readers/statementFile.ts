import { countrySpecs, isValidIBAN } from 'ibantools';
import { findReferences } from '../../billing/transfers/transferReferences.js';
import { IMPORT_LIMITS } from '../../imports/imports.limits.js';
import { ImportFileError } from '../../imports/spreadsheet/sheet.js';

/** A booked movement. A text that the file lacks is empty. */
export type StatementEntry = {
  bankAccount: string;
  bookedOn: string;
  /** Negative for a debit. */
  amount: string;
  currency: string;
  payerName: string;
  payerIban: string;
  text: string;
  bankId: string;
  /** "batch" marks several transfers whose amounts do not add up to the entry's. */
  flag?: 'reversal' | 'batch';
};

/** What every reader returns. */
export type StatementFile = {
  /** Equal for two files only when they describe one transfer in the same words. */
  format: string;
  bankAccounts: string[];
  /** Dates that the file covers, besides those of its entries. */
  periodDates: string[];
  entries: StatementEntry[];
  pendingCount: number;
  hasBalanceMismatch: boolean;
};

export function createDamagedFileError(reason: string): ImportFileError {
  return new ImportFileError(
    'bank_statement_damaged',
    `The file is truncated or invalid: ${reason}`,
  );
}

export function assertEntryCount(entryCount: number): void {
  const limit = IMPORT_LIMITS.importMaxRowCount;
  if (entryCount > limit) {
    throw new ImportFileError(
      'bank_statement_too_many_entries',
      `The file has ${entryCount} entries; the limit is ${limit}`,
      { limit },
    );
  }
}

/** Some banks move the reference out of the payer's message, into one of `otherTexts`. */
export function appendReferenceText(message: string, otherTexts: string[]): string {
  const referenceText = [message, ...otherTexts].find(text => findReferences(text).length > 0);
  return referenceText && referenceText !== message ? `${message} ${referenceText}` : message;
}

/** Returns the first valid IBAN in free text, or "". */
export function findIban(text: string): string {
  const candidates = [...text.matchAll(/\b([A-Z]{2})\d\d(?: ?[A-Z\d]){11,30}/g)].map(
    ([candidate, country = '']) =>
      candidate.replaceAll(' ', '').slice(0, countrySpecs[country]?.chars ?? 0),
  );
  return candidates.find(candidate => isValidIBAN(candidate)) ?? '';
}

/** A file can hold the statements of several days or bank accounts. */
export function mergeStatements(
  format: string,
  statements: Omit<StatementFile, 'format'>[],
): StatementFile {
  return {
    format,
    bankAccounts: statements.flatMap(statement => statement.bankAccounts),
    periodDates: statements.flatMap(statement => statement.periodDates),
    entries: statements.flatMap(statement => statement.entries),
    pendingCount: statements.reduce((count, statement) => count + statement.pendingCount, 0),
    hasBalanceMismatch: statements.some(statement => statement.hasBalanceMismatch),
  };
}
