import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MessageStatus } from '../../utils/chats/messages';
import { AppText, Icon } from '../common';

const STATUS_ICONS: Record<MessageStatus, LucideIcon> = {
  queued: Clock,
  sending: Clock,
  discarding: Clock,
  failed: CircleAlert,
  unconfirmed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

const STATUSES_WITH_TIME: MessageStatus[] = ['sending', 'sent', 'read'];

type MessageFooterProps = {
  time: string;
  /** Only the user's own messages have one. */
  status: MessageStatus | undefined;
};

export function MessageFooter({ time, status }: MessageFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="timestamp" color={status ? 'mutedOnPrimary' : 'mutedText'}>
        {!status || STATUSES_WITH_TIME.includes(status) ? time : t(`threads.status.${status}`)}
      </AppText>
      {status && <Icon icon={STATUS_ICONS[status]} color="mutedOnPrimary" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
});
