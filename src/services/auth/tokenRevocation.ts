import { focusManager, onlineManager } from '@tanstack/react-query';
import type { TokenStorage } from '../../platform/types';
import type { Unsubscribe } from '../../types/subscriptions';
import { ignoreErrorCode } from '../../utils/apiError';
import { Mutex } from '../../utils/mutex';
import { revokeAccessToken } from './authService';

const storageMutex = new Mutex();

function updateSignedOutTokens(
  tokenStorage: TokenStorage,
  changeTokens: (accessTokens: string[]) => string[],
): Promise<void> {
  return storageMutex.runExclusive(async () => {
    // An entry that became undecryptable is replaced.
    const accessTokens = await tokenStorage.getSignedOutTokens().catch(() => []);
    await tokenStorage.setSignedOutTokens(changeTokens(accessTokens));
  });
}

async function revokeSignedOutTokens(tokenStorage: TokenStorage): Promise<void> {
  for (const accessToken of await tokenStorage.getSignedOutTokens()) {
    await revokeAccessToken(accessToken).catch(ignoreErrorCode('unauthorized'));
    await updateSignedOutTokens(tokenStorage, tokens =>
      tokens.filter(token => token !== accessToken),
    );
  }
}

function attemptRevocation(tokenStorage: TokenStorage): void {
  if (onlineManager.isOnline()) {
    // After a failure, the tokens stay stored for the next attempt.
    revokeSignedOutTokens(tokenStorage).catch(() => undefined);
  }
}

/** Keeps `accessToken` in the keychain until the server has revoked it. Does not wait for that. */
export async function scheduleRevocation(
  tokenStorage: TokenStorage,
  accessToken: string,
): Promise<void> {
  await updateSignedOutTokens(tokenStorage, tokens => [...tokens, accessToken]);
  attemptRevocation(tokenStorage);
}

/** Attempts the scheduled revocations now, on reconnect, and when the app returns or leaves. */
export function startRevocationRetries(tokenStorage: TokenStorage): Unsubscribe {
  attemptRevocation(tokenStorage);
  const unsubscribeFromNetwork = onlineManager.subscribe(() => attemptRevocation(tokenStorage));
  const unsubscribeFromFocus = focusManager.subscribe(() => attemptRevocation(tokenStorage));
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}
