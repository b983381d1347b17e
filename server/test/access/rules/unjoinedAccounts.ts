import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { createOutsiderOutcomes } from '../outcomes.js';
import { targetSection } from '../requestBuilders.js';

/** The name sorts before any other, which keeps the account on the first page. */
async function createUnjoinedScenario() {
  const section = 'office';
  const record = await factories.createBillingAccount({ section, name: '0 Mill Road' });
  await factories.createInvoice({ section, billingAccountId: record.id });
  return { ...(await createSectionUsers(section)), record };
}

async function createRejectionScenario() {
  const users = await createSectionUsers('school');
  await factories.createEmailRejection(users.member);
  return { ...users, record: { id: users.member.billingAccountId } };
}

const MANAGE_UNJOINED = {
  createScenario: createUnjoinedScenario,
  permitted: 'manager',
  createRequest: targetSection(),
  expected: createOutsiderOutcomes(403, { member: 403, executor: 403, staff: 403 }),
};

export const UNJOINED_ACCOUNT_RULES = {
  listUnjoinedAccounts: { ...MANAGE_UNJOINED, createRequest: targetSection({ limit: 100 }) },
  getUnjoinedTotals: MANAGE_UNJOINED,
  inviteUnjoinedAccounts: {
    ...MANAGE_UNJOINED,
    createRequest: ({ section }) => ({ body: { section } }),
  },
  getUndeliveredInvoiceTotals: MANAGE_UNJOINED,
  downloadUndeliveredInvoices: MANAGE_UNJOINED,
  listRejectedAddresses: {
    createScenario: createRejectionScenario,
    permitted: 'staff',
    createRequest: ({ section, record }) => ({ query: { section, billingAccountId: record.id } }),
    expected: createOutsiderOutcomes(403, { member: 403, executor: 403 }),
  },
};
