import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import type { ThreadMessage } from '../../utils/chats/messages';
import { ProgressBar } from '../common';
import { LocalThumbnail, RemoteThumbnail } from '../files/Thumbnail';

/** Needs the message's key as its own, because list rows are recycled. */
export function MessagePhoto({ message }: { message: ThreadMessage }): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const { attachmentUrl, queueEntry } = message;
  // The queued photo stays under the server's copy, so nothing flickers while that is downloaded.
  const [localPhoto] = useState(queueEntry?.photos[0]?.file);
  const uploadProgress = queueEntry?.uploadProgress ?? null;

  return (
    <View>
      {localPhoto && <LocalThumbnail photo={localPhoto} />}
      {attachmentUrl !== null && (
        <View style={localPhoto && StyleSheet.absoluteFill}>
          <RemoteThumbnail path={attachmentUrl} hasPlaceholder={!localPhoto} />
        </View>
      )}
      {uploadProgress !== null && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ProgressBar
            label={t('threads.sendingPhoto')}
            percent={uploadProgress * 100}
            color="onPrimary"
            trackColor="trackOnPrimary"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    justifyContent: 'center',
    padding: spacing.xxl,
    borderRadius: radius.control,
    backgroundColor: colors.backdrop,
  },
}));
