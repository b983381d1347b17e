import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../factories/users.js';
import { db, factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, ANY_USER, createOutsiderOutcomes, FILTERED } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';

async function createMembershipScenario(status = 'pending') {
  const users = await createSectionUsers('school');
  const { membershipId } = users.member;
  await factories.setMembershipStatus({ membershipId, status });
  return { ...users, record: { id: membershipId } };
}

async function createInvitationScenario() {
  const users = await createSectionUsers('school');
  const { billingAccountId } = users.member;
  return { ...users, record: await factories.createInvitation({ billingAccountId }) };
}

async function createAccountScenario() {
  const users = await createSectionUsers('school');
  const schoolClass = await factories.createClass();
  const record = await db
    .updateTable('billingAccounts')
    .set({ classId: schoolClass.id })
    .where('id', '=', users.member.billingAccountId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...users, schoolClass, record };
}

/** A class whose only student is the member's child. */
export async function createClassScenario() {
  const scenario = await createAccountScenario();
  return { ...scenario, record: scenario.schoolClass, mentor: await factories.createMember() };
}

async function createEmptyClassScenario() {
  return { ...(await createSectionUsers('school')), record: await factories.createClass() };
}

async function createEmptyAccountScenario() {
  return {
    ...(await createSectionUsers('school')),
    record: await factories.createBillingAccount(),
  };
}

function createAccountFields({ schoolClass }) {
  return {
    externalId: randomUUID(),
    name: 'Leo Novak',
    classId: schoolClass.id,
    propertyId: null,
    contactEmails: [generateEmail()],
  };
}

function createAccountFilterRequest({ section, member }) {
  return { query: { section, billingAccountId: member.billingAccountId } };
}

const READ_SECTION = {
  createScenario: createMembershipScenario,
  permitted: 'staff',
  createRequest: targetSection(),
  expected: createOutsiderOutcomes(403, { executor: 403 }),
};
const REVIEW_MEMBERSHIP = {
  ...READ_SECTION,
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404 }),
};
const REVIEW_MEMBERSHIPS = {
  ...REVIEW_MEMBERSHIP,
  createRequest: ({ record }) => ({ body: { membershipIds: [record.id] } }),
};
const USE_INVITATION = {
  createScenario: createInvitationScenario,
  permitted: 'staff',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { member: 404, executor: 404 }),
};
const READ_RECORD = {
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: ALLOWED }),
};
const CREATE_RECORD = {
  permitted: 'manager',
  expected: createOutsiderOutcomes(403, { executor: 403, staff: 403 }),
};
const WRITE_RECORD = {
  permitted: 'manager',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404, staff: 403 }),
};

export const MEMBERSHIP_RULES = {
  listMembers: { ...READ_SECTION, createRequest: createAccountFilterRequest },
  getMemberTotals: READ_SECTION,
  linkMembership: {
    createScenario: () => createSectionUsers('school'),
    permitted: 'member',
    createRequest: async () => ({ body: { code: (await factories.createInvitation()).code } }),
    expected: ANY_USER,
  },
  approveMembership: REVIEW_MEMBERSHIP,
  rejectMembership: REVIEW_MEMBERSHIP,
  approveMemberships: REVIEW_MEMBERSHIPS,
  rejectMemberships: REVIEW_MEMBERSHIPS,
  revokeMembership: { ...WRITE_RECORD, createScenario: () => createMembershipScenario('active') },
  setBillingAccess: {
    ...WRITE_RECORD,
    createScenario: () => createMembershipScenario('active'),
    createRequest: targetRecord({ body: { canViewBilling: true } }),
  },

  listInvitations: {
    ...READ_SECTION,
    createScenario: createInvitationScenario,
    createRequest: createAccountFilterRequest,
  },
  getInvitationOptions: READ_SECTION,
  createInvitation: {
    ...READ_SECTION,
    createRequest: ({ section, member: { billingAccountId } }) => ({
      body: { section, role: 'parent', billingAccountId, email: generateEmail() },
    }),
  },
  getInvitation: USE_INVITATION,
  sendInvitation: {
    ...USE_INVITATION,
    createRequest: targetRecord({ body: { email: 'parent@example.org' } }),
  },
  withdrawInvitation: USE_INVITATION,

  listBillingAccounts: {
    ...READ_SECTION,
    createScenario: createAccountScenario,
    createRequest: ({ section, record }) => ({ query: { section, classId: record.classId } }),
  },
  getBillingAccount: { ...READ_RECORD, createScenario: createAccountScenario },
  createBillingAccount: {
    ...CREATE_RECORD,
    createScenario: createAccountScenario,
    createRequest: scenario => ({ body: { ...createAccountFields(scenario), section: 'school' } }),
  },
  updateBillingAccount: {
    ...WRITE_RECORD,
    createScenario: createAccountScenario,
    createRequest: scenario => ({
      params: { id: scenario.record.id },
      body: createAccountFields(scenario),
    }),
  },
  archiveBillingAccount: {
    ...WRITE_RECORD,
    createScenario: createAccountScenario,
    createRequest: targetRecord({ body: { leavingOn: '2027-01-08' } }),
  },
  restoreBillingAccount: { ...WRITE_RECORD, createScenario: createAccountScenario },
  deleteBillingAccount: {
    ...WRITE_RECORD,
    createScenario: createEmptyAccountScenario,
    expected: createOutsiderOutcomes(404, { executor: 404, staff: 403 }),
  },

  listClasses: {
    ...READ_SECTION,
    createScenario: createClassScenario,
    createRequest: ({ record }) => ({ query: { search: record.name } }),
    expected: { ...READ_SECTION.expected, mentor: FILTERED },
  },
  getClass: { ...READ_RECORD, createScenario: createClassScenario },
  createClass: {
    ...CREATE_RECORD,
    createScenario: createClassScenario,
    createRequest: ({ mentor }) => ({ body: { name: randomUUID(), mentorId: mentor.id } }),
  },
  updateClass: {
    ...WRITE_RECORD,
    createScenario: createClassScenario,
    createRequest: ({ record, mentor }) => ({
      params: { id: record.id },
      body: { name: randomUUID(), mentorId: mentor.id },
    }),
  },
  getClassPromotionPlan: { ...CREATE_RECORD, createScenario: createClassScenario },
  promoteClasses: {
    ...CREATE_RECORD,
    createScenario: createClassScenario,
    createRequest: ({ record }) => ({
      body: {
        clientId: randomUUID(),
        moves: [{ classId: record.id, version: record.version, targetName: randomUUID() }],
        movesMentors: true,
      },
    }),
  },
  deleteClass: {
    ...WRITE_RECORD,
    createScenario: createEmptyClassScenario,
    expected: createOutsiderOutcomes(404, { executor: 404, staff: 403 }),
  },
};
