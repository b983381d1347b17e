import type { Problem } from '../types/api';

/** A failed request. `status` is undefined when no response came from the server. */
export class ApiError extends Error {
  readonly problem: Partial<Problem>;
  readonly code: string;
  readonly status: number | undefined;

  constructor(problem: Partial<Problem> & Pick<Problem, 'code' | 'detail'>) {
    super(problem.detail);
    this.problem = problem;
    this.code = problem.code;
    this.status = problem.status;
  }

  get isServerReachable(): boolean {
    return this.status !== undefined;
  }
}
