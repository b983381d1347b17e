import { describe, expect, it } from 'vitest';
import {
  createFamilyOfTwo,
  createManagedInvoice,
  listEmails,
  listNotificationKinds,
  postInvoiceAction,
} from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { getInvoice } from '../support/payments.js';
import { clock, factories, requestAs, runJob } from '../support/testServer.js';

// The factories' invoices are issued on 8 January and due on 15 January, in Europe/Berlin.

function runRemindersAt(localTime) {
  clock.setTime(`${localTime}+01:00`);
  return runJob('send_invoice_reminders');
}

async function listReminders(parent) {
  return (await listNotificationKinds(parent)).filter(kind => /due_soon|overdue/.test(kind));
}

describe('scheduled reminders', () => {
  it.each([
    ['2027-01-11T12:00', []],
    ['2027-01-12T08:59', []],
    ['2027-01-12T09:00', ['invoice_due_soon']],
    ['2027-01-12T19:59', ['invoice_due_soon']],
    ['2027-01-12T20:00', []],
    ['2027-01-15T12:00', ['invoice_due_soon']],
    ['2027-01-16T09:00', ['invoice_overdue']],
    ['2027-01-25T09:00', ['invoice_overdue']],
  ])('sends, on a first run at %s, %j', async (localTime, expectedKinds) => {
    const { parent } = await factories.createParentWithInvoice();

    await runRemindersAt(localTime);

    expect(await listReminders(parent)).toEqual(expectedKinds);
  });

  it('sends each of the two reminders once', async () => {
    const { parent } = await factories.createParentWithInvoice();

    await runRemindersAt('2027-01-12T09:00');
    await runRemindersAt('2027-01-13T09:00');
    await runRemindersAt('2027-01-16T09:00');
    await runRemindersAt('2027-01-17T09:00');

    expect(await listReminders(parent)).toEqual(['invoice_overdue', 'invoice_due_soon']);
  });

  it('sends one email when several processes run at once', async () => {
    const { parent } = await factories.createParentWithInvoice();

    await runConcurrently(4, () => runRemindersAt('2027-01-12T09:00'));

    expect(await listEmails(parent, 'Payment reminder')).toHaveLength(1);
  });

  it("covers a family's invoices in one reminder", async () => {
    const { parent } = await createFamilyOfTwo();

    await runRemindersAt('2027-01-16T09:00');

    expect(await listReminders(parent)).toEqual(['invoices_overdue']);
  });

  it.each([
    ['paid', 0],
    ['void', 0],
    ['pending', 0],
    ['failed', 1],
  ])('sends a %s invoice %i reminders', async (status, expectedCount) => {
    const { parent } = await factories.createParentWithInvoice({ status });

    await runRemindersAt('2027-01-12T09:00');

    expect(await listReminders(parent)).toHaveLength(expectedCount);
  });

  it('sends nothing on the day of issue', async () => {
    const { parent } = await factories.createParentWithInvoice({ dueInDays: 2 });

    await runRemindersAt('2027-01-08T12:00');

    expect(await listReminders(parent)).toEqual([]);
  });
});

describe('POST /invoices/:id/remind', () => {
  it('reminds the parent', async () => {
    const { manager, parent, invoice } = await createManagedInvoice();

    await postInvoiceAction(manager, invoice, 'remind');

    expect(await listReminders(parent)).toEqual(['invoice_due_soon']);
  });

  it('records the manager in the history', async () => {
    const { manager, parent, invoice } = await createManagedInvoice();

    await postInvoiceAction(manager, invoice, 'remind');

    expect((await getInvoice(parent, invoice)).history[0]).toMatchObject({
      kind: 'reminder_sent',
      actorName: 'Hanna Berg',
    });
  });

  it.each([
    ['2027-01-08T23:59+01:00', 409],
    ['2027-01-09T00:00+01:00', 204],
  ])('for a second reminder at %s, returns %i', async (time, expectedStatus) => {
    const { manager, invoice } = await createManagedInvoice();
    await postInvoiceAction(manager, invoice, 'remind');
    clock.setTime(time);

    expect((await postInvoiceAction(manager, invoice, 'remind')).status).toBe(expectedStatus);
  });

  it('returns 409 when the account has no active member', async () => {
    const account = await factories.createBillingAccount();
    const invoice = await factories.createInvoice({ billingAccountId: account.id });

    const response = await postInvoiceAction(await factories.createManager(), invoice, 'remind');

    expect(response.body.code).toBe('no_reminder_recipient');
  });
});

describe('POST /billing/remind-overdue', () => {
  function remindOverdue(user, section) {
    return requestAs(user).post('/billing/remind-overdue').send({ section });
  }

  it("reminds the section's overdue invoices once a day", async () => {
    const section = 'apartment';
    const manager = await factories.createManager({ section });
    const { billingAccountId } = await factories.createTenant();
    await factories.createInvoice({ billingAccountId, section, dueInDays: -1 });
    await factories.createInvoice({ billingAccountId, section, dueInDays: 0 });
    await factories.createParentWithInvoice({ dueInDays: -1 });

    const responses = await runConcurrently(2, () => remindOverdue(manager, section));

    expect(responses.map(response => response.body.invoiceCount).sort()).toEqual([0, 1]);
  });

  it("returns 403 to another section's manager", async () => {
    expect((await remindOverdue(await factories.createManager(), 'office')).status).toBe(403);
  });
});
