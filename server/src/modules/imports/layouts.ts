import { CSV_BYTE_ORDER_MARK, formatCsvRows } from '../../common/csv.js';
import type { BillingSection } from '../../common/schemas.js';
import type { ImportTarget } from './imports.schemas.js';
import type { Layout } from './spreadsheet/header.js';

const ID_HEADERS: Record<BillingSection, string> = {
  school: 'Student ID',
  apartment: 'Household ID',
  office: 'Company ID',
};

const ID_PATTERNS = [
  /^(student|pupil|child|household|company)id$/,
  /^(account|external|tenant|customer)id$/,
  /^(student|pupil|admission|household|company|account|tenant|customer)(number|no|nr|code|ref)$/,
  /^id$/,
];
const ACCOUNT_NOUN_PATTERN = /^(student|pupil|child|household|company|account|tenant|customer)$/;

const ACCOUNT_FIELDS: Layout['fields'] = [
  { field: 'externalId', patterns: ID_PATTERNS },
  {
    field: 'name',
    patterns: [
      /^(student|pupil|child|household|company|account|tenant|customer)(full)?name$/,
      /^fullname$/,
      /^name$/,
      ACCOUNT_NOUN_PATTERN,
    ],
  },
  { field: 'firstName', patterns: [/^(student|pupil|child)?(first|given|fore)names?$/] },
  { field: 'lastName', patterns: [/^(student|pupil|child)?(last|family|sur)name$/] },
  { field: 'className', patterns: [/^class(name)?$/, /^(form|homeroom|group)$/, /^grade$/] },
  {
    field: 'emails',
    // "Student email" is not matched: an invitation from an import gives a parent's access.
    patterns: [
      /^(parents?|guardians?|mother|father|contact|billing|tenant|household|company|first|second|primary|secondary)*e?mails?(address(es)?)?(parent|guardian|mother|father)?$/,
    ],
  },
];

const INVOICE_FIELDS: Layout['fields'] = [
  { field: 'externalId', patterns: [...ID_PATTERNS, ACCOUNT_NOUN_PATTERN] },
  { field: 'title', patterns: [/^(invoice)?title$/, /^(invoicename|subject)$/, /^invoice$/] },
  {
    field: 'dueDate',
    patterns: [/^((payment)?duedate|datedue)$/, /^(due(on|by)?|paymentdue|payby|deadline)$/],
  },
  { field: 'item', patterns: [/^(line)?item(name|title)?$/, /^(item|line)?description$/] },
  { field: 'quantity', patterns: [/^(quantity|qty|units)$/] },
  {
    field: 'price',
    patterns: [/^(unitprice|priceperunit|priceeach)$/, /^price$/, /^(rate|fee|cost)$/],
  },
  { field: 'amount', patterns: [/^(line)?amount$/, /^(amountdue|(line)?total|totalamount|sum)$/] },
  { field: 'currency', patterns: [/^currency(code)?$/] },
];

export function createLayout({ section, kind }: ImportTarget, currency: string): Layout {
  if (kind === 'accounts') {
    return {
      fields: ACCOUNT_FIELDS.filter(({ field }) => field !== 'className' || section === 'school'),
      requiredColumns: [
        { header: ID_HEADERS[section], fields: ['externalId'] },
        { header: 'Name', fields: ['name', 'lastName'] },
      ],
      currency,
    };
  }
  return {
    fields: INVOICE_FIELDS,
    requiredColumns: [
      { header: ID_HEADERS[section], fields: ['externalId'] },
      { header: 'Title', fields: ['title', 'item'] },
      { header: 'Due date', fields: ['dueDate'] },
      { header: 'Price', fields: ['price', 'amount'] },
    ],
    currency,
  };
}

const EXAMPLE_ID = 'EXAMPLE-1';

const TEMPLATE_EXAMPLES = {
  school: {
    accountName: 'Example Student',
    title: 'Monthly fees',
    mainItem: 'Tuition',
    extraItem: 'Lunches',
  },
  apartment: {
    accountName: 'Example Household',
    title: 'Monthly rent',
    mainItem: 'Rent',
    extraItem: 'Water',
  },
  office: {
    accountName: 'Example Company',
    title: 'Office rent',
    mainItem: 'Rent',
    extraItem: 'Parking days',
  },
};

function listTemplateRows({ section, kind }: ImportTarget, dueDate: string): string[][] {
  const idHeader = ID_HEADERS[section];
  const { accountName, title, mainItem, extraItem } = TEMPLATE_EXAMPLES[section];
  if (kind === 'invoices') {
    return [
      [idHeader, 'Title', 'Due date', 'Item', 'Quantity', 'Price'],
      [EXAMPLE_ID, title, dueDate, mainItem, '1', '1050.00'],
      [EXAMPLE_ID, title, dueDate, extraItem, '20', '4.30'],
    ];
  }
  if (section === 'school') {
    return [
      [idHeader, 'Name', 'Class', 'Parent email 1', 'Parent email 2'],
      [EXAMPLE_ID, accountName, '5B', 'first@example.org', 'second@example.org'],
    ];
  }
  return [
    [idHeader, 'Name', 'Contact email 1', 'Contact email 2'],
    [EXAMPLE_ID, accountName, 'first@example.org', 'second@example.org'],
  ];
}

export function formatTemplate(target: ImportTarget, exampleDueDate: string): string {
  return CSV_BYTE_ORDER_MARK + formatCsvRows(listTemplateRows(target, exampleDueDate));
}
