import { onTestFinished } from 'vitest';
import { BILLING_RUN_JOB } from '../../src/modules/billing/issuing/billingRunJob.js';
import { clock, db, factories, pool, requestAs, runJob } from './testServer.js';

/** These are issued on 22 January, 19 February and 22 March. */
export const DUE_DATES = ['2027-02-05', '2027-03-05', '2027-04-05'];

export function setDate(date) {
  clock.setTime(`${date}T09:00:00Z`);
}

export function runBillingOn(date) {
  setDate(date);
  return runJob(BILLING_RUN_JOB);
}

/** A schedule of 600.00 on `DUE_DATES`, for a class with one student. */
export async function createClassSchedule(overrides = {}) {
  const manager = await factories.createManager();
  const { id: classId } = await factories.createClass();
  const student = await factories.createBillingAccount({ classId });
  const schedule = await factories.createSchedule({
    classIds: [classId],
    dueDates: DUE_DATES,
    ...overrides,
  });
  const path = `/billing-schedules/${schedule.id}`;
  return {
    manager,
    classId,
    student,
    schedule,
    getSchedule: async () => (await requestAs(manager).get(path).expect(200)).body,
    getPreview: dueDate => requestAs(manager).get(`${path}/preview`).query({ dueDate }),
    putSchedule: changes =>
      requestAs(manager)
        .put(path)
        .send({ ...schedule, version: undefined, ...changes }),
    postAction: action => requestAs(manager).post(`${path}/${action}`),
  };
}

/** Earliest due first. */
export function listAccountInvoices(billingAccountId) {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where('billingAccountId', '=', billingAccountId)
    .orderBy('dueDate')
    .orderBy('number')
    .execute();
}

export async function listDueDates(billingAccountId) {
  return (await listAccountInvoices(billingAccountId)).map(invoice => invoice.dueDate);
}

export async function listAmounts(billingAccountId) {
  return (await listAccountInvoices(billingAccountId)).map(invoice => invoice.amount);
}

export function updateAccount(billingAccountId, columns) {
  return db
    .updateTable('billingAccounts')
    .set(columns)
    .where('id', '=', billingAccountId)
    .execute();
}

/** Makes PostgreSQL reject the account's invoices until the test ends or the result is called. */
export async function rejectInvoices(billingAccountId) {
  const acceptInvoices = async () => {
    await pool.query('alter table invoices drop constraint if exists injected_failure');
  };
  onTestFinished(acceptInvoices);
  await pool.query(
    `alter table invoices add constraint injected_failure check (billing_account_id <> '${billingAccountId}')`,
  );
  return acceptInvoices;
}
