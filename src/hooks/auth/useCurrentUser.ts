import type { User } from '../../types/api';
import { useSessionUser } from './useSessionUser';

export function useCurrentUser(): User {
  const user = useSessionUser();
  if (!user) {
    throw new Error('useCurrentUser was called while no user is signed in');
  }
  return user;
}
