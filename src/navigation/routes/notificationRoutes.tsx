import type { PathConfigMap } from '@react-navigation/native';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { StackParamList } from '../../types/navigation';
import { Stack } from '../Stack';

export const notificationLinks: PathConfigMap<StackParamList> = {
  Notifications: 'notifications',
  NotificationSettings: 'settings/notifications',
};

export const notificationScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
