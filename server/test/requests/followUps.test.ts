import { expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import {
  getRequest,
  getSubmissionResult,
  postRequestAction,
  submitRequest,
} from '../support/requests.js';
import { factories } from '../support/testServer.js';

function createDoneReport(overrides = {}) {
  return factories.createRequest({ type: 'problem', status: 'done', ...overrides });
}

function getFollowUpFields({ author, request }) {
  return { author, type: request.type, followUpOfId: request.id };
}

it('opens a new request that links to the finished one', async () => {
  const report = await createDoneReport();

  const response = await submitRequest(getFollowUpFields(report));

  expect(response.body).toMatchObject({
    status: 'new',
    isFollowUp: true,
    links: [{ relation: 'previous', id: report.request.id }],
  });
});

it('leaves the finished request done, with a link instead of the action', async () => {
  const report = await createDoneReport();

  const { body: followUp } = await submitRequest(getFollowUpFields(report));

  expect(await getRequest(report.author, report.request)).toMatchObject({
    status: 'done',
    actions: ['comment'],
    links: [{ relation: 'follow_up', id: followUp.id }],
  });
});

it('lets a guest follow up a city report', async () => {
  const report = await createDoneReport({
    author: await factories.createGuest(),
    type: 'city_problem',
  });

  expect(await getSubmissionResult(getFollowUpFields(report))).toBe('created');
});

it('links a problem report to a finished cleaning', async () => {
  const { author, request } = await createDoneReport({ type: 'cleaning' });

  await submitRequest({ author, type: 'problem', followUpOfId: request.id });

  expect((await getRequest(author, request)).links).toMatchObject([{ relation: 'follow_up' }]);
});

it('offers no follow-up to an author who has left the section', async () => {
  const { author, request } = await createDoneReport();

  await revokeMembership(author);

  expect((await getRequest(author, request)).actions).toEqual(['comment']);
});

it('rejects a second follow-up', async () => {
  const report = await createDoneReport();
  await submitRequest(getFollowUpFields(report));

  expect(await getSubmissionResult(getFollowUpFields(report))).toBe('409 follow_up_exists');
});

it('allows another follow-up after the first is cancelled', async () => {
  const report = await createDoneReport();
  const { body: followUp } = await submitRequest(getFollowUpFields(report));
  await postRequestAction(report.author, followUp, 'cancel');

  expect(await getSubmissionResult(getFollowUpFields(report))).toBe('created');
});

it.each([{ status: 'in_progress' }, { status: 'rejected' }, { type: 'taxi' }])(
  'rejects a follow-up of a request with %j',
  async overrides => {
    const report = await createDoneReport(overrides);

    expect(await getSubmissionResult(getFollowUpFields(report))).toBe('409 request_changed');
  },
);

it('rejects a follow-up in another section', async () => {
  const fields = { ...getFollowUpFields(await createDoneReport()), type: 'city_problem' };

  expect(await getSubmissionResult(fields)).toBe('followUpOfId invalid');
});

it('returns 404 for the report of another author', async () => {
  const { request } = await createDoneReport();

  expect(await getSubmissionResult({ type: 'problem', followUpOfId: request.id })).toBe(
    '404 not_found',
  );
});
