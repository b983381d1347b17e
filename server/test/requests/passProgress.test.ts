import { expect, it } from 'vitest';
import { deliverQueuedEmails } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { getRequest, listEventKinds, postRequestAction } from '../support/requests.js';
import { clock, factories, messageLog, runJob } from '../support/testServer.js';

const AFTER_END = '2027-01-10T09:00:00Z';

function runJobAt(time) {
  clock.setTime(time);
  return runJob('advance_pass_requests');
}

it.each([
  ['2027-01-09T08:59:59Z', 'accepted'],
  ['2027-01-09T09:00:00Z', 'in_progress'],
  ['2027-01-09T10:59:59Z', 'in_progress'],
  ['2027-01-09T11:00:00Z', 'done'],
])('at %s leaves an accepted pass %s', async (time, expectedStatus) => {
  const { author, request } = await factories.createRequest({ status: 'accepted' });

  await runJobAt(time);

  expect((await getRequest(author, request)).status).toBe(expectedStatus);
});

it('dates the steps by the pass when the job runs late', async () => {
  const { author, request } = await factories.createRequest({ status: 'accepted' });

  await runJobAt(AFTER_END);

  expect((await getRequest(author, request)).events.slice(2)).toMatchObject([
    { kind: 'started', createdAt: request.pass.validFrom },
    { kind: 'completed', createdAt: request.pass.validTo },
  ]);
});

it('dates the start of a pass that had already begun at its acceptance', async () => {
  const { author, request } = await factories.createExpectedGuest();

  await runJobAt('2027-01-08T09:01:00Z');

  expect((await getRequest(author, request)).events.at(-1)).toMatchObject({
    kind: 'started',
    createdAt: '2027-01-08T09:00:00.000Z',
  });
});

it('records no step twice for a pass that staff have started', async () => {
  const { author, request } = await factories.createRequest({ status: 'in_progress' });
  await runJobAt(AFTER_END);

  await runJobAt(AFTER_END);

  expect(listEventKinds(await getRequest(author, request))).toEqual([
    'submitted',
    'accepted',
    'started',
    'completed',
  ]);
});

it('closes the request of a revoked pass at its end', async () => {
  const { staff, request } = await factories.createRequest({ status: 'accepted' });
  await postRequestAction(staff, request, 'revoke-pass');

  await runJobAt(AFTER_END);

  expect((await getRequest(staff, request)).status).toBe('done');
});

it.each([
  ['car_pass', 'new'],
  ['taxi', 'accepted'],
])('leaves a %s that is %s', async (type, status) => {
  const { author, request } = await factories.createRequest({ type, status });

  await runJobAt(AFTER_END);

  expect((await getRequest(author, request)).status).toBe(status);
});

it.each(['author', 'staff', 'executor'])(
  'makes the %s’s app refetch without an alert',
  async role => {
    const job = await factories.createJob({ type: 'car_pass' });

    const message = await capturePushMessage(job[role], () => runJobAt(AFTER_END));

    expect(message).toEqual({ topics: ['requests'], alerts: [] });
  },
);

it('sends no email after the one about the issue', async () => {
  const { author } = await factories.createRequest({ status: 'accepted' });
  await runJobAt(AFTER_END);

  await deliverQueuedEmails();

  expect(messageLog.listMessages(author.email)).toMatchObject([
    { subject: expect.stringMatching(/^Your pass is ready/) },
  ]);
});
