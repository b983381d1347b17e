import { expect, it } from 'vitest';
import { getInvoice, getInvoiceStatus } from '../support/payments.js';
import { clock, createAppWith, factories, requestAs } from '../support/testServer.js';

it('shows a discount as its own line', async () => {
  const lines = [
    { title: 'Tuition', qty: 1, price: '1400.00' },
    { title: 'Discount', qty: 1, price: '-149.50' },
  ];
  const { parent, invoice } = await factories.createParentWithInvoice({ lines });

  expect(await getInvoice(parent, invoice)).toMatchObject({ amount: '1250.50', lines });
});

it.each([
  ['2027-02-16T05:59:00Z', 'unpaid'],
  ['2027-02-16T06:00:00Z', 'overdue'],
])('at %s, reads an invoice due on 15 February in Chicago as %s', async (time, expectedStatus) => {
  const app = createAppWith({ config: { TIME_ZONE: 'America/Chicago' } });
  const { parent, invoice } = await factories.createParentWithInvoice({ dueDate: '2027-02-15' });
  clock.setTime(time);

  const response = await requestAs(parent, app).get(`/invoices/${invoice.id}`);

  expect(response.body).toMatchObject({ status: expectedStatus, dueDate: '2027-02-15' });
});

it('keeps status failed after the due date', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({
    status: 'failed',
    dueInDays: -3,
  });

  expect(await getInvoiceStatus(parent, invoice)).toBe('failed');
});

it("returns the caller's own membership id", async () => {
  const { invoice } = await factories.createParentWithInvoice();
  const secondParent = await factories.createParent({ billingAccountId: invoice.billingAccountId });

  expect((await getInvoice(secondParent, invoice)).membershipId).toBe(secondParent.membershipId);
});

it("returns a null membership id to the section's manager", async () => {
  const { invoice } = await factories.createParentWithInvoice();

  expect((await getInvoice(await factories.createManager(), invoice)).membershipId).toBeNull();
});

it('returns 404 to a parent who shares only the sibling', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const sibling = await factories.addChild({ parentId: parent.id });
  const secondParent = await factories.createParent({ billingAccountId: sibling.id });

  const response = await requestAs(secondParent).get(`/invoices/${invoice.id}`);

  expect(response.status).toBe(404);
});

it.each([
  ['staff', 'school'],
  ['executor', 'school'],
  ['manager', 'office'],
])('returns 404 to role %s of section %s', async (role, section) => {
  const { invoice } = await factories.createParentWithInvoice();
  const user = await factories.createMember({ role, section });

  const response = await requestAs(user).get(`/invoices/${invoice.id}`);

  expect(response.status).toBe(404);
});

it.each(['pending', 'revoked'])('returns 404 when the membership is %s', async status => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  await factories.setMembershipStatus({ membershipId: parent.membershipId, status });

  const response = await requestAs(parent).get(`/invoices/${invoice.id}`);

  expect(response.status).toBe(404);
});
