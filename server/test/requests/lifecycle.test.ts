import { describe, expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { getRequest, postRequestAction, putPosition, verifyPass } from '../support/requests.js';
import { signInFromGuest } from '../support/signIn.js';
import { clock, factories, requestAs, services } from '../support/testServer.js';

describe('revoking a membership', () => {
  it.each([
    ['2027-01-09T10:59:59Z', 'revoked'],
    ['2027-01-09T11:00:00Z', 'expired'],
  ])('at %s leaves its pass %s', async (now, expectedStatus) => {
    const { author, staff, request } = await factories.createRequest({ status: 'accepted' });
    clock.setTime(now);

    await revokeMembership(author);

    expect((await verifyPass(staff, request.pass.code)).body.status).toBe(expectedStatus);
  });

  it('keeps a pass that was requested for another child', async () => {
    const author = await factories.createParent();
    const { id: billingAccountId } = await factories.addChild({ parentId: author.id });
    const overrides = { author, billingAccountId, section: 'school', status: 'accepted' };
    const { request } = await factories.createRequest(overrides);

    await revokeMembership(author);

    expect((await getRequest(author, request)).pass.isRevoked).toBe(false);
  });

  it('rejects its new requests', async () => {
    const { author, request } = await factories.createRequest();

    await revokeMembership(author);

    expect((await getRequest(author, request)).status).toBe('rejected');
  });

  it('unassigns an executor’s job and deletes the position', async () => {
    const { author, executor, request } = await factories.createJob({ status: 'in_progress' });
    await putPosition(executor, request);

    await revokeMembership(executor);

    expect(await getRequest(author, request)).toMatchObject({
      assigneeId: null,
      assigneePosition: null,
    });
  });

  it('keeps the job of an executor who is also staff', async () => {
    const { author, executor, request } = await factories.createJob();
    await factories.createMembership({ userId: executor.id, section: 'apartment', role: 'staff' });

    await revokeMembership(executor);

    expect((await getRequest(author, request)).assigneeId).toBe(executor.id);
  });

  it('hides a finished job from the executor', async () => {
    const { executor, request } = await factories.createJob({ status: 'done' });

    await revokeMembership(executor);

    expect((await requestAs(executor).get(`/requests/${request.id}`)).status).toBe(404);
  });
});

describe('deleting an account', () => {
  it('deletes the staff’s notifications about the user’s requests', async () => {
    const { author, staff } = await factories.createRequest();

    await requestAs(author).delete('/me');

    expect(await listNotifications(staff)).toEqual([]);
  });

  it('erases the user’s passes', async () => {
    const { author, staff, request } = await factories.createRequest({ status: 'accepted' });

    await requestAs(author).delete('/me');

    expect((await verifyPass(staff, request.pass.code)).body.status).toBe('unknown');
  });

  it('erases the photos of the user’s requests', async () => {
    const author = await factories.createTenant();
    const upload = await factories.createPhotoUpload({ userId: author.id });
    await factories.createRequest({ author, type: 'problem', photos: [upload.url] });

    await requestAs(author).delete('/me');

    await expect(services.fileService.openFile(upload.id)).rejects.toThrow('was not found');
  });

  it('unassigns the user’s jobs', async () => {
    const { author, executor, request } = await factories.createJob();

    await requestAs(executor).delete('/me');

    expect((await getRequest(author, request)).assigneeId).toBeNull();
  });
});

it('makes the user who signs in the actor of the guest’s comments', async () => {
  const guest = await factories.createGuest();
  const { request } = await factories.createRequest({ author: guest, type: 'city_problem' });
  await postRequestAction(guest, request, 'comments', { text: 'Still dark.' });

  const session = await signInFromGuest(guest);

  expect((await getRequest(session, request)).events).toMatchObject([
    { isOwn: true },
    { isOwn: true },
  ]);
});
