import { expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { linkMembership, listSchoolItems } from '../support/memberships.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

const LIST_PATHS = ['/memberships', '/invitations', '/billing-accounts', '/classes'];
const STAFF_PATHS = [...LIST_PATHS, '/memberships/totals', '/invitations/options'];

it.each(STAFF_PATHS)('rejects %s to a parent', async path => {
  const response = await requestAs(await factories.createParent()).get(`${path}?section=school`);

  expect(response.status).toBe(403);
});

it.each(STAFF_PATHS)("rejects %s to another section's manager", async path => {
  const manager = await factories.createManager({ section: 'office' });

  const response = await requestAs(manager).get(`${path}?section=school`);

  expect(response.status).toBe(403);
});

it.each(LIST_PATHS)('returns 422 for a forged cursor of %s', async path => {
  const manager = await factories.createManager();
  const cursor = Buffer.from(JSON.stringify({ name: '\0', id: manager.id })).toString('base64url');

  const response = await requestAs(manager).get(path).query({ section: 'school', cursor });

  expect(response.status).toBe(422);
});

it('returns each pending membership once across pages', async () => {
  await runConcurrently(5, () => factories.createPendingMember({ section: 'city', role: 'staff' }));
  const manager = await factories.createManager({ section: 'city' });

  const pages = await fetchAllPages(manager, '/memberships', {
    section: 'city',
    status: 'pending',
    limit: 2,
  });

  expect(pages.map(page => page.length)).toEqual([2, 2, 1]);
  expect(new Set(pages.flat().map(member => member.id)).size).toBe(5);
});

it("counts the section's memberships by status", async () => {
  await runConcurrently(2, () =>
    factories.createPendingMember({ section: 'expert', role: 'member' }),
  );
  const manager = await factories.createManager({ section: 'expert' });

  const response = await requestAs(manager).get('/memberships/totals?section=expert');

  expect(response.body).toEqual({ pendingCount: 2, activeCount: 1 });
});

it.each([
  ['okonk', { displayName: 'Zara Okonkwo' }],
  ['novotny', { displayName: 'Petr Novotný' }],
  ['wenzel', { childName: 'Tim Wenzel' }],
  ['r.silva@', { email: 'r.silva@example.org' }],
  ['cotton 100%', { displayName: '100% Cotton' }],
])('finds a member by "%s"', async (search, overrides) => {
  const parent = await factories.createParent(overrides);

  const members = await listSchoolItems(await factories.createManager(), '/memberships', {
    search,
  });

  expect(members).toMatchObject([{ userId: parent.id }]);
});

it('lists only members without an account as mentors', async () => {
  const mentor = await factories.createMember();
  await factories.createMember({ billingAccountId: (await factories.createBillingAccount()).id });
  const manager = await factories.createManager();

  const members = await listSchoolItems(manager, '/memberships', { group: 'mentors' });

  expect(members).toMatchObject([{ userId: mentor.id }]);
});

it("shows the invited address beside the member's own", async () => {
  const { code, billingAccountId } = await factories.createInvitation({ email: 'a@example.org' });
  await linkMembership(await factories.createUser({ email: 'b@example.org' }), code);
  const manager = await factories.createManager();

  const members = await listSchoolItems(manager, '/memberships', { billingAccountId });

  expect(members).toMatchObject([{ invitedEmail: 'a@example.org', email: 'b@example.org' }]);
});
