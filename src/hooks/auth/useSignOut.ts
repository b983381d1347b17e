import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { revokeAccessToken } from '../../services/api/authService';
import { endSession } from '../../services/session';

/** Signs out on the phone even when the server cannot be reached to revoke the token. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  return useMutation({ mutationFn: revokeAccessToken, onSettled: () => endSession(platform) });
}
