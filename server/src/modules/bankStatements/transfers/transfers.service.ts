import { assertManager, isManager, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, NotFoundError, ValidationError } from '../../../common/errors.js';
import { sumAmounts, toCents } from '../../../common/money.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Database } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { ManagerActionRunner } from '../../billing/accounts/managerActions.js';
import type { PushService } from '../../notifications/push.service.js';
import { publishTransferChange } from '../changePublisher.js';
import { listInvoicesBy } from '../matching/matching.repository.js';
import {
  findTransfer,
  listTransferPage,
  loadAccountNames,
  type TransferRow,
} from './transferPages.repository.js';
import type { TransferRecorder } from './transferRecorder.js';
import { toBankTransfers } from './transfers.mapper.js';
import {
  flagOriginalTransfer,
  lockUnrecordedTransfers,
  updateTransferStatus,
  type LockedTransfer,
} from './transfers.repository.js';
import {
  transferCursorSchema,
  type BankTransfer,
  type ListTransfersQuery,
  type RecordTransferBody,
} from './transfers.schemas.js';

function createRecordedError(id: string): ConflictError {
  return new ConflictError('bank_transfer_recorded', `Bank transfer ${id} is already recorded`);
}

function createFieldError(field: string, message: string, code = 'invalid'): ValidationError {
  return new ValidationError({ [field]: { code, message } });
}

async function assertValidTargets(
  db: Database,
  { section, amount }: LockedTransfer,
  { billingAccountId, targets }: RecordTransferBody,
): Promise<void> {
  const accountIds = [billingAccountId, ...targets.map(target => target.billingAccountId)];
  const invoiceIds = targets.flatMap(target => target.invoiceId ?? []);
  const accountNames = await loadAccountNames(db, section, accountIds);
  const invoices = await listInvoicesBy(db, 'id', invoiceIds);
  const accountMessage = `Expected an account of section "${section}"`;
  if (!accountNames.has(billingAccountId)) {
    throw createFieldError('billingAccountId', accountMessage);
  }
  for (const [index, target] of targets.entries()) {
    const invoice = invoices.find(({ id }) => id === target.invoiceId);
    if (!accountNames.has(target.billingAccountId)) {
      throw createFieldError(`targets.${index}.billingAccountId`, accountMessage);
    }
    if (target.invoiceId && invoice?.billingAccountId !== target.billingAccountId) {
      throw createFieldError(`targets.${index}.invoiceId`, 'Expected an invoice of the account');
    }
    if (invoice && target.amount && toCents(target.amount) > toCents(invoice.amountDue)) {
      throw new ConflictError(
        'bank_transfer_exceeds_due',
        `Amount ${target.amount} exceeds the ${invoice.amountDue} due on invoice ${invoice.id}`,
      );
    }
  }
  const targetTotal = sumAmounts(targets.flatMap(target => target.amount ?? []));
  if (toCents(targetTotal) > toCents(amount)) {
    const message = `The targets' ${targetTotal} exceeds the transfer's ${amount}`;
    throw createFieldError('targets', message, 'exceeds_transfer');
  }
}

/** Reviews single transfers. Only their section's managers can see them. */
export class BankTransferService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly actionRunner: ManagerActionRunner,
    private readonly recorder: TransferRecorder,
    private readonly pushService: PushService,
  ) {}

  async listTransfers(
    user: AuthenticatedUser,
    query: ListTransfersQuery,
  ): Promise<Page<BankTransfer>> {
    const { db } = this.dependencies;
    assertManager(user, query.section);
    const cursor = decodeCursor(query.cursor, transferCursorSchema);
    const rows = await listTransferPage(db, { ...query, cursor, limit: query.limit + 1 });
    const page = createPage(rows, query.limit, ({ bookedOn, id }) => ({ bookedOn, id }));
    return { ...page, items: await toBankTransfers(db, query.section, page.items) };
  }

  async getTransfer(user: AuthenticatedUser, id: string): Promise<BankTransfer> {
    const row = await this.getManagedTransfer(user, id);
    const [transfer] = await toBankTransfers(this.dependencies.db, row.section, [row]);
    return transfer as BankTransfer;
  }

  async recordTransfer(
    user: AuthenticatedUser,
    id: string,
    body: RecordTransferBody,
  ): Promise<BankTransfer> {
    const { section, amount } = await this.getManagedTransfer(user, id);
    if (toCents(amount) <= 0n) {
      throw new ConflictError('bank_transfer_outgoing', `Bank transfer ${id} has amount ${amount}`);
    }
    await this.actionRunner.runAction(section, async transaction => {
      const [transfer] = await lockUnrecordedTransfers(transaction, [id]);
      if (!transfer) {
        throw createRecordedError(id);
      }
      await assertValidTargets(transaction, transfer, body);
      await flagOriginalTransfer(transaction, id);
      const invoiceIds = await this.recorder.recordTransfers(transaction, {
        actorId: user.id,
        transfers: [{ ...transfer, ...body }],
      });
      return { invoiceIds };
    });
    return this.getTransfer(user, id);
  }

  async changeStatus(
    user: AuthenticatedUser,
    id: string,
    status: 'review' | 'skipped',
  ): Promise<BankTransfer> {
    const { section } = await this.getManagedTransfer(user, id);
    await this.dependencies.db.transaction().execute(async transaction => {
      if (!(await updateTransferStatus(transaction, id, status))) {
        throw createRecordedError(id);
      }
      await publishTransferChange(this.pushService, transaction, section);
    });
    return this.getTransfer(user, id);
  }

  private async getManagedTransfer(user: AuthenticatedUser, id: string): Promise<TransferRow> {
    const row = await findTransfer(this.dependencies.db, id);
    if (!row || !isManager(user, row.section)) {
      throw new NotFoundError('Bank transfer', id);
    }
    return row;
  }
}
