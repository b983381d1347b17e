import type { PathConfigMap } from '@react-navigation/native';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../Stack';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationLinks: PathConfigMap<NotificationParamList> = {
  Notifications: 'notifications',
  NotificationSettings: 'settings/notifications',
};

export const notificationScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
