import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { changeMembership, linkMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { clock, factories, requestAs } from '../support/testServer.js';

it("creates a pending membership with the invitation's section, role and account", async () => {
  const { code, billingAccountId } = await factories.createInvitation();

  const response = await linkMembership(await factories.createUser(), code);

  expect(response.body).toMatchObject({
    status: 'pending',
    section: 'school',
    role: 'parent',
    billingAccountId,
  });
});

it('does not disclose the invited address to the user who links', async () => {
  const { code } = await factories.createInvitation({ email: 'invited@example.org' });

  const response = await linkMembership(await factories.createUser(), code).expect(201);

  expect(response.text).not.toContain('invited@example.org');
});

it.each([
  ['K7M2QX9RTA', 'k7m2q-x9rta'],
  ['K7M2QX9RTB', ' K7M 2Q X9RTB '],
  ['K7M2QX9RTC', 'K7M2Q\u2013X9RTC\u200B'],
])('accepts code %s entered as "%s"', async (code, input) => {
  await factories.createInvitation({ code });

  const response = await linkMembership(await factories.createUser(), input);

  expect(response.status).toBe(201);
});

it.each([
  ['ZZZZZ-ZZZZZ', 'invitation_unknown'],
  [' - ', 'invitation_unknown'],
  ['', 'required'],
  ['A\u0000', 'invalid'],
])('rejects the input %j with %s', async (input, expectedCode) => {
  const response = await linkMembership(await factories.createUser(), input);

  expect(response.body.fieldErrors.code.code).toBe(expectedCode);
});

it.each(['used', 'withdrawn'])('rejects a %s invitation', async status => {
  const { code } = await factories.createInvitation({ status });

  const response = await linkMembership(await factories.createUser(), code);

  expect(response.body.fieldErrors.code.code).toBe(`invitation_${status}`);
});

it.each([
  [30 * DAY_MS - 1, 201],
  [30 * DAY_MS, 422],
])('for a code that is %i ms old, returns %i', async (ageMs, expectedStatus) => {
  const { body: invitation } = await requestAs(await factories.createManager())
    .post('/invitations')
    .send({ section: 'school', role: 'staff' });
  clock.advanceTime(ageMs);

  const response = await linkMembership(await factories.createUser(), invitation.code);

  expect(response.status).toBe(expectedStatus);
});

it('lets one of ten concurrent users redeem a code', async () => {
  const { code } = await factories.createInvitation();
  const users = await runConcurrently(10, () => factories.createUser());

  const responses = await runConcurrently(10, index => linkMembership(users[index], code));

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 9 });
});

it('returns the same membership when its user repeats the call', async () => {
  const { code } = await factories.createInvitation();
  const user = await factories.createUser();
  const firstResponse = await linkMembership(user, code).expect(201);

  const secondResponse = await linkMembership(user, code);

  expect(secondResponse.body).toEqual(firstResponse.body);
});

it('keeps the code usable after an existing member of the account entered it', async () => {
  const { code, billingAccountId } = await factories.createInvitation();
  const rejectedResponse = await linkMembership(
    await factories.createParent({ billingAccountId }),
    code,
  );

  const response = await linkMembership(await factories.createUser(), code);

  expect(rejectedResponse.body.fieldErrors.code.code).toBe('membership_exists');
  expect(response.status).toBe(201);
});

it('rejects a second membership with the same role and no account', async () => {
  const { code } = await factories.createInvitation({ role: 'staff', billingAccountId: null });

  const response = await linkMembership(await factories.createMember({ role: 'staff' }), code);

  expect(response.body.fieldErrors.code.code).toBe('membership_exists');
});

it('accepts a new code from a user whose membership was revoked', async () => {
  const { code, billingAccountId } = await factories.createInvitation();
  const parent = await factories.createParent({ billingAccountId });
  await changeMembership(await factories.createManager(), 'revoke', parent);

  const response = await linkMembership(parent, code);

  expect(response.body.status).toBe('pending');
});

it('allows 20 attempts an hour', async () => {
  const user = await factories.createUser();

  const responses = await runConcurrently(21, () => linkMembership(user, 'ZZZZZ-ZZZZZ'));

  expect(countStatuses(responses)).toEqual({ 422: 20, 429: 1 });
});

it.each([
  ['member', 'school', 'staff', 1],
  ['staff', 'school', 'manager', 1],
  ['staff', 'school', 'staff', 0],
  ['manager', 'school', 'manager', 0],
  ['member', 'office', 'manager', 0],
])(
  'for a pending school %s, gives the %s %s %i notifications',
  async (invitedRole, section, role, expectedCount) => {
    const recipient = await factories.createMember({ section, role });
    const { code } = await factories.createInvitation({
      role: invitedRole,
      billingAccountId: null,
    });

    await linkMembership(await factories.createUser(), code).expect(201);

    expect(await listNotifications(recipient)).toHaveLength(expectedCount);
  },
);

it('notifies an admin of a pending manager', async () => {
  const admin = await factories.createAdmin();
  const { code } = await factories.createInvitation({ role: 'manager', billingAccountId: null });

  await linkMembership(await factories.createUser(), code);

  expect(await listNotifications(admin)).toMatchObject([{ kind: 'membership_requested' }]);
});
