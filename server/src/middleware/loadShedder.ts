import type { NextFunction, RequestHandler } from 'express';
import type pg from 'pg';
import { ServerBusyError } from '../common/errors.js';

export const OVERLOAD_LIMITS = {
  /** No request starts while this many queries wait for a connection. */
  waitingQueryCount: 50,
  /** Leaves time for the request itself within the app's 15 s timeout. */
  waitMs: 8000,
  waitingRequestCount: 5000,
  /** Nobody waits for a long poll, and rejecting one also postpones the refetches that it causes. */
  waitingRequestCountForPolls: 50,
};

type OverloadLimits = typeof OVERLOAD_LIMITS;
type WaitingRequest = { deadline: number; next: NextFunction };

const CHECK_INTERVAL_MS = 5;
/** About a poll's own duration, so that the repeats cost no more than accepted polls. */
const POLL_RETRY_AFTER_SECONDS = 20;

/**
 * During an overload, starts requests in their order of arrival, and rejects those that have waited
 * too long. Nearly every request needs a connection, so the pool's queue grows whether the CPU or
 * PostgreSQL is slow. Left in that queue, a request would wait once for each of its queries.
 */
export function createLoadShedder(
  pool: pg.Pool,
  limits: OverloadLimits = OVERLOAD_LIMITS,
): RequestHandler {
  const waitingRequests = new Set<WaitingRequest>();
  let timer: NodeJS.Timeout | undefined;

  function releaseRequests(): void {
    let capacity = limits.waitingQueryCount - pool.waitingCount;
    for (const request of waitingRequests) {
      if (capacity > 0) {
        capacity -= 1;
        request.next();
      } else if (performance.now() > request.deadline) {
        request.next(new ServerBusyError(`The request did not start within ${limits.waitMs} ms`));
      } else {
        break;
      }
      waitingRequests.delete(request);
    }
    timer = waitingRequests.size > 0 ? setTimeout(releaseRequests, CHECK_INTERVAL_MS) : undefined;
  }

  return (req, res, next) => {
    const isOverloaded = waitingRequests.size > 0 || pool.waitingCount >= limits.waitingQueryCount;
    // A failed health check would restart a process that is only busy.
    if (!isOverloaded || req.path.startsWith('/health')) {
      next();
      return;
    }

    const message = `${waitingRequests.size} requests are waiting`;
    if (req.path === '/push' && waitingRequests.size >= limits.waitingRequestCountForPolls) {
      throw new ServerBusyError(message, POLL_RETRY_AFTER_SECONDS);
    }
    if (waitingRequests.size >= limits.waitingRequestCount) {
      throw new ServerBusyError(message);
    }

    const request = { deadline: performance.now() + limits.waitMs, next };
    waitingRequests.add(request);
    res.once('close', () => waitingRequests.delete(request));
    timer ??= setTimeout(releaseRequests, CHECK_INTERVAL_MS);
  };
}
