import { expect, it } from 'vitest';
import { calculateInvoice } from '../../src/modules/billing/issuing/invoiceLines.js';
import { runConcurrently } from '../support/concurrency.js';
import { clock, db, factories } from '../support/testServer.js';

it('assigns consecutive numbers to concurrent invoices', async () => {
  const { billingAccountId } = await factories.createTenant({ section: 'office' });

  const invoices = await runConcurrently(3, () =>
    factories.createInvoice({ billingAccountId, section: 'office' }),
  );

  expect(invoices.map(invoice => invoice.number).sort()).toEqual([
    'OFF-2027-0001',
    'OFF-2027-0002',
    'OFF-2027-0003',
  ]);
});

it('restarts the numbers at the local new year', async () => {
  await factories.createParentWithInvoice();
  clock.setTime('2027-12-31T23:00:00Z');

  const { invoice } = await factories.createParentWithInvoice();

  expect(invoice.number).toBe('SCH-2028-0001');
});

it('marks a zero total as paid at issue', async () => {
  const { invoice } = await factories.createParentWithInvoice({ amount: '0.00' });

  expect(invoice.status).toBe('paid');
});

it.each([
  ['-0.01', 1, 'negative_total'],
  ['9999999999.99', 2, 'total_too_large'],
])('rejects a total of %s × %i', (price, qty, expectedCode) => {
  const expectedError = {
    status: 422,
    extensions: { fieldErrors: { lines: expect.objectContaining({ code: expectedCode }) } },
  };

  expect(() => calculateInvoice([{ title: 'Tuition', qty, price }])).toThrow(
    expect.objectContaining(expectedError),
  );
});

it('cannot store an amount that differs from its lines', async () => {
  const { invoice } = await factories.createParentWithInvoice();

  const update = db
    .updateTable('invoices')
    .set({ amount: '1.00', amountDue: '1.00' })
    .where('id', '=', invoice.id)
    .execute();

  await expect(update).rejects.toThrow('invoices_lines_check');
});
