import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useStartThread, useThreadRecipients } from '../../hooks/chats/useStartThread';
import { useSearchText } from '../../hooks/common/useSearchText';
import type { Thread, ThreadSender } from '../../types/chats';
import { getSenderKey } from '../../utils/chats/senders';
import { describeOwnerRoles } from '../../utils/chats/threads';
import { Avatar, EmptyState, SearchableList } from '../common';
import { ChatLinkCard } from './ChatLinkCard';

type RecipientListProps = { sender: ThreadSender; onStarted: (thread: Thread) => void };

export function RecipientList({ sender, onStarted }: RecipientListProps): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const recipientsQuery = useThreadRecipients({ ...sender, search: searchText.search });
  const startThread = useStartThread();

  return (
    <SearchableList
      query={recipientsQuery}
      searchText={searchText}
      searchPlaceholder={t(`chats.search.${getSenderKey(sender)}`)}
      noMatchesMessage={t(`newChat.noMatchesMessage.${sender.senderRole}`)}
      renderItem={({ id: userId, name, memberships }) => (
        <ChatLinkCard
          icon={<Avatar name={name} size="medium" />}
          title={name}
          subtitle={describeOwnerRoles(memberships)}
          isLoading={startThread.isPending && startThread.variables.userId === userId}
          onPress={() => startThread.mutate({ ...sender, userId }, { onSuccess: onStarted })}
        />
      )}
      emptyState={
        <EmptyState
          icon={UsersRound}
          title={t('newChat.emptyTitle')}
          message={t(`newChat.emptyMessage.${sender.senderRole}`)}
        />
      }
    />
  );
}
