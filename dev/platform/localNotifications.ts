import type { LocalNotifications, NotificationLink } from '../../src/platform/types';

// Safari on iOS has no Notification API in a tab.
const isSupported = 'Notification' in window;

const pressListeners = new Set<(link: NotificationLink) => void>();
const shownNotifications: Notification[] = [];

export const localNotifications: LocalNotifications = {
  hasPermission: async () => isSupported && Notification.permission === 'granted',

  async requestPermission() {
    if (isSupported) {
      await Notification.requestPermission();
    }
  },

  async openSystemSettings() {
    // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
    window.alert("A phone opens its settings here. Use the browser's site settings instead.");
  },

  async showNotification({ id, title, body, path }) {
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListeners.forEach(listener => listener({ id, path }));
    };
    shownNotifications.push(notification);
  },

  async cancelAllNotifications() {
    shownNotifications.splice(0).forEach(notification => notification.close());
  },

  subscribe(listener) {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },
};
