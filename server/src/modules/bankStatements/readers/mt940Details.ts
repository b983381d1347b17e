import { findIban, type StatementEntry } from './statementFile.js';

type Details = Pick<StatementEntry, 'payerName' | 'payerIban'> & {
  /** What the payer wrote, or `fullText` when the field has no subfields. */
  message: string;
  fullText: string;
};

const DETAILS_MAX_LENGTH = 2000;
// A line holds 65 characters, which can include the tag. A full line ends in the middle of a word.
const FULL_LINE_LENGTH = 61;
const FULL_SUBFIELD_LENGTH = 27;
// Subfields are numbered in Germany and Poland, where each bank chooses the separator.
const SEPARATOR_PATTERN = /^(?:\d{3})?([?~<>^])\d\d/;
// Dutch banks name them. A payer's own slashes, as in a date, are not escaped.
const NAMED_SUBFIELD_PATTERN =
  /\/(ADDR|BENM|BIC|CNTP|CSID|[EP]REF|IBAN|ID|ISDT|MARF|NAME|ORDP|PURP|REMI|RTRN|TRCD|TRTP|ULT[BCD])\//;
const MESSAGE_SUBFIELD_PATTERN = /^(2\d|6[0-3]|REMI)$/;
const NAME_SUBFIELD_PATTERN = /^(32|33|NAME)$/;
const MESSAGE_PREFIX_PATTERN = /^.*SVWZ\+|^(USTD|STRD)\/*/;

/** A part of `fullLength` characters continues in the next one without a space. */
function joinParts(parts: string[], fullLength: number): string {
  return parts
    .map(part => (part.length < fullLength ? `${part} ` : part))
    .join('')
    .slice(0, DETAILS_MAX_LENGTH)
    .trim();
}

function parseSubfields(text: string): Map<string, string> {
  const separator = SEPARATOR_PATTERN.exec(text)?.[1];
  const namePattern = separator ? new RegExp(`\\${separator}(\\d\\d)`) : NAMED_SUBFIELD_PATTERN;
  // After the text before the first subfield, names and values alternate.
  const [, ...parts] = text.split(namePattern);
  const subfields = new Map<string, string>();
  for (let index = 0; index < parts.length; index += 2) {
    const [name = '', value = ''] = parts.slice(index, index + 2);
    subfields.set(name, subfields.get(name) ?? value);
  }
  return subfields;
}

function joinSubfields(subfields: Map<string, string>, namePattern: RegExp): string {
  const values = [...subfields].flatMap(([name, value]) => (namePattern.test(name) ? value : []));
  return joinParts(values, FULL_SUBFIELD_LENGTH);
}

/** Reads the lines of an entry's field 86. */
export function readDetails(lines: string[]): Details {
  const fullText = joinParts(lines, FULL_LINE_LENGTH);
  const subfields = parseSubfields(lines.join('').slice(0, DETAILS_MAX_LENGTH).trim());
  const [, , counterpartyName = ''] = subfields.get('CNTP')?.split('/') ?? [];
  const payerName = joinSubfields(subfields, NAME_SUBFIELD_PATTERN) || counterpartyName;
  const message = joinSubfields(subfields, MESSAGE_SUBFIELD_PATTERN)
    .replace(MESSAGE_PREFIX_PATTERN, '')
    .replace(/\/$/, '');
  return {
    payerName,
    payerIban: findIban([subfields.get('38'), subfields.get('31'), fullText].join(';')),
    message: payerName || message ? message : fullText,
    fullText,
  };
}
