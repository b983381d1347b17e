import { describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { getRequest, postRequestAction } from '../support/requests.js';
import { factories, requestAs } from '../support/testServer.js';

const REASON = { reason: 'No driver is available.' };

describe('status', () => {
  it.each([
    ['new', 'accept', 'accepted'],
    ['accepted', 'start', 'in_progress'],
    ['in_progress', 'complete', 'done'],
    ['new', 'reject', 'rejected'],
    ['accepted', 'reject', 'rejected'],
  ])('moves from %s by "%s" to %s', async (status, action, expectedStatus) => {
    const { staff, request } = await factories.createRequest({ type: 'taxi', status });

    const response = await postRequestAction(staff, request, action, REASON);

    expect(response.body.status).toBe(expectedStatus);
  });

  it.each([
    ['new', 'start'],
    ['accepted', 'accept'],
    ['accepted', 'complete'],
    ['in_progress', 'reject'],
    ['done', 'start'],
    ['rejected', 'accept'],
    ['cancelled', 'accept'],
  ])('returns 409 when it is %s and staff apply "%s"', async (status, action) => {
    const { staff, request } = await factories.createRequest({ type: 'taxi', status });

    const response = await postRequestAction(staff, request, action, REASON);

    expect(response.body).toMatchObject({ status: 409, code: 'request_changed' });
  });

  it.each([
    ['new', 200],
    ['accepted', 409],
  ])(
    'for the author’s cancellation of a %s request, returns %i',
    async (status, expectedStatus) => {
      const { author, request } = await factories.createRequest({ status });

      expect((await postRequestAction(author, request, 'cancel')).status).toBe(expectedStatus);
    },
  );

  it('requires a reason for a rejection', async () => {
    const { staff, request } = await factories.createRequest();

    const response = await postRequestAction(staff, request, 'reject', { reason: ' ' });

    expect(response.body.fieldErrors.reason.code).toBe('required');
  });

  it('records each change with its actor', async () => {
    const { request } = await factories.createRequest({ status: 'done' });

    expect(request.events).toMatchObject([
      { kind: 'submitted', actorName: 'Sofia Marin' },
      { kind: 'accepted', actorName: 'Hanna Berg' },
      { kind: 'started', actorName: 'Hanna Berg' },
      { kind: 'completed', actorName: 'Hanna Berg' },
    ]);
  });
});

describe('races', () => {
  async function raceCancelAndAccept() {
    const { author, staff, request } = await factories.createRequest();
    const [cancellation, acceptance] = await Promise.all([
      postRequestAction(author, request, 'cancel'),
      postRequestAction(staff, request, 'accept'),
    ]);
    const { status, pass } = await getRequest(author, request);
    return {
      cancel: cancellation.status,
      accept: acceptance.status,
      status,
      hasPass: pass !== null,
    };
  }

  it('lets exactly one of cancel and accept win, and issues a pass only for accept', async () => {
    const consistentOutcome = expect.toBeOneOf([
      { cancel: 200, accept: 409, status: 'cancelled', hasPass: false },
      { cancel: 409, accept: 200, status: 'accepted', hasPass: true },
    ]);

    const outcomes = await runConcurrently(15, raceCancelAndAccept);

    expect(outcomes).toEqual(Array(15).fill(consistentOutcome));
  });

  it('lets one of ten concurrent acceptances win', async () => {
    const { staff, request } = await factories.createRequest();

    const responses = await runConcurrently(10, () => postRequestAction(staff, request, 'accept'));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
  });
});

describe('access', () => {
  it.each([
    ['author', 'new', ['cancel', 'comment']],
    ['author', 'accepted', ['comment']],
    [
      'staff',
      'new',
      ['accept', 'reject', 'assign', 'comment', 'attach', 'set_urgency', 'add_note'],
    ],
    ['staff', 'cancelled', ['comment', 'add_note']],
    ['executor', 'new', ['comment', 'add_note']],
    ['executor', 'accepted', ['start', 'comment', 'add_note']],
    ['executor', 'in_progress', ['complete', 'comment', 'share_position', 'add_note']],
  ])('offers the %s of a %s request %j', async (role, status, expectedActions) => {
    const job = await factories.createJob({ status });

    expect((await getRequest(job[role], job.request)).actions).toEqual(expectedActions);
  });

  it.each([
    ['author', 'accept'],
    ['executor', 'accept'],
    ['executor', 'reject'],
    ['staff', 'cancel'],
  ])('returns 403 when the %s applies "%s"', async (role, action) => {
    const job = await factories.createJob({ status: 'new' });

    expect((await postRequestAction(job[role], job.request, action, REASON)).status).toBe(403);
  });

  it.each([
    ['staff', 'office'],
    ['executor', 'apartment'],
    ['member', 'apartment'],
  ])('hides an apartment request from an unrelated %s of %s', async (role, section) => {
    const { request } = await factories.createRequest();
    const user = await factories.createMember({ role, section });

    expect((await requestAs(user).get(`/requests/${request.id}`)).status).toBe(404);
  });

  it('hides a request from the other parent of the child', async () => {
    const { request } = await factories.createRequest({ type: 'benefit' });
    const otherParent = await factories.createParent({
      billingAccountId: request.billingAccountId,
    });

    expect((await postRequestAction(otherParent, request, 'cancel')).status).toBe(404);
  });

  it('lets a guest cancel their report', async () => {
    const author = await factories.createGuest();
    const { request } = await factories.createRequest({ author, type: 'city_problem' });

    expect((await postRequestAction(author, request, 'cancel')).body.status).toBe('cancelled');
  });
});
