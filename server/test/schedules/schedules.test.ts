import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { capturePushMessage } from '../support/push.js';
import {
  createClassSchedule,
  DUE_DATES,
  listAccountInvoices,
  runBillingOn,
} from '../support/schedules.js';
import { factories, requestAs } from '../support/testServer.js';

async function createDraft() {
  const manager = await factories.createManager();
  const student = await factories.createBillingAccount();
  const body = {
    clientId: randomUUID(),
    section: 'school',
    title: 'Tuition',
    lines: [{ title: 'Tuition', qty: 1, price: '600.00' }],
    billingAccountIds: [student.id],
    dueDates: DUE_DATES,
    isDiscountable: true,
  };
  return {
    postSchedule: (changes?) =>
      requestAs(manager)
        .post('/billing-schedules')
        .send({ ...body, ...changes }),
    postPreview: (changes?) =>
      requestAs(manager)
        .post('/billing-schedules/preview')
        .send({ ...body, ...changes }),
  };
}

function createLines(...prices) {
  return prices.map(price => ({ title: 'Tuition', qty: 1, price }));
}

describe('POST /billing-schedules', () => {
  it('plans each period for 14 days before its due date, earliest first', async () => {
    const { postSchedule } = await createDraft();

    const { body } = await postSchedule({ dueDates: ['2027-03-05', '2027-02-05'] }).expect(201);

    expect(body.periods).toMatchObject([
      { dueDate: '2027-02-05', issueDate: '2027-01-22', amount: '600.00', status: 'planned' },
      { dueDate: '2027-03-05', issueDate: '2027-02-19', amount: '600.00', status: 'planned' },
    ]);
  });

  it('marks a period that is issued at once', async () => {
    const { postSchedule } = await createDraft();

    const { body } = await postSchedule({ dueDates: ['2027-01-22', '2027-01-23'] });

    expect(body.periods).toMatchObject([{ status: 'issuing' }, { status: 'planned' }]);
  });

  it('divides a total, with the odd cents first', async () => {
    const { postSchedule } = await createDraft();

    const { body } = await postSchedule({ lines: createLines('5000.00'), isTotalDivided: true });

    expect(body.periods.map(period => period.amount)).toEqual(['1666.68', '1666.66', '1666.66']);
  });

  it('creates one schedule for concurrent requests with one clientId', async () => {
    const { postSchedule } = await createDraft();

    const responses = await runConcurrently(4, () => postSchedule().expect(201));

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it('returns the first values as a replay for a repeated clientId', async () => {
    const { postSchedule } = await createDraft();
    await postSchedule();

    const response = await postSchedule({ title: 'Lunches' });

    expect([response.body.title, response.get('Idempotent-Replayed')]).toEqual(['Tuition', 'true']);
  });

  it.each([
    [{ dueDates: [] }, 'dueDates', 'too_few'],
    [{ dueDates: ['2027-02-29'] }, 'dueDates.0', 'invalid'],
    [{ dueDates: ['2027-02-05', '2027-02-05'] }, 'dueDates', 'due_date_repeated'],
    [{ dueDates: ['2017-02-05'] }, 'dueDates', 'due_date_too_early'],
    [{ leadDayCount: 91 }, 'leadDayCount', 'too_large'],
    [{ lines: createLines('600') }, 'lines.0.price', 'invalid'],
    [{ lines: createLines('0.00') }, 'lines', 'amount_not_positive'],
    [{ lines: createLines('5.00', '-6.00') }, 'lines', 'negative_total'],
    [{ billingAccountIds: [] }, 'classIds', 'choice_required'],
    [{ classIds: [randomUUID()] }, 'classIds', 'class_unknown'],
  ])('rejects %j at %s with %s', async (changes, path, code) => {
    const { postSchedule } = await createDraft();

    const { body } = await postSchedule(changes).expect(422);

    expect(body.fieldErrors).toMatchObject({ [path]: { code } });
  });

  it("rejects another section's account", async () => {
    const { postSchedule } = await createDraft();
    const { billingAccountId } = await factories.createTenant();

    const { body } = await postSchedule({ billingAccountIds: [billingAccountId] });

    expect(body.fieldErrors.billingAccountIds.code).toBe('recipient_unknown');
  });

  it("makes another manager's app refetch", async () => {
    const { postSchedule } = await createDraft();

    const message = await capturePushMessage(await factories.createManager(), postSchedule);

    expect(message.topics).toEqual(['invoices']);
  });
});

describe('POST /billing-schedules/preview', () => {
  it('names only the periods that saving would issue at once', async () => {
    const { postPreview } = await createDraft();

    const { body } = await postPreview({ dueDates: ['2027-01-22', '2027-01-23'] });

    expect(body.immediateIssues).toEqual([
      { dueDate: '2027-01-22', invoiceCount: 1, totalAmount: '600.00' },
    ]);
  });

  it('omits a period that the edited schedule has issued', async () => {
    const { manager, schedule } = await createClassSchedule();
    await runBillingOn('2027-01-22');

    const { body } = await requestAs(manager)
      .post('/billing-schedules/preview')
      .send({ ...schedule, scheduleId: schedule.id });

    expect(body.immediateIssues).toEqual([]);
  });
});

describe('GET /billing-schedules/:id/preview', () => {
  it('returns the count, the total and the invoices, discounted ones first', async () => {
    const { classId, getPreview } = await createClassSchedule();
    const sibling = await factories.createBillingAccount({ classId, name: 'Zoe Novak' });
    await factories.createDiscount({ billingAccountId: sibling.id, percent: '10' });

    const { body } = await getPreview('2027-02-05');

    expect(body).toMatchObject({
      invoiceCount: 2,
      totalAmount: '1140.00',
      discountedCount: 1,
      invoices: [{ billingAccountName: 'Zoe Novak', amount: '540.00' }, { amount: '600.00' }],
    });
  });

  it('counts once a student who is selected by class and by id', async () => {
    const { student, putSchedule, getPreview } = await createClassSchedule();
    await putSchedule({ billingAccountIds: [student.id] });

    expect((await getPreview('2027-02-05')).body.invoiceCount).toBe(1);
  });

  it('selects every account of only its own section with isSectionWide', async () => {
    const manager = await factories.createManager({ section: 'office' });
    await factories.createTenant({ section: 'office' });
    await factories.createTenant({ section: 'apartment' });
    const { id } = await factories.createSchedule({ section: 'office', isSectionWide: true });

    const { body } = await requestAs(manager).get(
      `/billing-schedules/${id}/preview?dueDate=2099-02-05`,
    );

    expect(body.invoiceCount).toBe(1);
  });

  it('rejects a date that the schedule does not have', async () => {
    const { getPreview } = await createClassSchedule();

    expect((await getPreview('2027-02-06')).body.fieldErrors.dueDate.code).toBe('due_date_unknown');
  });
});

describe('an issued period', () => {
  it('counts who has paid', async () => {
    const { manager, classId, student, getSchedule } = await createClassSchedule();
    await factories.createBillingAccount({ classId });
    await runBillingOn('2027-01-22');
    const [invoice] = await listAccountInvoices(student.id);

    await requestAs(manager)
      .post(`/invoices/${invoice.id}/record-payment`)
      .send({ method: 'cash' });

    const { periods, batches } = await getSchedule();
    expect(batches).toMatchObject([
      { id: periods[0].id, paidCount: 1, unpaidCount: 1, totalAmount: '1200.00' },
    ]);
  });

  it('lists only its own invoices', async () => {
    const { manager, schedule } = await createClassSchedule();
    await runBillingOn('2027-02-19');

    const { body } = await requestAs(manager)
      .get('/billing/invoices')
      .query({ section: 'school', batchId: schedule.periods[1].id });

    expect(body.items).toMatchObject([{ title: 'Tuition, March 2027' }]);
  });
});

it('omits a deleted class from a schedule', async () => {
  const { id: classId } = await factories.createClass();
  const { manager, getSchedule } = await createClassSchedule({ classIds: [classId] });

  await requestAs(manager).delete(`/classes/${classId}`).expect(204);

  expect((await getSchedule()).classIds).toEqual([]);
});
