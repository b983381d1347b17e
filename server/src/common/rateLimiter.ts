import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequestsError } from './errors.js';

export const HOUR_SECONDS = 3600;

export type RateLimit = { name: string; requestCount: number; windowSeconds: number };

/** A fixed-window counter in PostgreSQL, shared by all server processes. */
export class RateLimiter {
  private readonly limiter: RateLimiterPostgres;

  constructor(
    pool: pg.Pool,
    private readonly limit: RateLimit,
  ) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: limit.name,
      points: limit.requestCount,
      duration: limit.windowSeconds,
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
          `Rate limit ${this.limit.name} was exceeded`,
          retryAfterSeconds,
        );
      }
      throw rejection;
    }
  }
}
