import {
  advanceTime,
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
import { ApiError } from '../../utils/apiError';

const SERVER_ERROR = new ApiError({ code: 'unexpected', status: 500 });

setUpQueue();

/** The server saves "first" and the app goes offline without the response. Returns the client id. */
async function sendWithLostResponse() {
  server.dropNextResponse();
  await enqueueDrafts(createDraft('first'));
  return listOwnItems()[0].clientId;
}

function recordNotices() {
  const listener = jest.fn();
  queue.onNotice(listener);
  return listener;
}

describe('the stored outcome of an item', () => {
  it('is unconfirmed before the response arrives', async () => {
    server.holdNextItem();

    await enqueueDrafts(createDraft('first'));

    expect(await readStoredQueueItems()).toMatchObject([{ unconfirmedVersion: 'current' }]);
  });

  it('is known while no attempt was made', async () => {
    await enqueueOffline(createDraft('first'));

    expect(await readStoredQueueItems()).toMatchObject([{ unconfirmedVersion: null }]);
  });

  it.each([422, 429, 500])('is known after a %d that saved nothing', async status => {
    server.rejectNextItem({ status });

    await enqueueDrafts(createDraft('first'));

    expect(await readStoredQueueItems()).toMatchObject([{ unconfirmedVersion: null }]);
  });

  it('stays unconfirmed when a 429 follows a lost response', async () => {
    await sendWithLostResponse();
    server.rejectNextItem({ status: 429 });

    await setOnline(true);

    expect(await readStoredQueueItems()).toMatchObject([{ unconfirmedVersion: 'current' }]);
  });

  it.each([404, 500])('is sent when a %d follows a lost response', async status => {
    await sendWithLostResponse();
    server.rejectNextItem({ status });

    await setOnline(true);

    expect(await readStoredQueueItems()).toEqual([]);
  });

  it('is reported as unconfirmed when every attempt and lookup returns 500', async () => {
    const onNotice = recordNotices();
    server.sendItem.mockRejectedValue(SERVER_ERROR);
    server.findRecord.mockRejectedValue(SERVER_ERROR);
    await enqueueDrafts(createDraft('first'));

    await advanceTime(DAY_MS);

    expect(onNotice.mock.calls).toEqual([['request', 'unconfirmed']]);
  });
});

describe('discarding an unconfirmed item', () => {
  it('cancels its record after a restart', async () => {
    await queue.discardItem(await sendWithLostResponse());

    await restartQueue();

    expect(server.cancelRecord).toHaveBeenCalledWith(server.records[0]);
    expect(listOwnItems()).toEqual([]);
  });

  it('sends nothing when it never arrived', async () => {
    await queue.discardItem(await sendWithLostResponse());
    server.records = [];

    await setOnline(true);

    expect(server.records).toEqual([]);
    expect(listOwnItems()).toEqual([]);
  });

  it('cancels its record when the request was in progress', async () => {
    const releaseItem = server.holdNextItem();
    await enqueueDrafts(createDraft('first'));
    await queue.discardItem(listOwnItems()[0].clientId);

    releaseItem();
    await advanceTime();

    expect(server.cancelRecord).toHaveBeenCalledWith(server.records[0]);
  });

  it('repeats a cancellation that returned 500', async () => {
    await queue.discardItem(await sendWithLostResponse());
    server.cancelRecord.mockRejectedValueOnce(SERVER_ERROR);
    await setOnline(true);

    await advanceTime(DAY_MS);

    expect(server.cancelRecord).toHaveBeenCalledTimes(2);
  });

  it('keeps it as failed when it is too late to cancel', async () => {
    await queue.discardItem(await sendWithLostResponse());
    server.cancelRecord.mockResolvedValue(false);

    await setOnline(true);

    expect(await readStoredQueueItems()).toMatchObject([{ problem: { code: 'not_cancelled' } }]);
  });
});

describe('editing an unconfirmed item', () => {
  async function createEdit(text = 'edited') {
    const clientId = await sendWithLostResponse();
    await queue.failItem(clientId, SERVER_ERROR);
    await setOnline(true);
    return { ...createDraft(text), replacedClientId: clientId };
  }

  it('returns the earlier version, and makes no second record', async () => {
    const result = await queue.submitItem(await createEdit());

    expect(result).toMatchObject({ record: { text: 'first' }, isEarlierVersion: true });
    expect(server.listTexts()).toEqual(['first']);
  });

  it('returns the earlier version when that arrives after the lookup', async () => {
    server.findRecord.mockResolvedValue(undefined);

    const result = await queue.submitItem(await createEdit());

    expect(result).toMatchObject({ record: { text: 'first' }, isEarlierVersion: true });
  });

  it('is an ordinary success when nothing was changed', async () => {
    const result = await queue.submitItem(await createEdit('first'));

    expect(result).toMatchObject({ status: 'sent', isEarlierVersion: false });
  });

  it('sends the edit when the earlier version never arrived', async () => {
    const edit = await createEdit();
    server.records = [];

    await queue.submitItem(edit);

    expect(server.listTexts()).toEqual(['edited']);
  });

  it("does not take the edit's own lost response for the earlier version", async () => {
    const edit = await createEdit();
    server.records = [];
    server.dropNextResponse();
    await enqueueDrafts(edit);

    await setOnline(true);

    expect(listOwnItems()).toEqual([]);
  });

  it('sends the edit as a new record on a retry after the user was told', async () => {
    const edit = await createEdit();
    await enqueueDrafts(edit);

    await queue.retryItem(edit.replacedClientId);
    await advanceTime();

    expect(server.listTexts()).toEqual(['first', 'edited']);
  });
});
