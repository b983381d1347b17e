import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { ApiError, isAccessError } from '../../utils/apiError';
import { getErrorMessage } from '../../utils/errorMessages';
import { EmptyState } from './EmptyState';

const DETAIL_BLOCK_HEIGHTS = [120, 200, 76];

export type QueryFallbackProps = {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  blockHeights?: number[];
};

/** Stands for a query that has no data: a skeleton while it loads, then its error with a retry. */
export function QueryFallback({
  query,
  blockHeights = DETAIL_BLOCK_HEIGHTS,
}: QueryFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = usePlatform();

  if (!query.error || query.isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton blockHeights={blockHeights} />
      </View>
    );
  }

  if (query.error instanceof ApiError && isAccessError(query.error)) {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t(query.error.status === 403 ? 'common.unavailableTitle' : 'common.loadFailed')}
        message={getErrorMessage(query.error)}
      />
    );
  }

  const isOffline = query.error instanceof ApiError && !query.error.isServerReachable;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
