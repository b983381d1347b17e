import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { changeMembership, listOwnMemberships, listSchoolItems } from '../support/memberships.js';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { factories, messageLog, requestAs } from '../support/testServer.js';

function reviewMembers(user, action, members) {
  return requestAs(user)
    .post(`/memberships/${action}`)
    .send({ membershipIds: members.map(member => member.membershipId) });
}

describe.each(['approve', 'reject'])('%s', action => {
  it.each([
    ['school', 'staff', 'member', 204],
    ['school', 'staff', 'staff', 403],
    ['school', 'staff', 'executor', 403],
    ['school', 'manager', 'staff', 204],
    ['school', 'manager', 'executor', 204],
    ['school', 'manager', 'manager', 403],
    ['school', 'executor', 'member', 404],
    ['office', 'manager', 'member', 404],
  ])('by the %s %s, of a school %s, returns %i', async (section, role, pendingRole, expected) => {
    const member = await factories.createPendingMember({ role: pendingRole });
    const reviewer = await factories.createMember({ section, role });

    const response = await changeMembership(reviewer, action, member);

    expect(response.status).toBe(expected);
  });

  it("returns 403 for an admin's own membership", async () => {
    const admin = await factories.createPendingMember({ roles: ['admin'] });

    const response = await changeMembership(admin, action, admin);

    expect(response.status).toBe(403);
  });

  it('succeeds for one of five concurrent calls', async () => {
    const member = await factories.createPendingMember();
    const manager = await factories.createManager();

    const responses = await runConcurrently(5, () => changeMembership(manager, action, member));

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 4 });
  });

  it('changes nothing when one membership of a batch is forbidden', async () => {
    const parent = await factories.createPendingMember();
    const pendingManager = await factories.createPendingMember({ role: 'manager' });
    const manager = await factories.createManager();

    await reviewMembers(manager, action, [parent, pendingManager]).expect(403);

    expect(await listOwnMemberships(parent)).toMatchObject([{ status: 'pending' }]);
  });
});

it.each([
  ['approve', { status: 'active', isRejected: false }],
  ['reject', { status: 'revoked', isRejected: true }],
])('applies %s to every membership of a batch', async (action, expectedState) => {
  const members = await runConcurrently(2, () => factories.createPendingMember());

  await reviewMembers(await factories.createManager(), action, members);

  const memberships = await Promise.all(members.map(listOwnMemberships));
  expect(memberships).toMatchObject([[expectedState], [expectedState]]);
});

it.each([
  [500, 'not_found'],
  [501, 'validation_failed'],
])('for a batch of %i unknown ids, returns %s', async (count, expectedCode) => {
  const members = Array.from({ length: count }, () => ({ membershipId: randomUUID() }));

  const response = await reviewMembers(await factories.createManager(), 'approve', members);

  expect(response.body.code).toBe(expectedCode);
});

it('lets an admin appoint a manager', async () => {
  const member = await factories.createPendingMember({ role: 'manager' });

  await changeMembership(await factories.createAdmin(), 'approve', member);

  expect(await listOwnMemberships(member)).toMatchObject([{ status: 'active' }]);
});

it('records who approved and when', async () => {
  const { billingAccountId, membershipId } = await factories.createPendingMember();
  const manager = await factories.createManager();

  await changeMembership(manager, 'approve', { membershipId });

  expect(await listSchoolItems(manager, '/memberships', { billingAccountId })).toMatchObject([
    { approverName: 'Hanna Berg', approvedAt: '2027-01-08T09:00:00.000Z' },
  ]);
});

it.each([
  ['approve', 'membership_approved'],
  ['reject', 'membership_rejected'],
])('notifies the member after %s', async (action, kind) => {
  const member = await factories.createPendingMember();

  await changeMembership(await factories.createManager(), action, member);

  expect(await listNotifications(member)).toMatchObject([{ kind, subject: 'Mia Novak' }]);
});

describe("an account's existing member", () => {
  async function approveSecondParent() {
    const parent = await factories.createParent();
    const secondParent = await factories.createPendingMember({
      displayName: 'Daniel Weber',
      billingAccountId: parent.billingAccountId,
    });
    await changeMembership(await factories.createManager(), 'approve', secondParent);
    return { parent, secondParent };
  }

  it('is notified of an approval', async () => {
    const { parent } = await approveSecondParent();

    expect(await listNotifications(parent)).toMatchObject([
      { kind: 'member_joined', subject: 'Daniel Weber · Mia Novak' },
    ]);
  });

  it("is emailed the new member's name without the address", async () => {
    const { parent, secondParent } = await approveSecondParent();

    await deliverQueuedEmails();

    const [{ text }] = messageLog.listMessages(parent.email);
    expect(text).toContain('Daniel Weber');
    expect(text).not.toContain(secondParent.email);
  });
});
