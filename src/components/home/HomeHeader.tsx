import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import { getFirstName } from '../../utils/text';
import { AppText, Avatar, HeaderBar, Touchable } from '../common';
import { NotificationBell } from './NotificationBell';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

type HomeHeaderProps = {
  displayName: string;
  unreadCount: number;
  onNotificationsPress: () => void;
  onProfilePress: () => void;
};

export function HomeHeader({
  displayName,
  unreadCount,
  onNotificationsPress,
  onProfilePress,
}: HomeHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();

  return (
    <HeaderBar>
      <View style={styles.row}>
        <View style={styles.greeting}>
          <AppText variant="caption" color="mutedText">
            {t(`home.greeting.${getDayPeriod(calendar.getNow().hour())}`)}
          </AppText>
          <AppText role="heading" variant="title" color="link" numberOfLines={1}>
            {getFirstName(displayName)}
          </AppText>
        </View>
        <NotificationBell unreadCount={unreadCount} onPress={onNotificationsPress} />
        <Touchable
          aria-label={t('home.profile')}
          onPress={onProfilePress}
          style={styles.profileButton}
        >
          <Avatar name={displayName} />
        </Touchable>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  greeting: { flex: 1 },
  profileButton: { alignItems: 'flex-end', justifyContent: 'center' },
});
