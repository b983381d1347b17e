import { focusManager, onlineManager } from '@tanstack/react-query';
import { failAsUnreachable, FakeQueueServer } from '../../../test/fakes/FakeQueueServer';
import { createFakePlatform } from '../../../test/fakes/platform';
import storedQueueV1 from '../../../test/fixtures/queue.v1.json';
import { readStoredQueueItems, resetStoresInMemory } from '../../../test/support/stores';
import { listOwnItems, useDeliveryStore } from '../../stores/queueStore';
import { storage } from '../../stores/storage';
import { ApiError } from '../../utils/apiError';
import {
  endSession,
  expireSession,
  restoreSession,
  startGuestSession,
  startSession,
} from '../session';
import { MAX_SERVER_ERROR_COUNT, QueueItemError } from './failures';
import { OfflineQueue } from './OfflineQueue';

const DAY_MS = 24 * 60 * 60 * 1000;
const USER_ID = storedQueueV1.state.items[0].ownerId;

let platform;
let server;
let queue;
let stopQueue;

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function startQueue() {
  queue = new OfflineQueue({
    fileStore: platform.fileStore,
    senders: { request: { topics: ['requests'], sendItem: server.sendItem } },
    ensureAccessToken: async () => undefined,
    uploadPhoto: server.uploadPhoto,
  });
  stopQueue = queue.start();
  return advanceTime();
}

async function restartQueue() {
  stopQueue();
  await resetStoresInMemory();
  await restoreSession(platform);
  onlineManager.setOnline(true);
  await startQueue();
}

function setOnline(isOnline) {
  onlineManager.setOnline(isOnline);
  return advanceTime();
}

async function signInAs(id) {
  await startSession(platform, { accessToken: `token-${id}`, user: { id } });
  await advanceTime();
}

function createDraft(text, photoNames = []) {
  const photos = photoNames.map(name => platform.fileStore.createFile(name, 'image/jpeg', name));
  return { kind: 'request', payload: { text }, photos };
}

async function enqueueDrafts(...drafts) {
  await Promise.all(drafts.map(draft => queue.enqueueItem(draft)));
  await advanceTime();
}

async function enqueueOffline(...drafts) {
  await setOnline(false);
  await enqueueDrafts(...drafts);
}

function countPersistedFiles() {
  return platform.fileStore.persistedFiles.size;
}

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

describe('submitItem', () => {
  it("resolves with the server's record when online", async () => {
    const result = await queue.submitItem(createDraft('first'));

    expect(result).toMatchObject({ status: 'sent', record: { text: 'first' } });
  });

  it('resolves as queued, without a request, when offline', async () => {
    await setOnline(false);

    const result = await queue.submitItem(createDraft('first'));

    expect(result).toEqual({ status: 'queued' });
    expect(server.sendItem).not.toHaveBeenCalled();
  });

  it('resolves as queued when the network is lost during the request', async () => {
    server.holdNextItem();
    const result = queue.submitItem(createDraft('first'));
    await advanceTime();

    await setOnline(false);

    expect(await result).toEqual({ status: 'queued' });
  });

  it.each([429, 500, 503])('resolves as queued on a %d', async status => {
    server.refuseNextItem({ status });

    expect(await queue.submitItem(createDraft('first'))).toEqual({ status: 'queued' });
  });

  it('rejects on a refusal, and removes the item with its photos', async () => {
    const draft = createDraft('first', ['a.jpg']);
    const fieldErrors = { text: { code: 'too_short' } };
    server.refuseNextItem({ status: 422, fieldErrors });

    const error = await queue.submitItem(draft).catch(reason => reason);
    await advanceTime();

    expect(error.problem.fieldErrors).toEqual(fieldErrors);
    expect(await readStoredQueueItems()).toEqual([]);
    expect(countPersistedFiles()).toBe(0);
  });

  it('rejects, and keeps nothing, when the item cannot be stored', async () => {
    const draft = createDraft('first', ['a.jpg']);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(queue.submitItem(draft)).rejects.toMatchObject({ code: 'queue_storage_failed' });

    expect(listOwnItems()).toEqual([]);
    expect(countPersistedFiles()).toBe(0);
  });
});

describe('delivery', () => {
  it('stores an item before it sends it', async () => {
    server.sendItem.mockImplementationOnce(readStoredQueueItems);

    const { record: itemsStoredAtSend } = await queue.submitItem(createDraft('first'));

    expect(itemsStoredAtSend).toMatchObject([{ payload: { text: 'first' } }]);
  });

  it('keeps a text behind an earlier item with photos', async () => {
    await enqueueDrafts(createDraft('first', ['a.jpg', 'b.jpg']), createDraft('second'));

    expect(server.listTexts()).toEqual(['first', 'second']);
  });

  it('starts no second request when the network toggles during one', async () => {
    server.holdNextItem();
    await enqueueDrafts(createDraft('first'), createDraft('second'));

    await setOnline(false);
    await setOnline(true);

    expect(server.sendItem).toHaveBeenCalledTimes(1);
  });

  it('sends three items once and in order across a restart and a network toggle', async () => {
    await enqueueOffline(createDraft('first'), createDraft('second'), createDraft('third'));
    const releaseItem = server.holdNextItem();

    await restartQueue();
    await setOnline(false);
    releaseItem();
    await setOnline(true);

    expect(server.listTexts()).toEqual(['first', 'second', 'third']);
    expect(server.sendItem).toHaveBeenCalledTimes(3);
  });

  it('resends with the same client id a week after a lost response', async () => {
    server.loseNextResponse();
    await enqueueDrafts(createDraft('first'));

    await advanceTime(7 * DAY_MS);
    await restartQueue();

    expect(server.sendItem).toHaveBeenCalledTimes(2);
    expect(server.listTexts()).toEqual(['first']);
    expect(await readStoredQueueItems()).toEqual([]);
  });

  it("keeps a sent item until its sender's topics are refetched", async () => {
    const refetchTopics = jest.fn(() => new Promise(() => undefined));
    queue.onItemSent(refetchTopics);

    await enqueueDrafts(createDraft('first'));

    expect(refetchTopics).toHaveBeenCalledWith(['requests'], server.records[0]);
    expect(listOwnItems()).toHaveLength(1);
  });

  it('continues a queue that version 1 stored', async () => {
    await storage.setItem('queue', JSON.stringify(storedQueueV1));

    await restartQueue();

    expect(server.records).toMatchObject([
      { clientId: 'mxn4k2p1-queued', photoUrls: ['/uploads/stored', '/uploads/second.jpg'] },
    ]);
    expect(listOwnItems()).toMatchObject([{ clientId: 'mxn4k9z7-failed' }]);
  });
});

describe('retries', () => {
  it('retries after a 5xx, and keeps later items behind it', async () => {
    await enqueueOffline(createDraft('first'), createDraft('second'));
    server.refuseNextItem({ status: 500 });
    await setOnline(true);

    await advanceTime(1000);

    expect(server.listTexts()).toEqual(['first', 'second']);
  });

  it.each([
    [{ status: 500 }, 499, []],
    [{ status: 500 }, 1000, ['first']],
    [{ status: 429, retryAfterSeconds: 60 }, 59_999, []],
    [{ status: 429, retryAfterSeconds: 60 }, 60_000, ['first']],
  ])('after %j and %d ms has sent %j', async (problem, durationMs, expectedTexts) => {
    server.refuseNextItem(problem);
    await enqueueDrafts(createDraft('first'));

    await advanceTime(durationMs);

    expect(server.listTexts()).toEqual(expectedTexts);
  });

  it('retries at once on a return to the foreground', async () => {
    server.refuseNextItem({ status: 500 });
    await enqueueDrafts(createDraft('first'));

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime();

    expect(server.listTexts()).toEqual(['first']);
  });

  it('fails an item that gets a 5xx on every attempt', async () => {
    server.sendItem.mockRejectedValue(new ApiError({ code: 'unexpected', status: 500 }));
    await enqueueDrafts(createDraft('first'));

    await advanceTime(DAY_MS);

    expect(server.sendItem).toHaveBeenCalledTimes(MAX_SERVER_ERROR_COUNT);
    expect(listOwnItems()).toMatchObject([{ problem: { status: 500 } }]);
  });
});

describe('failed items', () => {
  async function createFailedItem() {
    server.refuseNextItem({ status: 409 });
    await enqueueDrafts(createDraft('first'));
    return listOwnItems()[0];
  }

  it.each([403, 404, 409, 413, 422])('fails an item on a %d and sends the next', async status => {
    server.refuseNextItem({ status });

    await enqueueDrafts(createDraft('first'), createDraft('second'));

    expect(await readStoredQueueItems()).toMatchObject([{ problem: { status } }]);
    expect(server.listTexts()).toEqual(['second']);
  });

  it.each([
    [new QueueItemError('order_stale', 'The order is 11 minutes old'), 'order_stale'],
    [new TypeError('payload.fields is undefined'), 'unexpected'],
  ])('fails an item whose sender throws %p', async (error, expectedCode) => {
    server.sendItem.mockRejectedValueOnce(error);

    await enqueueDrafts(createDraft('first'));

    expect(listOwnItems()).toMatchObject([{ problem: { code: expectedCode } }]);
  });

  it('sends a failed item on retry, with its client id', async () => {
    const { clientId } = await createFailedItem();

    await queue.retryItem(clientId);
    await advanceTime();

    expect(server.records).toMatchObject([{ clientId }]);
  });

  it('replaces a failed item with its edit', async () => {
    const { clientId } = await createFailedItem();
    await setOnline(false);

    await queue.submitItem({ ...createDraft('edited'), replacedClientId: clientId });

    expect(listOwnItems()).toMatchObject([{ payload: { text: 'edited' } }]);
  });

  it('keeps a failed item when its edit is refused', async () => {
    const { clientId } = await createFailedItem();
    server.refuseNextItem({ status: 422 });

    const result = queue.submitItem({ ...createDraft('edited'), replacedClientId: clientId });

    await expect(result).rejects.toMatchObject({ status: 422 });
    expect(listOwnItems()).toMatchObject([{ clientId }]);
  });
});

describe('photos', () => {
  it('deletes its copies after sending', async () => {
    const draft = createDraft('first', ['a.jpg']);
    await enqueueOffline(draft);
    const countWhileQueued = countPersistedFiles();

    await setOnline(true);

    expect(countWhileQueued).toBe(1);
    expect(countPersistedFiles()).toBe(0);
  });

  it('continues with the interrupted photo after a restart', async () => {
    server.uploadPhoto.mockResolvedValueOnce('/uploads/a.jpg');
    server.uploadPhoto.mockImplementationOnce(failAsUnreachable);
    await enqueueDrafts(createDraft('first', ['a.jpg', 'b.jpg']));

    await restartQueue();

    expect(server.listUploadAttempts()).toEqual(['a.jpg', 'b.jpg', 'b.jpg']);
    expect(server.records).toMatchObject([{ photoUrls: ['/uploads/a.jpg', '/uploads/b.jpg'] }]);
  });

  it('uploads again when an upload has expired', async () => {
    server.refuseNextItem({ status: 409, code: 'upload_expired' });

    await enqueueDrafts(createDraft('first', ['a.jpg']));

    expect(server.listUploadAttempts()).toEqual(['a.jpg', 'a.jpg']);
    expect(server.listTexts()).toEqual(['first']);
  });

  it("reports the progress of all of an item's photos together", async () => {
    server.uploadPhoto.mockResolvedValueOnce('/uploads/a.jpg');
    server.uploadPhoto.mockImplementationOnce((_file, report) => new Promise(() => report(0.5)));

    await enqueueDrafts(createDraft('first', ['a.jpg', 'b.jpg']));

    expect(useDeliveryStore.getState().uploadProgress).toBe(0.75);
  });

  it('does not send an item that is discarded during its upload', async () => {
    server.uploadPhoto.mockImplementationOnce(() => queue.discardItem(listOwnItems()[0].clientId));

    await enqueueDrafts(createDraft('first', ['a.jpg']), createDraft('second'));

    expect(server.listTexts()).toEqual(['second']);
  });
});

describe('ownership', () => {
  it('erases the items and their photos at sign-out', async () => {
    const draft = createDraft('first', ['a.jpg']);
    await enqueueOffline(draft);

    await endSession(platform);

    expect(await readStoredQueueItems()).toEqual([]);
    expect(countPersistedFiles()).toBe(0);
  });

  it('sends an item that got a 401 when the same user signs in again', async () => {
    server.sendItem.mockImplementationOnce(async () => {
      await expireSession(platform);
      throw new ApiError({ code: 'unauthorized', status: 401 });
    });
    await enqueueDrafts(createDraft('first'));

    await signInAs(USER_ID);

    expect(server.records).toMatchObject([{ text: 'first', accessToken: `token-${USER_ID}` }]);
  });

  it('erases the items unsent when another user signs in', async () => {
    await enqueueOffline(createDraft('first'));
    await expireSession(platform);
    await setOnline(true);

    await signInAs('other');

    expect(server.sendItem).not.toHaveBeenCalled();
    expect(await readStoredQueueItems()).toEqual([]);
  });

  it('makes no further request when another user signs in during an upload', async () => {
    server.uploadPhoto.mockImplementationOnce(() =>
      startSession(platform, { accessToken: 'token-other', user: { id: 'other' } }),
    );

    await enqueueDrafts(createDraft('first', ['a.jpg', 'b.jpg']));

    expect(server.listUploadAttempts()).toEqual(['a.jpg']);
    expect(server.sendItem).not.toHaveBeenCalled();
  });

  it("keeps a signed-out user's items unsent while a guest uses the app", async () => {
    await enqueueOffline(createDraft('from the user'));
    await expireSession(platform);
    startGuestSession();
    await enqueueDrafts(createDraft('from the guest'));

    await setOnline(true);

    expect(server.listTexts()).toEqual(['from the guest']);
    expect(await readStoredQueueItems()).toMatchObject([{ ownerId: USER_ID }]);
  });

  it("passes a guest's items to the user who signs in, with their client ids", async () => {
    await endSession(platform);
    startGuestSession();
    await enqueueOffline(createDraft('first'));
    const [{ clientId }] = listOwnItems();

    await signInAs('other');
    await setOnline(true);

    expect(server.records).toMatchObject([{ clientId, accessToken: 'token-other' }]);
  });
});
