import { assertManager, isManager, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, NotFoundError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import type { ColumnChoiceService } from '../../imports/columns/columnChoices.service.js';
import type { PushService } from '../../notifications/push.service.js';
import { publishTransferChange } from '../changePublisher.js';
import { STATEMENT_LAYOUT_NAME } from '../readers/statementLayout.js';
import {
  deleteUnsharedTransfers,
  listTransferIds,
  skipLikelyDuplicates,
} from '../transfers/transfers.repository.js';
import {
  deleteStatement,
  findStatement,
  getStatementSummary,
  listStatementPage,
  lockSectionStatements,
  type StatementRow,
} from './statements.repository.js';
import {
  bankStatementSchema,
  statementCursorSchema,
  type BankStatement,
  type ListStatementsQuery,
  type StatementSummary,
} from './statements.schemas.js';

/** The schema omits the row's other columns. */
function toBankStatement({ createdAt, tableState, ...row }: StatementRow): BankStatement {
  return bankStatementSchema.parse({
    ...row,
    createdAt: createdAt.toISOString(),
    table: tableState?.report,
  });
}

/** A statement is visible to every manager of its section. */
export class BankStatementService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly columnChoiceService: ColumnChoiceService,
    private readonly pushService: PushService,
  ) {}

  async listStatements(
    user: AuthenticatedUser,
    { section, cursor, limit }: ListStatementsQuery,
  ): Promise<Page<BankStatement>> {
    assertManager(user, section);
    const rows = await listStatementPage(this.dependencies.db, {
      section,
      cursor: decodeCursor(cursor, statementCursorSchema),
      limit: limit + 1,
    });
    return createPage(rows.map(toBankStatement), limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  getSummary(user: AuthenticatedUser, section: BillingSection): Promise<StatementSummary> {
    assertManager(user, section);
    return getStatementSummary(this.dependencies.db, section);
  }

  async getStatement(user: AuthenticatedUser, id: string): Promise<BankStatement> {
    return toBankStatement(await this.getManagedRow(user, id));
  }

  async getManagedRow(user: AuthenticatedUser, id: string): Promise<StatementRow> {
    const row = await findStatement(this.dependencies.db, id);
    if (!row || !isManager(user, row.section)) {
      throw new NotFoundError('Bank statement', id);
    }
    return row;
  }

  async skipDuplicates(user: AuthenticatedUser, id: string): Promise<BankStatement> {
    const { section } = await this.getManagedRow(user, id);
    await this.dependencies.db.transaction().execute(async transaction => {
      const transferIds = await listTransferIds(transaction, { statementId: id, status: 'review' });
      await skipLikelyDuplicates(transaction, transferIds);
      await publishTransferChange(this.pushService, transaction, section);
    });
    return this.getStatement(user, id);
  }

  /** A wrong column is a common reason, so deleting a spreadsheet also forgets its uploader's mappings. */
  async deleteStatement(user: AuthenticatedUser, id: string): Promise<void> {
    const { section, status, isSpreadsheet, createdBy } = await this.getManagedRow(user, id);
    const inUseError = new ConflictError(
      'bank_statement_has_payments',
      `Bank statement ${id} has transfers that are recorded, or are being recorded`,
    );
    if (status === 'running') {
      throw inUseError;
    }
    await this.dependencies.db.transaction().execute(async transaction => {
      await lockSectionStatements(transaction, section);
      if ((await deleteUnsharedTransfers(transaction, id)).includes('recorded')) {
        throw inUseError;
      }
      await deleteStatement(transaction, id);
      await publishTransferChange(this.pushService, transaction, section);
    });
    if (isSpreadsheet) {
      const layoutName = STATEMENT_LAYOUT_NAME;
      await this.columnChoiceService.deleteChoices({ userId: createdBy, layoutName });
    }
  }
}
