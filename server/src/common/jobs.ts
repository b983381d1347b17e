import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export type JobDefinition = {
  name: string;
  /** A cron expression in UTC, for a recurring job. Its runs never overlap, in any process. */
  schedule?: string;
  /** For a job without a schedule, the number of its own workers in each process. Default: 1. */
  concurrency?: number;
  run: (payload: unknown) => Promise<void>;
};

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
