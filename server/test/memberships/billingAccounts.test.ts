import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { listEmailedCodes, listSchoolItems } from '../support/memberships.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

function createAccount(user, overrides = {}) {
  return requestAs(user)
    .post('/billing-accounts')
    .send({ section: 'school', externalId: randomUUID(), name: 'Mia Novak', ...overrides });
}

function updateAccount(user, account, overrides = {}) {
  return requestAs(user)
    .put(`/billing-accounts/${account.id}`)
    .send({ ...account, version: undefined, ...overrides });
}

it('creates a student in a class', async () => {
  const { id: classId } = await factories.createClass({ name: '5B' });

  const response = await createAccount(await factories.createManager(), { classId });

  expect(response.body).toMatchObject({ name: 'Mia Novak', className: '5B', memberCount: 0 });
});

it('sends one invitation to a contact that is listed twice', async () => {
  const email = generateEmail();
  const contactEmails = [email, email.toUpperCase()];

  await createAccount(await factories.createManager(), { contactEmails });

  expect(await listEmailedCodes(email)).toHaveLength(1);
});

it('moves the open invitation to a corrected contact address', async () => {
  const manager = await factories.createManager();
  const { body: account } = await createAccount(manager, { contactEmails: ['ana@exmaple.org'] });

  await updateAccount(manager, account, { contactEmails: ['ana@example.org'] });

  expect(
    await listSchoolItems(manager, '/invitations', { billingAccountId: account.id }),
  ).toMatchObject([{ email: 'ana@example.org' }]);
});

it('invites a contact again after it was removed and added', async () => {
  const manager = await factories.createManager();
  const email = generateEmail();
  const { body: account } = await createAccount(manager, { contactEmails: [email] });
  await updateAccount(manager, account, { contactEmails: [] });

  await updateAccount(manager, account, { contactEmails: [email] });

  expect(await listEmailedCodes(email)).toHaveLength(2);
});

it.each([
  ['a name of 120 characters', 201, { name: 'a'.repeat(120) }],
  ['a name of 121 characters', 422, { name: 'a'.repeat(121) }],
  ['an external id of 64 characters', 201, { externalId: 'a'.repeat(64) }],
  ['an external id of 65 characters', 422, { externalId: 'a'.repeat(65) }],
  ['5 contacts', 201, { contactEmails: Array.from({ length: 5 }, generateEmail) }],
  ['6 contacts', 422, { contactEmails: Array.from({ length: 6 }, generateEmail) }],
  ['an unknown class', 422, { classId: randomUUID() }],
  ['a section without billing', 422, { section: 'expert' }],
])('for %s, returns %i', async (_description, expectedStatus, overrides) => {
  const response = await createAccount(await factories.createAdmin(), overrides);

  expect(response.status).toBe(expectedStatus);
});

it('rejects a class outside the school', async () => {
  const { id: classId } = await factories.createClass();

  const response = await createAccount(await factories.createAdmin(), {
    section: 'office',
    classId,
  });

  expect(response.body.fieldErrors.classId.code).toBe('class_unknown');
});

it('rejects a request to create an account with an external id in use', async () => {
  const { externalId } = await factories.createBillingAccount();

  const response = await createAccount(await factories.createManager(), { externalId });

  expect(response.body.fieldErrors.externalId.code).toBe('external_id_taken');
});

it('rejects a request to change an external id to one in use', async () => {
  const { externalId } = await factories.createBillingAccount();
  const account = await factories.createBillingAccount();

  const response = await updateAccount(await factories.createManager(), account, { externalId });

  expect(response.body.fieldErrors.externalId.code).toBe('external_id_taken');
});

it('returns 403 when staff create an account', async () => {
  const response = await createAccount(await factories.createMember({ role: 'staff' }));

  expect(response.status).toBe(403);
});

it.each([
  ['school', 'manager', 200],
  ['school', 'staff', 403],
  ['school', 'member', 404],
  ['office', 'manager', 404],
])('for an update by the %s %s, returns %i', async (section, role, expectedStatus) => {
  const account = await factories.createBillingAccount();

  const response = await updateAccount(await factories.createMember({ section, role }), account);

  expect(response.status).toBe(expectedStatus);
});

it('shows a parent the account without its contact emails', async () => {
  const { id } = await factories.createBillingAccount({ contactEmails: [generateEmail()] });
  const parent = await factories.createParent({ billingAccountId: id });

  const response = await requestAs(parent).get(`/billing-accounts/${id}`);

  expect(response.body).toMatchObject({ id, contactEmails: [], memberCount: 1 });
});

it("returns 404 for another family's account", async () => {
  const { id } = await factories.createBillingAccount();

  const response = await requestAs(await factories.createParent()).get(`/billing-accounts/${id}`);

  expect(response.status).toBe(404);
});

it("pages a class's students in alphabetical order", async () => {
  const { id: classId } = await factories.createClass();
  const names = ['ana', 'Ben', 'Ben', 'Émile', 'Felix'];
  await Promise.all(names.map(name => factories.createBillingAccount({ name, classId })));
  const query = { section: 'school', classId, limit: 2 };

  const pages = await fetchAllPages(await factories.createManager(), '/billing-accounts', query);

  expect(pages.flat().map(account => account.name)).toEqual(names);
});

it.each([
  ['yusuf', { name: 'Yusuf Demir' }],
  ['lukasz zolc', { name: 'Łukasz Żółć' }],
  ['Chloé', { name: 'Chloe Martin' }],
  ['андрей', { name: 'Андрей Соколов' }],
  ['s-77', { externalId: 'S-7741' }],
])('finds an account by "%s"', async (search, overrides) => {
  const { id } = await factories.createBillingAccount(overrides);
  const staff = await factories.createMember({ role: 'staff' });

  expect(await listSchoolItems(staff, '/billing-accounts', { search })).toMatchObject([{ id }]);
});
