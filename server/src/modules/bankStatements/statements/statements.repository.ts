import { sql, type Insertable, type Updateable } from 'kysely';
import type { BillingSection } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { BankStatements, ImportStatus } from '../../../database/schema.generated.js';
import { DUPLICATE_FLAGS, IS_UNSHARED } from '../transfers/transfers.repository.js';
import type {
  BankStatement,
  CommitJob,
  StatementCursor,
  StatementSummary,
  TableAnswers,
  TableReport,
} from './statements.schemas.js';

export const COMMIT_STATEMENT_JOB = 'commit_bank_statement';

export type TableState = { answers: TableAnswers; report: TableReport };

export type StatementRow = Omit<BankStatement, 'createdAt' | 'table'> & {
  createdAt: Date;
  createdBy: string;
  isSpreadsheet: boolean;
  tableState: TableState | null;
};

const SELECT_STATEMENTS = sql`
  select id, section, status, file_name, is_spreadsheet, table_state, first_date, last_date,
    credit_count, credit_total, duplicate_count, outgoing_count, pending_count, other_currency_count,
    warnings, progress_percent, created_by, created_at, counts.*,
    status <> 'running' and not exists (
      select from bank_statement_transfers as own join bank_transfers on id = transfer_id
      where statement_id = bank_statements.id and bank_transfers.status = 'recorded' and ${IS_UNSHARED}
    ) as can_delete
  from bank_statements
  cross join lateral (
    select
      count(*) filter (where amount > 0)::integer as transfer_count,
      coalesce(sum(amount) filter (where amount > 0), 0.00) as transfer_total,
      count(*) filter (where status = 'matched')::integer as matched_count,
      count(*) filter (where status = 'recorded')::integer as recorded_count,
      count(*) filter (where status = 'review')::integer as review_count,
      count(*) filter (where status = 'review' and flag = ${matchAny(DUPLICATE_FLAGS)})::integer
        as likely_duplicate_count,
      count(*) filter (where status = 'skipped')::integer
        + outgoing_count + pending_count + other_currency_count as skipped_count
    from bank_statement_transfers join bank_transfers on id = transfer_id
    where statement_id = bank_statements.id
  ) as counts
`;

export async function findStatement(db: Database, id: string): Promise<StatementRow | undefined> {
  const { rows } = await sql<StatementRow>`${SELECT_STATEMENTS} where id = ${id}`.execute(db);
  return rows[0];
}

/** Newest first. Omits spreadsheets whose transfers have not been read. */
export async function listStatementPage(
  db: Database,
  filter: { section: BillingSection; cursor: StatementCursor | undefined; limit: number },
): Promise<StatementRow[]> {
  const { section, cursor, limit } = filter;
  const { rows } = await sql<StatementRow>`
    ${SELECT_STATEMENTS}
    where section = ${section} and table_state is null
      and ${cursor ? sql`(created_at, id) < (${new Date(cursor.createdAt)}, ${cursor.id})` : sql`true`}
    order by created_at desc, id desc
    limit ${limit}
  `.execute(db);
  return rows;
}

export function getStatementSummary(
  db: Database,
  section: BillingSection,
): Promise<StatementSummary> {
  return db
    .selectFrom('bankTransfers')
    .select([
      sql<
        string | null
      >`(select max(last_date) from bank_statements where section = ${section})`.as('lastDate'),
      sql<number>`count(*) filter (where status = 'matched')::integer`.as('matchedCount'),
      sql<number>`count(*) filter (where status = 'review')::integer`.as('reviewCount'),
    ])
    .where('section', '=', section)
    .where('status', 'in', ['matched', 'review'])
    .executeTakeFirstOrThrow();
}

export async function findTableJson(db: Database, id: string): Promise<string | null> {
  const row = await db
    .selectFrom('bankStatements')
    .select(sql<string | null>`source_table::text`.as('tableJson'))
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.tableJson ?? null;
}

/** Makes a section's uploads and deletions run one after another, so that each sees the others' transfers. */
export async function lockSectionStatements(
  transaction: Transaction,
  section: BillingSection,
): Promise<void> {
  const lockName = `bank_statements:${section}`;
  await sql`select pg_advisory_xact_lock(hashtext(${lockName}))`.execute(transaction);
}

export async function insertStatement(
  transaction: Transaction,
  row: Insertable<BankStatements>,
): Promise<void> {
  await transaction.insertInto('bankStatements').values(row).execute();
}

/** Returns false, and changes nothing, unless the statement has one of `expectedStatuses`. */
export async function updateStatement(
  db: Database,
  id: string,
  expectedStatuses: ImportStatus[],
  changes: Updateable<BankStatements>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('bankStatements')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', matchAny(expectedStatuses))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Returns false, and changes nothing, when the spreadsheet's transfers have already been read. */
export async function updateTableState(
  transaction: Transaction,
  id: string,
  tableState: TableState,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('bankStatements')
    .set({ tableState: JSON.stringify(tableState) })
    .where('id', '=', id)
    .where('tableState', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function deleteStatement(transaction: Transaction, id: string): Promise<void> {
  await transaction.deleteFrom('bankStatements').where('id', '=', id).execute();
}

/** The job has one attempt, because the manager decides whether to repeat a failed commit. */
export async function insertCommitJob(transaction: Transaction, job: CommitJob): Promise<void> {
  await sql`
    select from graphile_worker.add_job(${COMMIT_STATEMENT_JOB}, ${JSON.stringify(job)}, max_attempts => 1)
  `.execute(transaction);
}

export async function failStalledStatements(db: Database, updatedBefore: Date): Promise<void> {
  await db
    .updateTable('bankStatements')
    .set({ status: 'failed' })
    .where('status', '=', 'running')
    .where('updatedAt', '<', updatedBefore)
    .execute();
}

export async function deleteUnreadStatements(db: Database, createdBefore: Date): Promise<void> {
  await db
    .deleteFrom('bankStatements')
    .where('tableState', 'is not', null)
    .where('createdAt', '<', createdBefore)
    .execute();
}
