import * as z from 'zod';
import type { Email } from '../../adapters/mailer.js';
import { splitIntoBatches } from '../../common/collections.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { insertEmailJobs, unlockEmailJobs } from './emails.repository.js';

// With graphile-worker's exponential backoff, 40 attempts span a week.
const MAX_ATTEMPT_COUNT = 40;

// A lower number runs first, and other jobs have priority 0. A bulk mailing therefore yields to
// a single receipt, and both yield to payment reconciliation.
const SINGLE_EMAIL_PRIORITY = 1;
const BULK_EMAIL_PRIORITY = 2;
const BULK_MIN_EMAIL_COUNT = 20;

// Bounds the memory that one statement's parameters use.
const INSERT_BATCH_SIZE = 2000;

// Six times the SMTP timeout. graphile-worker's own lock timeout is 4 hours.
const LOCK_TIMEOUT_SECONDS = 60;

const emailPayloadSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

export class EmailService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Adds one job per email. The jobs exist only if `transaction` commits. */
  async enqueueEmails(transaction: Transaction, emails: Email[]): Promise<void> {
    const isBulk = emails.length >= BULK_MIN_EMAIL_COUNT;
    for (const batch of splitIntoBatches(emails, INSERT_BATCH_SIZE)) {
      await insertEmailJobs(transaction, batch, {
        priority: isBulk ? BULK_EMAIL_PRIORITY : SINGLE_EMAIL_PRIORITY,
        maxAttempts: MAX_ATTEMPT_COUNT,
      });
    }
  }

  /** Rejects when the mailer fails, so that the job is retried. */
  sendQueuedEmail(payload: unknown): Promise<void> {
    return this.dependencies.mailer.sendEmail(emailPayloadSchema.parse(payload));
  }

  /** Retries the emails whose process was killed, or lost its database connection, while sending. */
  retryStalledEmails(): Promise<void> {
    return unlockEmailJobs(this.dependencies.db, LOCK_TIMEOUT_SECONDS);
  }
}
