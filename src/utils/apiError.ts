import type { ApiProblem } from '../types/api';

/** A failed request. `status` is undefined when no response came from the server. */
export class ApiError extends Error {
  readonly problem: ApiProblem;
  readonly code: string;
  readonly status: number | undefined;

  constructor(problem: ApiProblem) {
    super(problem.detail);
    this.problem = problem;
    this.code = problem.code;
    this.status = problem.status;
  }

  get isServerReachable(): boolean {
    return this.status !== undefined;
  }
}

/** An earlier attempt of a create was saved, with other values than the latest attempt's. */
export class AlreadySavedError extends Error {
  readonly recordSummary: string;
  readonly recordPath: string;

  constructor({ summary, path }: { summary: string; path: string }) {
    super(`An earlier attempt created the record at "${path}"`);
    this.recordSummary = summary;
    this.recordPath = path;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns a `catch` handler that rethrows every error without `code`. */
export function ignoreErrorCode(code: string): (error: unknown) => void {
  return error => {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
  };
}

/** True when the server rejected the request, and so saved nothing. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** The record is outside the caller's scope, or no longer exists. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
