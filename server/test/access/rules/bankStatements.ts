import { listTransfers, uploadEntries, uploadStatement } from '../../support/bankStatements.js';
import { createColumnChoice } from '../../support/imports.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord, targetSection } from '../requestBuilders.js';

async function createStatementScenario() {
  const users = await createSectionUsers('school');
  return { ...users, record: await uploadEntries(users.manager, [{}]) };
}

async function createSpreadsheetScenario() {
  const users = await createSectionUsers('school');
  const content = 'Date;Amount;Text\n03/12/2026;85,00;Trip';
  return { ...users, record: await uploadStatement(users.manager, content) };
}

async function createTransferScenario() {
  const { record: statement, ...users } = await createStatementScenario();
  const [record] = await listTransfers(users.manager, statement);
  const account = await factories.createBillingAccount();
  const invoice = await factories.createInvoice({ billingAccountId: account.id });
  return { ...users, statement, invoice, record };
}

const MANAGE_SECTION = {
  createScenario: createStatementScenario,
  permitted: 'manager',
  createRequest: targetSection(),
  expected: createOutsiderOutcomes(403, { executor: 403, staff: 403 }),
};
const MANAGE_STATEMENT = {
  ...MANAGE_SECTION,
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404 }),
};
const MANAGE_SPREADSHEET = { ...MANAGE_STATEMENT, createScenario: createSpreadsheetScenario };
const MANAGE_TRANSFER = { ...MANAGE_STATEMENT, createScenario: createTransferScenario };

export const BANK_STATEMENT_RULES = {
  listBankStatements: { ...MANAGE_SECTION, createRequest: targetSection({ limit: 100 }) },
  getBankStatementSummary: MANAGE_SECTION,
  createBankStatement: {
    ...MANAGE_SECTION,
    createRequest: ({ section }) => ({
      query: { section, encoding: 'utf-8' },
      file: { name: 'statement.xml', content: factories.createStatementFile({ entries: [{}] }) },
    }),
  },
  getBankStatement: MANAGE_STATEMENT,
  deleteBankStatement: MANAGE_STATEMENT,
  commitBankStatement: MANAGE_STATEMENT,
  skipBankStatementDuplicates: MANAGE_STATEMENT,
  chooseBankStatementColumns: {
    ...MANAGE_SPREADSHEET,
    createRequest: targetRecord({
      body: createColumnChoice({ A: 'date', B: 'amount', C: 'text' }, [
        { columnLetter: 'C', excludedValues: ['Pending'] },
      ]),
    }),
  },
  chooseBankStatementFormats: {
    ...MANAGE_SPREADSHEET,
    createRequest: targetRecord({ body: { dateOrder: 'day_first', decimalSeparator: 'comma' } }),
  },
  listBankTransfers: {
    ...MANAGE_SECTION,
    createScenario: createTransferScenario,
    createRequest: ({ section, statement }) => ({
      query: { section, status: 'review', statementId: statement.id },
    }),
  },
  getBankTransfer: MANAGE_TRANSFER,
  skipBankTransfer: MANAGE_TRANSFER,
  reopenBankTransfer: MANAGE_TRANSFER,
  recordBankTransfer: {
    ...MANAGE_TRANSFER,
    createRequest({ record, invoice: { id: invoiceId, billingAccountId } }) {
      const targets = [{ billingAccountId, invoiceId, amount: '10.00' }];
      return { params: { id: record.id }, body: { billingAccountId, targets } };
    },
  },
};
