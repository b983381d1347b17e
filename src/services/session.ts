import type { Platform } from '../platform/types';
import { useSessionStore } from '../stores/sessionStore';
import type { Session } from '../types/api';
import { eraseQueryCache } from './queryCache';

export async function startSession({ tokenStorage }: Platform, session: Session): Promise<void> {
  await tokenStorage.setToken(session.accessToken);
  useSessionStore.setState(session);
}

/** Erases everything on the phone that belongs to the user. */
export async function endSession({
  tokenStorage,
  fileStore,
  localNotifications,
}: Platform): Promise<void> {
  const userId = useSessionStore.getState().user?.id;
  useSessionStore.setState({ accessToken: null, user: null });
  await Promise.all([
    tokenStorage.clearToken(),
    eraseQueryCache(userId),
    fileStore.deleteDownloads(),
    localNotifications.cancelAllNotifications(),
  ]);
}

/** Restores the stored session without a network request. */
export async function restoreSession(platform: Platform): Promise<void> {
  // A keychain entry can become undecryptable after an OS update; the user then signs in again.
  const accessToken = await platform.tokenStorage.getToken().catch(() => null);
  await useSessionStore.persist.rehydrate();
  const { user } = useSessionStore.getState();

  if (accessToken && user) {
    useSessionStore.setState({ accessToken });
  } else if (accessToken || user) {
    // The iOS keychain outlives an uninstall, so a token can exist without its user.
    await endSession(platform);
  }
}
