import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { ThreadContact, ThreadTarget } from '../../types/chats';
import { describeTarget } from '../../utils/chats/threads';
import { Overline } from '../common';
import { ChatLinkCard } from './ChatLinkCard';
import { ThreadIcon } from './ThreadIcon';

type ContactLinksProps = {
  contacts: ThreadContact[];
  onSelect: (target: ThreadTarget) => void;
};

export function ContactLinks({ contacts, onSelect }: ContactLinksProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <Overline>{t('chats.startChat')}</Overline>
      {contacts.map(({ target, section, contactName }) => (
        <ChatLinkCard
          key={JSON.stringify(target)}
          icon={<ThreadIcon kind={target.kind} section={section} contactName={contactName} />}
          {...describeTarget(target, { contactName })}
          onPress={() => onSelect(target)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingTop: spacing.xl },
});
