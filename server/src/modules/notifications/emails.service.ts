import { createHash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import { EmailRejectedError, RecipientRejectedError, type Email } from '../../adapters/mailer.js';
import { splitIntoBatches } from '../../common/collections.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteUserRejection } from './emailRejections.repository.js';
import type { EmailRejectionService } from './emailRejections.service.js';
import {
  deleteEmailJobs,
  deleteOldHeartbeats,
  getRecipient,
  insertEmailJobs,
  unlockEmailJobs,
  upsertHeartbeat,
  type OutgoingEmail,
  type QueuedEmail,
} from './emails.repository.js';

// With graphile-worker's exponential backoff, 40 attempts span a week.
const MAX_ATTEMPT_COUNT = 40;

// A lower number runs first, and other jobs have priority 0. A bulk mailing therefore yields to
// a single receipt, and both yield to payment reconciliation.
const SINGLE_EMAIL_PRIORITY = 1;
const BULK_EMAIL_PRIORITY = 2;
const BULK_MIN_EMAIL_COUNT = 20;

// Bounds the memory that one statement's parameters use.
const INSERT_BATCH_SIZE = 2000;

// graphile-worker's own lock timeout is 4 hours.
const LOCK_TIMEOUT_SECONDS = 60;
const HEARTBEAT_INTERVAL_MS = 15_000;

// An email costs as much CPU time as several requests, so the queue slows down while those wait.
const CONGESTION_DELAY_MS = 1000;

const emailPayloadSchema = z.object({
  /** A job that release 0.1 queued has none. */
  id: z.string().optional(),
  to: z.string(),
  userId: z.string().optional(),
  subject: z.string(),
  text: z.string(),
  attachments: z
    .array(z.object({ filename: z.string(), contentType: z.string(), content: z.string() }))
    .optional(),
});

function hashEmail(email: Email): string {
  return createHash('sha256').update(JSON.stringify(email)).digest('base64url');
}

export class EmailService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly rejectionService: EmailRejectionService,
  ) {}

  /** Adds one job per email. The jobs exist only if `transaction` commits. */
  async enqueueEmails(transaction: Transaction, emails: OutgoingEmail[]): Promise<void> {
    const isBulk = emails.length >= BULK_MIN_EMAIL_COUNT;
    for (const batch of splitIntoBatches(emails, INSERT_BATCH_SIZE)) {
      const queuedEmails = batch.map(email => ({ ...email, id: randomUUID() }));
      await insertEmailJobs(transaction, queuedEmails, {
        priority: isBulk ? BULK_EMAIL_PRIORITY : SINGLE_EMAIL_PRIORITY,
        maxAttempts: MAX_ATTEMPT_COUNT,
      });
    }
  }

  /** Rejects after a temporary failure, so that the job is retried. */
  async sendQueuedEmail(payload: unknown): Promise<void> {
    const { db, mailer, logger, pool } = this.dependencies;
    if (pool.isCongested()) {
      await setTimeout(CONGESTION_DELAY_MS);
    }
    const { id, userId, ...queuedEmail } = emailPayloadSchema.parse(payload);
    const { address, isRejected } = await getRecipient(db, { to: queuedEmail.to, userId });
    if (address === null) {
      return;
    }
    const email = { ...queuedEmail, to: address };
    const emailId = id ?? hashEmail(email);
    const heartbeatTimer = setInterval(
      () => this.recordHeartbeat({ ...queuedEmail, id: emailId }),
      HEARTBEAT_INTERVAL_MS,
    );
    try {
      await mailer.sendQueuedEmail(email, emailId);
      if (isRejected) {
        await this.rejectionService.recordDelivery(email.to);
      }
    } catch (error) {
      if (!(error instanceof EmailRejectedError)) {
        throw error;
      }
      logger.warn({ err: error, emailId }, 'Email was rejected permanently');
      if (error instanceof RecipientRejectedError) {
        await this.rejectionService.recordRejection(email.to);
      }
    } finally {
      clearInterval(heartbeatTimer);
    }
  }

  /** Retries the emails whose process was killed, or lost its database connection, while sending. */
  async retryStalledEmails(): Promise<void> {
    const { db } = this.dependencies;
    await deleteOldHeartbeats(db, LOCK_TIMEOUT_SECONDS);
    await unlockEmailJobs(db, LOCK_TIMEOUT_SECONDS);
  }

  /** Deletes the queued emails and the rejection of the user's address. Call it before that is erased. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    await deleteEmailJobs(transaction, userId);
    await deleteUserRejection(transaction, userId);
  }

  /** Shows `retryStalledEmails` that this process still waits for a slow relay. */
  private recordHeartbeat(email: QueuedEmail): void {
    const { db, logger } = this.dependencies;
    upsertHeartbeat(db, email).catch((error: unknown) =>
      logger.warn({ err: error, emailId: email.id }, 'Email heartbeat failed'),
    );
  }
}
