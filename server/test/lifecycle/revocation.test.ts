import { describe, expect, it } from 'vitest';
import { changeMembership, listOwnMemberships, listSchoolItems } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { factories, requestAs } from '../support/testServer.js';

describe('a parent approved after the invoice was issued', () => {
  async function approveParent(status = 'unpaid') {
    const { invoice } = await factories.createParentWithInvoice({ status });
    const manager = await factories.createManager();
    const { billingAccountId } = invoice;
    const parent = await factories.createPendingMember({ billingAccountId });
    await changeMembership(manager, 'approve', parent).expect(204);
    return { invoice, manager, parent };
  }

  it('sees the invoice', async () => {
    const { invoice, parent } = await approveParent();

    expect(await listSchoolItems(parent, '/invoices')).toMatchObject([{ id: invoice.id }]);
  });

  it('gets an empty list once revoked', async () => {
    const { manager, parent } = await approveParent();

    await changeMembership(manager, 'revoke', parent);

    expect(await listSchoolItems(parent, '/invoices')).toEqual([]);
  });

  it.each([
    ['get', '', 'unpaid'],
    ['post', '/pay', 'unpaid'],
    ['get', '/receipt', 'paid'],
  ])('loses %s /invoices/:id%s once revoked', async (method, suffix, status) => {
    const { invoice, manager, parent } = await approveParent(status);
    const sendRequest = () => requestAs(parent)[method](`/invoices/${invoice.id}${suffix}`);
    await sendRequest().expect(200);

    await changeMembership(manager, 'revoke', parent);

    expect((await sendRequest()).status).toBe(404);
  });
});

it.each([
  ['school', 'manager', 'staff', 204],
  ['school', 'manager', 'manager', 403],
  ['school', 'staff', 'member', 403],
  ['school', 'member', 'member', 404],
  ['office', 'manager', 'member', 404],
])(
  'for the %s %s who revokes a school %s, returns %i',
  async (section, role, revoked, expected) => {
    const member = await factories.createMember({ role: revoked });
    const user = await factories.createMember({ section, role });

    const response = await changeMembership(user, 'revoke', member);

    expect(response.status).toBe(expected);
  },
);

it('lets an admin revoke a manager', async () => {
  const manager = await factories.createManager();

  await changeMembership(await factories.createAdmin(), 'revoke', manager);

  expect(await listOwnMemberships(manager)).toMatchObject([{ status: 'revoked' }]);
});

it('returns 409 for a pending membership', async () => {
  const member = await factories.createPendingMember();

  const response = await changeMembership(await factories.createManager(), 'revoke', member);

  expect(response.body).toMatchObject({ status: 409, code: 'membership_not_active' });
});

it("keeps the parent's membership for another child", async () => {
  const parent = await factories.createParent();
  const sibling = await factories.addChild({ parentId: parent.id });

  await changeMembership(await factories.createManager(), 'revoke', parent).expect(204);

  expect(await listOwnMemberships(parent)).toContainEqual(
    expect.objectContaining({ billingAccountId: sibling.id, status: 'active' }),
  );
});

it('removes a revoked mentor from the class', async () => {
  const mentor = await factories.createMember();
  const { id } = await factories.createClass({ mentorId: mentor.id });
  const manager = await factories.createManager();

  await changeMembership(manager, 'revoke', mentor);

  expect((await requestAs(manager).get(`/classes/${id}`)).body.mentorId).toBeNull();
});

it('notifies the revoked member', async () => {
  const parent = await factories.createParent();

  await changeMembership(await factories.createManager(), 'revoke', parent);

  expect(await listNotifications(parent)).toMatchObject([{ kind: 'membership_revoked' }]);
});
