import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import { ERROR_REPORTS_IN_TOTAL } from './system.limits.js';
import type { ErrorReport } from './system.schemas.js';

/** Writes the app's unexpected errors to the server's log, without the user or the IP address. */
export class ErrorReportService {
  private readonly totalLimiter: RateLimiter;

  constructor(private readonly dependencies: Dependencies) {
    this.totalLimiter = new RateLimiter(dependencies.pool, ERROR_REPORTS_IN_TOTAL);
  }

  async logReport({ frames, ...report }: ErrorReport): Promise<void> {
    await this.totalLimiter.countRequest('all');
    // metro-symbolicate reads this format.
    const stack = frames
      .map(({ functionName, line, column }) => `${functionName}@${line}:${column}`)
      .join('\n');
    this.dependencies.logger.warn({ appError: { ...report, stack } }, 'The app reported an error');
  }
}
