import { startGuestSession } from '../../services/auth/session';
import { useSessionStore } from '../../stores/sessionStore';

export function useGuestMode(): { isGuest: boolean; startGuestSession: () => void } {
  return { isGuest: useSessionStore(state => state.isGuest), startGuestSession };
}
