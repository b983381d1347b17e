import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePeriodPreview } from '../../hooks/schedules/useSchedules';
import type { BillingSchedule, PeriodPreview } from '../../types/schedules';
import { formatInvoiceCount } from '../../utils/billing/invoiceBatches';
import { formatAmount, multiplyAmount } from '../../utils/money';
import { formatPeriodName } from '../../utils/schedules/schedules';
import { joinDetails } from '../../utils/text';
import { Amount, AppText, BottomSheet, Divider, ListRow, QueryFallback } from '../common';

type PeriodPreviewSheetProps = {
  schedule: BillingSchedule;
  dueDate: string;
  onDismiss: () => void;
};

/** It is visible while it is mounted. */
export function PeriodPreviewSheet({
  schedule,
  dueDate,
  onDismiss,
}: PeriodPreviewSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const previewQuery = usePeriodPreview(schedule, dueDate);

  function renderInvoice(invoice: PeriodPreview['invoices'][number]): ReactNode {
    const discounts = invoice.lines
      .slice(schedule.lines.length)
      .map(({ title, price }) =>
        joinDetails(
          title,
          t('discounts.amountOff', { amount: formatAmount(multiplyAmount(price, -1), currency) }),
        ),
      );
    return (
      <ListRow
        key={invoice.billingAccountId}
        title={joinDetails(invoice.billingAccountName, invoice.className)}
        titleVariant="label"
        subtitle={discounts.join('\n')}
        trailing={<Amount amount={invoice.amount} currency={currency} variant="label" />}
      />
    );
  }

  function renderPreview({ invoiceCount, totalAmount, invoices }: PeriodPreview): ReactNode {
    return (
      <>
        <ListRow
          title={formatInvoiceCount(invoiceCount)}
          subtitle={t('schedules.periods.planned', { date: calendar.formatShortDate(dueDate) })}
          trailing={
            <Amount amount={totalAmount} currency={currency} variant="heading" color="link" />
          }
        />
        <AppText variant="caption" color="mutedText">
          {t('schedules.preview.explanation')}
        </AppText>
        <Divider />
        {invoices.map(renderInvoice)}
        {invoiceCount > invoices.length && (
          <AppText variant="caption" color="mutedText" align="center">
            {t('schedules.preview.more', { count: invoiceCount - invoices.length })}
          </AppText>
        )}
      </>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('schedules.preview.title', { name: formatPeriodName(schedule, dueDate, calendar) })}
      onDismiss={onDismiss}
    >
      {previewQuery.data ? (
        renderPreview(previewQuery.data)
      ) : (
        <QueryFallback query={previewQuery} />
      )}
    </BottomSheet>
  );
}
