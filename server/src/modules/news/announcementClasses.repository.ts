import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { ClassSuccession } from '../memberships/promotions/promotionRules.js';

export async function insertAnnouncementClasses(
  transaction: Transaction,
  { id: newsItemId, publishedAt }: { id: string; publishedAt: Date },
  classIds: string[],
): Promise<void> {
  await sql`
    insert into announcement_classes (news_item_id, published_at, class_id)
    select ${newsItemId}, ${publishedAt}, unnest(${classIds}::uuid[])
  `.execute(transaction);
}

/** Lists the mentors of the announcement's classes and the members of their students, each once. */
export async function listClassReaderIds(db: Database, newsItemId: string): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select distinct user_id from class_participants
    where class_id = any(array(select class_id from announcement_classes where news_item_id = ${newsItemId}))
  `.execute(db);
  return rows.map(row => row.userId);
}

export async function isClassReader(
  db: Database,
  newsItemId: string,
  userId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('announcementClasses')
    .innerJoin('classParticipants', 'classParticipants.classId', 'announcementClasses.classId')
    .select('userId')
    .where('newsItemId', '=', newsItemId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Has one element for each of the announcement's classes, which is null for one without a mentor. */
export async function listClassMentorIds(
  db: Database,
  newsItemId: string,
): Promise<(string | null)[]> {
  const rows = await db
    .selectFrom('announcementClasses')
    .innerJoin('classes', 'classes.id', 'classId')
    .select('mentorId')
    .where('newsItemId', '=', newsItemId)
    .execute();
  return rows.map(row => row.mentorId);
}

/** Returns the ids of the announcements that are left without a class. */
export async function moveAnnouncementClasses(
  transaction: Transaction,
  successions: ClassSuccession[],
): Promise<string[]> {
  const endedIds = successions.filter(item => !item.successorId).map(item => item.classId);
  const deletedRows = await transaction
    .deleteFrom('announcementClasses')
    .where('classId', '=', matchAny(endedIds))
    .returning('newsItemId')
    .execute();
  await sql`
    update announcement_classes set class_id = "successorId"
    from json_to_recordset(${JSON.stringify(successions)}) as succession ("classId" uuid, "successorId" uuid)
    where class_id = "classId"
  `.execute(transaction);
  const { rows } = await sql<{ id: string }>`
    select distinct id from unnest(${deletedRows.map(row => row.newsItemId)}::uuid[]) as id
    where not exists (select from announcement_classes where news_item_id = id)
  `.execute(transaction);
  return rows.map(row => row.id);
}
