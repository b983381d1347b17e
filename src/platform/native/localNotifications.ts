import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { LocalNotifications } from '../types';
import { prepareNotification } from './notificationContent';
import { alertPresses } from './notificationPresses';

export const localNotifications: LocalNotifications = {
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  openSystemSettings() {
    // Notifee's function does nothing on iOS.
    return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
  },

  async showNotification({ path, ...content }) {
    const channel = { id: 'updates', name: t('notifications.channelName') };
    const notification = await prepareNotification(channel, content);
    await notifee.displayNotification({ ...notification, data: { path } });
  },

  cancelAllNotifications() {
    alertPresses.discardPendingPress();
    return notifee.cancelAllNotifications();
  },

  subscribe: listener => alertPresses.subscribe(listener),
};
