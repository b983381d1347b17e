import { randomUUID } from 'node:crypto';
import { factories, messageLog, requestAs } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, ANY_USER, FILTERED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';
import { createUpload } from '../uploads.js';

async function createDocumentScenario(status = 'awaiting') {
  const users = await createSectionUsers('expert');
  const { member: expert, staff } = users;
  const { document } = await factories.createDocument({ expert, staff, status });
  return { ...users, record: document };
}

async function createSigningScenario() {
  const scenario = await createDocumentScenario();
  await requestAs(scenario.member).post(`/documents/${scenario.record.id}/sign/code`);
  return { ...scenario, code: messageLog.findLatestCode(scenario.member.email) };
}

async function createRecipientScenario() {
  const users = await createSectionUsers('expert');
  return { ...users, record: users.member };
}

const READ_DOCUMENT = {
  createScenario: createDocumentScenario,
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: ALLOWED }),
};
const EXPERT_ACTION = {
  ...READ_DOCUMENT,
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 403, manager: 403 }),
};
const SEND_DOCUMENTS = {
  createScenario: createRecipientScenario,
  permitted: 'staff',
  expected: createOutsiderOutcomes(403, { executor: 403 }),
};

export const DOCUMENT_RULES = {
  listDocuments: {
    createScenario: createDocumentScenario,
    permitted: 'member',
    expected: createOutsiderOutcomes(FILTERED, { executor: FILTERED }),
  },
  getSigningState: {
    createScenario: createRecipientScenario,
    permitted: 'member',
    expected: ANY_USER,
  },
  getDocument: READ_DOCUMENT,
  downloadDocumentPdf: READ_DOCUMENT,
  downloadSignedPdf: { ...READ_DOCUMENT, createScenario: () => createDocumentScenario('signed') },
  downloadDocumentSignature: {
    ...READ_DOCUMENT,
    createScenario: () => createDocumentScenario('signed'),
  },

  requestSigningCode: EXPERT_ACTION,
  signDocument: {
    ...EXPERT_ACTION,
    createScenario: createSigningScenario,
    createRequest: ({ record, code }) => ({ params: { id: record.id }, body: { code } }),
  },
  declineDocument: {
    ...EXPERT_ACTION,
    createRequest: targetRecord({ body: { reason: 'The fee is wrong.' } }),
  },

  listDocumentRecipients: {
    ...SEND_DOCUMENTS,
    createRequest: ({ member }) => ({ query: { search: member.email } }),
  },
  createDocument: {
    ...SEND_DOCUMENTS,
    createRequest: async ({ member }, caller) => ({
      body: {
        clientId: randomUUID(),
        expertId: member.id,
        title: 'Mentoring agreement',
        pdfUrl: (await createUpload(caller, 'pdf')).url,
      },
    }),
  },
  withdrawDocument: {
    ...READ_DOCUMENT,
    permitted: 'staff',
    expected: createOutsiderOutcomes(404, { member: 403, executor: 404 }),
  },
};
