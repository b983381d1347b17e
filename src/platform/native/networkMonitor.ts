import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  // By default NetInfo polls a Google host and accepts only status 204.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.status === 200),
  });

  return {
    subscribe: listener =>
      // Both values are null until the first check has finished.
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
