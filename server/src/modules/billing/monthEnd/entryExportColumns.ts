import { getLocalDate } from '../../../common/dates.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Config } from '../../../config.js';
import type { AccountEntryKind } from '../../../database/schema.generated.js';
import { ACCOUNT_HEADINGS, METHOD_LABELS } from '../reports/exportColumns.js';
import type { ExportColumn } from '../reports/exportFiles.js';
import type { EntryExportRow } from './entryExport.repository.js';

const KIND_LABELS: Record<AccountEntryKind, string> = {
  invoice: 'Invoice',
  void: 'Void',
  credit_note: 'Credit note',
  payment: 'Payment',
  payment_reversal: 'Payment reversal',
  refund: 'Refund',
  refund_reversal: 'Refund reversal',
};

export function listEntryColumns(
  section: BillingSection,
  config: Config,
): ExportColumn<EntryExportRow>[] {
  return [
    { heading: 'Date', kind: 'date', getCell: row => row.effectiveOn },
    { heading: 'Entry', getCell: row => KIND_LABELS[row.kind] },
    { heading: `${ACCOUNT_HEADINGS[section]} ID`, getCell: row => row.externalId },
    { heading: ACCOUNT_HEADINGS[section], getCell: row => row.accountName },
    { heading: 'Invoice', getCell: row => row.invoiceNumber },
    { heading: 'Title', getCell: row => row.title },
    { heading: 'Reference', getCell: row => row.reference },
    { heading: 'Currency', getCell: () => config.CURRENCY },
    {
      heading: 'Debit',
      kind: 'amount',
      getCell: ({ amount }) => (amount.startsWith('-') ? null : amount),
    },
    {
      heading: 'Credit',
      kind: 'amount',
      getCell: ({ amount }) => (amount.startsWith('-') ? amount.slice(1) : null),
    },
    { heading: 'Method', getCell: row => row.method && METHOD_LABELS[row.method] },
    { heading: 'Paid on', kind: 'date', getCell: row => row.paidOn },
    { heading: 'Payer', getCell: row => row.payerName },
    { heading: 'Note', getCell: row => row.note },
    { heading: 'Entered by', getCell: row => row.actorName },
    {
      heading: 'Entered on',
      kind: 'date',
      getCell: row => getLocalDate(row.createdAt, config.TIME_ZONE),
    },
  ];
}
