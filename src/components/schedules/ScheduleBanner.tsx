import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { BillingSchedule } from '../../types/schedules';
import { Banner } from '../common';

type ScheduleBannerProps = { schedule: BillingSchedule };

/** Explains why a schedule is not issuing. */
export function ScheduleBanner({
  schedule: { status, periods },
}: ScheduleBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();

  if (periods.some(period => period.status === 'failed')) {
    return <Banner icon={TriangleAlert} tone="danger" message={t('schedules.banners.failed')} />;
  }
  if (status === 'paused') {
    return <Banner icon={Pause} tone="warning" message={t('schedules.banners.paused')} />;
  }
  return status === 'active' ? null : (
    <Banner icon={CircleCheck} tone="neutral" message={t(`schedules.banners.${status}`)} />
  );
}
