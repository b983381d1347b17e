import { randomUUID } from 'node:crypto';
import { formatCamt } from '../../dev/bankStatements/camtWriter.js';
import { generateDemoStatement } from '../../dev/bankStatements/demoStatement.js';
import { loadCaller } from '../../dev/callers.js';
import { getToday } from '../../src/common/dates.js';
import { createInvoiceReference } from '../../src/modules/billing/transfers/transferReferences.js';

export function createBankStatementFactories(dependencies, services) {
  /** Returns a camt.053 file. An entry's `invoice` supplies its amount and its reference. */
  function createStatementFile({ entries }) {
    const completeEntries = entries.map(({ invoice, ...entry }) => ({
      bookedOn: getToday(dependencies),
      amount: invoice?.amountDue ?? '85.00',
      payerName: 'Brightline Robotics',
      text: invoice && createInvoiceReference(invoice.number),
      bankId: randomUUID(),
      ...entry,
    }));
    return formatCamt(completeEntries);
  }

  async function createBankStatement({ managerId, section = 'school', entries = [{}] }) {
    const { statementUploadService } = services;
    const manager = await loadCaller(dependencies.db, managerId);
    const file = { name: 'statement.xml', content: Buffer.from(createStatementFile({ entries })) };
    return statementUploadService.createStatement(manager, { section }, async () => file);
  }

  function createDemoStatementFile({ section = 'school' } = {}) {
    return generateDemoStatement(dependencies, section);
  }

  return { createStatementFile, createBankStatement, createDemoStatementFile };
}
