import type { Request, RequestHandler } from 'express';
import type { AuthenticatedUser } from '../common/access.js';
import { UnauthorizedError } from '../common/errors.js';
import type { SessionService } from '../modules/auth/sessions.service.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireUser`. */
    user: AuthenticatedUser;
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
    res.locals.user = await sessionService.authenticateToken(getBearerToken(req));
    next();
  };
}
