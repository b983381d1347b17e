import {
  commitDraft,
  createColumnChoice,
  createDraft,
  INVOICE_HEADER,
} from '../../support/imports.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';

async function createImportScenario() {
  const users = await createSectionUsers('school');
  const account = await factories.createBillingAccount();
  const lines = [INVOICE_HEADER, `${account.externalId};Lunch;2027-03-04;12`];
  return { ...users, content: lines.join('\n'), record: await createDraft(users.manager, lines) };
}

async function createCommittedImportScenario() {
  const scenario = await createImportScenario();
  await commitDraft(scenario.manager, scenario.record);
  return scenario;
}

const MANAGE_SECTION = {
  createScenario: createImportScenario,
  permitted: 'manager',
  createRequest: targetSection({ kind: 'invoices' }),
  expected: createOutsiderOutcomes(403, { executor: 403, staff: 403 }),
};
const MANAGE_IMPORT = {
  ...MANAGE_SECTION,
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404 }),
};

export const IMPORT_RULES = {
  listImports: { ...MANAGE_SECTION, createScenario: createCommittedImportScenario },
  downloadImportTemplate: MANAGE_SECTION,
  createImport: {
    ...MANAGE_SECTION,
    createRequest: ({ section, content }) => ({
      query: { section, kind: 'invoices' },
      file: { name: 'invoices.csv', content },
    }),
  },
  getImport: MANAGE_IMPORT,
  chooseImportFormats: {
    ...MANAGE_IMPORT,
    createRequest: targetRecord({ body: { dateOrder: 'day_first', decimalSeparator: 'point' } }),
  },
  chooseImportColumns: {
    ...MANAGE_IMPORT,
    createRequest: targetRecord({
      body: createColumnChoice({ A: 'externalId', B: 'title', C: 'dueDate', D: 'price' }, [
        { columnLetter: 'B', excludedValues: ['Trip'] },
      ]),
    }),
  },
  answerImportDecision: {
    ...MANAGE_IMPORT,
    createRequest: targetRecord({ body: { kind: 'voided', key: '2', action: 'apply' } }),
  },
  commitImport: MANAGE_IMPORT,
};
