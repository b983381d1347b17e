import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartThread, useThreadRecipients } from '../../hooks/chats/useStartThread';
import type { BillingSection } from '../../types/billing';
import { describeOwnerRoles } from '../../utils/chats/threads';
import { MenuCard, MenuSheet } from '../common';

/** The API's largest page. New chat finds any further member of the account. */
const RECIPIENT_MAX_COUNT = 100;

type AccountChatLinkProps = { section: BillingSection; accountId: string };

/** Lets staff write to a member of a billing account. It is absent until one has joined. */
export function AccountChatLink({
  section,
  accountId,
}: AccountChatLinkProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = { section, billingAccountId: accountId, limit: RECIPIENT_MAX_COUNT };
  const recipients = useThreadRecipients(filter).data ?? [];
  const startThread = useStartThread();
  const [isChoosing, setIsChoosing] = useState(false);
  const [firstRecipient] = recipients;

  function openThread(userId: string): void {
    startThread.mutate(
      { section, userId },
      { onSuccess: ({ id }) => navigation.navigate('Thread', { threadId: id }) },
    );
  }

  if (!firstRecipient) {
    return null;
  }
  return (
    <>
      <MenuCard
        items={[
          {
            icon: MessageCircle,
            title: t('newChat.sendMessage'),
            subtitle: t('newChat.recipients', {
              name: firstRecipient.name,
              count: recipients.length,
            }),
            onPress: () =>
              recipients.length > 1 ? setIsChoosing(true) : openThread(firstRecipient.id),
          },
        ]}
      />
      {isChoosing && (
        <MenuSheet
          title={t('newChat.chooseRecipient')}
          items={recipients.map(({ id, name, memberships }) => ({
            icon: UserRound,
            title: t('newChat.writeTo', { name }),
            subtitle: describeOwnerRoles(memberships),
            onPress: () => openThread(id),
          }))}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
