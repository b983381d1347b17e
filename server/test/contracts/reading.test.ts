import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { describe, expect, it, vi } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import {
  api,
  apiUrl,
  clock,
  dependencies,
  factories,
  fileStorage,
  requestAs,
} from '../support/testServer.js';

function createStaff(section = 'apartment') {
  return factories.createMember({ section, role: 'staff' });
}

async function listContracts(user, query) {
  return (await fetchAllPages(user, '/contracts', query)).flat();
}

describe.each(['', '/pdf'])('access to GET /contracts/:id%s', suffix => {
  it.each([
    ['apartment', 'staff', 200],
    ['apartment', 'manager', 200],
    ['apartment', 'executor', 404],
    ['office', 'manager', 404],
  ])('returns %i for a %s %s', async (section, role, expectedStatus) => {
    const { contract } = await factories.createTenantWithContract();
    const user = await factories.createMember({ section, role });

    const response = await requestAs(user).get(`/contracts/${contract.id}${suffix}`);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['active', 200],
    ['pending', 404],
    ['revoked', 404],
  ])('returns %i for a tenant whose membership is %s', async (status, expectedStatus) => {
    const { tenant, contract } = await factories.createTenantWithContract();
    await factories.setMembershipStatus({ membershipId: tenant.membershipId, status });

    const response = await requestAs(tenant).get(`/contracts/${contract.id}${suffix}`);

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 404 for another tenant', async () => {
    const { contract } = await factories.createTenantWithContract();
    const otherTenant = await factories.createTenant();

    const response = await requestAs(otherTenant).get(`/contracts/${contract.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('returns 401 without a token', async () => {
    expect((await api.get(`/contracts/${randomUUID()}${suffix}`)).status).toBe(401);
  });
});

describe('GET /contracts/:id', () => {
  it('returns the parties and the property', async () => {
    const { tenant, contract, property } = await factories.createTenantWithContract();

    const response = await requestAs(tenant).get(`/contracts/${contract.id}`);

    expect(response.body).toMatchObject({
      membershipId: tenant.membershipId,
      landlordName: dependencies.config.OPERATOR_NAME,
      tenantName: 'Linden Court 14',
      property: { label: property.label, area: '68.50', rooms: 3 },
    });
  });

  it.each([
    ['2027-01-31T22:59:59Z', 'active'],
    ['2027-01-31T23:00:00Z', 'ended'],
  ])('at %s reports a term until 31 January as %s', async (time, expectedStatus) => {
    const { tenant, contract } = await factories.createTenantWithContract({
      endDate: '2027-01-31',
    });
    clock.setTime(time);

    const response = await requestAs(tenant).get(`/contracts/${contract.id}`);

    expect(response.body.status).toBe(expectedStatus);
  });
});

describe('GET /contracts/:id/pdf', () => {
  it('sends the length and the first bytes before the file has been read in full', async () => {
    const { tenant, contract } = await factories.createTenantWithContract();
    const stream = new PassThrough();
    stream.write('%PDF');
    vi.spyOn(fileStorage, 'openFile').mockResolvedValueOnce({ stream, byteCount: 1000 });

    const response = await fetch(`${apiUrl}/contracts/${contract.id}/pdf`, {
      headers: { authorization: `Bearer ${tenant.accessToken}` },
    });
    const reader = response.body.getReader();
    const { value: firstChunk } = await reader.read();
    await reader.cancel();

    expect(response.headers.get('content-length')).toBe('1000');
    expect(Buffer.from(firstChunk).toString()).toBe('%PDF');
  });

  it('returns 304 to the current ETag', async () => {
    const { tenant, contract } = await factories.createTenantWithContract();
    const path = `/contracts/${contract.id}/pdf`;
    const { headers } = await requestAs(tenant).head(path).expect(200);

    const response = await requestAs(tenant).get(path).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

describe('GET /contracts', () => {
  it("lists only the caller's own contracts", async () => {
    const { tenant, contract } = await factories.createTenantWithContract();
    await factories.createTenantWithContract();

    expect(await listContracts(tenant)).toMatchObject([{ id: contract.id }]);
  });

  it("lists nothing for another tenant's billingAccountId", async () => {
    const { billingAccountId } = (await factories.createTenantWithContract()).tenant;

    expect(await listContracts(await factories.createTenant(), { billingAccountId })).toEqual([]);
  });

  it.each([
    [undefined, ['2029-01-31', '2028-01-31', '2028-01-31', '2030-01-31', '2026-12-31']],
    ['active', ['2028-01-31', '2028-01-31', '2029-01-31']],
    ['ended', ['2030-01-31', '2026-12-31']],
  ])('pages status %s in order', async (status, expectedEndDates) => {
    const tenant = await factories.createTenant();
    const { billingAccountId } = tenant;
    const terms = [
      { endDate: '2028-01-31' },
      { endDate: '2026-12-31' },
      { endDate: '2029-01-31' },
      { endDate: '2028-01-31' },
      { endDate: '2030-01-31', terminationDate: '2027-01-08' },
    ];
    await Promise.all(terms.map(term => factories.createContract({ billingAccountId, ...term })));

    const contracts = await listContracts(tenant, { status, limit: 1 });

    expect(contracts.map(contract => contract.endDate)).toEqual(expectedEndDates);
  });

  it.each([
    ['ends the day before', { startDate: '2027-01-01', endDate: '2027-02-28' }, 0],
    ['ends on the first day of', { startDate: '2027-01-01', endDate: '2027-03-01' }, 1],
    ['starts on the last day of', { startDate: '2027-03-31' }, 1],
    ['starts the day after', { startDate: '2027-04-01' }, 0],
    ['was ended early on the first day of', { terminationDate: '2027-03-01' }, 0],
    [
      'was ended before its start in',
      { startDate: '2027-03-20', terminationDate: '2027-03-10' },
      0,
    ],
  ])('filters a contract that %s the date range', async (_description, term, expectedCount) => {
    const { tenant } = await factories.createTenantWithContract(term);

    const contracts = await listContracts(tenant, { from: '2027-03-01', to: '2027-03-31' });

    expect(contracts).toHaveLength(expectedCount);
  });

  it.each(['number', 'accountName', 'label'])('finds a contract by its %s', async field => {
    const accountName = randomUUID();
    const { contract, property } = await factories.createTenantWithContract({ accountName });
    const texts = { accountName, number: contract.number, label: property.label };
    const query = { scope: 'section', section: 'apartment', search: texts[field].toUpperCase() };

    expect(await listContracts(await createStaff(), query)).toMatchObject([
      { id: contract.id, membershipId: null },
    ]);
  });

  it("hides another section's account from staff", async () => {
    const { billingAccountId } = (await factories.createTenantWithContract()).tenant;
    const query = { scope: 'section', section: 'office', billingAccountId };

    expect(await listContracts(await createStaff('office'), query)).toEqual([]);
  });

  it.each([
    ['scope=section&section=apartment', 403],
    ['scope=section', 422],
    ['cursor=abc', 422],
    ['search=%00', 422],
  ])("returns %i for a tenant's query %s", async (query, expectedStatus) => {
    const response = await requestAs(await factories.createTenant()).get(`/contracts?${query}`);

    expect(response.status).toBe(expectedStatus);
  });
});
