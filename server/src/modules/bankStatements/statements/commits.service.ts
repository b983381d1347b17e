import type { AuthenticatedUser } from '../../../common/access.js';
import { addMilliseconds } from '../../../common/dates.js';
import { ConflictError } from '../../../common/errors.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { ManagerActionRunner } from '../../billing/accounts/managerActions.js';
import {
  IMPORT_STALL_TIMEOUT_MS,
  UNFINISHED_IMPORT_LIFETIME_MS,
} from '../../imports/imports.limits.js';
import type { PushService } from '../../notifications/push.service.js';
import { publishTransferChange } from '../changePublisher.js';
import { loadSimilarPayments } from '../matching/classification.js';
import { loadAccountNames } from '../transfers/transferPages.repository.js';
import type { TransferRecorder } from '../transfers/transferRecorder.js';
import {
  flagSimilarPayments,
  listTransferIds,
  lockUnrecordedTransfers,
  updateTransferStatus,
  type LockedTransfer,
} from '../transfers/transfers.repository.js';
import {
  deleteUnreadStatements,
  failStalledStatements,
  findStatement,
  insertCommitJob,
  updateStatement,
} from './statements.repository.js';
import type { BankStatement, CommitJob } from './statements.schemas.js';
import type { BankStatementService } from './statements.service.js';

/** Since the upload, a transfer may have been recorded by hand or lost its account. It then goes to review. */
async function lockMatchedTransfers(
  transaction: Transaction,
  section: BillingSection,
  statementId: string,
): Promise<LockedTransfer[]> {
  const transferIds = await listTransferIds(transaction, { statementId, status: 'matched' });
  const transfers = (await lockUnrecordedTransfers(transaction, transferIds))
    .filter(transfer => transfer.status === 'matched')
    .map(transfer => ({
      ...transfer,
      accountIds: transfer.targets.map(target => target.billingAccountId),
    }));
  const paymentIdsByKey = await loadSimilarPayments(transaction, transfers);
  const accountIds = transfers.flatMap(transfer => transfer.accountIds);
  const accountNames = await loadAccountNames(transaction, section, accountIds);

  const matchedTransfers: LockedTransfer[] = [];
  for (const transfer of transfers) {
    const similarPaymentIds = paymentIdsByKey.get(transfer.key);
    if (similarPaymentIds) {
      await flagSimilarPayments(transaction, transfer.id, similarPaymentIds);
    } else if (transfer.accountIds.every(accountId => accountNames.has(accountId))) {
      matchedTransfers.push(transfer);
    } else {
      await updateTransferStatus(transaction, transfer.id, 'review');
    }
  }
  return matchedTransfers;
}

/** Records a statement's matched transfers in a background job, in one transaction. */
export class StatementCommitService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly statementService: BankStatementService,
    private readonly recorder: TransferRecorder,
    private readonly services: {
      managerActionRunner: ManagerActionRunner;
      pushService: PushService;
    },
  ) {}

  /** A repeated call only returns the statement's current state. */
  async commitStatement(user: AuthenticatedUser, id: string): Promise<BankStatement> {
    const { db, clock } = this.dependencies;
    const statement = await this.statementService.getStatement(user, id);
    if (statement.table) {
      throw new ConflictError(
        'import_not_ready',
        `Bank statement ${id} has row errors or an unanswered question`,
      );
    }
    if (statement.status === 'completed' && statement.matchedCount === 0) {
      return statement;
    }
    await db.transaction().execute(async transaction => {
      const changes = { status: 'running', progressPercent: 0, updatedAt: clock.now() } as const;
      if (await updateStatement(transaction, id, ['draft', 'failed', 'completed'], changes)) {
        await insertCommitJob(transaction, { statementId: id, actorId: user.id });
        await publishTransferChange(this.services.pushService, transaction, statement.section);
      }
    });
    return this.statementService.getStatement(user, id);
  }

  async runCommit(job: CommitJob): Promise<void> {
    const { db, logger } = this.dependencies;
    const { statementId } = job;
    try {
      const statement = await findStatement(db, statementId);
      if (statement?.status === 'running') {
        await this.services.managerActionRunner.runAction(statement.section, transaction =>
          this.recordMatchedTransfers(transaction, statement.section, job),
        );
      }
    } catch (error) {
      logger.error({ err: error, statementId }, 'Bank statement was not recorded');
      await updateStatement(db, statementId, ['running'], { status: 'failed' });
    }
  }

  async expireStatements(): Promise<void> {
    const { db, clock } = this.dependencies;
    await failStalledStatements(db, addMilliseconds(clock.now(), -IMPORT_STALL_TIMEOUT_MS));
    await deleteUnreadStatements(db, addMilliseconds(clock.now(), -UNFINISHED_IMPORT_LIFETIME_MS));
  }

  private async recordMatchedTransfers(
    transaction: Transaction,
    section: BillingSection,
    { statementId, actorId }: CommitJob,
  ): Promise<{ invoiceIds: string[] }> {
    const matchedTransfers = await lockMatchedTransfers(transaction, section, statementId);
    // What the targets do not take stays on the first account that the text names.
    const transfers = matchedTransfers.flatMap(transfer => {
      const [firstTarget] = transfer.targets;
      return firstTarget ? { ...transfer, billingAccountId: firstTarget.billingAccountId } : [];
    });
    const invoiceIds = await this.recorder.recordTransfers(transaction, {
      actorId,
      transfers,
      onProgress: count => this.reportProgress(statementId, count / transfers.length),
    });
    const changes = { status: 'completed', progressPercent: 100 } as const;
    await updateStatement(transaction, statementId, ['running', 'failed'], changes);
    await publishTransferChange(this.services.pushService, transaction, section);
    return { invoiceIds };
  }

  /** Is not awaited, because a transaction that waits for a second pool connection can deadlock. */
  private reportProgress(statementId: string, fraction: number): void {
    const { db, clock, logger } = this.dependencies;
    const changes = { progressPercent: Math.floor(fraction * 100), updatedAt: clock.now() };
    updateStatement(db, statementId, ['running'], changes).catch((error: unknown) =>
      logger.warn({ err: error, statementId }, 'Bank statement progress was not saved'),
    );
  }
}
