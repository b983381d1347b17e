import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useColors } from '../../config/theme';

/** Returns RefreshControl props. The spinner shows for a pull only, not for a background refetch. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.link,
    colors: [colors.link],
    progressBackgroundColor: colors.surface,
  };
}
