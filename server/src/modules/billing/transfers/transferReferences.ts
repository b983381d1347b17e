import { billingSectionSchema, type BillingSection } from '../../../common/schemas.js';
import { formatInvoiceNumber, NUMBER_PREFIXES } from '../invoices/invoiceNumbers.js';

export type ReferenceTarget =
  | { kind: 'invoice'; section: BillingSection; invoiceNumber: string }
  | { kind: 'account'; accountNumber: number };

export const ACCOUNT_PREFIX = 'ACC';
const SEPARATOR_PATTERN = /[\s-]+/g;
const CANDIDATE_PATTERN = /R[\s-]*F(?:[\s-]*\d){2}(?:[\s-]*[A-Z]){3}(?:[\s-]*\d){8,18}/g;
// An account number and a zero-padded sequence number have a fixed length, so these omit later digits.
const ACCOUNT_PATTERN = new RegExp(`^RF\\d{2}${ACCOUNT_PREFIX}(\\d{8})`);
const INVOICE_PATTERN = /^RF\d{2}([A-Z]{3})(\d{4})(0\d{3}|[1-9]\d{3,6}$)/;

const DIGIT_ZERO_CODE = '0'.charCodeAt(0);
const LETTER_A_CODE = 'A'.charCodeAt(0);

/** Computes the ISO 7064 MOD 97-10 remainder of digits and capitals, with A to Z as 10 to 35. */
function computeRemainder(text: string): number {
  let remainder = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const isDigit = code < LETTER_A_CODE;
    const value = isDigit ? code - DIGIT_ZERO_CODE : code - LETTER_A_CODE + 10;
    remainder = (remainder * (isDigit ? 10 : 100) + value) % 97;
  }
  return remainder;
}

/** Returns the ISO 11649 creditor reference of `subject`, in its electronic form. */
export function createReference(subject: string): string {
  const checkDigits = String(98 - computeRemainder(`${subject}RF00`)).padStart(2, '0');
  return `RF${checkDigits}${subject}`;
}

export function createInvoiceReference(invoiceNumber: string): string {
  return createReference(invoiceNumber.replaceAll('-', ''));
}

export function createAccountReference(accountNumber: number): string {
  return createReference(`${ACCOUNT_PREFIX}${accountNumber}`);
}

/** Returns the printed form, in groups of four characters. */
export function formatReference(reference: string): string {
  return reference.replace(/.{4}(?!$)/g, '$& ');
}

/** Ignores case, white space and hyphens. */
export function isValidReference(text: string): boolean {
  const reference = text.toUpperCase().replace(SEPARATOR_PATTERN, '');
  return (
    /^RF\d{2}[A-Z\d]{1,21}$/.test(reference) && createReference(reference.slice(4)) === reference
  );
}

function parseReference(text: string): ReferenceTarget | undefined {
  const [accountReference, accountNumber] = ACCOUNT_PATTERN.exec(text) ?? [];
  if (accountReference && isValidReference(accountReference)) {
    return { kind: 'account', accountNumber: Number(accountNumber) };
  }

  const [invoiceReference, prefix, year, sequenceNumber] = INVOICE_PATTERN.exec(text) ?? [];
  const section = billingSectionSchema.options.find(option => NUMBER_PREFIXES[option] === prefix);
  if (invoiceReference && section && isValidReference(invoiceReference)) {
    const invoiceNumber = formatInvoiceNumber(section, Number(year), Number(sequenceNumber));
    return { kind: 'invoice', section, invoiceNumber };
  }
  return undefined;
}

function removeDuplicates(targets: ReferenceTarget[]): ReferenceTarget[] {
  const targetsByNumber = new Map(
    targets.map(target => [
      target.kind === 'invoice' ? target.invoiceNumber : target.accountNumber,
      target,
    ]),
  );
  return [...targetsByNumber.values()];
}

/**
 * Lists the possible targets of each valid reference in `text`. A reference can be followed by
 * unrelated numbers, such as a date. One in 97 wrong cuts has valid check digits, so it is cut only
 * at separators, and has several readings when two cuts name different targets.
 */
export function findReferenceReadings(text: string): ReferenceTarget[][] {
  const candidates = text.toUpperCase().match(CANDIDATE_PATTERN) ?? [];
  return candidates
    .map(candidate => candidate.split(SEPARATOR_PATTERN))
    .map(groups =>
      groups.flatMap((_, index) => parseReference(groups.slice(0, index + 1).join('')) ?? []),
    )
    .map(removeDuplicates)
    .filter(readings => readings.length > 0);
}

/**
 * Lists the targets of the valid, unambiguous references in a transfer's text, each once and in the
 * text's order. Ignores case, white space and hyphens. A target need not exist.
 */
export function findReferences(text: string): ReferenceTarget[] {
  return removeDuplicates(
    findReferenceReadings(text)
      .filter(readings => readings.length === 1)
      .flat(),
  );
}
