import { onlineManager } from '@tanstack/react-query';
import { restoreSession, startSession } from '../../src/services/auth/session';
import { OfflineQueue } from '../../src/services/queue/OfflineQueue';
import { FakeQueueServer } from '../fakes/FakeQueueServer';
import { createFakePlatform } from '../fakes/platform';
import storedQueueV1 from '../fixtures/queue.v1.json';
import { resetStoresInMemory } from './stores';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const USER_ID = storedQueueV1.state.items[0].ownerId;

// setUpQueue assigns these for each test, and restartQueue replaces `queue`.
export let platform;
export let server;
export let queue;
let stopQueue;

/** Before each test, signs in as USER_ID and starts an empty queue, with fake timers. */
export function setUpQueue() {
  beforeEach(async () => {
    jest.useFakeTimers();
    platform = createFakePlatform();
    server = new FakeQueueServer();
    await signInAs(USER_ID);
    await startQueue();
  });

  afterEach(() => {
    stopQueue();
    jest.useRealTimers();
  });
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function startQueue() {
  const { sendItem, findRecord, cancelRecord } = server;
  queue = new OfflineQueue({
    fileStore: platform.fileStore,
    senders: { request: { topics: ['requests'], sendItem, findRecord, cancelRecord } },
    ensureAccessToken: async () => undefined,
    uploadPhoto: server.uploadPhoto,
  });
  stopQueue = queue.start();
  return advanceTime();
}

export async function restartQueue() {
  stopQueue();
  await resetStoresInMemory();
  await restoreSession(platform);
  onlineManager.setOnline(true);
  await startQueue();
}

export function setOnline(isOnline) {
  onlineManager.setOnline(isOnline);
  return advanceTime();
}

export async function signInAs(id) {
  await startSession(platform, { accessToken: `token-${id}`, user: { id } });
  await advanceTime();
}

export function createDraft(text, photoNames = []) {
  const photos = photoNames.map(name => platform.fileStore.createFile(name, 'image/jpeg', name));
  return { kind: 'request', payload: { text }, photos };
}

export async function enqueueDrafts(...drafts) {
  await Promise.all(drafts.map(draft => queue.enqueueItem(draft)));
  await advanceTime();
}

export async function enqueueOffline(...drafts) {
  await setOnline(false);
  await enqueueDrafts(...drafts);
}

export function countPersistedFiles() {
  return platform.fileStore.persistedFiles.size;
}
