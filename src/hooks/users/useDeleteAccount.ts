import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { endSession } from '../../services/auth/session';
import { deleteAccount } from '../../services/users/userService';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession(platform) });
}
