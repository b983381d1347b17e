import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createManagedInvoice,
  listEmails,
  listNotificationKinds,
  postInvoiceAction,
} from '../support/billing.js';
import { issueToAccount } from '../support/invoiceBatches.js';
import { getInvoice } from '../support/payments.js';
import { clock, factories, runJob } from '../support/testServer.js';

// The factories' invoices are issued on 8 January 2027 and due on 15 January.

function extendDueDate(manager, invoice, dueDate, fields = {}) {
  const body = { clientId: randomUUID(), dueDate, note: 'As agreed by phone', ...fields };
  return postInvoiceAction(manager, invoice, 'extensions', body);
}

describe('POST /invoices/:id/extensions', () => {
  it('makes an overdue invoice unpaid, and shows the note to the family', async () => {
    const { manager, parent, invoice } = await createManagedInvoice({ dueInDays: -3 });

    await extendDueDate(manager, invoice, '2027-02-01').expect(201);

    expect(await getInvoice(parent, invoice)).toMatchObject({
      status: 'unpaid',
      dueDate: '2027-02-01',
      extensions: [{ previousDueDate: '2027-01-05', note: 'As agreed by phone' }],
    });
  });

  it('emails the new date and the note', async () => {
    const { manager, parent, invoice } = await createManagedInvoice();

    await extendDueDate(manager, invoice, '2027-02-01');

    expect(await listEmails(parent, 'New due date')).toMatchObject([
      { text: expect.stringMatching(/As agreed by phone.*Due 1 Feb/s) },
    ]);
  });

  it('shortens a mistaken extension', async () => {
    const { manager, invoice } = await createManagedInvoice();
    await extendDueDate(manager, invoice, '2028-02-01');

    await extendDueDate(manager, invoice, '2027-02-01');

    expect((await getInvoice(manager, invoice)).dueDate).toBe('2027-02-01');
  });

  it('returns the first extension for a repeated clientId', async () => {
    const { manager, invoice } = await createManagedInvoice();
    const clientId = randomUUID();
    const first = await extendDueDate(manager, invoice, '2027-02-01', { clientId });

    const second = await extendDueDate(manager, invoice, '2027-03-01', { clientId });

    expect(second.body).toEqual(first.body);
    expect(second.headers['idempotent-replayed']).toBe('true');
  });

  it.each([
    ['2027-01-07', -3, 'due_date_too_early'],
    ['2027-01-14', 7, 'due_date_too_early'],
    ['2027-01-15', 7, 'due_date_unchanged'],
  ])('rejects %s for an invoice due in %i days with %s', async (dueDate, dueInDays, code) => {
    const { manager, invoice } = await createManagedInvoice({ dueInDays });

    const response = await extendDueDate(manager, invoice, dueDate).expect(422);

    expect(response.body.fieldErrors.dueDate.code).toBe(code);
  });

  it.each(['paid', 'void'])('returns 409 for a %s invoice', async status => {
    const { manager, invoice } = await createManagedInvoice({ status });

    const response = await extendDueDate(manager, invoice, '2027-02-01');

    expect(response.status).toBe(409);
  });

  it('still rejects a duplicate of the invoice as it was issued', async () => {
    const manager = await factories.createManager();
    const parent = await factories.createParent();
    const { batch } = (await issueToAccount(manager, parent)).body;
    await extendDueDate(manager, batch.firstInvoice, '2027-02-01').expect(201);

    const response = await issueToAccount(manager, parent, { duplicatePolicy: 'reject' });

    expect(response.status).toBe(409);
  });

  it.each([
    ['2027-01-16', 'invoice_extended'],
    ['2027-01-22', 'invoice_due_soon'],
    ['2027-01-26', 'invoice_overdue'],
  ])(
    'moves the reminders, so that the latest notification on %s is %s',
    async (date, expectedKind) => {
      const { manager, parent, invoice } = await createManagedInvoice();
      await extendDueDate(manager, invoice, '2027-01-25');

      clock.setTime(`${date}T12:00+01:00`);
      await runJob('send_invoice_reminders');

      expect((await listNotificationKinds(parent))[0]).toBe(expectedKind);
    },
  );
});
