import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useStartThread } from '../../hooks/chats/useStartThread';
import type { StartThreadBody } from '../../types/chats';
import type { RequestDetail } from '../../types/requests';
import { isStaff } from '../../utils/memberships/memberships';
import { MenuCard } from '../common';

type RequestChatLinkProps = { request: RequestDetail };

/** Lets staff write to the author of `request`. It is absent for everyone else. */
export function RequestChatLink({ request }: RequestChatLinkProps): React.JSX.Element | null {
  const user = useSessionUser();
  const { isOwn, section } = request;
  if (isOwn || section === 'expert' || !isStaff(user, section)) {
    return null;
  }
  return <AuthorLink request={request} section={section} />;
}

type AuthorLinkProps = RequestChatLinkProps & Pick<StartThreadBody, 'section'>;

function AuthorLink({ request, section }: AuthorLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startThread = useStartThread(t('newChat.requestDraft', { number: request.number }));

  function openThread(): void {
    startThread.mutate(
      { section, userId: request.userId },
      { onSuccess: ({ id }) => navigation.navigate('Thread', { threadId: id }) },
    );
  }

  const title = t('newChat.sendMessage');
  const subtitle = t('newChat.recipients', {
    name: request.authorName ?? t('chats.guest'),
    count: 1,
  });
  return <MenuCard items={[{ icon: MessageCircle, title, subtitle, onPress: openThread }]} />;
}
