import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { changeEmail, requestEmailChange } from '../../services/users/userService';
import { updateSessionUser } from '../../stores/sessionStore';
import type { RequestBody, User } from '../../types/api';

export function useRequestEmailChange(): UseMutationResult<
  void,
  Error,
  RequestBody<'requestEmailChange'>
> {
  return useMutation({ mutationFn: requestEmailChange });
}

export function useChangeEmail(): UseMutationResult<User, Error, RequestBody<'changeEmail'>> {
  return useMutation({ mutationFn: changeEmail, onSuccess: updateSessionUser });
}
