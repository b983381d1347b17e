import { expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { runConcurrently } from '../support/concurrency.js';
import { linkMembership, listEmailedCodes, listSchoolItems } from '../support/memberships.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

function createInvitation(user, overrides = {}) {
  return requestAs(user)
    .post('/invitations')
    .send({ section: 'school', role: 'member', ...overrides });
}

it('emails the code to the invited address', async () => {
  const email = generateEmail();

  const { body: invitation } = await createInvitation(await factories.createManager(), { email });

  expect(await listEmailedCodes(email)).toEqual([invitation.code]);
});

it('emails an existing code to another address', async () => {
  const manager = await factories.createManager();
  const { body: invitation } = await createInvitation(manager);
  const email = generateEmail();

  await requestAs(manager).post(`/invitations/${invitation.id}/send`).send({ email });

  expect(await listEmailedCodes(email)).toEqual([invitation.code]);
});

it.each([
  ['school', 'staff', 'member', 201],
  ['school', 'staff', 'staff', 403],
  ['school', 'manager', 'executor', 201],
  ['school', 'manager', 'manager', 403],
  ['school', 'member', 'member', 403],
  ['office', 'manager', 'member', 403],
])(
  'for the %s %s who invites a school %s, returns %i',
  async (section, role, invited, expected) => {
    const user = await factories.createMember({ section, role });

    const response = await createInvitation(user, { role: invited });

    expect(response.status).toBe(expected);
  },
);

it.each([
  ['school', 'parent', 'billingAccountId'],
  ['apartment', 'member', 'billingAccountId'],
  ['office', 'parent', 'role'],
  ['city', 'member', 'role'],
])('rejects section %s, role %s without an account at %s', async (section, role, field) => {
  const response = await createInvitation(await factories.createAdmin(), { section, role });

  expect(response.body.fieldErrors).toHaveProperty(field);
});

it('rejects a billing account for role staff', async () => {
  const { id: billingAccountId } = await factories.createBillingAccount();
  const manager = await factories.createManager();

  const response = await createInvitation(manager, { role: 'staff', billingAccountId });

  expect(response.body.fieldErrors).toHaveProperty('billingAccountId');
});

it("returns 404 for another section's billing account", async () => {
  const { id: billingAccountId } = await factories.createBillingAccount({ section: 'office' });

  const response = await createInvitation(await factories.createManager(), { billingAccountId });

  expect(response.status).toBe(404);
});

it('offers staff only the roles that they can grant', async () => {
  const staff = await factories.createMember({ section: 'office', role: 'staff' });

  const response = await requestAs(staff).get('/invitations/options?section=office');

  expect(response.body.roles).toEqual([{ role: 'member', hasBillingAccount: true }]);
});

it.each([
  ['get', ''],
  ['post', '/send'],
  ['post', '/withdraw'],
])("returns 404 to staff's %s /invitations/:id%s for a staff role", async (method, suffix) => {
  const { id } = await factories.createInvitation({ role: 'staff', billingAccountId: null });
  const client = requestAs(await factories.createMember({ role: 'staff' }));

  const response = await client[method](`/invitations/${id}${suffix}`).send({
    email: generateEmail(),
  });

  expect(response.status).toBe(404);
});

it.each([
  ['an open invitation', 1, {}],
  ['a used invitation', 0, { status: 'used' }],
  ['an expired invitation', 0, { expiresAt: '2027-01-01T00:00:00Z' }],
  ['an invitation to a higher role', 0, { role: 'staff', billingAccountId: null }],
])('lists %s to staff %i times', async (_description, expectedCount, overrides) => {
  const { email } = await factories.createInvitation({ ...overrides, email: generateEmail() });
  const staff = await factories.createMember({ role: 'staff' });

  const invitations = await listSchoolItems(staff, '/invitations', { search: email });

  expect(invitations).toHaveLength(expectedCount);
});

it('pages invitations that expire at the same instant', async () => {
  const manager = await factories.createManager({ section: 'expert' });
  await runConcurrently(5, () => createInvitation(manager, { section: 'expert' }));

  const pages = await fetchAllPages(manager, '/invitations', { section: 'expert', limit: 2 });

  expect(new Set(pages.flat().map(invitation => invitation.id)).size).toBe(5);
});

it('makes a withdrawn code unusable', async () => {
  const { id, code } = await factories.createInvitation();
  await requestAs(await factories.createManager()).post(`/invitations/${id}/withdraw`);

  const response = await linkMembership(await factories.createUser(), code);

  expect(response.body.fieldErrors.code.code).toBe('invitation_withdrawn');
});

it.each(['send', 'withdraw'])('returns 409 for %s of a used invitation', async action => {
  const { id } = await factories.createInvitation({ status: 'used' });

  const response = await requestAs(await factories.createManager())
    .post(`/invitations/${id}/${action}`)
    .send({ email: generateEmail() });

  expect(response.body).toMatchObject({ status: 409, code: 'invitation_not_open' });
});
