import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import type { LocalFile, PhotoSource } from '../../platform/types';
import type { MessageContent } from '../../types/threads';
import { splitIntoMessages } from '../../utils/threads/messages';
import { showErrorToast } from '../../utils/toasts';
import { AppText, IconButton } from '../common';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { ComposerInput } from './ComposerInput';
import { ComposerPhotos } from './ComposerPhotos';

type ComposerProps = {
  text: string;
  initialPhotos?: LocalFile[];
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  /** When it rejects, the content returns to the composer. */
  onSend: (content: MessageContent) => Promise<void>;
};

export function Composer({
  text,
  initialPhotos = [],
  autoFocus,
  onChangeText,
  onSend,
}: ComposerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { messageMaxLength, photoMaxCount } = useServerConfig().limits;
  const [photos, setPhotos] = useState(initialPhotos);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const addPhotos = (added: LocalFile[]): void => setPhotos(current => [...current, ...added]);
  const picker = usePhotoPicker(addPhotos);

  const textLength = text.trim().length;
  const isTooLong = textLength > messageMaxLength;
  const hasContent = textLength > 0 || photos.length > 0;
  const errorMessage = isTooLong
    ? t('threads.composer.tooLong', {
        count: textLength - messageMaxLength,
        limit: messageMaxLength,
      })
    : picker.errorMessage;

  function pickPhotos(source: PhotoSource): void {
    setIsChoosingSource(false);
    picker.pickPhotos({ source, maxCount: photoMaxCount - photos.length });
  }

  async function sendOrRestore(content: MessageContent): Promise<void> {
    try {
      await onSend(content);
    } catch (error) {
      showErrorToast(error);
      addPhotos(content.photo ? [content.photo] : []);
      if (content.text !== '') {
        onChangeText(content.text);
      }
    }
  }

  /** Clears the composer first, so that the next message can be typed at once. */
  function sendMessages(): void {
    onChangeText('');
    setPhotos([]);
    picker.clearError();
    splitIntoMessages(text, photos).forEach(content => void sendOrRestore(content));
  }

  return (
    <>
      {photos.length > 0 && <ComposerPhotos photos={photos} onChange={setPhotos} />}
      {isChoosingSource && <PhotoSourceButtons isDisabled={false} onPress={pickPhotos} />}
      {picker.isPending && (
        <AppText variant="caption" color="mutedText">
          {t('photos.preparing')}
        </AppText>
      )}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="captionMedium" color="danger">
          {errorMessage}
        </AppText>
      )}
      <ComposerInput
        leading={
          <IconButton
            icon={isChoosingSource ? X : ImageIcon}
            label={t(isChoosingSource ? 'common.close' : 'threads.composer.addPhoto')}
            isDisabled={picker.isPending || photos.length >= photoMaxCount}
            onPress={() => setIsChoosingSource(!isChoosingSource)}
          />
        }
        value={text}
        autoFocus={autoFocus}
        canSend={hasContent && !isTooLong && !picker.isPending}
        onChangeText={onChangeText}
        onSend={sendMessages}
      />
    </>
  );
}
