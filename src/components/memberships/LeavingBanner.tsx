import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BillingAccount } from '../../types/memberships';
import { Banner } from '../common';

type LeavingBannerProps = { account: BillingAccount };

export function LeavingBanner({ account }: LeavingBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { leavingOn, isArchived } = account;
  const state = isArchived ? 'archived' : 'leaving';

  if (!leavingOn) {
    return null;
  }
  return (
    <Banner
      icon={isArchived ? Archive : CalendarClock}
      tone="warning"
      isAnnounced={false}
      title={t(`leavers.${state}.title`, { date: calendar.formatDate(leavingOn) })}
      message={t(`leavers.${state}.message`)}
    />
  );
}
