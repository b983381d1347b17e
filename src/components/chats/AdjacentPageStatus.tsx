import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { sizes, useColors } from '../../config/theme';
import type { AdjacentPage } from '../../hooks/chats/useMessageHistory';
import { Button } from '../common';

type AdjacentPageStatusProps = AdjacentPage & { loadLabel: string };

/** Has the same height in every state, so that the rows next to it do not move. */
export function AdjacentPageStatus({
  status,
  loadPage,
  loadLabel,
}: AdjacentPageStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.container}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
      )}
      {status === 'available' && <Button variant="text" label={loadLabel} onPress={loadPage} />}
      {status === 'failed' && (
        <Button variant="text" label={t('threads.retryPage')} onPress={loadPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
