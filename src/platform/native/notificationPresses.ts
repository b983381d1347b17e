import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../../types/subscriptions';
import type { NotificationLink } from '../types';

export const REMINDER_KIND = 'reminder';

let isInitialNotificationRead = false;

/** Has one listener. A press that arrives before the listener is kept for it. */
class PressEmitter<Press> {
  private listener: ((press: Press) => void) | null = null;
  private pendingPress: Press | null = null;

  emitPress(press: Press): void {
    if (this.listener) {
      this.listener(press);
    } else {
      this.pendingPress = press;
    }
  }

  discardPendingPress(): void {
    this.pendingPress = null;
  }

  subscribe(listener: (press: Press) => void): Unsubscribe {
    this.listener = listener;
    if (this.pendingPress) {
      listener(this.pendingPress);
      this.discardPendingPress();
    }
    void reportInitialPress();
    return () => {
      this.listener = null;
    };
  }
}

export const alertPresses = new PressEmitter<NotificationLink>();
export const reminderPresses = new PressEmitter<string>();

function reportPress({ id, data }: Notification): void {
  if (id === undefined) {
    return;
  }
  if (data?.kind === REMINDER_KIND) {
    reminderPresses.emitPress(id);
  } else if (typeof data?.path === 'string') {
    alertPresses.emitPress({ id, path: data.path });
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
