import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useRefreshThreads, useThreadContacts, useThreads } from '../../hooks/chats/useThreadLists';
import { useUnsentThreads } from '../../hooks/chats/useUnsentThreads';
import type { Section } from '../../types/api';
import { hasAddress } from '../../utils/chats/threadAddress';
import { listUnusedContacts } from '../../utils/chats/threads';
import { EmptyState, PagedList, QueryFallback } from '../common';
import { ContactLinks } from './ContactLinks';
import { ThreadCard } from './ThreadCard';

const CONTACT_BLOCK_HEIGHTS = [68, 68];

type ThreadListProps = { section?: Section; header?: ReactElement };

/** The user's threads, followed by the contacts that the user has not written to. */
export function ThreadList({ section, header }: ThreadListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadsQuery = useThreads(section);
  const contactsQuery = useThreadContacts();
  const refreshThreads = useRefreshThreads();
  const unusedContacts = listUnusedContacts(contactsQuery.data ?? [], section);
  const unsentThreads = useUnsentThreads(unusedContacts);
  const contacts = unusedContacts.filter(
    ({ target }) => !unsentThreads.some(thread => hasAddress(thread, target)),
  );

  function renderEmptyState(): ReactElement {
    if (!contactsQuery.data) {
      return <QueryFallback query={contactsQuery} blockHeights={CONTACT_BLOCK_HEIGHTS} />;
    }
    if (header || unsentThreads.length > 0) {
      return <></>;
    }
    const message = t(contacts.length > 0 ? 'chats.emptyWithContacts' : 'chats.emptyMessage');
    return <EmptyState icon={MessageCircle} title={t('chats.emptyTitle')} message={message} />;
  }

  return (
    <PagedList
      query={threadsQuery}
      onRefresh={refreshThreads}
      header={header}
      getGroupTitle={header && (() => t('chats.ownThreads'))}
      renderItem={thread => (
        <ThreadCard
          thread={thread}
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
      )}
      emptyState={renderEmptyState()}
      footer={
        <>
          {unsentThreads.map(thread => (
            <View key={thread.id} style={styles.row}>
              <ThreadCard
                thread={thread}
                onPress={() => navigation.navigate('Thread', thread.target)}
              />
            </View>
          ))}
          {contacts.length > 0 && (
            <ContactLinks
              contacts={contacts}
              onSelect={target => navigation.navigate('Thread', target)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});
