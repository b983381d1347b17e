import { describe, expect, it } from 'vitest';
import { BILLING_RUN_JOB } from '../../src/modules/billing/issuing/billingRunJob.js';
import { INVOICES_PER_RUN_STEP } from '../../src/modules/schedules/schedules.limits.js';
import { listEmails, listNotificationKinds, postInvoiceAction } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { listNotifications } from '../support/notifications.js';
import {
  createClassSchedule,
  listAccountInvoices,
  listAmounts,
  listDueDates,
  rejectInvoices,
  runBillingOn,
  updateAccount,
} from '../support/schedules.js';
import { clock, factories, requestAs, runJob } from '../support/testServer.js';

/** A manager also hears of the other tests' schedules. */
async function listScheduleNotifications({ manager, schedule }) {
  return (await listNotifications(manager)).filter(({ refId }) => refId === schedule.id);
}

describe('a run', () => {
  it.each([
    ['2027-01-21T22:59:00Z', []],
    ['2027-01-21T23:00:00Z', ['2027-02-05']],
  ])('at %s issues %j, by local midnight', async (time, expectedDates) => {
    const { student } = await createClassSchedule();
    clock.setTime(time);

    await runJob(BILLING_RUN_JOB);

    expect(await listDueDates(student.id)).toEqual(expectedDates);
  });

  it('follows leadDayCount', async () => {
    const { student } = await createClassSchedule({ leadDayCount: 28 });

    await runBillingOn('2027-01-08');

    expect(await listDueDates(student.id)).toEqual(['2027-02-05']);
  });

  it.each([
    [['2027-02-05', '2027-03-05'], 'Tuition, February 2027'],
    [['2027-02-05', '2027-02-19'], 'Tuition, 5 February 2027'],
  ])('names the first of %j "%s"', async (dueDates, title) => {
    const { student } = await createClassSchedule({ dueDates });

    await runBillingOn('2027-01-22');

    expect(await listAccountInvoices(student.id)).toMatchObject([{ title }]);
  });

  it('divides each line of a total', async () => {
    const lines = [
      { title: 'Tuition', qty: 1, price: '5000.00' },
      { title: 'Lunches', qty: 200, price: '4.50', taxRate: '7' },
    ];
    const { student } = await createClassSchedule({ lines, isTotalDivided: true });

    await runBillingOn('2027-01-22');

    const [invoice] = await listAccountInvoices(student.id);
    expect(invoice.lines).toMatchObject([{ total: '1666.68' }, { total: '300.00', taxRate: '7' }]);
  });

  it('makes up for missed runs', async () => {
    const { student } = await createClassSchedule();

    await runBillingOn('2027-02-20');

    expect(await listDueDates(student.id)).toEqual(['2027-02-05', '2027-03-05']);
  });

  it('issues once when it runs concurrently', async () => {
    const { student } = await createClassSchedule();

    await runConcurrently(4, () => runBillingOn('2027-01-22'));

    expect(await listDueDates(student.id)).toEqual(['2027-02-05']);
  });

  it('does not issue a voided invoice again', async () => {
    const { manager, student } = await createClassSchedule();
    await runBillingOn('2027-01-22');
    const [invoice] = await listAccountInvoices(student.id);
    await postInvoiceAction(manager, invoice, 'void', { reason: 'Waived' });

    await runBillingOn('2027-01-23');

    expect(await listAccountInvoices(student.id)).toMatchObject([{ status: 'void' }]);
  });

  it('bills a joiner from the next period', async () => {
    const { classId } = await createClassSchedule();
    await runBillingOn('2027-01-22');
    const joiner = await factories.createBillingAccount({ classId });

    await runBillingOn('2027-02-19');

    expect(await listDueDates(joiner.id)).toEqual(['2027-03-05']);
  });

  it('omits a student who leaves before the due date', async () => {
    const { student } = await createClassSchedule();
    await updateAccount(student.id, { leavingOn: '2027-02-28' });

    await runBillingOn('2027-02-19');

    expect(await listDueDates(student.id)).toEqual(['2027-02-05']);
  });

  it("bills a student who has moved up by the new class's schedule", async () => {
    const lower = await createClassSchedule();
    const upper = await createClassSchedule({ price: '700.00' });
    await runBillingOn('2027-01-22');
    const moves = [
      { classId: lower.classId, version: 1, targetName: upper.schedule.classes[0].name },
    ];
    await requestAs(lower.manager)
      .post('/class-promotions')
      .send({ clientId: lower.classId, moves })
      .expect(201);

    await runBillingOn('2027-02-19');

    expect(await listAmounts(lower.student.id)).toEqual(['600.00', '700.00']);
  });

  it('skips a period that has no recipient', async () => {
    const { student, getSchedule } = await createClassSchedule();
    await updateAccount(student.id, { classId: null });

    await runBillingOn('2027-01-22');

    expect((await getSchedule()).periods[0].status).toBe('skipped');
  });
});

describe('a family with children on two schedules', () => {
  async function createFamily() {
    const primary = await createClassSchedule();
    const secondary = await createClassSchedule({ price: '700.00' });
    const parent = await factories.createParent({ billingAccountId: primary.student.id });
    await factories.createMembership({ userId: parent.id, billingAccountId: secondary.student.id });
    return parent;
  }

  it('gets one notification', async () => {
    const parent = await createFamily();

    await runBillingOn('2027-01-22');

    expect(await listNotificationKinds(parent)).toEqual(['invoices_issued']);
  });

  it('gets one email with the total', async () => {
    const parent = await createFamily();

    await runBillingOn('2027-01-22');

    expect(await listEmails(parent, 'New invoice')).toMatchObject([
      { text: expect.stringContaining('Total: €1,300.00') },
    ]);
  });
});

describe('the managers', () => {
  it('are told the count and the total once, on the day before', async () => {
    const scenario = await createClassSchedule();
    await factories.createBillingAccount({ classId: scenario.classId });

    await runConcurrently(2, () => runBillingOn('2027-01-21'));

    expect(await listScheduleNotifications(scenario)).toMatchObject([
      { kind: 'schedule_run_upcoming', subject: 'Tuition, February 2027 · 2 invoices · €1,200.00' },
    ]);
  });

  it('are not told two days before', async () => {
    const scenario = await createClassSchedule();

    await runBillingOn('2027-01-20');

    expect(await listScheduleNotifications(scenario)).toEqual([]);
  });

  it('are not told of a paused schedule', async () => {
    const scenario = await createClassSchedule();
    await scenario.postAction('pause');

    await runBillingOn('2027-01-21');

    expect(await listScheduleNotifications(scenario)).toEqual([]);
  });
});

describe('a run that fails for its last account', () => {
  async function failRun(classmateCount = 0) {
    const scenario = await createClassSchedule({ dueDates: ['2027-02-05'] });
    const { classId } = scenario;
    await runConcurrently(classmateCount, () =>
      factories.createBillingAccount({ classId, name: 'Noor Rahman' }),
    );
    const lastStudent = await factories.createBillingAccount({ classId, name: 'Zoe Andersen' });
    const acceptInvoices = await rejectInvoices(lastStudent.id);
    await runBillingOn('2027-01-22');
    return { ...scenario, acceptInvoices };
  }

  it('issues nothing, also in its earlier steps', async () => {
    const { student } = await failRun(INVOICES_PER_RUN_STEP);

    expect(await listDueDates(student.id)).toEqual([]);
  });

  it('is repeated', async () => {
    const { student, acceptInvoices } = await failRun();
    await acceptInvoices();

    await runBillingOn('2027-01-22');

    expect(await listDueDates(student.id)).toEqual(['2027-02-05']);
  });

  it('is reported to the managers once a day', async () => {
    const scenario = await failRun();

    await runBillingOn('2027-01-22');

    expect(await listScheduleNotifications(scenario)).toMatchObject([
      { kind: 'schedule_run_failed' },
    ]);
  });

  it('shows its period as failed', async () => {
    const { getSchedule } = await failRun();

    expect((await getSchedule()).periods).toMatchObject([{ status: 'failed' }]);
  });

  it('does not delay another schedule', async () => {
    const { student } = await createClassSchedule();

    await failRun();

    expect(await listDueDates(student.id)).toEqual(['2027-02-05']);
  });

  it('does not delay another section', async () => {
    const { billingAccountId } = await factories.createTenant();
    await failRun();
    await factories.createSchedule({
      section: 'apartment',
      billingAccountIds: [billingAccountId],
      dueDates: ['2027-02-05'],
    });

    await runBillingOn('2027-01-22');

    expect(await listDueDates(billingAccountId)).toEqual(['2027-02-05']);
  });
});
