import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePhotoPicker } from '../../hooks/files/usePhotoPicker';
import type { PhotoSource } from '../../platform/types';
import type { MessageContent, MessageDraft } from '../../types/chats';
import type { LocalFile } from '../../types/files';
import { splitIntoMessages } from '../../utils/chats/messages';
import { showErrorToast } from '../../utils/toasts';
import { AppText, IconButton } from '../common';
import { PhotoSourceButtons } from '../files/PhotoSourceButtons';
import { ComposerInput } from './ComposerInput';
import { ComposerPhotos } from './ComposerPhotos';

type ComposerProps = {
  draft: MessageDraft;
  autoFocus?: boolean;
  /** Called for each message of the draft, with its index. When it rejects, the content returns. */
  onSend: (content: MessageContent, index: number) => Promise<void>;
};

export function Composer({ draft, autoFocus, onSend }: ComposerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { messageMaxLength, photoMaxCount } = useServerConfig().limits;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const picker = usePhotoPicker(files => void draft.addPhotos(files).catch(showErrorToast));
  // These are hidden, but stay in the draft until the queue has copied their files.
  const [submittedPhotos, setSubmittedPhotos] = useState<LocalFile[]>([]);
  const photos = draft.photos.filter(photo => !submittedPhotos.includes(photo));

  const textLength = draft.text.trim().length;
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

  async function sendOrRestore({ text, photo }: MessageContent, index: number): Promise<void> {
    try {
      await onSend({ text, photo }, index);
      if (photo) {
        draft.removePhoto(photo);
      }
    } catch (error) {
      showErrorToast(error);
      if (text !== '') {
        draft.setText(text);
      }
    }
    setSubmittedPhotos(current => current.filter(other => other !== photo));
  }

  /** Clears the composer first, so that the next message can be typed at once. */
  function sendMessages(): void {
    draft.setText('');
    setSubmittedPhotos(draft.photos);
    picker.clearError();
    splitIntoMessages(draft.text, photos).forEach(
      (content, index) => void sendOrRestore(content, index),
    );
  }

  return (
    <>
      {photos.length > 0 && <ComposerPhotos photos={photos} onRemove={draft.removePhoto} />}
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
        value={draft.text}
        autoFocus={autoFocus}
        canSend={hasContent && !isTooLong && !picker.isPending}
        onChangeText={draft.setText}
        onSend={sendMessages}
      />
    </>
  );
}
