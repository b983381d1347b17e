import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { User } from '../types/api';
import { storage } from './storage';

export const GUEST_OWNER_ID = 'guest';

type SessionState = {
  /** A guest has none until the first write. */
  accessToken: string | null;
  user: User | null;
  isGuest: boolean;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ accessToken: null, user: null, isGuest: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => storage),
    // The access token is stored only in the keychain.
    partialize: ({ user, isGuest }) => ({ user, isGuest }),
    skipHydration: true,
  }),
);

/** Identifies whose queue items may be shown and sent. Null on the Welcome screen. */
export function selectOwnerId({ user, isGuest }: SessionState): string | null {
  return user?.id ?? (isGuest ? GUEST_OWNER_ID : null);
}

/** Ignores a late response for a user who has signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}
