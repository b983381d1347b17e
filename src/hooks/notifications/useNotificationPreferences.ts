import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listPreferences, updatePreference } from '../../services/api/notificationService';
import type { NotificationPreference, PreferenceChange } from '../../types/notifications';
import { showErrorToast } from '../../utils/toasts';

const PREFERENCES_QUERY_KEY = ['notificationPreferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreference[]> {
  return useQuery({ queryKey: PREFERENCES_QUERY_KEY, queryFn: listPreferences });
}

/** Applies the change at once, and reverts it if the request fails. */
export function useUpdatePreference(): UseMutationResult<void, Error, PreferenceChange> {
  const queryClient = useQueryClient();

  function applyChange({ category, field, isEnabled }: PreferenceChange): void {
    queryClient.setQueryData<NotificationPreference[]>(PREFERENCES_QUERY_KEY, preferences =>
      preferences?.map(preference =>
        preference.category === category ? { ...preference, [field]: isEnabled } : preference,
      ),
    );
  }

  return useMutation({
    // Mutations of one scope run in sequence, so quick changes reach the server in order.
    scope: { id: 'updatePreference' },
    mutationFn: ({ category, field, isEnabled }: PreferenceChange) =>
      updatePreference(category, { [field]: isEnabled }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
      applyChange(change);
    },
    onError(error, change) {
      applyChange({ ...change, isEnabled: !change.isEnabled });
      showErrorToast(error);
    },
  });
}
