import { expect, it } from 'vitest';
import { factories } from '../support/testServer.js';

async function getReportAddress(author) {
  const { request } = await factories.createRequest({ author, type: 'problem' });
  return request.propertyLabel;
}

async function rentProperty({ billingAccountId }) {
  const { id: propertyId } = await factories.createProperty();
  await factories.createContract({ billingAccountId, propertyId });
}

it('uses the property of the contract when the account has none', async () => {
  const { tenant, property } = await factories.createTenantWithContract();

  expect(await getReportAddress(tenant)).toBe(property.label);
});

it('prefers the property of the account to that of a contract', async () => {
  const property = await factories.createProperty();
  const tenant = await factories.createTenant({ propertyId: property.id });
  await rentProperty(tenant);

  expect(await getReportAddress(tenant)).toBe(property.label);
});

it('has no address when the contracts name several properties', async () => {
  const { tenant } = await factories.createTenantWithContract();
  await rentProperty(tenant);

  expect(await getReportAddress(tenant)).toBeNull();
});

it('ignores an ended contract', async () => {
  const term = { startDate: '2020-01-01', endDate: '2020-12-31' };
  const { tenant } = await factories.createTenantWithContract(term);

  expect(await getReportAddress(tenant)).toBeNull();
});
