import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/billing.js';
import { deleteBillingData } from '../support/ledger.js';
import { createLargeBatch, failSecondNotificationCall } from '../support/invoiceBatches.js';
import { capturePushMessage } from '../support/push.js';
import { clock, db, factories, requestAs, runJob } from '../support/testServer.js';

const JOB_NAME = 'send_overdue_reminders';
const ONE_REMINDER_EACH = [
  ['invoices_overdue', 'invoices_issued'],
  ['invoices_overdue', 'invoices_issued'],
];

// A run covers a whole section, so each test starts without invoices.
beforeEach(deleteBillingData);

function remindOverdue(manager) {
  return requestAs(manager).post('/billing/remind-overdue').send({ section: 'school' });
}

async function getRun(manager) {
  return (await requestAs(manager).get('/billing/reminder-run?section=school').expect(200)).body;
}

async function countQueuedJobs() {
  const { rows } =
    await sql`select from graphile_worker.jobs where task_identifier = ${JOB_NAME}`.execute(db);
  return rows.length;
}

async function createInterruptedRun() {
  const scenario = await createLargeBatch();
  await remindOverdue(scenario.manager);
  failSecondNotificationCall();
  await expect(runJob(JOB_NAME)).rejects.toThrow('Connection lost');
  return scenario;
}

describe('reminding more invoices than one transaction takes', () => {
  it('returns the count before it sends a reminder', async () => {
    const { manager, parents } = await createLargeBatch();

    const response = await remindOverdue(manager);

    expect(response.body).toEqual({ invoiceCount: 1200, isQueued: true });
    expect(await listNotificationKinds(parents[0])).toEqual(['invoices_issued']);
  });

  it('enqueues the job', async () => {
    const { manager } = await createLargeBatch();
    const initialCount = await countQueuedJobs();

    await remindOverdue(manager);

    expect(await countQueuedJobs()).toBe(initialCount + 1);
  });

  it("makes another manager's app refetch the run", async () => {
    const { manager } = await createLargeBatch();

    const message = await capturePushMessage(await factories.createManager(), () =>
      remindOverdue(manager),
    );

    expect(message.topics).toEqual(['invoices']);
  });

  it('sends each family one reminder', async () => {
    const { manager, parents } = await createLargeBatch();
    await remindOverdue(manager);

    await runJob(JOB_NAME);

    expect(await Promise.all(parents.map(listNotificationKinds))).toEqual(ONE_REMINDER_EACH);
  });

  it('sends each family one scheduled reminder', async () => {
    const { parents } = await createLargeBatch();
    clock.setTime('2027-01-09T09:00+01:00');

    await runJob('send_invoice_reminders');

    expect(await Promise.all(parents.map(listNotificationKinds))).toEqual(ONE_REMINDER_EACH);
  });
});

describe('an interrupted run', () => {
  it('keeps its progress when the manager reminds again', async () => {
    const { manager } = await createInterruptedRun();

    await remindOverdue(manager).expect(200);

    expect(await getRun(manager)).toEqual({ isRunning: true, invoiceCount: 1200, sentCount: 600 });
  });

  it('finishes on the next run of the job', async () => {
    const { manager } = await createInterruptedRun();

    await runJob(JOB_NAME);

    expect(await getRun(manager)).toEqual({
      isRunning: false,
      invoiceCount: 1200,
      sentCount: 1200,
    });
  });

  it.each(['2027-01-08T10:01+01:00', '2027-01-09T00:01+01:00'])(
    'reminds no family twice when it continues at %s',
    async time => {
      const { parents } = await createInterruptedRun();
      clock.setTime(time);

      await runJob(JOB_NAME);

      expect(await Promise.all(parents.map(listNotificationKinds))).toEqual(ONE_REMINDER_EACH);
    },
  );
});
