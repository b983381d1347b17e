import { randomUUID } from 'node:crypto';
import { postRequestAction } from '../../support/requests.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, containsRecordId, FILTERED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';
import { createUpload } from '../uploads.js';

/** The member's car pass request. Once it is accepted, it is assigned to the executor. */
async function createRequestScenario(status = 'accepted') {
  const users = await createSectionUsers('apartment');
  const assigneeId = status === 'new' ? undefined : users.executor.id;
  const { request } = await factories.createRequest({ author: users.member, status, assigneeId });
  return { ...users, otherExecutor: await factories.createExecutor(), record: request };
}

async function createPhotoScenario() {
  const users = await createSectionUsers('apartment');
  const file = await createUpload(users.member, 'photo');
  const { request } = await factories.createRequest({
    author: users.member,
    type: 'problem',
    photos: [file.url],
  });
  return { ...users, file, record: request };
}

async function createAttachmentScenario() {
  const scenario = await createRequestScenario('new');
  const file = await createUpload(scenario.staff, 'pdf');
  await postRequestAction(scenario.staff, scenario.record, 'attachments', { url: file.url });
  return { ...scenario, file };
}

/** The member's problem report, and another tenant's as its `original`. */
async function createReportScenario() {
  const users = await createSectionUsers('apartment');
  const { request } = await factories.createRequest({
    author: users.member,
    type: 'problem',
    assigneeId: users.executor.id,
  });
  const { request: original } = await factories.createRequest({ type: 'problem' });
  return { ...users, otherExecutor: await factories.createExecutor(), original, record: request };
}

async function createCertificateScenario() {
  const users = await createSectionUsers('school');
  const { request } = await factories.createRequest({ author: users.member, type: 'certificate' });
  return { ...users, record: request };
}

/** The pass of the member's guest for today. */
async function createGateScenario() {
  const users = await createSectionUsers('office');
  const { request } = await factories.createExpectedGuest({ author: users.member });
  return { ...users, record: request.pass };
}

const createNewScenario = () => createRequestScenario('new');
const createStartedScenario = () => createRequestScenario('in_progress');

async function targetWithPdf({ record }, caller) {
  return { params: { id: record.id }, body: { url: (await createUpload(caller, 'pdf')).url } };
}

// A guest's token is valid wherever the author of a city report can call, so there a guest gets 404.
// A request belongs to its author, not to a membership, so a revoked author can still read it.
const READ_REQUEST = {
  createScenario: createRequestScenario,
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, {
    guest: 404,
    otherExecutor: 404,
    executor: ALLOWED,
    staff: ALLOWED,
    revoked: ALLOWED,
  }),
};
const READ_FILE = {
  permitted: 'member',
  createRequest: ({ record, file }) => ({ params: { id: record.id, fileId: file.id } }),
  expected: createOutsiderOutcomes(404, {
    guest: 404,
    executor: 404,
    staff: ALLOWED,
    revoked: ALLOWED,
  }),
};
const READ_QUEUE = {
  createScenario: createRequestScenario,
  permitted: 'staff',
  createRequest: targetSection(),
  expected: createOutsiderOutcomes(403, { executor: 403 }),
};
const STAFF_ACTION = {
  ...READ_REQUEST,
  permitted: 'staff',
  expected: createOutsiderOutcomes(404, { member: 403, otherExecutor: 404, executor: 403 }),
};
const JOB_TRANSITION = {
  ...READ_REQUEST,
  permitted: 'executor',
  expected: createOutsiderOutcomes(404, { member: 403, otherExecutor: 404 }),
};
const SHARE_POSITION = {
  ...JOB_TRANSITION,
  createScenario: createStartedScenario,
  expected: createOutsiderOutcomes(404, { member: 403, otherExecutor: 404, manager: 403 }),
};
const REPORT_ACTION = { ...STAFF_ACTION, createScenario: createReportScenario };
const MANAGE_TARGETS = {
  createScenario: () => createSectionUsers('apartment'),
  permitted: 'manager',
  expected: createOutsiderOutcomes(403, { member: 403, executor: 403, staff: 403 }),
};
const READ_GATE = {
  createScenario: createGateScenario,
  permitted: 'executor',
  expected: createOutsiderOutcomes(403, {
    otherSectionStaff: FILTERED,
    member: 403,
    staff: ALLOWED,
  }),
};

export const REQUEST_RULES = {
  createRequest: {
    createScenario: () => createSectionUsers('apartment'),
    permitted: 'member',
    createRequest: ({ member: { billingAccountId } }) => ({
      body: factories.createRequestBody({ billingAccountId }),
    }),
    expected: createOutsiderOutcomes(403, { otherFamily: 404 }),
  },
  getCleaningDay: {
    createScenario: () => createSectionUsers('apartment'),
    permitted: 'member',
    createRequest: () => ({ query: { date: '2027-01-09' } }),
    expected: createOutsiderOutcomes(403, { otherFamily: ALLOWED }),
  },
  listRequests: {
    ...READ_REQUEST,
    createRequest: targetSection(),
    expected: createOutsiderOutcomes(FILTERED, { guest: FILTERED, revoked: ALLOWED }),
  },
  getRequest: READ_REQUEST,
  downloadRequestPhoto: { ...READ_FILE, createScenario: createPhotoScenario },
  downloadRequestAttachment: { ...READ_FILE, createScenario: createAttachmentScenario },
  addRequestComment: {
    ...READ_REQUEST,
    createRequest: ({ record }) => ({
      params: { id: record.id },
      body: { text: 'Use the north gate.', clientId: randomUUID() },
    }),
  },
  cancelRequest: {
    ...READ_REQUEST,
    createScenario: createNewScenario,
    // A revocation rejects the member's new requests.
    expected: createOutsiderOutcomes(404, {
      guest: 404,
      executor: 404,
      manager: 403,
      revoked: 409,
    }),
  },

  listRequestQueue: READ_QUEUE,
  getRequestQueueTotals: READ_QUEUE,
  listAssignees: { ...READ_QUEUE, containsRecord: ({ body }) => body.items.length > 0 },
  acceptRequest: {
    ...STAFF_ACTION,
    createScenario: createNewScenario,
    expected: createOutsiderOutcomes(404, { member: 403, executor: 404 }),
  },
  rejectRequest: { ...STAFF_ACTION, createRequest: targetRecord({ body: { reason: 'No space' } }) },
  assignRequest: {
    ...STAFF_ACTION,
    createRequest: ({ record, otherExecutor }) => ({
      params: { id: record.id },
      body: { assigneeId: otherExecutor.id },
    }),
  },
  addRequestAttachment: { ...STAFF_ACTION, createRequest: targetWithPdf },
  removeRequestAttachment: {
    ...READ_FILE,
    createScenario: createAttachmentScenario,
    permitted: 'staff',
    expected: createOutsiderOutcomes(404, { member: 403, executor: 404 }),
  },
  revokePass: STAFF_ACTION,
  deliverRequestDocument: {
    createScenario: createCertificateScenario,
    permitted: 'staff',
    createRequest: targetWithPdf,
    expected: createOutsiderOutcomes(404, { member: 403, executor: 404 }),
  },
  setRequestUrgency: {
    ...REPORT_ACTION,
    createRequest: targetRecord({ body: { isUrgent: true } }),
  },
  markRequestDuplicate: {
    ...REPORT_ACTION,
    createRequest: ({ record, original }) => ({
      params: { id: record.id },
      body: { originalId: original.id },
    }),
  },
  unmarkRequestDuplicate: REPORT_ACTION,
  addRequestNote: {
    ...JOB_TRANSITION,
    createRequest: ({ record }) => ({
      params: { id: record.id },
      body: { text: 'The barrier sticks.', clientId: randomUUID() },
    }),
  },

  listRequestTargets: { ...MANAGE_TARGETS, createRequest: targetSection() },
  setRequestTarget: {
    ...MANAGE_TARGETS,
    createRequest: ({ section }) => ({ body: { section, type: 'problem', minutes: 60 } }),
  },
  getRequestStatistics: { ...MANAGE_TARGETS, createRequest: targetSection({ month: '2027-01' }) },

  listJobs: {
    ...JOB_TRANSITION,
    createRequest: targetSection(),
    expected: createOutsiderOutcomes(FILTERED, { otherExecutor: FILTERED }),
  },
  startRequest: JOB_TRANSITION,
  completeRequest: { ...JOB_TRANSITION, createScenario: createStartedScenario },
  updateAssigneePosition: {
    ...SHARE_POSITION,
    createRequest: targetRecord({ body: { lat: 52.43, lon: 13.53 } }),
  },
  deleteAssigneePosition: SHARE_POSITION,

  listPasses: {
    createScenario: createRequestScenario,
    permitted: 'member',
    expected: createOutsiderOutcomes(FILTERED, { executor: FILTERED }),
  },
  listExpectedPasses: { ...READ_GATE, createRequest: () => ({ query: { limit: 100 } }) },
  searchPasses: {
    ...READ_GATE,
    createRequest: ({ record }) => ({ body: { search: record.code } }),
  },
  checkInVisitor: {
    ...READ_GATE,
    createRequest: targetRecord(),
    expected: { ...READ_GATE.expected, otherSectionStaff: 404 },
  },
  verifyPass: {
    createScenario: createRequestScenario,
    permitted: 'otherExecutor',
    createRequest: ({ record }) => ({ body: { codeOrPlate: record.pass.code } }),
    expected: createOutsiderOutcomes(403, {
      otherSectionStaff: FILTERED,
      member: 403,
      staff: ALLOWED,
    }),
    containsRecord: containsRecordId,
  },
};
