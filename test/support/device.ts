export async function returnToForeground({ appLifecycle }) {
  await appLifecycle.emit(false);
  await appLifecycle.emit(true);
}

/** Connects or disconnects a phone whose app was rendered with the URL of `proxy`. */
export async function setOnline({ networkMonitor }, proxy, isOnline) {
  proxy.isReachable = isOnline;
  await networkMonitor.emit(isOnline);
}
