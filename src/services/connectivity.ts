import { onlineManager } from '@tanstack/react-query';
import type { NetworkMonitor } from '../platform/types';
import type { Unsubscribe } from '../types/subscriptions';
import { checkHealth } from './system/systemService';

const RECONNECT_INTERVAL_MS = 5000;

function checkServerWhileOffline(): void {
  if (!onlineManager.isOnline()) {
    // apiClient records the result of every request, including this failure.
    checkHealth().catch(() => undefined);
  }
}

/** Keeps `onlineManager` current. The server can return without any change in the phone's network. */
export function monitorConnectivity(networkMonitor: NetworkMonitor): Unsubscribe {
  const unsubscribe = networkMonitor.subscribe(isOnline => onlineManager.setOnline(isOnline));
  const reconnectTimer = setInterval(checkServerWhileOffline, RECONNECT_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(reconnectTimer);
  };
}
