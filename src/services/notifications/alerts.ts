import type { LocalNotifications } from '../../platform/types';
import { storage } from '../../stores/storage';
import type { Notification, PermissionStatus } from '../../types/notifications';
import { describeNotification } from '../../utils/notifications/notifications';

// Android reports "denied" before the first request too, so the app records that it has asked.
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

export async function getPermissionStatus(
  localNotifications: LocalNotifications,
): Promise<PermissionStatus> {
  if (await localNotifications.hasPermission()) {
    return 'granted';
  }
  return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

export async function requestPermission(localNotifications: LocalNotifications): Promise<void> {
  await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await localNotifications.requestPermission();
}

/** Shows `alerts` as local notifications. The first one on this phone asks for the permission. */
export async function showAlerts(
  localNotifications: LocalNotifications,
  alerts: Notification[],
): Promise<void> {
  if (alerts.length === 0) {
    return;
  }
  if ((await getPermissionStatus(localNotifications)) === 'undetermined') {
    await requestPermission(localNotifications);
  }
  if (!(await localNotifications.hasPermission())) {
    return;
  }
  for (const alert of alerts) {
    const { title, path } = describeNotification(alert);
    await localNotifications.showNotification({ id: alert.id, title, body: alert.subject, path });
  }
}
