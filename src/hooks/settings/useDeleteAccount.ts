import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { deleteAccount } from '../../services/api/userService';
import { endSession } from '../../services/session';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession(platform) });
}
