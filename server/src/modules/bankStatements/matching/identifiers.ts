import { NUMBER_PREFIXES } from '../../billing/invoices/invoiceNumbers.js';
import {
  createAccountReference,
  createInvoiceReference,
  findReferenceReadings,
  type ReferenceTarget,
} from '../../billing/transfers/transferReferences.js';

/** Something in a transfer's text that names an invoice or an account, or was meant to. */
export type Identifier = {
  /** A "number" is an invoice number without check digits. */
  kind: 'valid_reference' | 'invalid_reference' | 'number';
  /** Without separators, as in "RF89SCH20270142". */
  text: string;
  /** `text` without "RF" and the check digits. Rarely, a valid reference has a second reading. */
  subjects: string[];
};

// A bank can break a line between any two characters.
const INVOICE_PREFIXES = Object.values(NUMBER_PREFIXES).map(prefix => [...prefix].join(' ?'));
const IDENTIFIER_PATTERN = new RegExp(
  `(R ?F(?:[ -]?\\d){1,3}(?:[ -]?[A-Z]){3}|(?<!CN-)(?:${INVOICE_PREFIXES.join('|')}))(?:[ /.-]{0,3}\\d){7,8}\\d*`,
  'g',
);

function getSubject(reference: string): string {
  return reference.replace(/^RF\d+/, '');
}

/** Returns "SCH-2027-0142" for "SCH20270142". */
export function toInvoiceNumber(subject: string): string {
  return subject.replace(/^(\D+)(\d{4})/, '$1-$2-');
}

function formatTargetReference(target: ReferenceTarget): string {
  return target.kind === 'invoice'
    ? createInvoiceReference(target.invoiceNumber)
    : createAccountReference(target.accountNumber);
}

/** Lists each identifier once, with the valid references first. `text` has only single spaces. */
export function findIdentifiers(text: string): Identifier[] {
  const readings = findReferenceReadings(text).map(targets => targets.map(formatTargetReference));
  const validIdentifiers = readings.map((references): Identifier => ({
    kind: 'valid_reference',
    text: references[0] ?? '',
    subjects: references.map(getSubject),
  }));
  const otherIdentifiers = (text.toUpperCase().match(IDENTIFIER_PATTERN) ?? [])
    .map(candidate => candidate.replace(/[^A-Z\d]/g, ''))
    .filter(candidate => !readings.flat().some(reference => reference.includes(candidate)))
    .map((candidate): Identifier => ({
      kind: candidate.startsWith('RF') ? 'invalid_reference' : 'number',
      text: candidate,
      subjects: [getSubject(candidate)],
    }));
  const identifiers = [...validIdentifiers, ...otherIdentifiers];
  return [...new Map(identifiers.map(identifier => [identifier.text, identifier])).values()];
}

/** True for equal texts, and for one wrong, missing, added or transposed character. */
function isWithinOneEdit(left: string, right: string): boolean {
  const index = [...left].findIndex((character, position) => character !== right[position]);
  if (index === -1) {
    return right.length - left.length <= 1;
  }
  const leftRest = left.slice(index);
  const rightRest = right.slice(index);
  return (
    leftRest.slice(1) === rightRest.slice(1) ||
    leftRest.slice(1) === rightRest ||
    leftRest === rightRest.slice(1) ||
    leftRest.replace(/^(.)(.)/, '$2$1') === rightRest
  );
}

/** True when `identifier` is `reference` or its number, with at most one typing error. */
export function isSimilarToReference(identifier: Identifier, reference: string): boolean {
  return isWithinOneEdit(
    identifier.text,
    identifier.kind === 'number' ? getSubject(reference) : reference,
  );
}
