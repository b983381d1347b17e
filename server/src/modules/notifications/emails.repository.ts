import { sql } from 'kysely';
import type { Email } from '../../adapters/mailer.js';
import type { Database, Transaction } from '../../database/connection.js';

export const SEND_EMAIL_JOB = 'send_email';

export async function insertEmailJobs(
  transaction: Transaction,
  emails: Email[],
  options: { priority: number; maxAttempts: number },
): Promise<void> {
  // The fields of job_spec: identifier, payload, queue_name, run_at, max_attempts, job_key,
  // priority and flags. count(*) keeps the inserted jobs from being sent back.
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (
        ${SEND_EMAIL_JOB}, to_json(email), null, null, ${options.maxAttempts}, null,
        ${options.priority}, null
      )::graphile_worker.job_spec
      from unnest(
        ${emails.map(email => email.to)}::text[],
        ${emails.map(email => email.subject)}::text[],
        ${emails.map(email => email.text)}::text[]
      ) as email ("to", subject, text)
    ))
  `.execute(transaction);
}

/**
 * graphile-worker unlocks by worker, not by job. That repeats no other kind of job, because each
 * of those has a single attempt.
 */
export async function unlockEmailJobs(db: Database, lockTimeoutSeconds: number): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where task_identifier = ${SEND_EMAIL_JOB}
      and locked_at < now() - make_interval(secs => ${lockTimeoutSeconds})
  `.execute(db);
}
