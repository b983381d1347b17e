import { ForbiddenError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import {
  deleteBlocks,
  insertBlock,
  listAffectedThreadIds,
  listBlockedUserPage,
  type BlockKey,
} from './blocks.repository.js';
import {
  blockCursorSchema,
  type BlockedUser,
  type ListBlockedUsersQuery,
} from './blocks.schemas.js';
import type { ChatNotifier } from './chatNotifier.js';
import { listThreadsById, lockThreads, type ThreadRow } from './threads.repository.js';

/** The locks keep a concurrent message from notifying the blocker after the block. */
async function lockAffectedThreads(transaction: Transaction, key: BlockKey): Promise<ThreadRow[]> {
  const threadIds = await listAffectedThreadIds(transaction, key);
  await lockThreads(transaction, threadIds);
  return listThreadsById(transaction, threadIds);
}

/**
 * A block only filters what the blocker reads, in every thread outside the shared inboxes. The
 * blocked user's messages are stored as before, so that no response discloses the block.
 */
export class BlockService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: ChatNotifier,
  ) {}

  async listBlockedUsers(
    blockerId: string,
    query: ListBlockedUsersQuery,
  ): Promise<Page<BlockedUser>> {
    const { db } = this.dependencies;
    const cursor = decodeCursor(query.cursor, blockCursorSchema);
    const rows = await listBlockedUserPage(db, blockerId, cursor, query.limit + 1);
    const users = rows.map(row => ({ ...row, blockedAt: row.blockedAt.toISOString() }));
    return createPage(users, query.limit, ({ blockedAt, id }) => ({ blockedAt, id }));
  }

  async blockUser(key: BlockKey): Promise<void> {
    if (key.blockerId === key.blockedId) {
      throw new ForbiddenError(`userId ${key.blockedId} is the caller`);
    }
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const threads = await lockAffectedThreads(transaction, key);
      if (threads.length === 0) {
        throw new NotFoundError('User', key.blockedId);
      }
      await insertBlock(transaction, key, clock.now());
      await this.notifier.notifyBlockChange(transaction, threads, key.blockerId);
    });
  }

  unblockUser(key: BlockKey): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const threads = await lockAffectedThreads(transaction, key);
      await deleteBlocks(transaction, key);
      await this.notifier.notifyBlockChange(transaction, threads, key.blockerId);
    });
  }
}
