import { describe, expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import {
  getRequest,
  getSubmissionResult,
  postRequestAction,
  putPosition,
  verifyPass,
} from '../support/requests.js';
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

  it.each(['new', 'accepted', 'in_progress'])('rejects its request that is %s', async status => {
    const { author, request } = await factories.createRequest({ status });

    await revokeMembership(author);

    expect((await getRequest(author, request)).status).toBe('rejected');
  });

  it('keeps the status of a request whose pass has ended', async () => {
    const { author, request } = await factories.createRequest({ status: 'accepted' });
    clock.setTime(request.pass.validTo);

    await revokeMembership(author);

    expect((await getRequest(author, request)).status).toBe('accepted');
  });

  it.each(['accepted', 'done'])(
    'notifies the author once about the pass of a request that is %s',
    async status => {
      const { author, request } = await factories.createRequest({ status });

      const { alerts } = await capturePushMessage(author, () => revokeMembership(author));

      expect(alerts.filter(alert => alert.refId === request.id)).toMatchObject([
        { kind: 'request_pass_revoked' },
      ]);
    },
  );

  it('frees the slot of its accepted cleaning', async () => {
    const { author } = await factories.createJob({ type: 'cleaning' });

    await revokeMembership(author);

    expect(await getSubmissionResult({ type: 'cleaning' })).toBe('created');
  });

  it.each(['staff', 'executor'])('notifies the %s that its job is closed', async role => {
    const job = await factories.createJob();

    const { alerts } = await capturePushMessage(job[role], () => revokeMembership(job.author));

    expect(alerts).toMatchObject([{ kind: 'request_closed', refId: job.request.id }]);
  });

  it('stops showing the assignee’s position to the former member', async () => {
    const { author, executor, request } = await factories.createJob({ status: 'in_progress' });
    await putPosition(executor, request);

    await revokeMembership(author);

    expect((await getRequest(author, request)).assigneePosition).toBeNull();
  });

  it('makes a revoked executor’s job list refetch', async () => {
    const { executor } = await factories.createJob();

    const { topics } = await capturePushMessage(executor, () => revokeMembership(executor));

    expect(topics).toContain('requests');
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
    const { author, staff } = await factories.createRequest({ status: 'done' });

    await requestAs(author).delete('/me');

    expect(await listNotifications(staff)).toEqual([]);
  });

  it.each([
    ['staff', 'request_deleted'],
    ['executor', 'job_deleted'],
  ])('leaves the %s of an open job only the notification %s', async (role, kind) => {
    const job = await factories.createJob();

    await requestAs(job.author).delete('/me');

    expect(await listNotifications(job[role])).toMatchObject([
      { kind, subject: `Taxi · request ${job.request.number}` },
    ]);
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
