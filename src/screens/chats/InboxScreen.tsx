import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadCard } from '../../components/chats/ThreadCard';
import {
  Button,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  SegmentedControl,
} from '../../components/common';
import { useInbox } from '../../hooks/chats/useThreadLists';
import { useSearchText } from '../../hooks/common/useSearchText';
import type { ScreenProps } from '../../types/navigation';
import { hasRecipientList } from '../../utils/chats/senders';

const STATUS_FILTERS = ['all', 'unread'] as const;

export function InboxScreen({ route, navigation }: ScreenProps<'Inbox'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>('all');
  const searchText = useSearchText();
  const inboxQuery = useInbox({ section, status, search: searchText.search });

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader title={t('chats.inbox.title')} subtitle={t(`sections.${section}`)}>
          <SegmentedControl
            label={t('chats.inbox.filterByStatus')}
            options={STATUS_FILTERS.map(value => ({ value, label: t(`chats.inbox.${value}.tab`) }))}
            value={status}
            onChange={setStatus}
          />
        </ScreenHeader>
      }
      footer={
        hasRecipientList(section) && (
          <Button
            icon={SquarePen}
            label={t('newChat.title')}
            onPress={() => navigation.navigate('NewChat', { section })}
          />
        )
      }
    >
      <SearchableList
        query={inboxQuery}
        searchText={searchText}
        searchPlaceholder={t(`chats.search.${hasRecipientList(section) ? section : 'city'}`)}
        renderItem={thread => (
          <ThreadCard
            thread={thread}
            onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t(`chats.inbox.${status}.emptyTitle`)}
            message={t(`chats.inbox.${status}.emptyMessage`)}
          />
        }
      />
    </ScreenLayout>
  );
}
