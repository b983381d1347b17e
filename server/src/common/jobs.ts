import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export type JobDefinition = {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
  run: (payload: unknown) => Promise<void>;
};

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
