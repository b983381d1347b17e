import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequestsError } from './errors.js';

const HOUR_SECONDS = 3600;

/** The per-IP limits allow for a whole school behind one address. */
export const RATE_LIMITS = {
  codeRequestsPerIp: { requestCount: 10_000, windowSeconds: HOUR_SECONDS },
  codeRequestsPerRecipient: { requestCount: 10, windowSeconds: HOUR_SECONDS },
  codeVerificationsPerIp: { requestCount: 20_000, windowSeconds: HOUR_SECONDS },
  dailyCodeRequestsPerRecipient: { requestCount: 30, windowSeconds: 24 * HOUR_SECONDS },
  paymentsPerUser: { requestCount: 300, windowSeconds: HOUR_SECONDS },
  pdfDownloadsPerUser: { requestCount: 600, windowSeconds: HOUR_SECONDS },
} as const;

/** A fixed-window counter in PostgreSQL, shared by all server processes. */
export class RateLimiter {
  private readonly limiter: RateLimiterPostgres;

  constructor(
    pool: pg.Pool,
    private readonly limitName: keyof typeof RATE_LIMITS,
  ) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: limitName,
      points: RATE_LIMITS[limitName].requestCount,
      duration: RATE_LIMITS[limitName].windowSeconds,
    });
  }

  /** Throws TooManyRequestsError when `key` is over the limit. Call it outside a transaction. */
  async countRequest(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new TooManyRequestsError(
          'rate_limited',
          `Rate limit ${this.limitName} was exceeded`,
          retryAfterSeconds,
        );
      }
      throw rejection;
    }
  }
}
