import type { Page, QueryParams, RequestBody } from '../../types/api';
import type {
  Notification,
  NotificationCategory,
  NotificationPreference,
  PollResult,
} from '../../types/notifications';
import { apiClient, REQUEST_TIMEOUT_MS } from '../apiClient';

// The server holds a poll for up to 25 s before it starts the response.
const POLL_TIMEOUT_MS = 25_000 + REQUEST_TIMEOUT_MS;

export async function listNotifications(
  params: QueryParams<'listNotifications'>,
): Promise<Page<Notification>> {
  const { data } = await apiClient.get<Page<Notification>>('/notifications', { params });
  return data;
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await apiClient.post(`/notifications/${notificationId}/read`);
}

export async function markNotificationsRead(
  body: RequestBody<'markNotificationsRead'>,
): Promise<void> {
  await apiClient.post('/notifications/read', body);
}

export async function listPreferences(): Promise<NotificationPreference[]> {
  const { data } = await apiClient.get<NotificationPreference[]>('/notification-preferences');
  return data;
}

export async function updatePreference(
  category: NotificationCategory,
  body: RequestBody<'updateNotificationPreference'>,
): Promise<void> {
  await apiClient.patch(`/notification-preferences/${category}`, body);
}

export async function pollPushMessage(
  params: QueryParams<'pollPushMessage'>,
  signal: AbortSignal,
): Promise<PollResult> {
  const { data } = await apiClient.get<PollResult>('/push', {
    params,
    signal,
    timeout: POLL_TIMEOUT_MS,
    isLongPoll: true,
  });
  return data;
}
