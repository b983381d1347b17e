import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import { describeTimeUntilDue, isInvoiceOpen } from '../../../utils/billing/invoices';
import { joinDetails } from '../../../utils/text';
import { DetailRow } from '../../common';

// The screen's header can truncate a longer title, so a row repeats it in full.
const HEADER_TITLE_MAX_LENGTH = 28;

type InvoiceDetailRowsProps = { invoice: InvoiceDetail };

export function InvoiceDetailRows({ invoice }: InvoiceDetailRowsProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { title, dueDate, extensions } = invoice;
  const originalDueDate = extensions.at(-1)?.previousDueDate ?? dueDate;

  return (
    <>
      {title.length > HEADER_TITLE_MAX_LENGTH && (
        <DetailRow label={t('invoices.titleLabel')} value={title} />
      )}
      <DetailRow
        label={t(`invoices.accountLabel.${invoice.section}`)}
        value={joinDetails(invoice.billingAccountName, invoice.className)}
      />
      {isInvoiceOpen(invoice) && (
        <DetailRow
          label={t('invoices.due')}
          value={joinDetails(calendar.formatDate(dueDate), describeTimeUntilDue(dueDate, calendar))}
          valueColor={calendar.countDaysUntil(dueDate) < 0 ? 'danger' : 'text'}
        />
      )}
      {isInvoiceOpen(invoice) && originalDueDate !== dueDate && (
        <DetailRow label={t('dueDates.original')} value={calendar.formatDate(originalDueDate)} />
      )}
    </>
  );
}
