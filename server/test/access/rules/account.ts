import { SAMPLE_ERROR_REPORT } from '../../../dev/sampleErrorReport.js';
import { generateEmail } from '../../factories/users.js';
import { receiveChangeCodes, receiveDeletionCode } from '../../support/accountCodes.js';
import { createImage } from '../../support/files.js';
import { receiveCode } from '../../support/signIn.js';
import { factories, requestAs } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import {
  ALLOWED,
  ANY_USER,
  containsRecordId,
  FILTERED,
  PUBLIC,
  createOutsiderOutcomes,
} from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';
import { createUpload } from '../uploads.js';

async function createUserScenario() {
  const member = await factories.createParent();
  return { section: 'school', member, record: member };
}

async function createNotificationScenario() {
  const scenario = await createUserScenario();
  const { body: poll } = await requestAs(scenario.member).get('/push');
  // A revocation deletes the school's notifications, and keeps the city's.
  await factories.createNotification({
    userId: scenario.member.id,
    kind: 'announcement',
    category: 'announcements',
    topic: 'news',
    section: 'city',
  });
  const { body: page } = await requestAs(scenario.member).get('/notifications');
  return { ...scenario, record: page.items[0], pushCursor: poll.cursor };
}

async function createUploadScenario() {
  const users = await createSectionUsers('school');
  return { ...users, record: await createUpload(users.member, 'photo') };
}

async function createVerifyCodeRequest() {
  const guest = await factories.createGuest();
  return { body: { ...(await receiveCode()), guestToken: guest.accessToken } };
}

async function createSessionScenario() {
  const scenario = await createUserScenario();
  const record = await factories.createSession({ userId: scenario.member.id });
  return { ...scenario, admin: await factories.createAdmin(), record };
}

async function createEmailChangeScenario() {
  const scenario = await createUserScenario();
  return { ...scenario, codes: await receiveChangeCodes(scenario.member) };
}

const PUBLIC_OPERATION = {
  createScenario: createUserScenario,
  permitted: 'member',
  expected: PUBLIC,
};
const OWN_ACCOUNT = { ...PUBLIC_OPERATION, expected: ANY_USER };
const OWN_PROFILE = {
  ...OWN_ACCOUNT,
  expected: createOutsiderOutcomes(FILTERED, { revoked: ALLOWED }),
  containsRecord: containsRecordId,
};
const OWN_NOTIFICATION = { createScenario: createNotificationScenario, permitted: 'member' };
const OWN_SESSION = { createScenario: createSessionScenario, permitted: 'member' };

export const ACCOUNT_RULES = {
  getConfig: PUBLIC_OPERATION,
  checkLiveness: PUBLIC_OPERATION,
  checkReadiness: PUBLIC_OPERATION,
  reportError: { ...PUBLIC_OPERATION, createRequest: () => ({ body: SAMPLE_ERROR_REPORT }) },
  createGuestSession: PUBLIC_OPERATION,
  requestCode: { ...PUBLIC_OPERATION, createRequest: () => ({ body: { email: generateEmail() } }) },
  verifyCode: { ...PUBLIC_OPERATION, createRequest: createVerifyCodeRequest },

  getHome: OWN_PROFILE,
  getProfile: OWN_PROFILE,
  updateProfile: { ...OWN_PROFILE, createRequest: () => ({ body: { displayName: 'Elena Berg' } }) },
  signOut: OWN_ACCOUNT,
  deleteAccount: { ...OWN_ACCOUNT, expected: { ...ANY_USER, guest: ALLOWED } },
  getDeletionPage: PUBLIC_OPERATION,
  submitDeletionPage: {
    ...PUBLIC_OPERATION,
    createRequest: async () => ({ body: await receiveDeletionCode(generateEmail()) }),
  },

  listSessions: {
    ...OWN_SESSION,
    expected: createOutsiderOutcomes(FILTERED, { admin: FILTERED, revoked: ALLOWED }),
  },
  signOutSession: {
    ...OWN_SESSION,
    createRequest: targetRecord(),
    expected: createOutsiderOutcomes(404, { admin: 404, revoked: ALLOWED }),
  },
  signOutOtherSessions: OWN_ACCOUNT,
  requestEmailChange: {
    ...OWN_ACCOUNT,
    createRequest: () => ({ body: { email: generateEmail() } }),
  },
  // The codes work only for the user who requested them.
  changeEmail: {
    createScenario: createEmailChangeScenario,
    permitted: 'member',
    createRequest: ({ codes }) => ({ body: codes }),
    expected: createOutsiderOutcomes(422, { revoked: ALLOWED }),
  },

  listNotificationPreferences: OWN_ACCOUNT,
  updateNotificationPreference: {
    ...OWN_ACCOUNT,
    createRequest: () => ({
      params: { category: 'billing' },
      body: { isAlertEnabled: false, isEmailEnabled: false },
    }),
  },
  listNotifications: {
    ...OWN_NOTIFICATION,
    expected: createOutsiderOutcomes(FILTERED, { guest: FILTERED, revoked: ALLOWED }),
  },
  pollPushMessage: {
    ...OWN_NOTIFICATION,
    createRequest: ({ pushCursor }) => ({ query: { cursor: pushCursor, waitSeconds: 0 } }),
    expected: createOutsiderOutcomes(FILTERED, { guest: FILTERED, revoked: ALLOWED }),
    containsRecord: containsRecordId,
  },
  markNotificationRead: {
    ...OWN_NOTIFICATION,
    createRequest: targetRecord(),
    expected: createOutsiderOutcomes(404, { guest: 404, revoked: ALLOWED }),
  },
  markNotificationsRead: {
    ...OWN_NOTIFICATION,
    createRequest: ({ record }) => ({ body: { refId: record.refId } }),
    expected: { ...ANY_USER, guest: ALLOWED },
  },

  createUpload: {
    ...OWN_ACCOUNT,
    createRequest: async () => ({
      file: { name: 'photo.jpg', content: await createImage().jpeg().toBuffer() },
    }),
    expected: { ...ANY_USER, guest: ALLOWED },
  },
  downloadUpload: {
    createScenario: createUploadScenario,
    permitted: 'member',
    createRequest: targetRecord(),
    expected: createOutsiderOutcomes(404, { guest: 404, manager: 404, revoked: ALLOWED }),
  },
};
