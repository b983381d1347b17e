import type { RequestHandler } from 'express';
import type { Services } from './services.js';

export type RouterContext = Services & {
  /** Answers 401 without a valid access token and 403 to a guest; otherwise sets `res.locals.user`. */
  requireUser: RequestHandler;
  /** As `requireUser`, but accepts a guest token. */
  requireUserOrGuest: RequestHandler;
  /** Needs no token, but answers 401 to an invalid one. Sets `res.locals.optionalUser`. */
  allowAnonymous: RequestHandler;
};
