import { sql } from 'kysely';
import { billingSectionSchema } from '../common/schemas.js';
import type { Database, Transaction } from './connection.js';

type RestoreOptions = {
  /** The year in today's invoice numbers. No later invoice has an earlier one. */
  year: number;
  skippedNumberCount: number;
};

// A standing order can still name a lost account's number. An import uses one for each of its rows.
const SKIPPED_ACCOUNT_NUMBER_COUNT = 100_000;

async function deleteCredentials(transaction: Transaction): Promise<void> {
  await transaction.deleteFrom('accessTokens').execute();
  await transaction.deleteFrom('signInCodes').execute();
  await transaction.deleteFrom('signingCodes').execute();
}

/** A section with no counter may have issued its first numbers of `year` after the backup. */
async function advanceCounters(
  transaction: Transaction,
  table: 'invoiceCounters' | 'creditNoteCounters',
  { year, skippedNumberCount }: RestoreOptions,
): Promise<void> {
  const sections = billingSectionSchema.options;
  await transaction
    .insertInto(table)
    .values(sections.map(section => ({ section, year, lastNumber: skippedNumberCount })))
    .onConflict(conflict =>
      conflict.columns(['section', 'year']).doUpdateSet({
        lastNumber: sql`${sql.ref(`${table}.lastNumber`)} + ${skippedNumberCount}`,
      }),
    )
    .execute();
}

async function advanceIdentity(
  transaction: Transaction,
  table: string,
  column: string,
  skippedNumberCount: number,
): Promise<void> {
  await sql`
    select setval(sequence_name, nextval(sequence_name) - 1 + ${skippedNumberCount})
    from pg_get_serial_sequence(${table}, ${column}) as sequence_name
  `.execute(transaction);
}

/** Ends every session, and skips the numbers that may have been issued after the backup. */
export function finishRestore(db: Database, options: RestoreOptions): Promise<void> {
  return db.transaction().execute(async transaction => {
    await deleteCredentials(transaction);
    await advanceCounters(transaction, 'invoiceCounters', options);
    await advanceCounters(transaction, 'creditNoteCounters', options);
    await advanceIdentity(transaction, 'requests', 'number', options.skippedNumberCount);
    await advanceIdentity(
      transaction,
      'billing_accounts',
      'account_number',
      SKIPPED_ACCOUNT_NUMBER_COUNT,
    );
  });
}
