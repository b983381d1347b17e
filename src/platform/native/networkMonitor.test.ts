import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const networkMonitor = createNetworkMonitor('https://quadra.example');
const [configuration] = NetInfo.configure.mock.lastCall;

it("checks reachability against the API's host", () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://quadra.example/health',
    useNativeReachability: false,
  });
});

it.each([
  [200, true],
  [502, false],
])('maps the health status %i to reachable %s', async (status, isReachable) => {
  expect(await configuration.reachabilityTest({ status })).toBe(isReachable);
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the state %j to isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
