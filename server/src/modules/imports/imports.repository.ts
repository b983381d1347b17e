import { sql, type Updateable } from 'kysely';
import type { BillingSection } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { Imports, ImportStatus } from '../../database/schema.generated.js';
import type {
  Import,
  ImportCursor,
  ImportFormats,
  ImportPreview,
  ImportTarget,
  Omissions,
} from './imports.schemas.js';
import type { Table } from './spreadsheet/table.js';

export type ImportRow = Omit<Import, 'createdAt'> & { createdAt: Date };

export type ImportDetailRow = ImportRow & {
  createdBy: string;
  formats: ImportFormats;
  omissions: Omissions;
  preview: ImportPreview;
};

type NewImport = ImportTarget &
  Pick<ImportDetailRow, 'fileName' | 'omissions' | 'preview' | 'createdBy' | 'createdAt'> & {
    table: Table;
  };

export const RUN_IMPORT_JOB = 'run_import';

const IMPORT_COLUMNS = [
  'id',
  'section',
  'kind',
  'status',
  'fileName',
  'progressPercent',
  'createdAt',
] as const;

export async function insertImport(
  db: Database,
  { table, omissions, preview, ...values }: NewImport,
): Promise<string> {
  const { id } = await db
    .insertInto('imports')
    .values({
      ...values,
      sourceTable: JSON.stringify(table),
      omissions: JSON.stringify(omissions),
      preview: JSON.stringify(preview),
      updatedAt: values.createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findImport(db: Database, id: string): Promise<ImportDetailRow | undefined> {
  return db
    .selectFrom('imports')
    .select([...IMPORT_COLUMNS, 'createdBy', 'formats', 'omissions', 'preview'])
    .where('id', '=', id)
    .$castTo<ImportDetailRow>()
    .executeTakeFirst();
}

/** Returns undefined unless the import has `status`. */
export async function findSourceTable(
  db: Database,
  id: string,
  status: 'draft' | 'running',
): Promise<Table | undefined> {
  const row = await db
    .selectFrom('imports')
    .select('sourceTable')
    .where('id', '=', id)
    .where('status', '=', status)
    .$castTo<{ sourceTable: Table }>()
    .executeTakeFirst();
  return row?.sourceTable;
}

export function listCommittedImports(
  db: Database,
  filter: ImportTarget & { createdBy: string; cursor: ImportCursor | undefined; limit: number },
): Promise<ImportRow[]> {
  const { createdBy, section, kind, cursor, limit } = filter;
  let query = db
    .selectFrom('imports')
    .select(IMPORT_COLUMNS)
    .where(eb => eb.and({ createdBy, section, kind }))
    .where('status', '<>', sql.lit('draft'));
  if (cursor) {
    query = query.where(
      sql<boolean>`(created_at, id) < (${new Date(cursor.createdAt)}, ${cursor.id})`,
    );
  }
  return query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .$narrowType<{ section: BillingSection }>()
    .execute();
}

/** Returns false, and changes nothing, unless the import has one of `expectedStatuses`. */
export async function updateImport(
  db: Database,
  id: string,
  expectedStatuses: ImportStatus[],
  changes: Updateable<Imports> & { updatedAt: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('imports')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', matchAny(expectedStatuses))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** The job has one attempt, because the manager decides whether to repeat a failed import. */
export async function insertImportJob(transaction: Transaction, id: string): Promise<void> {
  await sql`
    select from graphile_worker.add_job(${RUN_IMPORT_JOB}, ${JSON.stringify({ id })}, max_attempts => 1)
  `.execute(transaction);
}

/** Progress updates can arrive out of order, so a lower value is ignored. */
export async function updateProgress(
  db: Database,
  id: string,
  progressPercent: number,
  updatedAt: Date,
): Promise<void> {
  await db
    .updateTable('imports')
    .set({ progressPercent, updatedAt })
    .where('id', '=', id)
    .where('status', '=', 'running')
    .where('progressPercent', '<=', progressPercent)
    .execute();
}

/** Makes the imports of one section run one after another, so that each sees the other's records. */
export async function lockSectionImports(
  transaction: Transaction,
  section: BillingSection,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`imports:${section}`}))`.execute(transaction);
}

export async function failStalledImports(db: Database, updatedBefore: Date): Promise<void> {
  await db
    .updateTable('imports')
    .set({ status: 'failed' })
    .where('status', '=', 'running')
    .where('updatedAt', '<', updatedBefore)
    .execute();
}

export async function deleteUnfinishedImports(db: Database, updatedBefore: Date): Promise<void> {
  await db
    .deleteFrom('imports')
    .where('status', '<>', 'completed')
    .where('updatedAt', '<', updatedBefore)
    .execute();
}
