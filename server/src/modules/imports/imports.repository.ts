import { sql, type Updateable } from 'kysely';
import type { BillingSection } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { Imports, ImportStatus } from '../../database/schema.generated.js';
import type { ConfirmedColumnChoice } from './columns/columns.schemas.js';
import type { DecisionActions } from './decisions.js';
import type {
  Import,
  ImportCursor,
  ImportFormats,
  ImportPreview,
  ImportTarget,
  Omissions,
} from './imports.schemas.js';

export type ImportRow = Omit<Import, 'createdAt'> & { createdAt: Date };

/** The manager's answers, and the preview that follows from them. */
export type DraftState = {
  columnChoice: ConfirmedColumnChoice | null;
  formats: ImportFormats;
  decisionActions: DecisionActions;
  omissions: Omissions;
  preview: ImportPreview;
};

export type ImportDetailRow = ImportRow & DraftState & { createdBy: string };

type NewImport = Omit<ImportDetailRow, 'status' | 'progressPercent'>;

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

function serializeDraftState(state: DraftState): Record<keyof DraftState, string> {
  return {
    columnChoice: JSON.stringify(state.columnChoice),
    formats: JSON.stringify(state.formats),
    decisionActions: JSON.stringify(state.decisionActions),
    omissions: JSON.stringify(state.omissions),
    preview: JSON.stringify(state.preview),
  };
}

export async function insertImport(db: Database, row: NewImport, tableJson: string): Promise<void> {
  await db
    .insertInto('imports')
    .values({
      ...row,
      ...serializeDraftState(row),
      sourceTable: tableJson,
      updatedAt: row.createdAt,
    })
    .execute();
}

export function findImport(db: Database, id: string): Promise<ImportDetailRow | undefined> {
  return db
    .selectFrom('imports')
    .select(IMPORT_COLUMNS)
    .select(['createdBy', 'columnChoice', 'formats', 'decisionActions', 'omissions', 'preview'])
    .where('id', '=', id)
    .$castTo<ImportDetailRow>()
    .executeTakeFirst();
}

/** Returns undefined unless the import has `status`. */
export async function findTableJson(
  db: Database,
  id: string,
  status: 'draft' | 'running',
): Promise<string | undefined> {
  const row = await db
    .selectFrom('imports')
    .select(sql<string>`source_table::text`.as('tableJson'))
    .where('id', '=', id)
    .where('status', '=', status)
    .executeTakeFirst();
  return row?.tableJson;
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

/** Returns false, and changes nothing, unless the import is a draft. */
export function updateDraft(
  db: Database,
  id: string,
  state: DraftState,
  updatedAt: Date,
): Promise<boolean> {
  return updateImport(db, id, ['draft'], { ...serializeDraftState(state), updatedAt });
}

/** The job has one attempt, because the manager decides whether to repeat a failed import. */
export async function insertImportJob(
  transaction: Transaction,
  id: string,
  delaySeconds = 0,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(${RUN_IMPORT_JOB}, ${JSON.stringify({ id })},
      run_at => now() + make_interval(secs => ${delaySeconds}), max_attempts => 1)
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

/**
 * Makes the imports of one section run one after another, so that each sees the other's records.
 * Returns false when another import holds the lock.
 */
export async function tryLockSectionImports(
  transaction: Transaction,
  section: BillingSection,
): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtext(${`imports:${section}`})) as is_locked
  `.execute(transaction);
  return rows[0]?.isLocked === true;
}

/** Returns false unless the import is running. The lock allows updates of its progress. */
export async function lockRunningImport(transaction: Transaction, id: string): Promise<boolean> {
  const row = await transaction
    .selectFrom('imports')
    .select('id')
    .where('id', '=', id)
    .where('status', '=', 'running')
    .forKeyShare()
    .executeTakeFirst();
  return row !== undefined;
}

/** A run reports progress only while it locks its row, so progress without a lock shows a crash. */
export async function failInterruptedImports(db: Database): Promise<void> {
  const interruptedImports = db
    .selectFrom('imports')
    .select('id')
    .where('status', '=', sql.lit('running'))
    .where('progressPercent', '>', 0)
    .forUpdate()
    .skipLocked();
  await db
    .updateTable('imports')
    .set({ status: 'failed' })
    .where('id', 'in', interruptedImports)
    .execute();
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
