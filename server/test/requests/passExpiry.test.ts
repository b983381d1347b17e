import { expect, it } from 'vitest';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { getRequest } from '../support/requests.js';
import { clock, factories, messageLog, runJob } from '../support/testServer.js';

const AFTER_END = '2027-01-10T09:00:00Z';

function runJobAt(time) {
  clock.setTime(time);
  return runJob('reject_expired_pass_requests');
}

it.each([
  ['2027-01-09T10:59:59Z', 'car_pass', 'new'],
  ['2027-01-09T11:00:00Z', 'car_pass', 'rejected'],
  ['2027-01-09T22:59:59Z', 'guest_pass', 'new'],
  ['2027-01-09T23:00:00Z', 'guest_pass', 'rejected'],
  [AFTER_END, 'cleaning', 'new'],
])('at %s leaves an unaccepted %s %s', async (time, type, expectedStatus) => {
  const { author, request } = await factories.createRequest({ type });

  await runJobAt(time);

  expect((await getRequest(author, request)).status).toBe(expectedStatus);
});

it('does not reject an issued pass', async () => {
  const { author, request } = await factories.createRequest({ status: 'accepted' });

  await runJobAt(AFTER_END);

  expect((await getRequest(author, request)).status).toBe('accepted');
});

it('records the reason', async () => {
  const { author, request } = await factories.createRequest();

  await runJobAt(AFTER_END);

  expect((await getRequest(author, request)).events.at(-1)).toMatchObject({
    kind: 'rejected',
    text: expect.stringMatching(/^The time of this pass was over/),
  });
});

it('notifies the author once', async () => {
  const { author } = await factories.createRequest();
  await runJobAt(AFTER_END);

  await runJobAt(AFTER_END);

  expect(await listNotifications(author)).toMatchObject([{ kind: 'request_expired' }]);
});

it('sends no email', async () => {
  const { author } = await factories.createRequest();
  await runJobAt(AFTER_END);

  await deliverQueuedEmails();

  expect(messageLog.listMessages(author.email)).toEqual([]);
});

it('makes the queue refetch without an alert', async () => {
  const { staff } = await factories.createRequest();

  const message = await capturePushMessage(staff, () => runJobAt(AFTER_END));

  expect(message).toEqual({ topics: ['requests'], alerts: [] });
});
