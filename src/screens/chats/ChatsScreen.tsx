import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { FailedMessagesBanner } from '../../components/chats/FailedMessagesBanner';
import { InboxLinks } from '../../components/chats/InboxLinks';
import { ThreadList } from '../../components/chats/ThreadList';
import { IconButton, ScreenHeader, ScreenLayout } from '../../components/common';
import { INBOX_SECTIONS } from '../../config/sections';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCachedHome } from '../../hooks/home/useHome';
import { listThreadSenders } from '../../utils/chats/senders';
import { isStaff } from '../../utils/memberships/memberships';

export function ChatsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unreadMessages = useCachedHome()?.unreadMessages;
  const inboxSections = INBOX_SECTIONS.filter(section => isStaff(user, section));

  const newChatButton = listThreadSenders(user).length > 0 && (
    <IconButton
      icon={SquarePen}
      label={t('newChat.title')}
      onPress={() => navigation.navigate('NewChat')}
    />
  );
  const inboxLinks = (
    <InboxLinks
      sections={inboxSections}
      unreadMessages={unreadMessages}
      onSelect={section => navigation.navigate('Inbox', { section })}
    />
  );
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('tabs.Chats')} isRoot action={newChatButton} />}
      isScrollable={false}
    >
      <FailedMessagesBanner />
      <ThreadList header={inboxSections.length > 0 ? inboxLinks : undefined} />
    </ScreenLayout>
  );
}
