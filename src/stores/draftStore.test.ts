import { createFakePlatform } from '../../test/fakes/platform';
import storedDraftsV1 from '../../test/fixtures/drafts.v1.json';
import { endSession, expireSession, restoreSession, startSession } from '../services/auth/session';
import { appendDraft, saveDraft, useDraftStore } from './draftStore';
import { GUEST_OWNER_ID } from './sessionStore';
import { storage } from './storage';

const platform = createFakePlatform();

function signInAs(id) {
  return startSession(platform, { accessToken: `token-${id}`, user: { id } });
}

async function readStoredDrafts() {
  return JSON.parse(await storage.getItem('drafts')).state.drafts;
}

it('restores drafts that version 1 stored', async () => {
  await storage.setItem('drafts', JSON.stringify(storedDraftsV1));

  await restoreSession(platform);

  expect(useDraftStore.getState().drafts).toEqual({ guest: { support: 'Is the pool open?' } });
});

it('does not append a text twice', async () => {
  await saveDraft('first', 'admin', 'About invoice 1: is it due?');

  await appendDraft('first', 'admin', 'About invoice 1: ');

  expect(await readStoredDrafts()).toEqual({ first: { admin: 'About invoice 1: is it due?' } });
});

it('erases drafts at sign-out', async () => {
  await saveDraft('first', 'admin', 'Hello');

  await endSession(platform);

  expect(await readStoredDrafts()).toEqual({});
});

it.each([
  ['first', { first: { admin: 'Hello' } }],
  ['second', { second: {} }],
])('keeps only the drafts of user %s, who signs in after a 401', async (userId, expected) => {
  await signInAs('first');
  await saveDraft('first', 'admin', 'Hello');
  await expireSession(platform);

  await signInAs(userId);

  expect(await readStoredDrafts()).toEqual(expected);
});

it("passes a guest's draft to the user who signs in", async () => {
  await saveDraft(GUEST_OWNER_ID, 'support', 'Hello');

  await signInAs('first');

  expect(await readStoredDrafts()).toEqual({ first: { support: 'Hello' } });
});
