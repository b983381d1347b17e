import { createHash } from 'node:crypto';
import type { Database } from '../../../database/connection.js';
import type { ColumnHeader } from '../spreadsheet/table.js';
import type { ConfirmedColumnChoice } from './columns.schemas.js';

export type ChoiceKey = { userId: string; layoutName: string; columns: ColumnHeader[] };

function hashHeaders(columns: ColumnHeader[]): string {
  const headers = columns.map(({ letter, header }) => [letter, header.toLowerCase()]);
  return createHash('sha256').update(JSON.stringify(headers)).digest('hex');
}

export async function findColumnChoice(
  db: Database,
  { userId, layoutName, columns }: ChoiceKey,
): Promise<ConfirmedColumnChoice | null> {
  const row = await db
    .selectFrom('columnChoices')
    .select('choice')
    .where(eb => eb.and({ userId, layoutName, headersHash: hashHeaders(columns) }))
    .$castTo<{ choice: ConfirmedColumnChoice }>()
    .executeTakeFirst();
  return row?.choice ?? null;
}

/** Stores nothing for a file without headers, because any file of its width would match it. */
export async function saveColumnChoice(
  db: Database,
  { userId, layoutName, columns }: ChoiceKey,
  confirmedChoice: ConfirmedColumnChoice,
): Promise<void> {
  if (columns.every(column => column.header === '')) {
    return;
  }
  const choice = JSON.stringify(confirmedChoice);
  await db
    .insertInto('columnChoices')
    .values({ userId, layoutName, headersHash: hashHeaders(columns), choice })
    .onConflict(conflict =>
      conflict.columns(['userId', 'layoutName', 'headersHash']).doUpdateSet({ choice }),
    )
    .execute();
}

export async function deleteColumnChoices(
  db: Database,
  { userId, layoutName }: Omit<ChoiceKey, 'columns'>,
): Promise<void> {
  await db
    .deleteFrom('columnChoices')
    .where(eb => eb.and({ userId, layoutName }))
    .execute();
}
