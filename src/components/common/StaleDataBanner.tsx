import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { Banner } from './Banner';

type StaleDataBannerProps = {
  query: { data: unknown; dataUpdatedAt: number; isRefetchError: boolean };
};

/** Marks cached data while the app is offline, or after its refetch has failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, isRefetchError } = query;

  if (data === undefined || (isOnline && !isRefetchError)) {
    return null;
  }

  const updatedAt = new Date(dataUpdatedAt).toISOString();
  const lastUpdated =
    calendar.countDaysUntil(updatedAt) === 0
      ? t('common.lastUpdatedAt', { time: calendar.formatTime(updatedAt) })
      : t('common.lastUpdatedOn', { date: calendar.formatDateTime(updatedAt) });

  return isOnline ? (
    <Banner
      icon={CircleAlert}
      tone="neutral"
      message={t('common.refreshFailed', { lastUpdated })}
    />
  ) : (
    <Banner icon={WifiOff} tone="neutral" message={t('common.offline', { lastUpdated })} />
  );
}
