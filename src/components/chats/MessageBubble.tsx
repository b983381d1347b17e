import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useOpenLink } from '../../hooks/common/useOpenLink';
import type { Tone } from '../../types/theme';
import type { ThreadMessage } from '../../utils/chats/messages';
import { splitLinks } from '../../utils/textLinks';
import { AppText, LinkedText, Touchable } from '../common';
import { MessageFooter } from './MessageFooter';
import { MessagePhoto } from './MessagePhoto';

const SENDER_TONES: Tone[] = ['info', 'success', 'warning', 'office'];
const PHOTO_BUBBLE_WIDTH = 240;

function getSenderTone(senderName: string): Tone | undefined {
  const checksum = [...senderName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return SENDER_TONES[checksum % SENDER_TONES.length];
}

type MessageBubbleProps = {
  message: ThreadMessage;
  hasSenderName: boolean;
  isLastInGroup: boolean;
  onOpenPhoto: (path: string) => void;
  onOpenOptions: () => void;
};

export function MessageBubble({
  message,
  hasSenderName,
  isLastInGroup,
  onOpenPhoto,
  onOpenOptions,
}: MessageBubbleProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink(t('bodyText.linkFailed'));
  const time = useCalendar().formatTime(message.sentAt);
  const { isOwn, text, attachmentUrl, status, queueEntry } = message;
  const senderName = message.senderName ?? t('chats.guest');
  const hasPhoto = attachmentUrl !== null || Boolean(queueEntry?.photos.length);
  const labelParts = [
    isOwn ? t('threads.you') : senderName,
    hasPhoto && t('chats.photo'),
    text,
    time,
    isOwn && t(`threads.status.${status}`),
  ];
  // A screen reader treats the bubble as one element, so each link is an action, named by its URL.
  const linkActions = splitLinks(text).flatMap(link =>
    link.url ? { name: link.url, label: t('threads.openLink', { text: link.text }) } : [],
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') {
      onOpenOptions();
    } else {
      openLink(nativeEvent.actionName);
    }
  }

  if (message.isRemoved) {
    return (
      <View style={[styles.bubble, styles.removedBubble]}>
        <AppText color="mutedText">{t('threads.removed')}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      role={linkActions.length > 0 ? 'group' : 'button'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('threads.options') }, ...linkActions]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={attachmentUrl ? () => onOpenPhoto(attachmentUrl) : undefined}
      onLongPress={onOpenOptions}
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        isLastInGroup && (isOwn ? styles.lastOwnBubble : styles.lastOtherBubble),
        hasPhoto && styles.photoBubble,
      ]}
    >
      {hasSenderName && (
        <AppText
          variant="captionStrong"
          color={getSenderTone(senderName)}
          numberOfLines={1}
          style={hasPhoto && styles.nameAbovePhoto}
        >
          {senderName}
        </AppText>
      )}
      {hasPhoto && (
        <View style={styles.photo}>
          <MessagePhoto key={message.key} message={message} />
        </View>
      )}
      {text !== '' && (
        <LinkedText
          text={text}
          variant="message"
          color={isOwn ? 'onPrimary' : 'text'}
          linkColor={isOwn ? 'onPrimary' : 'link'}
          onLinkLongPress={onOpenOptions}
        />
      )}
      <MessageFooter time={time} status={isOwn ? status : undefined} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  ownBubble: { backgroundColor: colors.primary },
  otherBubble: { backgroundColor: colors.surface },
  removedBubble: { borderWidth: 1, borderColor: colors.border },
  lastOwnBubble: { borderBottomRightRadius: spacing.xs },
  lastOtherBubble: { borderBottomLeftRadius: spacing.xs },
  photoBubble: { width: PHOTO_BUBBLE_WIDTH },
  nameAbovePhoto: { marginBottom: spacing.sm },
  photo: { marginHorizontal: -spacing.sm, marginTop: -spacing.xs, marginBottom: spacing.xs },
}));
