import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listPreferences,
  updatePreference,
} from '../../services/notifications/notificationService';
import type { NotificationPreference, PreferenceChange } from '../../types/notifications';
import { showErrorToast } from '../../utils/toasts';

const PREFERENCES_KEY = ['notificationPreferences'];

function applyChange(
  preferences: NotificationPreference[],
  { category, field, isEnabled }: PreferenceChange,
): NotificationPreference[] {
  return preferences.map(preference =>
    preference.category === category ? { ...preference, [field]: isEnabled } : preference,
  );
}

/** Shows pending changes at once. The cache holds only saved values, so a failure has nothing to revert. */
export function useNotificationPreferences(): UseQueryResult<NotificationPreference[]> {
  const pendingChanges = useMutationState({
    filters: { mutationKey: PREFERENCES_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as PreferenceChange,
  });
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: listPreferences,
    select: preferences => pendingChanges.reduce(applyChange, preferences),
  });
}

export function useUpdatePreference(): UseMutationResult<void, Error, PreferenceChange> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: PREFERENCES_KEY,
    // Mutations of one scope run in sequence, so quick changes reach the server in order.
    scope: { id: 'updatePreference' },
    mutationFn: ({ category, field, isEnabled }: PreferenceChange) =>
      updatePreference(category, { [field]: isEnabled }),
    async onSuccess(_result, change) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      queryClient.setQueryData<NotificationPreference[]>(
        PREFERENCES_KEY,
        preferences => preferences && applyChange(preferences, change),
      );
    },
    onError(error) {
      showErrorToast(error);
      // The server may have saved a change whose response was lost.
      void queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY });
    },
  });
}
