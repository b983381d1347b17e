import { useSessionStore } from '../../stores/sessionStore';
import type { User } from '../../types/api';

/** Returns null for a guest. A screen that only members reach calls useCurrentUser. */
export function useSessionUser(): User | null {
  return useSessionStore(state => state.user);
}

/** False for a guest who has sent nothing yet, and so has no records on the server. */
export function useHasAccessToken(): boolean {
  return useSessionStore(state => state.accessToken !== null);
}
