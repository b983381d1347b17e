import type { RequestHandler } from 'express';
import { ServerBusyError } from '../common/errors.js';
import type { DatabasePool } from '../database/pool.js';

export const QUEUE_LIMITS = {
  maxLength: 500,
  /** A request waits in the queue once for each of its queries, which can be ten times. */
  maxDelayMs: 250,
  /** A shorter queue drains at once when a pause or a lock wait ends, so its delay is ignored. */
  minLengthForDelay: 100,
  /** Nobody waits for a long poll, and rejecting one also postpones the refetches that it causes. */
  maxLengthForPolls: 100,
};

/** A write, such as a sign-in, a payment or a webhook, is accepted up to this multiple of the limits. */
export const WRITE_LIMIT_FACTOR = 2;

/** About a poll's own duration, so that the repeats cost no more than accepted polls. */
const POLL_RETRY_AFTER_SECONDS = 20;

/** Nearly every request needs a connection, so the queue grows whether the CPU or PostgreSQL is slow. */
function isOverloaded(pool: DatabasePool, limitFactor: number): boolean {
  const { maxLength, maxDelayMs, minLengthForDelay } = QUEUE_LIMITS;
  return (
    pool.waitingCount >= maxLength * limitFactor ||
    (pool.waitingCount >= minLengthForDelay && pool.getQueueDelayMs() > maxDelayMs * limitFactor)
  );
}

/** Rejects new requests during an overload, so that the accepted ones finish in time: polls, then reads, then writes. */
export function createLoadShedder(pool: DatabasePool): RequestHandler {
  return (req, _res, next) => {
    const message = `${pool.waitingCount} queries are waiting for a connection`;
    if (req.path === '/push' && pool.waitingCount >= QUEUE_LIMITS.maxLengthForPolls) {
      throw new ServerBusyError(message, POLL_RETRY_AFTER_SECONDS);
    }
    const limitFactor = req.method === 'GET' ? 1 : WRITE_LIMIT_FACTOR;
    // A failed health check would restart a process that is only busy.
    if (isOverloaded(pool, limitFactor) && !req.path.startsWith('/health')) {
      throw new ServerBusyError(message);
    }
    next();
  };
}
