import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listOwnMemberships } from '../support/memberships.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

const section = 'apartment';

function createManager() {
  return factories.createManager({ section });
}

function postProperty(user, overrides) {
  return requestAs(user)
    .post('/properties')
    .send({ section, clientId: randomUUID(), label: randomUUID(), area: '68.5', ...overrides });
}

describe('POST /properties', () => {
  it('needs only a label and an area', async () => {
    const response = await postProperty(await createManager());

    expect(response.body).toMatchObject({ area: '68.50', rooms: null, description: '' });
  });

  it('creates one property from concurrent retries', async () => {
    const manager = await createManager();
    const body = { clientId: randomUUID(), label: randomUUID() };

    const [first, second] = await Promise.all([
      postProperty(manager, body).expect(201),
      postProperty(manager, body).expect(201),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });

  it.each([
    ['section', 'school'],
    ['label', ''],
    ['area', '0.00'],
    ['area', '-5'],
    ['area', '1e3'],
    ['area', '68.555'],
    ['area', '100000.01'],
    ['rooms', 0],
    ['rooms', 2.5],
    ['rooms', 1e12],
    ['description', 'a\u0000b'],
  ])('rejects %s %j', async (field, value) => {
    const response = await postProperty(await createManager(), { [field]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('rejects a label that is in use, ignoring case', async () => {
    const { label } = await factories.createProperty();

    const response = await postProperty(await createManager(), { label: label.toUpperCase() });

    expect(response.body.fieldErrors.label.code).toBe('property_label_taken');
  });

  it('returns 403 for staff', async () => {
    const staff = await factories.createMember({ section, role: 'staff' });

    expect((await postProperty(staff)).status).toBe(403);
  });
});

describe('GET /properties', () => {
  it('pages the matches in natural order', async () => {
    const labels = ['Elm Row 10', 'Elm Row 9', 'Oak Row 1', 'Elm Row 2'];
    await Promise.all(labels.map(label => factories.createProperty({ label })));
    const query = { section, search: 'elm', limit: 1 };

    const pages = await fetchAllPages(await createManager(), '/properties', query);

    expect(pages.flat().map(({ label }) => label)).toEqual([
      'Elm Row 2',
      'Elm Row 9',
      'Elm Row 10',
    ]);
  });

  it('returns 403 for a tenant', async () => {
    const tenant = await factories.createTenant();

    expect((await requestAs(tenant).get('/properties').query({ section })).status).toBe(403);
  });
});

describe('GET /properties/:id', () => {
  it.each([
    ['2027-01-08', true],
    ['2027-01-07', false],
  ])('with a term until %s has hasActiveContract %s', async (endDate, expected) => {
    const { tenant, property } = await factories.createTenantWithContract({ endDate });

    const response = await requestAs(tenant).get(`/properties/${property.id}`);

    expect(response.body.hasActiveContract).toBe(expected);
  });

  it('returns 404 for another tenant', async () => {
    const { property } = await factories.createTenantWithContract();
    const otherTenant = await factories.createTenant();

    expect((await requestAs(otherTenant).get(`/properties/${property.id}`)).status).toBe(404);
  });
});

describe('changing a property', () => {
  it("shows the change in the tenant's contract", async () => {
    const { tenant, property, contract } = await factories.createTenantWithContract();

    await requestAs(await createManager())
      .put(`/properties/${property.id}`)
      .send({ ...property, area: '70' });

    const response = await requestAs(tenant).get(`/contracts/${contract.id}`);
    expect(response.body.property.area).toBe('70.00');
  });

  it.each(['put', 'delete'])("returns 403 for its tenant's %s", async method => {
    const { tenant, property } = await factories.createTenantWithContract();

    const response = await requestAs(tenant)[method](`/properties/${property.id}`).send(property);

    expect(response.status).toBe(403);
  });

  it('deletes an unused property', async () => {
    const manager = await createManager();
    const path = `/properties/${(await factories.createProperty()).id}`;

    await requestAs(manager).delete(path).expect(204);

    expect((await requestAs(manager).get(path)).status).toBe(404);
  });

  it('rejects to delete the property of an ended contract', async () => {
    const { property } = await factories.createTenantWithContract({ endDate: '2026-12-31' });

    const response = await requestAs(await createManager()).delete(`/properties/${property.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'property_has_contract' });
  });

  it('rejects to delete the property of a billing account', async () => {
    const property = await factories.createProperty();
    await factories.createBillingAccount({ section, propertyId: property.id });

    const response = await requestAs(await createManager()).delete(`/properties/${property.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'property_has_account' });
  });
});

describe("a billing account's property", () => {
  async function assignProperty(tenant, property) {
    return requestAs(await createManager())
      .put(`/billing-accounts/${tenant.billingAccountId}`)
      .send({ name: 'Marin household', externalId: randomUUID(), propertyId: property.id });
  }

  it('is the unitId of its memberships', async () => {
    const tenant = await factories.createTenant();
    const property = await factories.createProperty();

    await assignProperty(tenant, property);

    expect(await listOwnMemberships(tenant)).toMatchObject([{ unitId: property.id }]);
  });

  it('is readable by its members', async () => {
    const tenant = await factories.createTenant();
    const property = await factories.createProperty();

    await assignProperty(tenant, property);

    expect((await requestAs(tenant).get(`/properties/${property.id}`)).status).toBe(200);
  });

  it('must belong to its section', async () => {
    const property = await factories.createProperty({ section: 'office' });

    const response = await assignProperty(await factories.createTenant(), property);

    expect(response.body.fieldErrors.propertyId.code).toBe('property_unknown');
  });
});
