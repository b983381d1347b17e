import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';

export type ClassThread = { id: string; classId: string | null };

export function listClassThreads(db: Database, classIds: string[]): Promise<ClassThread[]> {
  return db
    .selectFrom('threads')
    .select(['id', 'classId'])
    .where('classId', '=', matchAny(classIds))
    .execute();
}

export async function updateThreadClasses(
  transaction: Transaction,
  threads: ClassThread[],
): Promise<void> {
  // class_id is unique after each row, so every thread gives up its class before any takes one.
  await transaction
    .updateTable('threads')
    .set({ classId: null })
    .where('id', '=', matchAny(threads.map(thread => thread.id)))
    .execute();
  await sql`
    update threads set class_id = moved."classId"
    from json_to_recordset(${JSON.stringify(threads)}) as moved (id uuid, "classId" uuid)
    where threads.id = moved.id
  `.execute(transaction);
}

export async function insertMissingClassThreads(
  transaction: Transaction,
  classIds: string[],
): Promise<void> {
  await sql`
    insert into threads (kind, section, class_id)
    select 'class', 'school', unnest(${classIds}::uuid[])
    on conflict (class_id) do nothing
  `.execute(transaction);
}
