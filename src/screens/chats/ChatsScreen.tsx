import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FailedMessagesBanner } from '../../components/chats/FailedMessagesBanner';
import { InboxLinks } from '../../components/chats/InboxLinks';
import { ThreadList } from '../../components/chats/ThreadList';
import { ScreenHeader, ScreenLayout } from '../../components/common';
import { INBOX_SECTIONS } from '../../config/sections';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCachedHome } from '../../hooks/home/useHome';
import { isStaff } from '../../utils/memberships/memberships';

export function ChatsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unreadMessages = useCachedHome()?.unreadMessages;
  const inboxSections = INBOX_SECTIONS.filter(section => isStaff(user, section));

  const inboxLinks = (
    <InboxLinks
      sections={inboxSections}
      unreadMessages={unreadMessages}
      onSelect={section => navigation.navigate('Inbox', { section })}
    />
  );
  return (
    <ScreenLayout header={<ScreenHeader title={t('tabs.Chats')} isRoot />} isScrollable={false}>
      <FailedMessagesBanner />
      <ThreadList header={inboxSections.length > 0 ? inboxLinks : undefined} />
    </ScreenLayout>
  );
}
