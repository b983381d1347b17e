import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../config/notificationKinds';
import type { Section } from '../../types/api';
import type { Notification, UnreadCount } from '../../types/notifications';

// A newer server can send a kind that this version of the app does not support.
const UNKNOWN_KIND: NotificationKind = {
  icon: Bell,
  tone: 'neutral',
  getPath: () => 'notifications',
};

type NotificationDescription = Omit<NotificationKind, 'getPath'> & { title: string; path: string };

export function describeNotification(notification: Notification): NotificationDescription {
  const { icon, tone, getPath } = NOTIFICATION_KINDS[notification.kind] ?? UNKNOWN_KIND;
  const title = t(`notificationKinds.${notification.kind}`, {
    defaultValue: t('notifications.unknownKind'),
  });
  return { icon, tone, title, path: getPath(notification) };
}

/** Counts the unread notifications of `section`, or of every section. */
export function countUnread(unreadCounts: UnreadCount[], section?: Section): number {
  return unreadCounts
    .filter(unreadCount => !section || unreadCount.section === section)
    .reduce((total, { count }) => total + count, 0);
}
