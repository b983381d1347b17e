import { findReferences } from '../../billing/transfers/transferReferences.js';
import {
  createExactPattern,
  type ColumnMatch,
  type FieldRule,
  type Layout,
} from '../../imports/columns/layout.js';
import { listWords } from '../../imports/formats/textKeys.js';

export type StatementField =
  | 'date'
  | 'amount'
  | 'credit'
  | 'debit'
  | 'direction'
  | 'payerName'
  | 'payerIban'
  | 'text'
  | 'currency';
type StatementMatch = ColumnMatch<StatementField>;

export const STATEMENT_LAYOUT_NAME = 'bank statement';

const PAYER = '(payer|sender|debtor|remitter|counterparty|partner)';
const CREDIT_PATTERN = createExactPattern(
  '\\+|c|cr|crdt|credit|in|incoming|deposit|h|haben|gutschrift|eingang|bij',
);
const DEBIT_PATTERN = createExactPattern(
  '-|d|db|dr|dbit|debit|debet|out|outgoing|withdrawal|s|soll|lastschrift|belastung|ausgang|af',
);

// `normalizeHeader` drops the word "in", so "Paid in" is "paid".
const FIELD_RULES: FieldRule<StatementField>[] = [
  {
    name: 'date',
    pattern: createExactPattern(
      '(booking|posting|posted|entry|completed)?date|booked(on)?',
      'buchung(stag|sdatum)?|(boekings)?datum|datedecomptabilisation|datecomptable',
    ),
    weakPattern: /^(transaction|value)date$|^valutadatum$|^wertstellung|^dat[ae]/,
  },
  {
    name: 'amount',
    pattern: createExactPattern('(transaction)?amount|betrag|umsatz|montant|bedrag'),
    weakPattern: /^(amount|betrag|kwota|importo$|importe$|value$)/,
  },
  {
    name: 'credit',
    pattern: createExactPattern(
      'credits?(amount)?|paid|money|deposits?|incoming|haben|gutschrift|eingang',
    ),
  },
  {
    name: 'debit',
    pattern: createExactPattern(
      'debits?(amount)?|(paid|money|amount)out|withdrawals?|outgoing|soll|belastung|ausgang',
    ),
  },
  {
    name: 'direction',
    pattern: createExactPattern(
      '(creditdebit|debitcredit)(indicator)?|cd|dc|crdr|drcr|direction|sollhaben(kennzeichen)?|afbij',
    ),
  },
  {
    name: 'payerName',
    pattern: createExactPattern(
      `${PAYER}(name)?|name|payerpayee|payeepayer|naam`,
      '(beguenstigter|begunstigter)?(auftraggeber|zahlungspflichtiger)(empfanger)?|namezahlungsbeteiligter',
    ),
    weakPattern: /^(payee|from)$|^naam|^nadawca|auftraggeber/,
  },
  {
    name: 'payerIban',
    pattern: createExactPattern(
      `${PAYER}(iban|account(number)?)|(kontonummer)?iban|ibanzahlungsbeteiligter|tegenrekening`,
    ),
  },
  {
    name: 'text',
    isRepeatable: true,
    pattern: createExactPattern(
      '(payment|transaction)?(reference|description|details|purpose)|text|message|memo|narrative',
      'remittance(information|info)?|verwendungszweck|mitteilung|libelle|communication|omschrijving|mededelingen',
    ),
    weakPattern: /^(tytu|causale$|concepto$)/,
  },
  {
    name: 'currency',
    pattern: createExactPattern('currency(code)?|ccy|wae?hrung|devise|monn(aie)?|munt|waluta'),
  },
];

export const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

export function parseDirection(text: string): 'credit' | 'debit' | null {
  const word = listWords(text).join('') || text;
  if (CREDIT_PATTERN.test(word)) {
    return 'credit';
  }
  return DEBIT_PATTERN.test(word) ? 'debit' : null;
}

/** True when nothing that is read distinguishes outgoing rows from incoming ones. */
function hasUnsignedAmounts(readColumns: StatementMatch[]): boolean {
  return !readColumns.some(
    ({ field, values }) =>
      field === 'credit' ||
      field === 'direction' ||
      (field === 'amount' && values.some(value => /[-+(\u2212\u2013]/.test(value))),
  );
}

/** Recognises the columns that would change the result if they were left unread. */
function findFieldByValues(
  { normalizedHeader, values }: StatementMatch,
  matches: StatementMatch[],
): StatementField | undefined {
  if (values.some(value => findReferences(value).length > 0)) {
    return 'text';
  }
  if (values.length > 0 && values.every(value => CURRENCY_CODES.has(value))) {
    // The bank has converted the amount from the original currency.
    return /^(original|foreign|local)/.test(normalizedHeader) ? undefined : 'currency';
  }
  const hasWord = values.some(value => value !== '-');
  return hasWord && values.every(parseDirection) && hasUnsignedAmounts(matches)
    ? 'direction'
    : undefined;
}

function refineMatch(match: StatementMatch, matches: StatementMatch[]): StatementMatch {
  if (match.field === 'payerIban' && match.normalizedHeader === 'iban') {
    // One IBAN in every row is the statement's own.
    return match.values.length > 1 ? match : { ...match, field: undefined };
  }
  const field = match.field ? undefined : findFieldByValues(match, matches);
  const isTaken = field !== 'text' && matches.some(other => other.field === field);
  return field && !isTaken ? { ...match, field, questionKind: 'weak_match' } : match;
}

export function createStatementLayout(currency: string): Layout<StatementField> {
  return {
    name: STATEMENT_LAYOUT_NAME,
    currency,
    fields: FIELD_RULES,
    requiredFields: [['date'], ['amount', 'credit'], ['text', 'payerName']],
    rowFilter: {
      headerPattern: createExactPattern('(booking|transaction)?stat(us|e|ut)'),
      includedValuePattern: createExactPattern(
        'book(ed)?|posted|completed?|cleared|settled|(umsatz)?gebucht|credit|deposit|gutschrift',
      ),
      excludedValuePattern: createExactPattern(
        'pending|pdng|declined|failed|reverted|cancell?ed|(umsatz)?vorgemerkt',
      ),
    },
    refineMatch,
    findUnreadRisk: ({ normalizedHeader, values }, readColumns) =>
      hasUnsignedAmounts(readColumns) &&
      values.length > 1 &&
      (/type$/.test(normalizedHeader) || values.some(value => parseDirection(value) === 'debit'))
        ? 'row_filter'
        : undefined,
  };
}
