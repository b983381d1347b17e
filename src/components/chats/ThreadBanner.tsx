import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { isAccessError } from '../../utils/apiError';
import { Banner, Touchable } from '../common';

type ThreadBannerProps = { query: UseQueryResult; hasMessages: boolean };

/** Marks the thread while the app is offline, or after its messages have failed to refresh. */
export function ThreadBanner({ query, hasMessages }: ThreadBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <View style={styles.container}>
        <Banner icon={WifiOff} tone="neutral" message={t('threads.offline')} />
      </View>
    );
  }
  if (query.isError && !isAccessError(query.error) && hasMessages) {
    return (
      <Touchable
        aria-label={t('threads.refreshFailed')}
        onPress={() => query.refetch()}
        style={styles.container}
      >
        <Banner icon={CircleAlert} tone="neutral" message={t('threads.refreshFailed')} />
      </Touchable>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
