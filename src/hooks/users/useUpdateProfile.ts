import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateProfile } from '../../services/users/userService';
import { updateSessionUser } from '../../stores/sessionStore';
import type { RequestBody, User } from '../../types/api';

export function useUpdateProfile(): UseMutationResult<User, Error, RequestBody<'updateProfile'>> {
  return useMutation({ mutationFn: updateProfile, onSuccess: updateSessionUser });
}
