import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { NotificationLink } from '../../platform/types';
import type { Notification } from '../../types/notifications';
import { describeNotification } from '../../utils/notifications/notifications';
import { AppText, Card, IconTile } from '../common';

type NotificationCardProps = {
  notification: Notification;
  onPress: (link: NotificationLink) => void;
};

export function NotificationCard({
  notification,
  onPress,
}: NotificationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const calendar = useCalendar();
  const { id, subject, read, createdAt } = notification;
  const { icon, tone, title, path } = describeNotification(notification);

  return (
    <Card onPress={() => onPress({ id, path })} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant={read ? 'label' : 'cardTitle'} style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {calendar.formatTime(createdAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color={read ? 'mutedText' : 'text'}
            numberOfLines={3}
            style={styles.text}
          >
            {subject}
          </AppText>
          {!read && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.destructive },
}));
