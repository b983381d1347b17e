import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { getCurrentIssuer } from '../../billing/issuers/currentIssuer.js';
import { parseBatches } from '../../imports/jsonBatches.js';
import type { PushService } from '../../notifications/push.service.js';
import { publishTransferChange } from '../changePublisher.js';
import { classifyNewTransfers } from '../matching/classification.js';
import type { StatementContent } from '../readers/statementContent.js';
import { insertTransfers, linkTransfers } from '../transfers/transfers.repository.js';
import { lockSectionStatements, updateStatement } from './statements.repository.js';
import type { StatementWarning } from './statements.schemas.js';

export type StatementDraft = { id: string; section: BillingSection; warnings: StatementWarning[] };

/** `bankAccount` can also be a bank code and an account number, which are parts of their IBAN. */
function isSameAccount(bankAccount: string, iban: string): boolean {
  const numbers = bankAccount.replaceAll(' ', '').match(/[1-9]\d*/g) ?? [];
  return numbers.every(number => iban.replaceAll(' ', '').includes(number));
}

function listWarnings(content: StatementContent, issuerIban: string | null): StatementWarning[] {
  const warnings: StatementWarning[] = [];
  if (issuerIban && content.bankAccounts.some(account => !isSameAccount(account, issuerIban))) {
    warnings.push('other_account');
  }
  if (content.hasBalanceMismatch) {
    warnings.push('balance_mismatch');
  }
  return warnings;
}

/** Stores what has been read from a file, and erases the file's cells. It records no payment. */
export class StatementWriter {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  async saveContent(
    transaction: Transaction,
    statement: StatementDraft,
    content: StatementContent,
  ): Promise<void> {
    const { id, section } = statement;
    const fileTransfers = await parseBatches(content.transfers);
    const issuer = await getCurrentIssuer(transaction, this.dependencies.config, section);

    await lockSectionStatements(transaction, section);
    const newTransfers = await classifyNewTransfers(transaction, section, fileTransfers);
    await insertTransfers(transaction, section, newTransfers);
    const keys = fileTransfers.map(transfer => transfer.key);
    const transfers = await linkTransfers(transaction, statement, keys);

    const newKeys = new Set(newTransfers.map(transfer => transfer.key));
    const duplicates = transfers.filter(row => !newKeys.has(row.key) && row.status !== 'matched');
    await updateStatement(transaction, id, ['draft'], {
      ...content.totals,
      duplicateCount: duplicates.length,
      warnings: [...statement.warnings, ...listWarnings(content, issuer.iban)],
      sourceTable: null,
      tableState: null,
    });
    await publishTransferChange(this.pushService, transaction, section);
  }
}
