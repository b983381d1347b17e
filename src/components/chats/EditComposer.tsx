import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MessageContent, MessageDraft } from '../../types/chats';
import type { UnsentMessage } from '../../types/queue';
import { AppText, Button, Icon } from '../common';
import { Composer } from './Composer';

type EditComposerProps = {
  entry: UnsentMessage;
  /** Only the first message replaces `entry`. Each further photo is a new message. */
  onSend: (content: MessageContent, replacedClientId?: string) => Promise<void>;
  onCancel: () => void;
};

/** Edits a failed message. The thread's draft is not touched. */
export function EditComposer({ entry, onSend, onCancel }: EditComposerProps): React.JSX.Element {
  const { t } = useTranslation();
  const [text, setText] = useState(entry.payload.text);
  const [photos, setPhotos] = useState(entry.photos.map(({ file }) => file));
  const draft: MessageDraft = {
    text,
    photos,
    setText,
    addPhotos: async added => setPhotos(current => [...current, ...added]),
    removePhoto: removed => setPhotos(current => current.filter(photo => photo !== removed)),
  };

  return (
    <>
      <View style={styles.header}>
        <Icon icon={Pencil} color="mutedText" size={16} />
        <AppText variant="label" style={styles.title}>
          {t('threads.composer.editing')}
        </AppText>
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </View>
      <Composer
        autoFocus
        draft={draft}
        onSend={(content, index) => onSend(content, index === 0 ? entry.clientId : undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins absorb the text button's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: spacing.sm,
    marginRight: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
});
