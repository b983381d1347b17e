import { sql } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { SENDER_NAME, type MessageContentRow } from './messages.repository.js';
import type { ReportCursor, ReportedMessage } from './messages.schemas.js';

export type ReportedMessageRow = MessageContentRow &
  Pick<ReportedMessage, 'threadKind' | 'threadTitle' | 'reportCount'> & { reportedAt: Date };

/** Returns false when `reporterId` has already reported the message. */
export async function insertReport(
  transaction: Transaction,
  report: { messageId: string; reporterId: string },
): Promise<boolean> {
  const row = await transaction
    .insertInto('messageReports')
    .values(report)
    .onConflict(conflict => conflict.doNothing())
    .returning('messageId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function listReportedMessageIds(db: Database, section: Section): Promise<string[]> {
  const rows = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select('messages.id')
    .where('threads.section', '=', section)
    .where('reportedAt', 'is not', null)
    .execute();
  return rows.map(row => row.id);
}

export function listReportedMessagePage(
  db: Database,
  section: Section,
  cursor: ReportCursor | undefined,
  limit: number,
): Promise<ReportedMessageRow[]> {
  let query = db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .leftJoin('classes', 'classes.id', 'threads.classId')
    .selectAll('messages')
    .select(eb => [
      SENDER_NAME,
      'threads.kind as threadKind',
      eb.fn.coalesce('classes.name', 'threads.title').as('threadTitle'),
      sql<number>`
        (select count(*)::integer from message_reports where message_id = messages.id)
      `.as('reportCount'),
    ])
    .where('threads.section', '=', section)
    .where('reportedAt', 'is not', null)
    .$narrowType<{ reportedAt: Date }>();
  if (cursor) {
    query = query.where(
      sql<boolean>`(reported_at, messages.id) > (${cursor.reportedAt}, ${cursor.id})`,
    );
  }
  return query.orderBy('reportedAt').orderBy('messages.id').limit(limit).execute();
}
