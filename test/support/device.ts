import { callApi } from './testServer';

export async function returnToForeground({ appLifecycle }) {
  await appLifecycle.emit(false);
  await appLifecycle.emit(true);
}

/** Connects or disconnects a phone whose app was rendered with the URL of `proxy`. */
export async function setOnline({ networkMonitor }, proxy, isOnline) {
  if (isOnline) {
    proxy.isReachable = true;
  } else {
    proxy.disconnect();
    // Any response marks the app online, so this round trip lets it handle those already received.
    await callApi({}, 'GET', '/health');
  }
  await networkMonitor.emit(isOnline);
}
