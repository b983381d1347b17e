import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, UnreadBadge } from '../common';

type NotificationBellProps = {
  unreadCount: number;
  onPress: () => void;
};

export function NotificationBell({
  unreadCount,
  onPress,
}: NotificationBellProps): React.JSX.Element {
  const { t } = useTranslation();
  const label =
    unreadCount > 0 ? t('notifications.bellLabel', { unreadCount }) : t('notifications.title');

  return (
    <View style={styles.bell}>
      <IconButton icon={Bell} label={label} onPress={onPress} />
      <View aria-hidden style={styles.badge}>
        <UnreadBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bell: { zIndex: 1 },
  badge: { position: 'absolute', top: -4, left: 25, pointerEvents: 'none' },
});
