import { groupBy } from '../../../common/collections.js';
import type { BillingSection } from '../../../common/schemas.js';
import { ACCOUNT_NOUN, EXTERNAL_ID_RULE } from '../accounts/accountLayout.js';
import {
  createExactPattern,
  type ColumnMatch,
  type ColumnProfile,
  type FieldRule,
  type Layout,
} from '../columns/layout.js';

export type InvoiceField =
  | 'externalId'
  | 'accountName'
  | 'title'
  | 'dueDate'
  | 'item'
  | 'quantity'
  | 'unit'
  | 'price'
  | 'amount'
  | 'discount'
  | 'discountPercent'
  | 'charges'
  | 'taxRate'
  | 'total'
  | 'currency';
type InvoiceMatch = ColumnMatch<InvoiceField>;

const FIELD_RULES: FieldRule<InvoiceField>[] = [
  {
    ...EXTERNAL_ID_RULE,
    weakPattern: createExactPattern(
      EXTERNAL_ID_RULE.weakPattern.source,
      'student|pupil|child|tenant',
    ),
  },
  { name: 'accountName', pattern: createExactPattern(`${ACCOUNT_NOUN}?(full)?name`) },
  {
    name: 'title',
    pattern: createExactPattern('(invoice)?title|invoicename|subject'),
    weakPattern: createExactPattern(
      'invoice|fee(name|type)|titel|betreff|verwendungszweck|titre|objet',
    ),
  },
  {
    name: 'dueDate',
    pattern: createExactPattern('(payment)?due(date|on|by)?|datedue|payby|deadline'),
    weakPattern: /^fallig|^zahlbarbis$|echeance$/,
  },
  {
    name: 'price',
    pattern: createExactPattern('(unit|item)?(price|rate|cost)|unitamount|price(perunit|each)|fee'),
    weakPattern: /^(price|rate)per|preis$|^prix|^tarif/,
  },
  {
    name: 'item',
    pattern: createExactPattern('(line)?item(name|title)?|(item|line)?description'),
    weakPattern: createExactPattern(
      'product(service)?|service|leistung|bezeichnung|libelle|designation',
    ),
  },
  {
    name: 'quantity',
    pattern: createExactPattern('(item)?(quantity|qty)|units'),
    weakPattern: /^(quantit|usage|consumption|hours$|menge|anzahl|verbrauch|qte$)/,
  },
  {
    name: 'unit',
    pattern: createExactPattern('unit(ofmeasure)?'),
    weakPattern: /^(einheit|unite)$/,
  },
  {
    name: 'amount',
    pattern: createExactPattern('(line|item)?amount|(line|item)total'),
    weakPattern: createExactPattern(
      'feeamount|charge|(gesamt|rechnungs)?betrag|summe|montant(ttc)?',
    ),
  },
  {
    name: 'discount',
    pattern: createExactPattern('discount(amount)?'),
    weakPattern: /discount(amount)?$|^(rabatt|remise)$/,
  },
  {
    name: 'discountPercent',
    pattern: createExactPattern('discountpercent(age)?'),
    weakPattern: /(discount|rabatt|remise)percent$/,
  },
  { name: 'charges', isRepeatable: true, weakPattern: /(tax|vat)amount$/ },
  // The manager always confirms it, because the file's prices may exclude the tax.
  {
    name: 'taxRate',
    weakPattern: /(tax|vat|mwst|^ust|steuer|tva)(rate|satz|percent(age)?)(percent)?$|^taux(de)?tva/,
  },
  {
    name: 'total',
    pattern: createExactPattern('(invoice|grand)?total|total(amount|due)|amountdue|sum'),
  },
  {
    name: 'currency',
    pattern: createExactPattern('currency(code)?'),
    weakPattern: createExactPattern('wahrung|devise'),
  },
];

const NAME_HEADER_PATTERN = createExactPattern(`.*name|${ACCOUNT_NOUN}`);
const AMOUNT_HEADER_PATTERN = /discount|rebate|scholarship|bursary|surcharge/;
/** Headers whose integers are labels. Any other column of numbers could be a part of the amount. */
const LABEL_HEADER_PATTERN =
  /(^id|[^a]id|no|nr|number|nummer|code|ref|reference|phone|mobile|zip|(?<!to)date)$|^(class|grade|year|age|room|flat|unit|row|plz|klasse)$/;
const NUMBER_PATTERN = /^([A-Z]{3}|[^\p{L}\d]){0,4}\d[\d.,' \u2019]*\D{0,5}$/u;
const CENTS_OR_PERCENT_PATTERN = /^-?[1-9]\d*[.,]\d\d$|[1-9]0* ?%/;
const DATE_OR_CODE_PATTERN = /^\d{1,2}\.\d{1,2}\.\d{2,4}$|^\p{L}+-\d|^\d+\p{L}$/u;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function isNonZeroNumber(text: string): boolean {
  return /[1-9]/.test(text) && NUMBER_PATTERN.test(text) && !DATE_OR_CODE_PATTERN.test(text);
}

function canChangeAmount({ normalizedHeader, values }: ColumnProfile, currency: string): boolean {
  if (AMOUNT_HEADER_PATTERN.test(normalizedHeader)) {
    return values.some(value => /[\p{L}1-9]/u.test(value));
  }
  return (
    values.every(value => CURRENCY_CODES.has(value) && value !== currency) ||
    values.some(value => CENTS_OR_PERCENT_PATTERN.test(value)) ||
    (!LABEL_HEADER_PATTERN.test(normalizedHeader) && values.some(isNonZeroNumber))
  );
}

/** True when every invoice with several rows has one value of `column` in all of them. */
function isRepeatedOnEachRow(column: InvoiceMatch, matches: InvoiceMatch[]): boolean {
  const keyColumns = matches.filter(
    ({ field }) => field === 'externalId' || field === 'title' || field === 'dueDate',
  );
  const rows = column.texts.map((text, index) => ({
    text,
    invoiceKey: keyColumns.map(({ texts }) => texts[index]).join('\n'),
  }));
  const invoices = [...groupBy(rows, row => row.invoiceKey).values()].filter(
    invoiceRows => invoiceRows.length > 1,
  );
  return (
    invoices.length > 0 &&
    invoices.every(([firstRow, ...otherRows]) => otherRows.every(row => row.text === firstRow.text))
  );
}

function refineMatch(match: InvoiceMatch, matches: InvoiceMatch[]): InvoiceMatch {
  const hasValues = (field: InvoiceField): boolean =>
    matches.some(other => other.field === field && other.values.length > 0);
  const weakMatch = { ...match, questionKind: 'weak_match' } as const;

  switch (match.field) {
    case 'externalId': {
      // Beside a name or another ID, "ID" can be the number of the row or of the invoice.
      const hasOtherIdentifier = matches.some(
        other =>
          other !== match &&
          (other.field === 'externalId' ||
            other.field === 'accountName' ||
            (!other.field && NAME_HEADER_PATTERN.test(other.normalizedHeader))),
      );
      return match.normalizedHeader === 'id' && hasOtherIdentifier ? weakMatch : match;
    }
    case 'unit':
      // Without a quantity, or with values such as "4B", "Unit" is a flat or an office.
      return hasValues('quantity') && match.values.every(value => /^(\D+|m[23])$/.test(value))
        ? match
        : { ...match, field: undefined };
    case 'taxRate':
      return match.values.some(value => /[1-9]/.test(value))
        ? match
        : { ...match, field: undefined };
    case 'total':
      return hasValues('price') || hasValues('amount')
        ? match
        : refineMatch({ ...match, field: 'amount' }, matches);
    case 'amount':
      return !hasValues('price') && isRepeatedOnEachRow(match, matches)
        ? { ...match, questionKind: 'repeated_total' }
        : match;
    case 'discount':
    case 'discountPercent': {
      if (!match.values.some(value => /[\p{L}1-9]/u.test(value))) {
        return { ...match, field: undefined };
      }
      if (!hasValues('price') && !hasValues('amount')) {
        // The total is read as the amount, and its discount is already subtracted.
        return { ...match, field: undefined };
      }
      // Only a total shows whether "10" is an amount or a percentage, and is still to be subtracted.
      return hasValues('total') ? match : weakMatch;
    }
    default:
      return match;
  }
}

export function createInvoiceLayout(
  section: BillingSection,
  currency: string,
): Layout<InvoiceField> {
  return {
    name: `${section} invoices`,
    currency,
    fields: FIELD_RULES,
    requiredFields: [['externalId'], ['title', 'item'], ['dueDate'], ['price', 'amount']],
    rowFilter: {
      headerPattern:
        /^(transaction|document)?type$|statu[st]$|credit|paid|waive|exempt|void|cancel|bezahlt|storn|^payee?$/,
      includedValuePattern: createExactPattern(
        'open|unpaid|due|overdue|sent|awaitingpayment|active|invoice|offen|impayee?|apayer',
      ),
      excludedValuePattern: createExactPattern(
        'paid|void(ed)?|cancell?ed|(fee)?waived|credit(note|memo)|refund(ed)?',
        'bezahlt|storniert|gutschrift|payee?|annulee?|avoir',
      ),
    },
    refineMatch,
    findUnreadRisk: column => (canChangeAmount(column, currency) ? 'unread_amount' : undefined),
  };
}
