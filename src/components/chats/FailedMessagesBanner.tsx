import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import { Banner, Touchable } from '../common';

/** Opens the thread of the oldest failed message, which no list shows after a revocation. */
export function FailedMessagesBanner(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedEntries = useQueueEntries('message').filter(entry => entry.error);
  const [oldestEntry] = failedEntries;

  if (!oldestEntry) {
    return null;
  }

  const hasUnconfirmed = failedEntries.some(entry => entry.status === 'unconfirmed');
  const message = t(hasUnconfirmed ? 'chats.unconfirmedMessages' : 'chats.failedMessages', {
    count: failedEntries.length,
  });
  return (
    <Touchable
      aria-label={message}
      onPress={() => navigation.navigate('Thread', oldestEntry.payload.address)}
      style={styles.container}
    >
      <Banner icon={CircleAlert} tone="danger" message={message} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
