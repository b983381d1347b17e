import { CSV_BYTE_ORDER_MARK, formatCsvRows } from '../../common/csv.js';
import type { BillingSection } from '../../common/schemas.js';
import type { ImportTarget } from './imports.schemas.js';

const ID_HEADERS: Record<BillingSection, string> = {
  school: 'Student ID',
  apartment: 'Household ID',
  office: 'Company ID',
};

/** The importer skips the rows that have this ID. */
export const EXAMPLE_ID = 'EXAMPLE-1';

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
