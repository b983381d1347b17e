import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ThreadKind } from '../../types/chats';
import type { ThreadMessage } from '../../types/threads';
import { getErrorMessage } from '../../utils/errorMessages';
import { isSameGroup } from '../../utils/threads/messages';
import { AppText, Avatar, Button } from '../common';
import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';

export type MessageHandlers = {
  onOpenPhoto: (path: string) => void;
  onOpenOptions: (message: ThreadMessage) => void;
  onRetry: (message: ThreadMessage) => void;
  /** Omitted when the thread has no composer. */
  onEdit?: (message: ThreadMessage) => void;
  onDiscard: (message: ThreadMessage) => void;
};

type MessageRowProps = MessageHandlers & {
  message: ThreadMessage;
  previousMessage: ThreadMessage | undefined;
  nextMessage: ThreadMessage | undefined;
  threadKind: ThreadKind | undefined;
};

export function MessageRow({
  message,
  previousMessage,
  nextMessage,
  threadKind,
  onOpenPhoto,
  onOpenOptions,
  onRetry,
  onEdit,
  onDiscard,
}: MessageRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { isOwn, senderName, sentAt, queueEntry } = message;
  // An unsent message is listed last even when it is older, and then starts no day.
  const isFirstOfDay =
    !previousMessage || calendar.getDate(sentAt) > calendar.getDate(previousMessage.sentAt);
  const isFirstInGroup = isFirstOfDay || !isSameGroup(previousMessage, message);
  const isLastInGroup = !isSameGroup(message, nextMessage);
  const isOneToOne = threadKind === 'mentor' || threadKind === 'expert';

  return (
    <View style={[styles.row, isLastInGroup && styles.lastRowInGroup]}>
      {isFirstOfDay && <DaySeparator timestamp={sentAt} />}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {threadKind === 'class' && !isOwn && (
          <View style={styles.avatarColumn}>
            {isLastInGroup && senderName !== null && <Avatar name={senderName} />}
          </View>
        )}
        <MessageBubble
          message={message}
          hasSenderName={!isOwn && !isOneToOne && isFirstInGroup}
          isLastInGroup={isLastInGroup}
          onOpenPhoto={onOpenPhoto}
          onOpenOptions={() => onOpenOptions(message)}
        />
      </View>
      {queueEntry?.error && (
        <>
          <AppText role="alert" variant="caption" color="danger" align="right" style={styles.error}>
            {getErrorMessage(queueEntry.error)}
          </AppText>
          <View style={styles.actions}>
            <Button
              variant="text"
              label={t('threads.discard')}
              onPress={() => onDiscard(message)}
            />
            {onEdit && (
              <Button variant="text" label={t('threads.edit')} onPress={() => onEdit(message)} />
            )}
            <Button variant="text" label={t('queue.retry')} onPress={() => onRetry(message)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  lastRowInGroup: { paddingBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
  avatarColumn: { width: 36 },
  error: { paddingTop: spacing.xs },
  // The margins absorb the text buttons' padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
