import type { ApiProblem } from '../../types/api';
import { ApiError } from '../../utils/apiError';
import { getBackoffDelayMs } from '../../utils/backoff';

const MAX_RETRY_DELAY_MS = 5 * 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
/** The server's disk is full, which lasts until an operator acts. */
const INSUFFICIENT_STORAGE_STATUS = 507;

/** An item fails at this count, so that one that always gets a 5xx cannot block the queue. */
export const MAX_SERVER_ERROR_COUNT = 12;

/** Thrown by a sender to fail an item without a request. The app shows `errors.<code>`. */
export class QueueItemError extends ApiError {
  constructor(code: string, detail: string) {
    super({ code, detail, status: 422 });
  }
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status >= 500;
}

export function isRetryable(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== INSUFFICIENT_STORAGE_STATUS &&
    (error.status === undefined ||
      isServerError(error) ||
      RETRYABLE_CLIENT_STATUSES.includes(error.status))
  );
}

export function getRetryDelayMs({ problem }: ApiError, failureCount: number): number {
  const { retryAfterSeconds = 0 } = problem;
  return Math.max(retryAfterSeconds * 1000, getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS));
}

export function toProblem(error: unknown): ApiProblem {
  return error instanceof ApiError ? error.problem : { code: 'unexpected', detail: String(error) };
}
