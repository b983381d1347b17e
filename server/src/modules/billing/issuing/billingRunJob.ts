import { sql } from 'kysely';
import type { Transaction } from '../../../database/connection.js';

/** Issues the invoices of schedules and of rent. */
export const BILLING_RUN_JOB = 'issue_scheduled_invoices';

/** Starts the job on commit, instead of at its next scheduled time. */
export async function enqueueBillingRun(transaction: Transaction): Promise<void> {
  await sql`select from graphile_worker.add_job(${BILLING_RUN_JOB}, max_attempts => 1)`.execute(
    transaction,
  );
}
