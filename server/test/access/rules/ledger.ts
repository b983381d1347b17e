import { randomUUID } from 'node:crypto';
import { recordPayment, recordRefund } from '../../support/ledger.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';

async function createAccountScenario(status = 'unpaid') {
  const users = await createSectionUsers('school');
  const { billingAccountId } = users.member;
  const invoice = await factories.createInvoice({ billingAccountId, status });
  return { ...users, invoice, record: { id: billingAccountId } };
}

async function createCreditScenario() {
  const scenario = await createAccountScenario();
  const { body: payment } = await recordPayment(scenario.manager, scenario.record.id, '1300.00');
  return { ...scenario, payment };
}

async function createRefundScenario() {
  const scenario = await createCreditScenario();
  const { body: refund } = await recordRefund(scenario.manager, scenario.record.id, '10.00');
  return { ...scenario, refund };
}

function targetAccount(createBody) {
  return scenario => ({ params: { id: scenario.record.id }, body: createBody(scenario) });
}

export const READ_ACCOUNT = {
  createScenario: () => createAccountScenario(),
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404, manager: ALLOWED }),
};
export const MANAGE_ACCOUNT = {
  ...READ_ACCOUNT,
  permitted: 'manager',
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404, staff: 404 }),
};

const SCHOOL_MONTH = { section: 'school', month: '2027-01' };
// No other rule's scenario has an entry as old as this month.
const CLOSABLE_MONTH = { section: 'school', month: '2020-01' };
const READ_REPORT = {
  ...MANAGE_ACCOUNT,
  createRequest: () => ({ query: SCHOOL_MONTH }),
  expected: createOutsiderOutcomes(403, { member: 403, executor: 403, staff: 403 }),
};

export const LEDGER_RULES = {
  getMonthReport: READ_REPORT,
  listDebtors: { ...READ_REPORT, containsRecord: ({ body }) => body.items.length > 0 },
  exportEntries: READ_REPORT,
  closeMonth: { ...READ_REPORT, createRequest: () => ({ body: CLOSABLE_MONTH }) },
  reopenMonth: {
    createScenario: async () => ({
      ...(await createAccountScenario()),
      admin: await factories.createManager({ roles: ['admin'] }),
    }),
    permitted: 'admin',
    createRequest: () => ({ body: CLOSABLE_MONTH }),
    expected: { ...READ_REPORT.expected, manager: 403, revoked: ALLOWED },
  },
  getAccountBalance: READ_ACCOUNT,
  getStatementSummary: READ_ACCOUNT,
  listAccountEntries: {
    ...READ_ACCOUNT,
    containsRecord: (response, { invoice }) => response.text.includes(invoice.id),
  },
  recordAccountPayment: {
    ...MANAGE_ACCOUNT,
    createRequest: targetAccount(({ invoice }) => ({
      clientId: randomUUID(),
      method: 'cash',
      amount: '50.00',
      payerName: 'Elena Novak',
      allocations: [{ invoiceId: invoice.id, amount: '0.01' }],
    })),
  },
  reverseAccountPayment: {
    ...MANAGE_ACCOUNT,
    createScenario: createCreditScenario,
    createRequest: targetAccount(({ payment }) => ({ paymentId: payment.id, reason: 'Mistake' })),
  },
  issueCreditNote: {
    ...MANAGE_ACCOUNT,
    createRequest: ({ invoice }) => ({
      params: { id: invoice.id },
      body: { clientId: randomUUID(), amount: '0.01', reason: 'Left early' },
    }),
  },
  recordRefund: {
    ...MANAGE_ACCOUNT,
    createScenario: createCreditScenario,
    createRequest: targetAccount(() => ({
      clientId: randomUUID(),
      amount: '0.01',
      method: 'cash',
    })),
  },
  reverseRefund: {
    ...MANAGE_ACCOUNT,
    createScenario: createRefundScenario,
    createRequest: targetAccount(({ refund }) => ({ refundId: refund.id, reason: 'Mistake' })),
  },
  keepAsCredit: {
    ...MANAGE_ACCOUNT,
    createScenario: () => createAccountScenario('refund_due'),
    createRequest: targetAccount(({ invoice }) => ({ invoiceId: invoice.id })),
  },
};
