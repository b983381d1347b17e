import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { signOut } from '../../services/auth/session';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  return useMutation({ mutationFn: () => signOut(platform) });
}
