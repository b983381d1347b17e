import type { UseQueryResult } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { EmptyState, QueryFallback } from '../common';
import { LegalNotice } from '../users/LegalNotice';

const BUBBLE_BLOCK_HEIGHTS = [56, 76, 56, 96];

type ThreadFallbackProps = { query: UseQueryResult; isSupport: boolean };

/** The loading, error and empty states of a thread that has no message to show. */
export function ThreadFallback({ query, isSupport }: ThreadFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  // The query is disabled for a guest who has not written yet.
  const isEmpty = query.data !== undefined || !query.isEnabled;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isEmpty ? (
        <EmptyState
          icon={isSupport ? LifeBuoy : MessageCircle}
          tone={isSupport ? 'success' : 'info'}
          title={t(isSupport ? 'threads.empty.supportTitle' : 'threads.empty.title')}
          message={t(isSupport ? 'threads.empty.supportMessage' : 'threads.empty.message')}
        />
      ) : (
        <QueryFallback query={query} blockHeights={BUBBLE_BLOCK_HEIGHTS} />
      )}
      {isEmpty && isSupport && <LegalNotice />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
