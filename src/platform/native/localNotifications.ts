import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { LocalNotifications, NotificationLink } from '../types';

const ANDROID_CHANNEL_ID = 'updates';

let pressListener: ((link: NotificationLink) => void) | null = null;
let pendingPress: NotificationLink | null = null;
let isInitialNotificationRead = false;

function reportPress({ id, data }: Notification): void {
  if (id === undefined || typeof data?.path !== 'string') {
    return;
  }
  if (pressListener) {
    pressListener({ id, path: data.path });
  } else {
    pendingPress = { id, path: data.path };
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    reportPress(detail.notification);
  }
}

/** Android only: iOS reports the press that launched the app as an event. */
async function reportInitialPress(): Promise<void> {
  if (Platform.OS !== 'android' || isInitialNotificationRead) {
    return;
  }
  isInitialNotificationRead = true;
  const initialPress = await notifee.getInitialNotification();
  if (initialPress) {
    reportPress(initialPress.notification);
  }
}

/** Call it from the entry file: Notifee emits events before the first component is mounted. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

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

  async showNotification({ id, title, body, path }) {
    await notifee.createChannel({
      id: ANDROID_CHANNEL_ID,
      name: t('notifications.channelName'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      // Notifee parses the body as HTML on Android.
      body: Platform.OS === 'android' ? body.replace(/&/g, '&amp;').replace(/</g, '&lt;') : body,
      data: { path },
      android: {
        channelId: ANDROID_CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },

  cancelAllNotifications() {
    pendingPress = null;
    return notifee.cancelAllNotifications();
  },

  subscribe(listener) {
    pressListener = listener;
    if (pendingPress) {
      listener(pendingPress);
      pendingPress = null;
    }
    void reportInitialPress();
    return () => {
      pressListener = null;
    };
  },
};
