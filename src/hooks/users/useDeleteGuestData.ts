import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { deleteGuestData } from '../../services/auth/session';

export function useDeleteGuestData(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteGuestData(platform),
    // Unlike a user's cache, the guest's stays in memory, because Welcome shares it.
    onSuccess: () =>
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' }),
  });
}
