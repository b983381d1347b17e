import { waitFor } from '@testing-library/react-native';
import { storage } from '../../src/stores/storage';

export function readStoredQueries(user) {
  return storage.getItem(`queries:${user.id}`);
}

/** Writes to the offline cache are throttled, so a test waits for one before it restarts the app. */
export function waitUntilCached(user, text) {
  return waitFor(async () => expect(await readStoredQueries(user)).toContain(text));
}

export function waitUntilErased(user, text) {
  return waitFor(async () => expect(await readStoredQueries(user)).not.toContain(text));
}
