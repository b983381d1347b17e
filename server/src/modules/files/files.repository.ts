import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { Files, FileStatus } from '../../database/schema.generated.js';

export type FileRow = Selectable<Files>;

export async function insertFile(db: Database, file: Insertable<Files>): Promise<string> {
  const row = await db.insertInto('files').values(file).returning('id').executeTakeFirstOrThrow();
  return row.id;
}

export function findFile(db: Database, fileId: string): Promise<FileRow | undefined> {
  return db.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst();
}

/** Rows are locked in id order, so that concurrent attachments cannot deadlock. */
export function lockUnattachedFiles(
  transaction: Transaction,
  userId: string,
  fileIds: string[],
): Promise<FileRow[]> {
  return transaction
    .selectFrom('files')
    .selectAll()
    .where('id', '=', matchAny(fileIds))
    .where('uploadedBy', '=', userId)
    .where('status', '=', 'uploaded')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function updateFileStatus(
  transaction: Transaction,
  fileIds: string[],
  status: FileStatus,
): Promise<void> {
  await transaction
    .updateTable('files')
    .set({ status })
    .where('id', '=', matchAny(fileIds))
    .execute();
}

export async function updateUploader(
  transaction: Transaction,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await transaction
    .updateTable('files')
    .set({ uploadedBy: toUserId })
    .where('uploadedBy', '=', fromUserId)
    .execute();
}

export async function expireUnattachedFiles(db: Database, createdBefore: Date): Promise<void> {
  await db
    .updateTable('files')
    .set({ status: 'deleted' })
    .where('status', '=', 'uploaded')
    .where('createdAt', '<', createdBefore)
    .execute();
}

export async function listDeletedFileIds(db: Database, rowCount: number): Promise<string[]> {
  const rows = await db
    .selectFrom('files')
    .select('id')
    .where('status', '=', 'deleted')
    .orderBy('createdAt')
    .limit(rowCount)
    .execute();
  return rows.map(row => row.id);
}

export async function deleteFileRows(db: Database, fileIds: string[]): Promise<void> {
  await db.deleteFrom('files').where('id', '=', matchAny(fileIds)).execute();
}
