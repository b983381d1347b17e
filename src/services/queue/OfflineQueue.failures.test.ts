import { focusManager } from '@tanstack/react-query';
import {
  advanceTime,
  createDraft,
  DAY_MS,
  enqueueDrafts,
  enqueueOffline,
  queue,
  server,
  setOnline,
  setUpQueue,
} from '../../../test/support/offlineQueue';
import { readStoredQueueItems } from '../../../test/support/stores';
import { listOwnItems } from '../../stores/queueStore';
import { ApiError } from '../../utils/apiError';
import { MAX_SERVER_ERROR_COUNT, QueueItemError } from './failures';

setUpQueue();

describe('retries', () => {
  it('retries after a 5xx, and keeps later items behind it', async () => {
    await enqueueOffline(createDraft('first'), createDraft('second'));
    server.rejectNextItem({ status: 500 });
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
    server.rejectNextItem(problem);
    await enqueueDrafts(createDraft('first'));

    await advanceTime(durationMs);

    expect(server.listTexts()).toEqual(expectedTexts);
  });

  it('retries at once on a return to the foreground', async () => {
    server.rejectNextItem({ status: 500 });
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
    server.rejectNextItem({ status: 409 });
    await enqueueDrafts(createDraft('first'));
    return listOwnItems()[0];
  }

  it.each([403, 404, 409, 413, 422, 507])(
    'fails an item on a %d and sends the next',
    async status => {
      server.rejectNextItem({ status });

      await enqueueDrafts(createDraft('first'), createDraft('second'));

      expect(await readStoredQueueItems()).toMatchObject([{ problem: { status } }]);
      expect(server.listTexts()).toEqual(['second']);
    },
  );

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

  it('keeps a failed item when its edit is rejected', async () => {
    const { clientId } = await createFailedItem();
    server.rejectNextItem({ status: 422 });

    const result = queue.submitItem({ ...createDraft('edited'), replacedClientId: clientId });

    await expect(result).rejects.toMatchObject({ status: 422 });
    expect(listOwnItems()).toMatchObject([{ clientId }]);
  });
});
