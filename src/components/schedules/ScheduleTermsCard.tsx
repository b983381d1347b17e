import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePeriodPreview } from '../../hooks/schedules/useSchedules';
import type { BillingSchedule } from '../../types/schedules';
import { getAccountKind } from '../../utils/memberships/memberships';
import { describePrice, describeRecipients, findNextPeriod } from '../../utils/schedules/schedules';
import { Card, DetailRow } from '../common';

type ScheduleTermsCardProps = { schedule: BillingSchedule };

export function ScheduleTermsCard({ schedule }: ScheduleTermsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { data: preview } = usePeriodPreview(schedule, findNextPeriod(schedule)?.dueDate);
  const kind = getAccountKind(schedule.section);

  function describeDiscounts(): string {
    if (!schedule.isDiscountable) {
      return t('schedules.discountsOff');
    }
    if (!preview) {
      return t('schedules.discountsOn');
    }
    const count = preview.discountedCount;
    return count > 0
      ? t(`schedules.accounts.${kind}.count`, { count })
      : t('schedules.noDiscounts');
  }

  return (
    <Card>
      <DetailRow
        label={t(`schedules.accounts.${kind}.each`)}
        value={describePrice(schedule, currency, calendar)}
      />
      <DetailRow label={t('schedules.recipients')} value={describeRecipients(schedule)} />
      <DetailRow label={t('schedules.discounts')} value={describeDiscounts()} />
    </Card>
  );
}
