import type { Request, RequestHandler } from 'express';
import type { AuthenticatedUser } from '../common/access.js';
import { ForbiddenError, UnauthorizedError } from '../common/errors.js';
import type { SessionService } from '../modules/auth/sessions.service.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireUser` and `requireUserOrGuest`. */
    user: AuthenticatedUser;
    /** Set by `allowAnonymous`. Null when the request has no token. */
    optionalUser: AuthenticatedUser | null;
  }
}

export function getBearerToken(req: Request): string {
  const accessToken = req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) {
    throw new UnauthorizedError('The Authorization header has no bearer token');
  }
  return accessToken;
}

export function createRequireUser(sessionService: SessionService): RequestHandler {
  return async (req, res, next) => {
    const user = await sessionService.authenticateToken(getBearerToken(req));
    if (user.isGuest) {
      // A 401 would make the app discard a token that is still valid on the public endpoints.
      throw new ForbiddenError(`User ${user.id} is a guest`);
    }
    res.locals.user = user;
    next();
  };
}

export function createRequireUserOrGuest(sessionService: SessionService): RequestHandler {
  return async (req, res, next) => {
    res.locals.user = await sessionService.authenticateToken(getBearerToken(req));
    next();
  };
}

export function createAllowAnonymous(sessionService: SessionService): RequestHandler {
  return async (req, res, next) => {
    res.locals.optionalUser = req.headers.authorization
      ? await sessionService.authenticateToken(getBearerToken(req))
      : null;
    next();
  };
}
