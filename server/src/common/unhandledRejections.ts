import type { Logger } from 'pino';
import { isDatabaseUnavailableError } from '../database/availability.js';

/**
 * An unhandled rejection leaves the process in an unknown state, so it exits with 1. The exception
 * is a lost connection: graphile-worker does not await the query that records a job's result.
 */
export function exitOnUnhandledRejection(logger: Logger): void {
  process.on('unhandledRejection', error => {
    if (isDatabaseUnavailableError(error)) {
      logger.error({ err: error }, 'A background query lost its connection');
      return;
    }
    logger.fatal({ err: error }, 'Unhandled rejection');
    process.exit(1);
  });
}
