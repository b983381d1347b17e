import { useLinkTo } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationLink } from '../../platform/types';
import {
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from '../../services/notifications/notificationService';
import type { Notification } from '../../types/notifications';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';
import { useSaveMutation } from '../common/useWriteMutations';
import { HOME_TOPIC, useUnreadCount } from '../home/useHome';
import { useUnreadReportIds } from '../requests/useUnreadReportIds';

const NOTIFICATIONS_TOPIC = 'notifications';
const NOTIFICATION_RELATED_TOPICS = [NOTIFICATIONS_TOPIC, HOME_TOPIC];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: [NOTIFICATIONS_TOPIC],
    fetchPage: cursor => listNotifications({ cursor }),
  });
}

export function useRefreshNotifications(): () => Promise<unknown> {
  return useRefresh(NOTIFICATION_RELATED_TOPICS);
}

/** Returns a function that opens a notification's record. Offline, the notification stays unread. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const linkTo = useLinkTo();
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    onSuccess: useRefreshNotifications(),
  });
  return ({ id, path }) => {
    markRead(id);
    linkTo(`/${path}`);
  };
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  return useSaveMutation(NOTIFICATION_RELATED_TOPICS, () => markNotificationsRead({}), {
    showsErrorToast: true,
  });
}

/** Marks the notifications about `recordId` as read, including those that arrive while it is open. */
export function useMarkRecordRead(recordId: string | undefined): void {
  // Home has a user's count. A guest has no Home response.
  const unreadCount = useUnreadCount() + useUnreadReportIds().length;
  // The server publishes a change when it marks any, so there is nothing to refetch here.
  const { mutate: markRead } = useMutation({ mutationFn: markNotificationsRead });

  useEffect(() => {
    if (recordId && unreadCount > 0) {
      markRead({ refId: recordId });
    }
  }, [recordId, unreadCount, markRead]);
}
