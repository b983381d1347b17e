import { sql, type Insertable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { DueDateExtensions } from '../../../database/schema.generated.js';
import type { DueDateExtension } from './extensions.schemas.js';

type ExtensionRow = Omit<DueDateExtension, 'createdAt'> & { createdAt: Date };

const EXTENSION_COLUMNS = [
  'id',
  'previousDueDate',
  'dueDate',
  'note',
  'createdAt',
  sql<string | null>`(select display_name from users where users.id = created_by)`.as('actorName'),
] as const;

function toExtension(row: ExtensionRow): DueDateExtension {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Newest first. */
export async function listExtensions(db: Database, invoiceId: string): Promise<DueDateExtension[]> {
  const rows = await db
    .selectFrom('dueDateExtensions')
    .select(EXTENSION_COLUMNS)
    .where('invoiceId', '=', invoiceId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map(toExtension);
}

export async function findExtensionByClientId(
  db: Database,
  key: Record<'invoiceId' | 'createdBy' | 'clientId', string>,
): Promise<DueDateExtension | undefined> {
  const row = await db
    .selectFrom('dueDateExtensions')
    .select(EXTENSION_COLUMNS)
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return row && toExtension(row);
}

/** Stores the extension, and gives the invoice its due date. */
export async function applyExtension(
  transaction: Transaction,
  extension: Insertable<DueDateExtensions>,
): Promise<DueDateExtension> {
  await transaction
    .updateTable('invoices')
    .set(eb => ({
      originalDueDate: eb.fn.coalesce('originalDueDate', 'dueDate'),
      dueDate: extension.dueDate,
    }))
    .where('id', '=', extension.invoiceId)
    .execute();
  const row = await transaction
    .insertInto('dueDateExtensions')
    .values(extension)
    .returning(EXTENSION_COLUMNS)
    .executeTakeFirstOrThrow();
  return toExtension(row);
}
