import { useQuery } from '@tanstack/react-query';
import { listNotifications } from '../../services/notifications/notificationService';
import { useHasAccessToken, useSessionUser } from '../auth/useSessionUser';
import { useServerConfig } from '../common/useServerConfig';

/**
 * Lists a report's id once for each unread notification about it. The list is empty for a signed-in
 * user, who has the bell instead.
 */
export function useUnreadReportIds(): string[] {
  const hasAccessToken = useHasAccessToken();
  const isGuest = useSessionUser() === null;
  const { limits } = useServerConfig();
  const { data: page } = useQuery({
    queryKey: ['notifications', 'guest'],
    queryFn: () => listNotifications({ limit: limits.pageMaxSize }),
    enabled: isGuest && hasAccessToken,
  });
  return (page?.items ?? [])
    .filter(({ read, kind }) => !read && kind.startsWith('request_'))
    .map(({ refId }) => refId);
}
