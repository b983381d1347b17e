import { expect, it } from 'vitest';
import { createFamilyOfTwo } from '../support/billing.js';
import { createInvoicedAccount, recordPayment } from '../support/ledger.js';
import { factories, requestAs } from '../support/testServer.js';

async function getSummary(user, accountId) {
  const path = `/billing-accounts/${accountId}/statement-summary`;
  return (await requestAs(user).get(path).expect(200)).body;
}

it('returns the balance and totals of one child to a parent of two', async () => {
  const { parent, leoInvoice } = await createFamilyOfTwo();

  expect(await getSummary(parent, leoInvoice.billingAccountId)).toMatchObject({
    billingAccountName: 'Leo Novak',
    balance: '85.00',
    invoiceTotals: { outstandingAmount: '85.00' },
  });
});

it('returns every year since the first entry, newest first', async () => {
  const { manager, accountId } = await createInvoicedAccount('85.00');
  await recordPayment(manager, accountId, '50.00', { paidOn: '2026-12-31' }).expect(201);

  expect((await getSummary(manager, accountId)).years).toEqual([2027, 2026]);
});

it('returns no year for an account without entries', async () => {
  const parent = await factories.createParent();

  expect((await getSummary(parent, parent.billingAccountId)).years).toEqual([]);
});
