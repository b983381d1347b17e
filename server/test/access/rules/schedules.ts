import { randomUUID } from 'node:crypto';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';
import { MANAGE_ACCOUNT } from './ledger.js';

const DISCOUNT_FIELDS = {
  title: 'Sibling discount',
  percent: '10',
  startDate: '2027-02-01',
  endDate: '2027-07-31',
};

async function createScheduleScenario() {
  const users = await createSectionUsers('school');
  const record = await factories.createSchedule({
    classIds: [(await factories.createClass()).id],
    billingAccountIds: [users.member.billingAccountId],
  });
  return { ...users, record };
}

async function createDiscountScenario() {
  const users = await createSectionUsers('school');
  const { billingAccountId } = users.member;
  return { ...users, record: await factories.createDiscount({ billingAccountId, percent: '10' }) };
}

function getScheduleFields({ title, lines, classIds, billingAccountIds, dueDates, leadDayCount }) {
  return {
    title,
    lines,
    classIds,
    billingAccountIds,
    dueDates,
    leadDayCount,
    isTotalDivided: true,
  };
}

const MANAGE_RECORD = {
  createScenario: createScheduleScenario,
  permitted: 'manager',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { member: 404, executor: 404, staff: 404 }),
};
const MANAGE_SECTION = {
  ...MANAGE_RECORD,
  expected: createOutsiderOutcomes(403, { member: 403, executor: 403, staff: 403 }),
};
const MANAGE_DISCOUNT = { ...MANAGE_RECORD, createScenario: createDiscountScenario };

export const SCHEDULE_RULES = {
  listBillingSchedules: { ...MANAGE_SECTION, createRequest: targetSection({ limit: 100 }) },
  createBillingSchedule: {
    ...MANAGE_SECTION,
    createRequest: ({ section, record }) => ({
      body: { ...getScheduleFields(record), section, clientId: randomUUID() },
    }),
  },
  previewScheduleSave: {
    ...MANAGE_SECTION,
    createRequest: ({ section, record }) => ({
      body: { ...getScheduleFields(record), section, scheduleId: record.id },
    }),
  },
  getBillingSchedule: MANAGE_RECORD,
  updateBillingSchedule: {
    ...MANAGE_RECORD,
    createRequest: ({ record }) => ({ params: { id: record.id }, body: getScheduleFields(record) }),
  },
  previewSchedulePeriod: {
    ...MANAGE_RECORD,
    createRequest: ({ record }) => ({
      params: { id: record.id },
      query: { dueDate: record.dueDates[0] },
    }),
  },
  pauseBillingSchedule: MANAGE_RECORD,
  resumeBillingSchedule: MANAGE_RECORD,
  endBillingSchedule: MANAGE_RECORD,

  listDiscounts: {
    ...MANAGE_ACCOUNT,
    createScenario: createDiscountScenario,
    createRequest: ({ record }) => ({ params: { id: record.billingAccountId } }),
  },
  createDiscount: {
    ...MANAGE_ACCOUNT,
    createScenario: createDiscountScenario,
    createRequest: ({ record }) => ({
      params: { id: record.billingAccountId },
      body: { ...DISCOUNT_FIELDS, clientId: randomUUID() },
    }),
  },
  getDiscount: MANAGE_DISCOUNT,
  updateDiscount: { ...MANAGE_DISCOUNT, createRequest: targetRecord({ body: DISCOUNT_FIELDS }) },
  deleteDiscount: MANAGE_DISCOUNT,
};
