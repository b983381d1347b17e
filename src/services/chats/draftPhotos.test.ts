import { createFakePlatform } from '../../../test/fakes/platform';
import storedDraftsV1 from '../../../test/fixtures/drafts.v1.json';
import { selectDraftPhotos, useDraftStore } from '../../stores/draftStore';
import { GUEST_OWNER_ID } from '../../stores/sessionStore';
import { storage } from '../../stores/storage';
import { endSession, restoreSession, startSession } from '../auth/session';
import { addDraftPhotos } from './draftPhotos';

const SESSION = { accessToken: 'token', user: { id: 'second' } };

async function createPlatformWithPhoto(ownerId) {
  const platform = createFakePlatform();
  await restoreSession(platform);
  const file = platform.fileStore.createFile('a.jpg', 'image/jpeg', 'content');
  await addDraftPhotos(platform.fileStore, { ownerId, threadKey: 'support' }, [file]);
  return platform;
}

it('adds a photo to a draft that was stored without the field "photos"', async () => {
  await storage.setItem('drafts', JSON.stringify(storedDraftsV1));

  await createPlatformWithPhoto(GUEST_OWNER_ID);

  expect(useDraftStore.getState()).toMatchObject({
    ...storedDraftsV1.state,
    photos: [{ file: { name: 'a.jpg' } }],
  });
});

it("passes a guest's photo to the user who signs in", async () => {
  const platform = await createPlatformWithPhoto(GUEST_OWNER_ID);

  await startSession(platform, SESSION);

  expect(selectDraftPhotos(useDraftStore.getState(), 'second', 'support')).toHaveLength(1);
});

it.each([
  ['at sign-out', platform => endSession(platform)],
  ['when another user signs in', platform => startSession(platform, SESSION)],
])('erases a photo and its file %s', async (_description, changeSession) => {
  const platform = await createPlatformWithPhoto('first');

  await changeSession(platform);

  expect(useDraftStore.getState().photos).toEqual([]);
  expect(platform.fileStore.persistedFiles.size).toBe(0);
});
