import pg from 'pg';

export class SilentConnectionError extends Error {
  constructor(timeoutMs: number) {
    super(`PostgreSQL sent nothing for ${timeoutMs} ms`);
  }
}

const SQL_STATE_PREFIXES = [
  '08', // connection_exception
  '25P03', // idle_in_transaction_session_timeout
  '53', // insufficient_resources, such as too_many_connections
  '55P03', // lock_not_available
  '57', // operator_intervention: a shutdown, a crash or the statement timeout
];

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg gives these errors no class or code.
const CLIENT_ERROR_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'timeout exceeded when trying to connect',
];

/** Matches a query's failure that a lost connection, an outage or a timeout caused. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    // PostgreSQL closes the connection after every FATAL error.
    const { severity, code = '' } = error;
    return severity === 'FATAL' || SQL_STATE_PREFIXES.some(prefix => code.startsWith(prefix));
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall }: NodeJS.ErrnoException = error;
  return (
    error instanceof SilentConnectionError ||
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    CLIENT_ERROR_MESSAGES.includes(error.message)
  );
}
