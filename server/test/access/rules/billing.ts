import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { signWebhook, SIMULATOR_CREDENTIALS } from '../../../dev/simulator/checkoutSimulator.js';
import { getInvoice, startPayment } from '../../support/payments.js';
import { factories, requestAs } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, FILTERED, PUBLIC, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';
import { createClassScenario } from './memberships.js';

async function createInvoiceScenario(status = 'unpaid') {
  const users = await createSectionUsers('school');
  const { billingAccountId } = users.member;
  const record = await factories.createInvoice({ billingAccountId, status, dueInDays: -3 });
  const { history } = await getInvoice(users.manager, record);
  return { ...users, record, history };
}

async function createPaymentScenario() {
  const scenario = await createInvoiceScenario();
  const checkout = await startPayment(scenario.member, scenario.record);
  return { ...scenario, checkout, record: { id: checkout.paymentId } };
}

function createInvoiceContent() {
  const lines = [{ title: 'Tuition', qty: 2, price: '120.50' }];
  return { clientId: randomUUID(), title: 'Spring term', dueDate: '2027-02-01', lines };
}

async function createBatchScenario() {
  const scenario = await createClassScenario();
  const { body } = await requestAs(scenario.manager)
    .post(`/classes/${scenario.record.id}/invoices`)
    .send(createInvoiceContent());
  return { ...scenario, record: body.batch };
}

/** The signature is computed when the request is sent, so that it also covers a changed body. */
function createWebhookRequest({ checkout }) {
  const sentAt = new Date();
  const { body, headers } = signWebhook({ ...checkout, status: 'succeeded' }, { sentAt });
  const webhook = new Webhook(SIMULATOR_CREDENTIALS.webhookSecret);
  return {
    body: JSON.parse(body),
    createHeaders: bodyText => ({
      ...headers,
      'webhook-signature': webhook.sign(headers['webhook-id'], sentAt, bodyText),
    }),
  };
}

const READ_INVOICE = {
  createScenario: createInvoiceScenario,
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404, manager: ALLOWED }),
};
const READ_OWN_INVOICES = {
  ...READ_INVOICE,
  createRequest: ({ member }) => ({ query: { billingAccountId: member.billingAccountId } }),
  expected: createOutsiderOutcomes(FILTERED, { executor: FILTERED, staff: FILTERED }),
};
const PAY_INVOICE = {
  ...READ_INVOICE,
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404, manager: 403 }),
};
const MANAGE_INVOICE = {
  ...READ_INVOICE,
  permitted: 'manager',
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404, staff: 404 }),
};
const MANAGE_SECTION = {
  ...MANAGE_INVOICE,
  createRequest: targetSection(),
  expected: createOutsiderOutcomes(403, { executor: 403, staff: 403 }),
};
// Staff can read the billing account or the class that the request names.
const ISSUE_INVOICE = {
  ...MANAGE_INVOICE,
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404, staff: 403 }),
};
const MANAGE_BATCH = {
  ...MANAGE_INVOICE,
  createScenario: createBatchScenario,
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404 }),
};

export const BILLING_RULES = {
  listInvoices: READ_OWN_INVOICES,
  getInvoiceTotals: {
    ...READ_OWN_INVOICES,
    containsRecord: ({ body }) => body.outstandingCount > 0,
  },
  getInvoice: READ_INVOICE,
  downloadInvoice: READ_INVOICE,
  downloadReceipt: { ...READ_INVOICE, createScenario: () => createInvoiceScenario('paid') },

  payInvoice: {
    ...PAY_INVOICE,
    createRequest: targetRecord({ body: { returnUrl: 'quadra://invoices' } }),
  },
  payInvoices: {
    ...PAY_INVOICE,
    createRequest: ({ record }) => ({
      body: { invoiceIds: [record.id], returnUrl: 'quadra://invoices' },
    }),
  },
  continuePayment: { ...PAY_INVOICE, createScenario: createPaymentScenario },
  cancelPayment: { ...PAY_INVOICE, createScenario: createPaymentScenario },
  markPaymentChecked: { ...MANAGE_INVOICE, createScenario: createPaymentScenario },
  // The provider's signature authorizes a webhook, whatever token comes with it.
  receivePaymentWebhook: {
    createScenario: createPaymentScenario,
    permitted: 'member',
    createRequest: createWebhookRequest,
    expected: PUBLIC,
  },

  issueInvoice: {
    ...ISSUE_INVOICE,
    createRequest: ({ member }) => ({
      body: { ...createInvoiceContent(), billingAccountId: member.billingAccountId },
    }),
  },
  issueClassInvoices: {
    ...ISSUE_INVOICE,
    createScenario: createClassScenario,
    createRequest: ({ record }) => ({
      params: { id: record.id },
      body: { ...createInvoiceContent(), expectedCount: 1 },
    }),
  },

  listInvoiceBatches: { ...MANAGE_SECTION, createScenario: createBatchScenario },
  getInvoiceBatch: MANAGE_BATCH,
  voidInvoiceBatch: {
    ...MANAGE_BATCH,
    createRequest: targetRecord({ body: { reason: 'Duplicate' } }),
  },

  voidInvoice: {
    ...MANAGE_INVOICE,
    createRequest: targetRecord({ body: { reason: 'Duplicate' } }),
  },
  sendInvoiceReminder: MANAGE_INVOICE,
  recordPayment: {
    ...MANAGE_INVOICE,
    createRequest: targetRecord({ body: { method: 'cash', paidOn: '2027-01-08', note: 'Desk' } }),
  },
  reversePayment: {
    ...MANAGE_INVOICE,
    createScenario: () => createInvoiceScenario('recorded'),
    createRequest: ({ record, history }) => ({
      params: { id: record.id },
      body: { paymentId: history[0].paymentId, reason: 'Wrong invoice' },
    }),
  },
  markRefunded: {
    ...MANAGE_INVOICE,
    createScenario: () => createInvoiceScenario('refund_due'),
    createRequest: ({ record, history }) => ({
      params: { id: record.id },
      body: { paymentId: history.find(event => event.refundDue).paymentId },
    }),
  },

  getBillingTotals: MANAGE_SECTION,
  listSectionInvoices: {
    ...MANAGE_SECTION,
    createRequest: ({ section, record }) => ({ query: { section, search: record.number } }),
  },
  exportInvoices: MANAGE_SECTION,
  getReminderRun: MANAGE_SECTION,
  sendOverdueReminders: {
    ...MANAGE_SECTION,
    createRequest: ({ section }) => ({ body: { section } }),
  },
};
