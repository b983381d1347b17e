import { failAsUnreachable } from '../../../test/fakes/FakeQueueServer';
import {
  advanceTime,
  countPersistedFiles,
  createDraft,
  enqueueDrafts,
  enqueueOffline,
  queue,
  restartQueue,
  server,
  setOnline,
  setUpQueue,
} from '../../../test/support/offlineQueue';
import { listOwnItems, useDeliveryStore } from '../../stores/queueStore';
import { ApiError } from '../../utils/apiError';

setUpQueue();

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
    server.rejectNextItem({ status: 409, code: 'upload_expired' });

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

describe('a photo whose upload fails', () => {
  it.each([429, 500])('with a %d does not hold up a later text', async status => {
    server.uploadPhoto.mockRejectedValue(new ApiError({ code: 'rejected', status }));

    await enqueueDrafts(createDraft('first', ['a.jpg']), createDraft('second'));

    expect(server.listTexts()).toEqual(['second']);
  });

  it('without a response does not hold up a later text after the reconnect', async () => {
    server.uploadPhoto.mockImplementation(failAsUnreachable);
    await enqueueDrafts(createDraft('first', ['a.jpg']), createDraft('second'));

    await setOnline(true);

    expect(server.listTexts()).toEqual(['second']);
  });

  it('is sent by the next retry', async () => {
    server.uploadPhoto.mockRejectedValueOnce(new ApiError({ code: 'unexpected', status: 500 }));
    await enqueueDrafts(createDraft('first', ['a.jpg']), createDraft('second'));

    await advanceTime(1000);

    expect(server.listTexts()).toEqual(['second', 'first']);
  });
});

describe('an edit that replaces a photo', () => {
  async function createEdit() {
    server.rejectNextItem({ status: 422 });
    await enqueueDrafts(createDraft('first', ['a.jpg']));
    const [failedItem] = listOwnItems();
    return { ...createDraft('edited', ['b.jpg', 'c.jpg']), replacedClientId: failedItem.clientId };
  }

  it("deletes the failed item's copy when it is stored", async () => {
    const edit = await createEdit();
    await setOnline(false);

    await queue.submitItem(edit);

    expect(countPersistedFiles()).toBe(2);
  });

  it("keeps only the failed item's copy when it is rejected", async () => {
    const edit = await createEdit();
    server.rejectNextItem({ status: 422 });

    await queue.submitItem(edit).catch(() => advanceTime());

    expect(countPersistedFiles()).toBe(1);
  });
});
