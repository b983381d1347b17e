import { assertStaff, isStaff, type AuthenticatedUser } from '../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { sectionSchema } from '../../common/schemas.js';
import type { Dependencies } from '../../dependencies.js';
import { toThread } from './chats.mapper.js';
import {
  countUnreadBySection,
  findThreadSummary,
  listInboxPage,
  listOwnThreadPage,
  type ThreadSummaryRow,
} from './threadLists.repository.js';
import { assertThreadVisible } from './threads.access.js';
import {
  threadCursorSchema,
  type InboxQuery,
  type ListThreadsQuery,
  type Thread,
  type UnreadMessages,
} from './threads.schemas.js';

function toThreadPage(rows: ThreadSummaryRow[], limit: number, callerId: string): Page<Thread> {
  const threads = rows.map(row => toThread(row, callerId));
  return createPage(threads, limit, ({ lastMessageAt, id }) => ({ lastMessageAt, id }));
}

export class ThreadService {
  constructor(private readonly dependencies: Dependencies) {}

  async getThread(user: AuthenticatedUser, threadId: string): Promise<Thread> {
    const row = await findThreadSummary(this.dependencies.db, user.id, threadId);
    assertThreadVisible(user, threadId, row);
    return toThread(row, user.id);
  }

  async listThreads(user: AuthenticatedUser, query: ListThreadsQuery): Promise<Page<Thread>> {
    const rows = await listOwnThreadPage(this.dependencies.db, user.id, {
      section: query.section,
      cursor: decodeCursor(query.cursor, threadCursorSchema),
      limit: query.limit + 1,
    });
    return toThreadPage(rows, query.limit, user.id);
  }

  async listInbox(user: AuthenticatedUser, query: InboxQuery): Promise<Page<Thread>> {
    assertStaff(user, query.section);
    const rows = await listInboxPage(this.dependencies.db, user.id, {
      ...query,
      cursor: decodeCursor(query.cursor, threadCursorSchema),
      limit: query.limit + 1,
    });
    return toThreadPage(rows, query.limit, user.id);
  }

  /** Counts the user's own threads and shared inboxes, in one query. */
  async countUnreadMessages(user: AuthenticatedUser): Promise<UnreadMessages> {
    const inboxSections = sectionSchema.options.filter(section => isStaff(user, section));
    const sections = await countUnreadBySection(this.dependencies.db, user.id, inboxSections);
    const totalCount = sections.reduce((sum, row) => sum + row.ownCount + row.inboxCount, 0);
    return { totalCount, sections };
  }
}
