import storedQueueV1 from '../../../test/fixtures/queue.v1.json';
import {
  advanceTime,
  countPersistedFiles,
  createDraft,
  DAY_MS,
  enqueueDrafts,
  enqueueOffline,
  queue,
  restartQueue,
  server,
  setOnline,
  setUpQueue,
} from '../../../test/support/offlineQueue';
import { readStoredQueueItems } from '../../../test/support/stores';
import { listOwnItems } from '../../stores/queueStore';
import { storage } from '../../stores/storage';

setUpQueue();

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
    server.rejectNextItem({ status });

    expect(await queue.submitItem(createDraft('first'))).toEqual({ status: 'queued' });
  });

  it('rejects on a rejection, and removes the item with its photos', async () => {
    const draft = createDraft('first', ['a.jpg']);
    const fieldErrors = { text: { code: 'too_short' } };
    server.rejectNextItem({ status: 422, fieldErrors });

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
    server.sendItem.mockImplementationOnce(async () => ({ record: await readStoredQueueItems() }));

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
    server.dropNextResponse();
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
