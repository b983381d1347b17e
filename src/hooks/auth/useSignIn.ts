import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { requestCode } from '../../services/auth/authService';
import { signIn } from '../../services/auth/session';
import type { RequestBody } from '../../types/api';

export function useRequestCode(): UseMutationResult<void, Error, RequestBody<'requestCode'>> {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode(): UseMutationResult<void, Error, RequestBody<'verifyCode'>> {
  const platform = usePlatform();
  return useMutation({ mutationFn: body => signIn(platform, body) });
}
