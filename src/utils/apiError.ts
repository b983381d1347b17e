import type { Problem } from '../types/api';

export type ApiProblem = Partial<Problem> & Pick<Problem, 'code' | 'detail'>;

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

/** The record is outside the caller's scope, or no longer exists. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
