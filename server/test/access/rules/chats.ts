import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../support/chats.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, ANY_USER, FILTERED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';
import { createUpload } from '../uploads.js';

/** The member's thread with the school office, with a message from its staff. */
async function createThreadScenario() {
  const users = await createSectionUsers('school');
  const record = await factories.createThread({ userId: users.member.id });
  const message = await factories.createMessage({ threadId: record.id, senderId: users.staff.id });
  return { ...users, record, message };
}

async function createOwnMessageScenario() {
  const scenario = await createThreadScenario();
  const { body: record } = await sendMessage(scenario.member, scenario.record.id);
  return { ...scenario, record };
}

async function createPhotoScenario() {
  const scenario = await createThreadScenario();
  const photo = await createUpload(scenario.member, 'photo');
  await sendMessage(scenario.member, scenario.record.id, { attachmentUrl: photo.url });
  return { ...scenario, photo };
}

/** The mentor's message in the thread of the member's class, in which no staff participate. */
async function createClassMessageScenario() {
  const users = await createSectionUsers('school');
  const { threadId, mentor, parent } = await factories.createClassThread();
  const record = await factories.createMessage({ threadId, senderId: mentor.id });
  return { ...users, member: parent, mentor, record };
}

async function createReportScenario() {
  const scenario = await createClassMessageScenario();
  await factories.reportMessage({ messageId: scenario.record.id, userId: scenario.member.id });
  return scenario;
}

async function createRecipientScenario() {
  const users = await createSectionUsers('school');
  return { ...users, mentor: (await factories.createClassThread()).mentor, record: users.member };
}

async function createBlockScenario() {
  const scenario = await createClassMessageScenario();
  await factories.blockUser({ blockerId: scenario.member.id, blockedId: scenario.mentor.id });
  return { ...scenario, record: scenario.mentor };
}

// A guest's token is valid on these operations, because a guest has a support thread.
const USE_THREAD = {
  createScenario: createThreadScenario,
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { guest: 404, executor: 404, staff: ALLOWED }),
};
const USE_CLASS_THREAD = {
  ...USE_THREAD,
  createScenario: createClassMessageScenario,
  expected: createOutsiderOutcomes(404, { guest: 404, executor: 404, staff: 404, manager: 404 }),
};
const LIST_OWN_THREADS = {
  createScenario: createThreadScenario,
  permitted: 'member',
  expected: createOutsiderOutcomes(FILTERED, { guest: FILTERED, executor: FILTERED }),
};
const MODERATE_MESSAGE = {
  createScenario: createReportScenario,
  permitted: 'manager',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { member: 403, mentor: 403, executor: 404, staff: 404 }),
};

export const CHAT_RULES = {
  listThreads: LIST_OWN_THREADS,
  listThreadContacts: LIST_OWN_THREADS,
  openThread: {
    createScenario: () => createSectionUsers('school'),
    permitted: 'member',
    createRequest: () => ({ body: { kind: 'admin' } }),
    expected: createOutsiderOutcomes(404, { guest: 404, otherFamily: FILTERED }),
    containsRecord: ({ body }, { member }) => body.memberIds.includes(member.id),
  },
  listInbox: {
    ...USE_THREAD,
    permitted: 'staff',
    createRequest: targetSection(),
    expected: createOutsiderOutcomes(403, { executor: 403 }),
  },
  listThreadRecipients: {
    createScenario: createRecipientScenario,
    permitted: 'staff',
    createRequest: ({ section, member }) => ({
      query: { section, billingAccountId: member.billingAccountId },
    }),
    expected: createOutsiderOutcomes(403, { mentor: 403, executor: 403 }),
  },
  startThread: {
    createScenario: createRecipientScenario,
    permitted: 'staff',
    createRequest: ({ section, member }) => ({ body: { section, userId: member.id } }),
    expected: createOutsiderOutcomes(403, { mentor: 403, executor: 403 }),
  },
  getThread: USE_THREAD,
  markThreadRead: {
    ...USE_THREAD,
    createRequest: ({ record, message }) => ({
      params: { id: record.id },
      body: { messageId: message.id },
    }),
  },
  sendMessage: {
    ...USE_THREAD,
    createRequest: async ({ record }, caller) => ({
      params: { id: record.id },
      body: {
        clientId: randomUUID(),
        text: 'Good morning',
        attachmentUrl: (await createUpload(caller, 'photo')).url,
      },
    }),
  },
  listOwnMessages: {
    createScenario: createOwnMessageScenario,
    permitted: 'member',
    createRequest: ({ record }) => ({ query: { clientId: record.clientId } }),
    expected: createOutsiderOutcomes(FILTERED, {
      guest: FILTERED,
      executor: FILTERED,
      staff: FILTERED,
      // As with a replay, a revoked member can still check whether their own message arrived.
      revoked: ALLOWED,
    }),
  },
  downloadThreadPhoto: {
    ...USE_THREAD,
    createScenario: createPhotoScenario,
    createRequest: ({ record, photo }) => ({ params: { id: record.id, fileId: photo.id } }),
  },
  listMessages: {
    ...USE_CLASS_THREAD,
    createRequest: ({ record }) => ({ params: { id: record.threadId } }),
  },

  reportMessage: USE_CLASS_THREAD,
  listReportedMessages: {
    ...MODERATE_MESSAGE,
    createRequest: targetSection(),
    expected: createOutsiderOutcomes(403, { mentor: 403, executor: 403, staff: 403 }),
  },
  removeMessage: MODERATE_MESSAGE,
  dismissMessageReport: MODERATE_MESSAGE,

  listBlockedUsers: {
    createScenario: createBlockScenario,
    permitted: 'member',
    expected: createOutsiderOutcomes(FILTERED, {
      mentor: FILTERED,
      manager: FILTERED,
      revoked: ALLOWED,
    }),
  },
  blockUser: {
    createScenario: createClassMessageScenario,
    permitted: 'member',
    createRequest: ({ mentor }) => ({ body: { userId: mentor.id } }),
    expected: createOutsiderOutcomes(404, { mentor: 403, staff: 404, manager: 404 }),
  },
  unblockUser: {
    createScenario: createBlockScenario,
    permitted: 'member',
    createRequest: targetRecord(),
    // It deletes only the caller's own block, and does not disclose whether there was one.
    expected: ANY_USER,
  },
};
