import { expect, it } from 'vitest';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { postRequestAction } from '../support/requests.js';
import { factories, messageLog } from '../support/testServer.js';

const ACTION_BODY = { reason: 'The gate is closed.', text: 'Hello', assigneeId: null };

it.each([
  ['staff', 'accept', 'author', ['request_pass_issued']],
  ['staff', 'accept', 'executor', ['request_accepted']],
  ['staff', 'accept', 'staff', []],
  ['staff', 'reject', 'author', ['request_rejected']],
  ['staff', 'comments', 'author', ['request_commented']],
  ['staff', 'assign', 'executor', ['job_unassigned']],
  ['author', 'cancel', 'staff', ['request_cancelled']],
  ['author', 'cancel', 'executor', ['request_cancelled']],
  ['author', 'comments', 'staff', ['request_commented']],
  ['executor', 'comments', 'staff', ['request_commented']],
])(
  'when the %s applies "%s", alerts the %s with %j',
  async (actor, action, viewer, expectedKinds) => {
    const job = await factories.createJob({ type: 'car_pass', status: 'new' });

    const message = await capturePushMessage(job[viewer], () =>
      postRequestAction(job[actor], job.request, action, ACTION_BODY),
    );

    expect(message.alerts.map(alert => alert.kind)).toEqual(expectedKinds);
  },
);

it.each([
  ['staff', 'request_submitted'],
  ['executor', 'job_assigned'],
  ['author', 'request_assigned'],
])('notifies the %s of a new, assigned request with %s', async (role, kind) => {
  const { request, ...users } = await factories.createJob({ status: 'new' });

  expect(await listNotifications(users[role])).toMatchObject([
    { kind, refId: request.id, subject: `Taxi · request ${request.number}` },
  ]);
});

it('makes a colleague’s queue refetch without an alert', async () => {
  const { staff, request } = await factories.createRequest();
  const colleague = await factories.createStaff();

  const message = await capturePushMessage(colleague, () =>
    postRequestAction(staff, request, 'accept'),
  );

  expect(message).toEqual({ topics: ['requests'], alerts: [] });
});

it('makes another tenant’s cleaning slots refetch when one is freed', async () => {
  const { author, request } = await factories.createRequest({ type: 'cleaning' });

  const message = await capturePushMessage(await factories.createTenant(), () =>
    postRequestAction(author, request, 'cancel'),
  );

  expect(message).toEqual({ topics: ['cleaningSlots'], alerts: [] });
});

it('makes an executor’s pass check refetch when a pass is revoked', async () => {
  const { staff, request } = await factories.createRequest({ status: 'accepted' });

  const message = await capturePushMessage(await factories.createExecutor(), () =>
    postRequestAction(staff, request, 'revoke-pass'),
  );

  expect(message).toEqual({ topics: ['requests'], alerts: [] });
});

it('emails the author about the outcome only', async () => {
  const { author, request } = await factories.createRequest({ type: 'taxi', status: 'done' });

  await deliverQueuedEmails();

  expect(messageLog.listMessages(author.email)).toMatchObject([
    { subject: `Your request is done: Taxi · request ${request.number}` },
  ]);
});
