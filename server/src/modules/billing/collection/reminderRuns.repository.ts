import { sql, type Selectable } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { ReminderRuns } from '../../../database/schema.generated.js';

export const OVERDUE_REMINDERS_JOB = 'send_overdue_reminders';

export type ReminderRunRow = Selectable<ReminderRuns>;

export function findRun(db: Database, section: Section): Promise<ReminderRunRow | undefined> {
  return db
    .selectFrom('reminderRuns')
    .selectAll()
    .where('section', '=', section)
    .executeTakeFirst();
}

export function listRunningRuns(db: Database): Promise<ReminderRunRow[]> {
  return db
    .selectFrom('reminderRuns')
    .selectAll()
    .where('isRunning', '=', true)
    .orderBy('updatedAt')
    .execute();
}

/** Replaces the section's finished run, and keeps a running one. */
export async function enqueueRun(
  transaction: Transaction,
  run: Omit<ReminderRunRow, 'isRunning' | 'sentCount'>,
): Promise<void> {
  const values = { ...run, isRunning: true, sentCount: 0 };
  await transaction
    .insertInto('reminderRuns')
    .values(values)
    .onConflict(conflict =>
      conflict.column('section').doUpdateSet(values).where('reminderRuns.isRunning', '=', false),
    )
    .execute();
  await sql`select from graphile_worker.add_job(${OVERDUE_REMINDERS_JOB}, max_attempts => 1)`.execute(
    transaction,
  );
}

export async function addRunProgress(
  transaction: Transaction,
  section: Section,
  { sentCount, updatedAt }: Pick<ReminderRunRow, 'sentCount' | 'updatedAt'>,
): Promise<void> {
  await transaction
    .updateTable('reminderRuns')
    .set(eb => ({ sentCount: eb('sentCount', '+', sentCount), updatedAt }))
    .where('section', '=', section)
    .execute();
}

export async function finishRun(transaction: Transaction, section: Section): Promise<void> {
  await transaction
    .updateTable('reminderRuns')
    .set({ isRunning: false })
    .where('section', '=', section)
    .execute();
}
