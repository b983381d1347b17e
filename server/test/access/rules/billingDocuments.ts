import { ISSUER_FIELDS } from '../../support/billingDocuments.js';
import { issueCreditNote, recordPayment } from '../../support/ledger.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';
import { READ_ACCOUNT } from './ledger.js';

async function createPaymentScenario() {
  const scenario = await READ_ACCOUNT.createScenario();
  const { body: payment } = await recordPayment(scenario.manager, scenario.record.id, '10.00');
  return { ...scenario, payment };
}

async function createCreditNoteScenario() {
  const scenario = await READ_ACCOUNT.createScenario();
  const { body: record } = await issueCreditNote(scenario.manager, scenario.invoice, '10.00');
  return { ...scenario, record };
}

async function createIssuerScenario() {
  const admin = await factories.createMember({ roles: ['admin'] });
  return { ...(await createSectionUsers('school')), admin };
}

export const BILLING_DOCUMENT_RULES = {
  downloadPaymentReceipt: {
    ...READ_ACCOUNT,
    createScenario: createPaymentScenario,
    createRequest: ({ record, payment }) => ({ params: { id: record.id, paymentId: payment.id } }),
  },
  downloadCreditNote: { ...READ_ACCOUNT, createScenario: createCreditNoteScenario },
  downloadStatement: { ...READ_ACCOUNT, createRequest: targetRecord({ query: { year: 2027 } }) },
  getIssuer: {
    createScenario: createIssuerScenario,
    permitted: 'member',
    createRequest: ({ section }) => ({ params: { section } }),
    expected: createOutsiderOutcomes(403, {
      otherFamily: ALLOWED,
      executor: ALLOWED,
      staff: ALLOWED,
      manager: ALLOWED,
    }),
  },
  updateIssuer: {
    createScenario: createIssuerScenario,
    permitted: 'admin',
    createRequest: ({ section }) => ({
      params: { section },
      body: { ...ISSUER_FIELDS, taxId: 'DE111', bic: 'COBADEFF', footer: 'Exempt from VAT' },
    }),
    // An admin's role is not a membership, so revoking memberships does not end it.
    expected: createOutsiderOutcomes(403, {
      member: 403,
      executor: 403,
      staff: 403,
      manager: 403,
      revoked: ALLOWED,
    }),
  },
};
