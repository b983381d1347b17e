import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ThreadKind } from '../../types/chats';
import { isSameGroup, type ThreadMessage } from '../../utils/chats/messages';
import { Avatar } from '../common';
import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import { UnreadSeparator } from './UnreadSeparator';
import { UnsentMessageNote } from './UnsentMessageNote';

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
  isFirstUnread: boolean;
};

export function MessageRow({
  message,
  previousMessage,
  nextMessage,
  threadKind,
  isFirstUnread,
  onOpenPhoto,
  onOpenOptions,
  onRetry,
  onEdit,
  onDiscard,
}: MessageRowProps): React.JSX.Element {
  const calendar = useCalendar();
  const { isOwn, senderName, sentAt, queueEntry } = message;
  // An unsent message is listed last even when it is older, and then starts no day.
  const isFirstOfDay =
    !previousMessage || calendar.getDate(sentAt) > calendar.getDate(previousMessage.sentAt);
  const isFirstInGroup = isFirstOfDay || isFirstUnread || !isSameGroup(previousMessage, message);
  const isLastInGroup = !isSameGroup(message, nextMessage);
  const isOneToOne = threadKind === 'mentor' || threadKind === 'expert';

  return (
    <View style={[styles.row, isLastInGroup && styles.lastRowInGroup]}>
      {isFirstOfDay && <DaySeparator timestamp={sentAt} />}
      {isFirstUnread && <UnreadSeparator />}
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
      {queueEntry && (
        <UnsentMessageNote
          entry={queueEntry}
          onRetry={() => onRetry(message)}
          onEdit={onEdit && (() => onEdit(message))}
          onDiscard={() => onDiscard(message)}
        />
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
});
