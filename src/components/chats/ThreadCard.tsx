import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QUEUE_STATUS_TONES } from '../../config/queueStatuses';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import type { Thread } from '../../types/chats';
import { hasAddress } from '../../utils/chats/threadAddress';
import {
  describeThread,
  formatLastMessage,
  formatLastMessageTime,
  toMessagePreview,
} from '../../utils/chats/threads';
import { AppText, Badge, Card, Icon, UnreadBadge } from '../common';
import { ThreadIcon } from './ThreadIcon';

type ThreadCardProps = { thread: Thread; onPress: () => void };

/** A message that is still in the offline queue is shown as the last one, with its status. */
export function ThreadCard({ thread, onPress }: ThreadCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { kind, section, contactName, lastMessageAt, unreadCount } = thread;
  const unsentMessage = useQueueEntries('message')
    .filter(({ payload }) => hasAddress(thread, payload.address))
    .at(-1);
  const lastMessage = unsentMessage ? toMessagePreview(unsentMessage) : thread.lastMessage;
  const { title, subtitle } = describeThread(thread);
  const isUnread = unreadCount > 0;

  return (
    <Card onPress={onPress} style={styles.card}>
      <ThreadIcon kind={kind} section={section} contactName={contactName} />
      <View style={styles.summary}>
        <View style={[styles.line, styles.titleLine]}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.text}>
            {title}
          </AppText>
          {unsentMessage && (
            <Badge
              label={t(`threads.status.${unsentMessage.status}`)}
              tone={QUEUE_STATUS_TONES[unsentMessage.status]}
            />
          )}
          {!unsentMessage && lastMessageAt !== null && (
            <AppText
              variant={isUnread ? 'badge' : 'timestamp'}
              color={isUnread ? 'link' : 'mutedText'}
            >
              {formatLastMessageTime(calendar, lastMessageAt)}
            </AppText>
          )}
        </View>
        {contactName !== null && (
          <AppText variant="captionMedium" color="link" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.line}>
          {lastMessage?.hasAttachment && <Icon icon={ImageIcon} size={16} color="mutedText" />}
          <AppText
            variant={isUnread ? 'captionMedium' : 'caption'}
            color={isUnread ? 'text' : 'mutedText'}
            numberOfLines={2}
            style={styles.text}
          >
            {formatLastMessage({ ...thread, lastMessage })}
          </AppText>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, alignSelf: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleLine: { alignItems: 'baseline' },
  text: { flex: 1 },
});
