import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { User } from '../types/api';
import { storage } from './storage';

type SessionState = {
  accessToken: string | null;
  user: User | null;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ accessToken: null, user: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => storage),
    // The access token is stored only in the keychain.
    partialize: ({ user }) => ({ user }),
    skipHydration: true,
  }),
);

/** Ignores a late response for a user who has signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}
