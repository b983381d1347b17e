import type { Task } from 'graphile-worker';
import type { Logger } from 'pino';
import { addMilliseconds } from './common/dates.js';
import type { JobDefinition } from './common/jobs.js';
import { AdvisoryLocks, type AdvisoryLock } from './database/advisoryLocks.js';

const POSTPONEMENT_MS = 1000;

function isCronPayload(payload: unknown): boolean {
  return payload instanceof Object && '_cron' in payload;
}

async function runAndReleaseLock(
  job: JobDefinition,
  payload: unknown,
  lock: AdvisoryLock,
): Promise<void> {
  try {
    await job.run(payload);
  } finally {
    await lock.release();
  }
}

/**
 * Runs each recurring job under its own lock. graphile-worker's named queues cannot serve as that
 * lock, because a killed process keeps them locked for 4 hours.
 */
export class RecurringJobRunner {
  private readonly locks: AdvisoryLocks;
  private readonly activeRuns = new Set<Promise<void>>();

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.locks = new AdvisoryLocks(databaseUrl, logger);
  }

  /**
   * The task only starts the run, so that a slow job occupies no worker. During a run, a scheduled
   * one is skipped. An enqueued one is postponed, because the active run may have missed its work.
   */
  createTask(job: JobDefinition): Task {
    return async (payload, { addJob }) => {
      const lock = await this.locks.tryAcquireLock(`job:${job.name}`);
      if (lock) {
        this.startRun(job, payload, lock);
      } else if (isCronPayload(payload)) {
        this.logger.warn({ job: job.name }, 'Job skipped: its previous run is still active');
      } else {
        const runAt = addMilliseconds(new Date(), POSTPONEMENT_MS);
        await addJob(job.name, payload, { runAt, maxAttempts: 1 });
      }
    };
  }

  /** Waits for the active runs. */
  async stop(): Promise<void> {
    await Promise.all(this.activeRuns);
    await this.locks.close();
  }

  /** A failed run is not repeated, because the next scheduled run is its retry. */
  private startRun(job: JobDefinition, payload: unknown, lock: AdvisoryLock): void {
    const run = runAndReleaseLock(job, payload, lock)
      .catch((error: unknown) => this.logger.error({ err: error, job: job.name }, 'Job failed'))
      .finally(() => this.activeRuns.delete(run));
    this.activeRuns.add(run);
  }
}
