import { waitFor } from '@testing-library/react-native';
import { useDeferredLinkStore } from '../../src/stores/deferredLinkStore';
import { useDraftStore } from '../../src/stores/draftStore';
import { useOfflineFileStore } from '../../src/stores/offlineFileStore';
import { useOpenThreadStore } from '../../src/stores/openThreadStore';
import { usePhotoUploadStore } from '../../src/stores/photoUploadStore';
import { usePositionSharingStore } from '../../src/stores/positionSharingStore';
import { updateItems, useDeliveryStore, useQueueStore } from '../../src/stores/queueStore';
import { useReminderStore } from '../../src/stores/reminderStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { storage } from '../../src/stores/storage';

const STORES = [
  useDeferredLinkStore,
  useDeliveryStore,
  useDraftStore,
  useOfflineFileStore,
  useOpenThreadStore,
  usePhotoUploadStore,
  usePositionSharingStore,
  useQueueStore,
  useReminderStore,
  useSessionStore,
];

/** Resets the stores as the end of the process would, leaving AsyncStorage as it was. */
export async function resetStoresInMemory() {
  const entries = await storage.getMany(await storage.getAllKeys());
  await Promise.all(STORES.map(store => store.setState(store.getInitialState())));
  await storage.setMany(entries);
}

export async function readStoredQueueItems() {
  return JSON.parse(await storage.getItem('queue')).state.items;
}

export function setQueueAge(minuteCount) {
  const createdAt = new Date(Date.now() - minuteCount * 60_000).toISOString();
  return updateItems(items => items.map(item => ({ ...item, createdAt })));
}

/** Leaves the items as the last permitted 500 does. */
export function failQueueItems() {
  const problem = { status: 500, code: 'unexpected' };
  return updateItems(items => items.map(item => ({ ...item, problem })));
}

export function waitUntilQueueEmpty() {
  return waitFor(async () => expect(await readStoredQueueItems()).toEqual([]));
}
