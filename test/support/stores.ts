import { useDeferredLinkStore } from '../../src/stores/deferredLinkStore';
import { useDeliveryStore, useQueueStore } from '../../src/stores/queueStore';
import { useReminderStore } from '../../src/stores/reminderStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { storage } from '../../src/stores/storage';

const STORES = [
  useDeferredLinkStore,
  useDeliveryStore,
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
