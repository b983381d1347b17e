import { waitFor } from '@testing-library/react-native';

/** Waits for the first poll's response. The app receives every change that is committed after it. */
export function waitUntilPushRegistered(platform) {
  return waitFor(() => expect(platform.pushService.cursor).toBeDefined());
}
