import {
  countPersistedFiles,
  createDraft,
  enqueueDrafts,
  enqueueOffline,
  platform,
  server,
  setOnline,
  setUpQueue,
  signInAs,
  USER_ID,
} from '../../../test/support/offlineQueue';
import { readStoredQueueItems } from '../../../test/support/stores';
import { listOwnItems } from '../../stores/queueStore';
import { ApiError } from '../../utils/apiError';
import { endSession, expireSession, startGuestSession, startSession } from '../auth/session';

setUpQueue();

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
