import { assertManager, isManager, type AuthenticatedUser } from '../../../common/access.js';
import { NotFoundError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { VoidedInvoices } from '../collection/collection.schemas.js';
import type { VoidingService } from '../collection/voiding.service.js';
import {
  findBatch,
  insertBatch,
  listBatchesById,
  listBatchPage,
  listVoidableInvoices,
  type BatchRow,
} from './batches.repository.js';
import {
  batchCursorSchema,
  type InvoiceBatch,
  type ListInvoiceBatchesQuery,
} from './batches.schemas.js';

function toInvoiceBatch(row: BatchRow): InvoiceBatch {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Only a section's managers see its batches. */
export class InvoiceBatchService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly voidingService: VoidingService,
  ) {}

  async listBatches(
    user: AuthenticatedUser,
    query: ListInvoiceBatchesQuery,
  ): Promise<Page<InvoiceBatch>> {
    assertManager(user, query.section);
    const cursor = decodeCursor(query.cursor, batchCursorSchema);
    const filter = { ...query, cursor, limit: query.limit + 1 };
    const batches = (await listBatchPage(this.dependencies.db, filter)).map(toInvoiceBatch);
    return createPage(batches, query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  async getBatch(user: AuthenticatedUser, batchId: string): Promise<InvoiceBatch> {
    const row = await findBatch(this.dependencies.db, batchId);
    if (!row || !isManager(user, row.section)) {
      throw new NotFoundError('Invoice batch', batchId);
    }
    return toInvoiceBatch(row);
  }

  /** The caller checks access. */
  async listBatchesById(batchIds: string[]): Promise<InvoiceBatch[]> {
    return (await listBatchesById(this.dependencies.db, batchIds)).map(toInvoiceBatch);
  }

  /** `transaction` must also issue an invoice with this `batchId`. */
  async createScheduleBatch(
    transaction: Transaction,
    batchId: string,
    section: Section,
  ): Promise<void> {
    const createdAt = this.dependencies.clock.now();
    await insertBatch(transaction, { id: batchId, kind: 'schedule', section, createdAt });
  }

  async voidBatch(
    user: AuthenticatedUser,
    batchId: string,
    reason: string,
  ): Promise<VoidedInvoices> {
    const batch = await this.getBatch(user, batchId);
    const invoices = await listVoidableInvoices(this.dependencies.db, batch.id);
    return this.voidingService.voidInvoices(
      { section: batch.section, actorId: user.id, reason },
      invoices,
    );
  }
}
