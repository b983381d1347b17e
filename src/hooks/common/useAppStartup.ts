import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import type { Platform } from '../../platform/types';
import { configureApiClient } from '../../services/apiClient';
import { discardGuestToken, expireSession, restoreSession } from '../../services/auth/session';
import { startRevocationRetries } from '../../services/auth/tokenRevocation';
import { monitorConnectivity } from '../../services/connectivity';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../utils/toasts';

function handleUnauthorized(platform: Platform): void {
  if (useSessionStore.getState().isGuest) {
    void discardGuestToken(platform);
  } else {
    showToast(t('errors.unauthorized'), 'danger');
    void expireSession(platform);
  }
}

/** Connects the services to `platform`. Returns true once the stored session has been read. */
export function useAppStartup(platform: Platform, apiBaseUrl: string): boolean {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    configureApiClient(apiBaseUrl, () => handleUnauthorized(platform));
    void restoreSession(platform).finally(() => setIsStarted(true));
  }, [platform, apiBaseUrl]);

  useEffect(() => monitorConnectivity(platform.networkMonitor), [platform]);

  useEffect(() => startRevocationRetries(platform.tokenStorage), [platform]);

  useEffect(
    () => platform.appLifecycle.subscribe(isForeground => focusManager.setFocused(isForeground)),
    [platform],
  );

  return isStarted;
}
