import { getLocalDate } from '../../../common/dates.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { PaymentMethod } from '../../../database/schema.generated.js';
import { getInvoiceStatus } from '../invoices/invoices.mapper.js';
import type { ReportFilter } from './reportFilters.repository.js';
import type { ExportRow } from './reports.repository.js';

type ExportColumn = { heading: string; getCell: (row: ExportRow) => string | null };

const ZERO_AMOUNT = '0.00';

const ACCOUNT_HEADINGS: Record<BillingSection, string> = {
  school: 'Student',
  apartment: 'Household',
  office: 'Company',
};

const METHOD_LABELS: Record<PaymentMethod, string> = {
  online: 'online',
  cash: 'cash',
  bank_transfer: 'bank transfer',
};

const CLASS_COLUMN: ExportColumn = { heading: 'Class', getCell: row => row.className };

export function listExportColumns({ section, today, timeZone }: ReportFilter): ExportColumn[] {
  return [
    { heading: 'Number', getCell: row => row.number },
    { heading: 'Status', getCell: row => getInvoiceStatus(row, today) },
    { heading: `${ACCOUNT_HEADINGS[section]} ID`, getCell: row => row.externalId },
    { heading: ACCOUNT_HEADINGS[section], getCell: row => row.billingAccountName },
    ...(section === 'school' ? [CLASS_COLUMN] : []),
    { heading: 'Title', getCell: row => row.title },
    { heading: 'Issue date', getCell: row => row.issueDate },
    { heading: 'Due date', getCell: row => row.dueDate },
    { heading: 'Currency', getCell: row => row.currency },
    { heading: 'Amount', getCell: row => row.amount },
    { heading: 'Collected', getCell: row => (row.status === 'paid' ? row.amount : ZERO_AMOUNT) },
    { heading: 'Outstanding', getCell: row => row.amountDue },
    { heading: 'Refund due', getCell: row => row.refundDueAmount },
    {
      heading: 'Paid on',
      getCell: row =>
        row.status === 'paid' && row.closedAt ? getLocalDate(row.closedAt, timeZone) : null,
    },
    {
      heading: 'Payment method',
      getCell: row => row.paymentMethod && METHOD_LABELS[row.paymentMethod],
    },
    { heading: 'Payment reference', getCell: row => row.paymentReference },
    { heading: 'Void reason', getCell: row => row.voidReason },
  ];
}
