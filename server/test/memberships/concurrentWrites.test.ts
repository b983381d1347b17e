import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { listEmailedCodes, listSchoolItems, revokeMembership } from '../support/memberships.js';
import { factories, requestAs } from '../support/testServer.js';

describe.each([
  ['/classes', () => ({ name: randomUUID() })],
  ['/billing-accounts', () => ({ section: 'school', externalId: randomUUID(), name: 'Mia Novak' })],
  ['/invitations', () => ({ section: 'school', role: 'staff', email: generateEmail() })],
])('POST %s with a used clientId', (path, createFields) => {
  it.each([
    ['the same values', fields => fields],
    ['other values', createFields],
  ])('returns the first record as a replay for %s', async (_description, getSecondFields) => {
    const client = requestAs(await factories.createManager());
    const fields = createFields();
    const first = await client
      .post(path)
      .send({ ...fields, clientId: 'repeated' })
      .expect(201);

    const second = await client
      .post(path)
      .send({ ...getSecondFields(fields), clientId: 'repeated' });

    expect(second.body).toEqual(first.body);
    expect(second.headers['idempotent-replayed']).toBe('true');
  });
});

it('emails one code for a repeated invitation', async () => {
  const client = requestAs(await factories.createManager());
  const body = { section: 'school', role: 'staff', email: generateEmail(), clientId: 'repeated' };
  await client.post('/invitations').send(body);

  await client.post('/invitations').send(body);

  expect(await listEmailedCodes(body.email)).toHaveLength(1);
});

describe('a PUT with an old version', () => {
  it("returns 409 and keeps a parent's invitation", async () => {
    const manager = await factories.createManager();
    const { id, externalId, name, version } = await factories.createBillingAccount();
    const putAccount = fields => requestAs(manager).put(`/billing-accounts/${id}`).send(fields);
    await putAccount({ externalId, name, version, contactEmails: [generateEmail()] }).expect(200);

    const response = await putAccount({ externalId, name: 'Mia Berg', version, contactEmails: [] });

    expect(response.body.code).toBe('version_conflict');
    expect(await listSchoolItems(manager, '/invitations', { billingAccountId: id })).toHaveLength(
      1,
    );
  });

  it('returns 409 for a class whose mentor was revoked meanwhile', async () => {
    const mentor = await factories.createMember();
    const { id, name, version } = await factories.createClass({ mentorId: mentor.id });
    await revokeMembership(mentor);

    const response = await requestAs(await factories.createManager())
      .put(`/classes/${id}`)
      .send({ name, version, mentorId: mentor.id });

    expect(response.body.code).toBe('version_conflict');
  });
});
