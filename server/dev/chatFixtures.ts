import type { Database } from '../src/database/connection.js';

export async function getClassThreadId(db: Database, classId: string): Promise<string> {
  const { id } = await db
    .selectFrom('threads')
    .select('id')
    .where('classId', '=', classId)
    .executeTakeFirstOrThrow();
  return id;
}
