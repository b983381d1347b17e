import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePeriodPreview } from '../../hooks/schedules/useSchedules';
import type { BillingSchedule, SchedulePeriod } from '../../types/schedules';
import { getAccountKind } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { Amount, QueryFallback, SummaryCard } from '../common';

const BLOCK_HEIGHTS = [120];

type NextRunCardProps = {
  schedule: BillingSchedule;
  period: SchedulePeriod;
  onPreview: () => void;
};

export function NextRunCard({ schedule, period, onPreview }: NextRunCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const previewQuery = usePeriodPreview(schedule, period.dueDate);

  function getTitle(): string {
    if (schedule.status === 'paused') {
      return t('schedules.next.paused');
    }
    return period.status === 'planned'
      ? t('schedules.next.planned', { date: calendar.formatShortDate(period.issueDate) })
      : t(period.status === 'failed' ? 'schedules.next.failed' : 'schedules.next.issuing');
  }

  if (!previewQuery.data) {
    return <QueryFallback query={previewQuery} blockHeights={BLOCK_HEIGHTS} />;
  }
  const { invoiceCount: count, totalAmount } = previewQuery.data;
  return (
    <SummaryCard
      title={getTitle()}
      caption={joinDetails(
        t(`schedules.accounts.${getAccountKind(schedule.section)}.count`, { count }),
        t('schedules.next.due', { date: calendar.formatShortDate(period.dueDate) }),
      )}
      action={{ label: t('schedules.preview.action'), onPress: onPreview }}
    >
      <Amount amount={totalAmount} currency={currency} variant="display" color="onPrimary" />
    </SummaryCard>
  );
}
