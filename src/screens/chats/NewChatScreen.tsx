import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientList } from '../../components/chats/RecipientList';
import { ChipGroup, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { getSenderKey, listThreadSenders } from '../../utils/chats/senders';
import { replaceScreen } from '../../utils/navigation';

export function NewChatScreen({ route, navigation }: ScreenProps<'NewChat'>): React.JSX.Element {
  const { t } = useTranslation();
  const senders = listThreadSenders(useCurrentUser());
  const [selectedKey, setSelectedKey] = useState<string | undefined>(route.params?.section);
  const sender = senders.find(option => getSenderKey(option) === selectedKey) ?? senders[0];

  if (!sender) {
    return <UnavailableScreen title={t('newChat.title')} />;
  }
  const senderKey = getSenderKey(sender);
  const senderOptions = senders
    .map(getSenderKey)
    .map(value => ({ value, label: t(`newChat.senders.${value}.name`) }));

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('newChat.title')}
          subtitle={t(`newChat.senders.${senderKey}.subtitle`)}
        >
          {senders.length > 1 && (
            <ChipGroup
              label={t('newChat.writeAs')}
              options={senderOptions}
              value={senderKey}
              onChange={setSelectedKey}
            />
          )}
        </ScreenHeader>
      }
    >
      <RecipientList
        sender={sender}
        onStarted={({ id }) => replaceScreen(navigation, 'Thread', { threadId: id })}
      />
    </ScreenLayout>
  );
}
