import type { RequestHandler } from 'express';
import type pg from 'pg';
import { RateLimiter, type RateLimit } from '../common/rateLimiter.js';

/** Counts every request, whatever its outcome. Routes with the same `limit` share one count. */
export function createUserLimit(pool: pg.Pool, limit: RateLimit): RequestHandler {
  const limiter = new RateLimiter(pool, limit);
  return async (_req, res, next) => {
    await limiter.countRequest(res.locals.user.id);
    next();
  };
}

/** As `createUserLimit`, for the client's IP address. */
export function createIpLimit(pool: pg.Pool, limit: RateLimit): RequestHandler {
  const limiter = new RateLimiter(pool, limit);
  return async (req, _res, next) => {
    await limiter.countRequest(String(req.ip));
    next();
  };
}
