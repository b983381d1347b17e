import { sql } from 'kysely';
import type { Email } from '../../adapters/mailer.js';
import type { Database, Transaction } from '../../database/connection.js';

export const SEND_EMAIL_JOB = 'send_email';

/** With `userId`, it is sent to that user's address at that time, which can differ from `to`. */
export type OutgoingEmail = Email & { userId?: string };

export type QueuedEmail = OutgoingEmail & { id: string };

/** graphile-worker's public view of the jobs has no payload, so the key names the recipient. */
function getJobKey({ id, to }: QueuedEmail): string {
  return `${id}:${to}`;
}

export async function insertEmailJobs(
  transaction: Transaction,
  emails: QueuedEmail[],
  options: { priority: number; maxAttempts: number },
): Promise<void> {
  // The fields of job_spec: identifier, payload, queue_name, run_at, max_attempts, job_key,
  // priority and flags. count(*) keeps the inserted jobs from being sent back.
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (
        ${SEND_EMAIL_JOB},
        json_strip_nulls(json_build_object(
          'id', id, 'to', "to", 'userId', user_id,
          'subject', subject, 'text', text, 'attachments', attachments
        )),
        null, null, ${options.maxAttempts}, job_key, ${options.priority}, null
      )::graphile_worker.job_spec
      from unnest(
        ${emails.map(getJobKey)}::text[],
        ${emails.map(email => email.id)}::text[],
        ${emails.map(email => email.to)}::text[],
        ${emails.map(email => email.userId ?? null)}::text[],
        ${emails.map(email => email.subject)}::text[],
        ${emails.map(email => email.text)}::text[],
        ${emails.map(email => JSON.stringify(email.attachments ?? null))}::json[]
      ) as email (job_key, id, "to", user_id, subject, text, attachments)
    ))
  `.execute(transaction);
}

/** `address` is null for a deleted user. `isRejected` is whether the relay rejected its last email. */
export function getRecipient(
  db: Database,
  { to, userId }: Pick<OutgoingEmail, 'to' | 'userId'>,
): Promise<{ address: string | null; isRejected: boolean }> {
  const address = userId ? sql`(select email from users where id = ${userId})` : sql`${to}::text`;
  return db
    .selectNoFrom([
      sql<string | null>`${address}`.as('address'),
      sql<boolean>`exists (select from rejected_addresses where email = ${address})`.as(
        'isRejected',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** A job that is running is not interrupted, but it is not retried. */
export async function deleteEmailJobs(transaction: Transaction, userId: string): Promise<void> {
  await sql`
    select count(graphile_worker.remove_job(key))
    from graphile_worker.jobs
    where task_identifier = ${SEND_EMAIL_JOB}
      and split_part(key, ':', 2) = (select email from users where id = ${userId})
  `.execute(transaction);
}

export async function upsertHeartbeat(db: Database, email: QueuedEmail): Promise<void> {
  await db
    .insertInto('emailHeartbeats')
    .values({ jobKey: getJobKey(email) })
    .onConflict(conflict => conflict.column('jobKey').doUpdateSet({ updatedAt: sql`now()` }))
    .execute();
}

export async function deleteOldHeartbeats(db: Database, maxAgeSeconds: number): Promise<void> {
  await db
    .deleteFrom('emailHeartbeats')
    .where('updatedAt', '<', sql<Date>`now() - make_interval(secs => ${maxAgeSeconds})`)
    .execute();
}

/**
 * Skips the jobs with a heartbeat. graphile-worker unlocks by worker, not by job. That repeats no
 * other kind of job, because email has its own workers.
 */
export async function unlockEmailJobs(db: Database, lockTimeoutSeconds: number): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where task_identifier = ${SEND_EMAIL_JOB}
      and attempts < max_attempts
      and locked_at < now() - make_interval(secs => ${lockTimeoutSeconds})
      and not exists (select from email_heartbeats where job_key = key)
  `.execute(db);
}
