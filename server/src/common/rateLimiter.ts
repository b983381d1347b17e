import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequestsError } from './errors.js';

export const HOUR_SECONDS = 3600;

export type RateLimit = { name: string; requestCount: number; windowSeconds: number };

export function createHourlyLimit(name: string, requestCount: number): RateLimit {
  return { name, requestCount, windowSeconds: HOUR_SECONDS };
}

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

  /**
   * Throws TooManyRequestsError when `key` is over the limit. Call it outside a transaction.
   * `weight` is the number of requests that this one counts as.
   */
  async countRequest(key: string, weight: number = 1): Promise<void> {
    try {
      await this.limiter.consume(key, weight);
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes ? this.createLimitError(rejection) : rejection;
    }
  }

  /** Like `countRequest`, but the request stays counted only if `action` runs and succeeds. */
  async runCounted<Result>(key: string, action: () => Promise<Result>): Promise<Result> {
    const usage = await this.limiter.penalty(key);
    try {
      if (usage.consumedPoints > this.limit.requestCount) {
        throw this.createLimitError(usage);
      }
      return await action();
    } catch (error) {
      await this.limiter.reward(key);
      throw error;
    }
  }

  /** Throws TooManyRequestsError when `key` has used up the limit, and counts nothing. */
  async assertAvailable(key: string): Promise<void> {
    const usage = await this.limiter.get(key);
    if (usage?.remainingPoints === 0) {
      throw this.createLimitError(usage);
    }
  }

  async resetCount(key: string): Promise<void> {
    await this.limiter.delete(key);
  }

  private createLimitError({ msBeforeNext }: RateLimiterRes): TooManyRequestsError {
    return new TooManyRequestsError(
      'rate_limited',
      `Rate limit ${this.limit.name} was exceeded`,
      Math.ceil(msBeforeNext / 1000),
    );
  }
}
