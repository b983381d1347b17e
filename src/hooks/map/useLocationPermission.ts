import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocationPermission } from '../../types/map';
import { showErrorToast } from '../../utils/toasts';

const PERMISSION_QUERY_KEY = ['locationPermission'];

/** Never prompts. It is read again when the app returns from the system settings. */
export function useLocationPermission(): LocationPermission | undefined {
  const { geolocation } = usePlatform();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => geolocation.getPermission(),
    refetchOnWindowFocus: true,
    meta: { isPersisted: false },
  }).data;
}

export function useRequestLocationPermission(): UseMutationResult<LocationPermission, Error, void> {
  const { geolocation } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => geolocation.requestPermission(),
    async onSuccess(permission) {
      // A read that started before the prompt closed must not overwrite `permission`.
      await queryClient.cancelQueries({ queryKey: PERMISSION_QUERY_KEY });
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    },
  });
}

export function useOpenLocationSettings(): () => void {
  const { geolocation } = usePlatform();
  return () => void geolocation.openSystemSettings().catch(showErrorToast);
}
