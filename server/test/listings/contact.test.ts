import { beforeEach, describe, expect, it } from 'vitest';
import { fetchItems, fetchThread, sendMessage } from '../support/chats.js';
import { runConcurrently } from '../support/concurrency.js';
import { listNotifications } from '../support/notifications.js';
import { factories, requestAs } from '../support/testServer.js';

let expert;
let listing;
let reader;

function postContact(user) {
  return requestAs(user).post(`/listings/${listing.id}/contact`);
}

async function openThread(user) {
  const { body } = await postContact(user).expect(200);
  return body.threadId;
}

beforeEach(async () => {
  ({ expert, listing } = await factories.createExpertWithListing());
  reader = await factories.createUser();
});

it('opens one thread for concurrent calls by one user', async () => {
  const threadIds = await runConcurrently(10, () => openThread(reader));

  expect(new Set(threadIds).size).toBe(1);
});

it('opens another thread for another user', async () => {
  expect(await openThread(await factories.createUser())).not.toBe(await openThread(reader));
});

it("rejects the listing's own expert", async () => {
  expect((await postContact(expert)).status).toBe(403);
});

it('returns 404 for an archived listing', async () => {
  await requestAs(expert).post(`/listings/${listing.id}/archive`);

  expect((await postContact(reader)).status).toBe(404);
});

it('lists no thread for the expert before the first message', async () => {
  await openThread(reader);

  expect(await fetchItems(expert, '/threads')).toEqual([]);
});

describe('after the first message', () => {
  let threadId;

  beforeEach(async () => {
    threadId = await openThread(reader);
    await sendMessage(reader, threadId);
  });

  it("counts it once on the expert's tile", async () => {
    const response = await requestAs(expert).get('/home');

    expect(response.body.tileCounts).toEqual([{ section: 'expert', count: 1 }]);
  });

  it("counts the thread in the expert's totals", async () => {
    const response = await requestAs(expert).get('/listings/own/totals');

    expect(response.body).toEqual({ activeCount: 1, archivedCount: 0, threadCount: 1 });
  });

  it('notifies a user without memberships of the reply', async () => {
    await sendMessage(expert, threadId, { text: 'Gladly' });

    expect(await listNotifications(reader)).toMatchObject([
      { refId: threadId, subject: 'Amara Okafor: Gladly' },
    ]);
  });

  it('keeps the thread open when the listing is archived', async () => {
    await requestAs(expert).post(`/listings/${listing.id}/archive`).expect(200);

    expect((await sendMessage(reader, threadId)).status).toBe(201);
  });

  it("gives the thread the listing's new title", async () => {
    await requestAs(expert)
      .put(`/listings/${listing.id}`)
      .send({ ...listing, title: 'Trade marks' });

    expect(await fetchThread(reader, threadId)).toMatchObject({
      listingId: listing.id,
      title: 'Trade marks',
    });
  });

  it('closes the thread when the expert is revoked', async () => {
    await factories.setMembershipStatus({ membershipId: expert.membershipId, status: 'revoked' });

    expect((await sendMessage(reader, threadId)).body.code).toBe('thread_closed');
  });

  it("erases the thread's title when the expert's account is deleted", async () => {
    await requestAs(expert).delete('/me').expect(204);

    expect(await fetchThread(reader, threadId)).toMatchObject({ title: null, canSend: false });
  });

  it("hides the thread from the expert section's manager", async () => {
    const manager = await factories.createManager({ section: 'expert' });

    expect((await requestAs(manager).get(`/threads/${threadId}`)).status).toBe(404);
  });
});
