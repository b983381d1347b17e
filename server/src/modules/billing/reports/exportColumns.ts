import { getLocalDate } from '../../../common/dates.js';
import { fromCents, toCents } from '../../../common/money.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { PaymentMethod } from '../../../database/schema.generated.js';
import { getInvoiceStatus } from '../invoices/invoices.mapper.js';
import type { ExportColumn } from './exportFiles.js';
import type { ReportFilter } from './reportFilters.repository.js';
import type { ExportRow } from './reports.repository.js';

const ZERO_AMOUNT = '0.00';

export const ACCOUNT_HEADINGS: Record<BillingSection, string> = {
  school: 'Student',
  apartment: 'Household',
  office: 'Company',
};

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  online: 'online',
  cash: 'cash',
  bank_transfer: 'bank transfer',
};

const CLASS_COLUMN: ExportColumn<ExportRow> = { heading: 'Class', getCell: row => row.className };

function getPaidAmount({ status, amount, amountDue, creditedAmount }: ExportRow): string {
  return status === 'void'
    ? ZERO_AMOUNT
    : fromCents(toCents(amount) - toCents(amountDue) - toCents(creditedAmount));
}

export function listExportColumns({
  section,
  today,
  timeZone,
}: ReportFilter): ExportColumn<ExportRow>[] {
  return [
    { heading: 'Number', getCell: row => row.number },
    { heading: 'Status', getCell: row => getInvoiceStatus(row, today) },
    { heading: `${ACCOUNT_HEADINGS[section]} ID`, getCell: row => row.externalId },
    { heading: ACCOUNT_HEADINGS[section], getCell: row => row.billingAccountName },
    ...(section === 'school' ? [CLASS_COLUMN] : []),
    { heading: 'Title', getCell: row => row.title },
    { heading: 'Issue date', kind: 'date', getCell: row => row.issueDate },
    { heading: 'Due date', kind: 'date', getCell: row => row.dueDate },
    { heading: 'Currency', getCell: row => row.currency },
    { heading: 'Amount', kind: 'amount', getCell: row => row.amount },
    { heading: 'Collected', kind: 'amount', getCell: getPaidAmount },
    { heading: 'Outstanding', kind: 'amount', getCell: row => row.amountDue },
    { heading: 'Refund due', kind: 'amount', getCell: row => row.refundDueAmount },
    {
      heading: 'Paid on',
      kind: 'date',
      getCell: row =>
        row.status === 'paid' && row.closedAt ? getLocalDate(row.closedAt, timeZone) : null,
    },
    {
      heading: 'Payment method',
      getCell: row => row.paymentMethod && METHOD_LABELS[row.paymentMethod],
    },
    { heading: 'Payment reference', getCell: row => row.paymentReference },
    { heading: 'Void reason', getCell: row => row.voidReason },
    { heading: 'Credited', kind: 'amount', getCell: row => row.creditedAmount },
  ];
}
