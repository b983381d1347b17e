import { useSessionStore } from '../../stores/sessionStore';
import type { User } from '../../types/api';

export function useCurrentUser(): User {
  const user = useSessionStore(state => state.user);
  if (!user) {
    throw new Error('useCurrentUser was called while no user is signed in');
  }
  return user;
}
