import { randomUUID } from 'node:crypto';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, FILTERED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';
import { createUpload } from '../uploads.js';
import { MANAGE_ACCOUNT } from './ledger.js';

async function createContractScenario(overrides = {}) {
  const users = await createSectionUsers('apartment');
  const property = await factories.createProperty();
  const record = await factories.createContract({
    billingAccountId: users.member.billingAccountId,
    propertyId: property.id,
    ...overrides,
  });
  return { ...users, property, record };
}

async function createRentedPropertyScenario() {
  const scenario = await createContractScenario();
  return { ...scenario, record: scenario.property };
}

async function createVacantPropertyScenario() {
  return { ...(await createSectionUsers('apartment')), record: await factories.createProperty() };
}

async function createContractFields({ member, property }, caller) {
  return {
    billingAccountId: member.billingAccountId,
    propertyId: property.id,
    number: randomUUID(),
    startDate: '2028-01-01',
    endDate: '2028-12-31',
    pdfUrl: (await createUpload(caller, 'pdf')).url,
  };
}

function createPropertyFields() {
  return { label: randomUUID(), area: '68.50', rooms: 3, description: 'A corner apartment.' };
}

const RENT = {
  amount: '1180.50',
  dueDay: 3,
  firstMonth: '2099-02',
  taxRate: '19',
  changes: [{ month: '2099-07', amount: '1225.00' }],
};

const READ_CONTRACT = {
  createScenario: createContractScenario,
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: ALLOWED }),
};
const WRITE_CONTRACT = {
  ...READ_CONTRACT,
  permitted: 'manager',
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404, staff: 403 }),
};
const WRITE_RENT = {
  ...WRITE_CONTRACT,
  createScenario: () => createContractScenario({ startDate: '2099-01-01', endDate: '2099-12-31' }),
  createRequest: targetRecord({ body: RENT }),
};
const CREATE_RECORD = {
  permitted: 'manager',
  expected: createOutsiderOutcomes(403, { executor: 403, staff: 403 }),
};

export const CONTRACT_RULES = {
  listContracts: {
    ...READ_CONTRACT,
    createRequest: ({ member }) => ({ query: { billingAccountId: member.billingAccountId } }),
    expected: createOutsiderOutcomes(FILTERED, { executor: FILTERED }),
  },
  getContract: READ_CONTRACT,
  downloadContractPdf: READ_CONTRACT,
  createContract: {
    ...CREATE_RECORD,
    createScenario: createContractScenario,
    createRequest: async (scenario, caller) => ({
      body: {
        ...(await createContractFields(scenario, caller)),
        section: scenario.section,
        clientId: randomUUID(),
      },
    }),
  },
  updateContract: {
    ...WRITE_CONTRACT,
    createRequest: async (scenario, caller) => ({
      params: { id: scenario.record.id },
      body: await createContractFields(scenario, caller),
    }),
  },
  deleteContract: WRITE_CONTRACT,
  endContract: WRITE_CONTRACT,
  reopenContract: {
    ...WRITE_CONTRACT,
    createScenario: () => createContractScenario({ terminationDate: '2027-01-07' }),
  },

  setRent: WRITE_RENT,
  previewRentSave: WRITE_RENT,
  previewContractTerm: {
    ...WRITE_CONTRACT,
    createRequest: ({ record: { id, billingAccountId, startDate, endDate } }) => ({
      params: { id },
      body: { billingAccountId, startDate, endDate, isReopened: true },
    }),
  },
  previewLeavingDate: {
    ...MANAGE_ACCOUNT,
    createRequest: ({ member }) => ({
      params: { id: member.billingAccountId },
      body: { leavingOn: '2099-01-31' },
    }),
  },
  deleteRent: WRITE_CONTRACT,
  listRentPeriods: {
    ...READ_CONTRACT,
    createScenario: () =>
      createContractScenario({ rent: { ...RENT, firstMonth: '2027-01', changes: [] } }),
    containsRecord: ({ body }) => body.items.length > 0,
  },
  getRentStatus: {
    ...READ_CONTRACT,
    expected: createOutsiderOutcomes(404, { executor: 404, staff: 403, manager: ALLOWED }),
  },

  listProperties: {
    createScenario: createVacantPropertyScenario,
    permitted: 'staff',
    createRequest: ({ section, record }) => ({ query: { section, search: record.label } }),
    expected: createOutsiderOutcomes(403, { executor: 403 }),
  },
  getProperty: { ...READ_CONTRACT, createScenario: createRentedPropertyScenario },
  createProperty: {
    ...CREATE_RECORD,
    createScenario: createVacantPropertyScenario,
    createRequest: ({ section }) => ({
      body: { ...createPropertyFields(), section, clientId: randomUUID() },
    }),
  },
  updateProperty: {
    ...WRITE_CONTRACT,
    createScenario: createRentedPropertyScenario,
    createRequest: ({ record }) => ({ params: { id: record.id }, body: createPropertyFields() }),
  },
  deleteProperty: {
    ...WRITE_CONTRACT,
    createScenario: createVacantPropertyScenario,
    expected: createOutsiderOutcomes(404, { executor: 404, staff: 403 }),
  },
};
