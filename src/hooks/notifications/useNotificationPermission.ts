import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { getPermissionStatus, requestPermission } from '../../services/notifications/alerts';
import type { PermissionStatus } from '../../types/notifications';
import { showErrorToast } from '../../utils/toasts';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The query refetches on focus, so it follows a change made in the system settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { localNotifications } = usePlatform();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => getPermissionStatus(localNotifications),
    refetchOnWindowFocus: true,
    meta: { isPersisted: false },
  }).data;
}

/** Shows the system prompt, or the system settings once the user has answered that prompt. */
export function useChangeNotificationPermission(): UseMutationResult<
  void,
  Error,
  PermissionStatus
> {
  const { localNotifications } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (currentStatus: PermissionStatus) =>
      currentStatus === 'undetermined'
        ? requestPermission(localNotifications)
        : localNotifications.openSystemSettings(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
    onError: error => showErrorToast(error),
  });
}
