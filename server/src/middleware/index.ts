import type { RequestHandler } from 'express';
import type pg from 'pg';
import type { RateLimit } from '../common/rateLimiter.js';
import type { SessionService } from '../modules/auth/sessions.service.js';
import {
  createAllowAnonymous,
  createRequireUser,
  createRequireUserOrGuest,
} from './authentication.js';
import { createIpLimit, createUserLimit } from './rateLimits.js';

/** The route middleware that every router receives. */
export type Middleware = {
  /** Returns 401 without a valid access token and 403 to a guest; otherwise sets `res.locals.user`. */
  requireUser: RequestHandler;
  /** As `requireUser`, but accepts a guest token. */
  requireUserOrGuest: RequestHandler;
  /** Needs no token, but returns 401 for an invalid one. Sets `res.locals.optionalUser`. */
  allowAnonymous: RequestHandler;
  /** Returns 429 past `limit`. It follows `requireUser` or `requireUserOrGuest`. */
  limitPerUser: (limit: RateLimit) => RequestHandler;
  limitPerIp: (limit: RateLimit) => RequestHandler;
};

export function createMiddleware(pool: pg.Pool, sessionService: SessionService): Middleware {
  return {
    requireUser: createRequireUser(sessionService),
    requireUserOrGuest: createRequireUserOrGuest(sessionService),
    allowAnonymous: createAllowAnonymous(sessionService),
    limitPerUser: limit => createUserLimit(pool, limit),
    limitPerIp: limit => createIpLimit(pool, limit),
  };
}
