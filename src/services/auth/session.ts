import type { Platform } from '../../platform/types';
import { claimDrafts, eraseDrafts, useDraftStore } from '../../stores/draftStore';
import { useOfflineFileStore } from '../../stores/offlineFileStore';
import { useQueueStore } from '../../stores/queueStore';
import { useReminderStore } from '../../stores/reminderStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { RequestBody, Session } from '../../types/api';
import { ignoreErrorCode } from '../../utils/apiError';
import { Mutex } from '../../utils/mutex';
import { eraseQueryCache } from '../cache/queryCache';
import { claimDraftPhotos, removeDraftPhotos } from '../chats/draftPhotos';
import { removeAllReminders } from '../events/reminders';
import { eraseDownloads } from '../files/offlineFiles';
import { claimItems, removeItems } from '../queue/items';
import { deleteAccount } from '../users/userService';
import { createGuestToken, revokeAccessToken, verifyCode } from './authService';
import { scheduleRevocation } from './tokenRevocation';

// A guest token that was issued during a sign-in would own records that are never merged.
const tokenMutex = new Mutex();

export function startGuestSession(): void {
  useSessionStore.setState({ isGuest: true });
}

/** Obtains a token for a guest who has none. */
export function ensureAccessToken({ tokenStorage }: Platform): Promise<void> {
  return tokenMutex.runExclusive(async () => {
    const session = useSessionStore.getState();
    if (session.isGuest && !session.accessToken) {
      const accessToken = await createGuestToken();
      await tokenStorage.setToken(accessToken);
      useSessionStore.setState({ accessToken });
    }
  });
}

export function discardGuestToken({ tokenStorage }: Platform): Promise<void> {
  useSessionStore.setState({ accessToken: null });
  return tokenMutex.runExclusive(async () => {
    // A sign-in revokes the guest token, and may have stored the user's token by now.
    if (!useSessionStore.getState().accessToken) {
      await tokenStorage.clearToken();
    }
  });
}

/** The server moves a guest's records to the user in the transaction that verifies the code. */
export function signIn(platform: Platform, body: RequestBody<'verifyCode'>): Promise<void> {
  return tokenMutex.runExclusive(async () => {
    const { isGuest, accessToken } = useSessionStore.getState();
    const guestToken = isGuest && accessToken ? accessToken : undefined;
    const session = await verifyCode({ ...body, guestToken, deviceName: platform.deviceName });
    await startSession(platform, session);
  });
}

export async function startSession(
  { tokenStorage, fileStore }: Platform,
  session: Session,
): Promise<void> {
  const wasGuest = useSessionStore.getState().isGuest;
  await claimItems(fileStore, session.user.id);
  await claimDrafts(session.user.id);
  await claimDraftPhotos(fileStore, session.user.id);
  // If the app is killed between these two writes, this order leaves no guest with a user's token.
  await useSessionStore.setState({ ...session, isGuest: false });
  await tokenStorage.setToken(session.accessToken);
  if (wasGuest) {
    await eraseQueryCache(undefined);
  }
}

/** Erases the user's data on the phone. The queue and the drafts wait for the next sign-in. */
export async function expireSession({
  tokenStorage,
  fileStore,
  localNotifications,
  reminderScheduler,
}: Platform): Promise<void> {
  const userId = useSessionStore.getState().user?.id;
  useSessionStore.setState(useSessionStore.getInitialState());
  await Promise.all([
    tokenStorage.clearToken(),
    eraseQueryCache(userId),
    eraseDownloads(fileStore),
    localNotifications.cancelAllNotifications(),
    removeAllReminders(reminderScheduler),
  ]);
}

/** Erases everything on the phone that belongs to the user. */
export async function endSession(platform: Platform): Promise<void> {
  await Promise.all([
    removeItems(platform.fileStore, () => true),
    eraseDrafts(),
    removeDraftPhotos(platform.fileStore, () => true),
    expireSession(platform),
  ]);
}

/** Ends the session on the phone at once, and on the server as soon as that is reachable. */
export async function signOut(platform: Platform): Promise<void> {
  const { accessToken } = useSessionStore.getState();
  try {
    if (accessToken) {
      // If the keychain cannot be written, the only attempt is made now.
      await scheduleRevocation(platform.tokenStorage, accessToken).catch(() =>
        revokeAccessToken(accessToken),
      );
    }
  } finally {
    await endSession(platform);
  }
}

/** Erases a guest's data on the server and then on the phone. The queue gets no new token meanwhile. */
export function deleteGuestData(platform: Platform): Promise<void> {
  return tokenMutex.runExclusive(async () => {
    if (useSessionStore.getState().accessToken) {
      // A retry after a lost response returns 401.
      await deleteAccount().catch(ignoreErrorCode('unauthorized'));
    }
    await endSession(platform);
  });
}

/** Restores the stored session and queue without a network request. */
export async function restoreSession(platform: Platform): Promise<void> {
  // A keychain entry can become undecryptable after an OS update; the user then signs in again.
  const accessToken = await platform.tokenStorage.getToken().catch(() => null);
  await Promise.all([
    useSessionStore.persist.rehydrate(),
    useQueueStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
    useOfflineFileStore.persist.rehydrate(),
    useReminderStore.persist.rehydrate(),
  ]);
  const { user, isGuest } = useSessionStore.getState();

  if (isGuest || (accessToken && user)) {
    useSessionStore.setState({ accessToken });
  } else if (accessToken || user) {
    // The iOS keychain outlives an uninstall, so a token can exist without its user.
    await expireSession(platform);
  }
}
