import type { Logger } from 'pino';

/**
 * Returns a logger that redacts the fields in which a PostgreSQL error quotes the failing row or
 * its parameters, because those can hold an invitation code.
 */
export function redactDatabaseRows(logger: Logger): Logger {
  return logger.child({}, { redact: ['err.detail', 'err.where'] });
}
