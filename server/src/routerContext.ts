import type { RequestHandler } from 'express';
import type { Services } from './services.js';

export type RouterContext = Services & {
  /** Answers 401 without a valid access token; otherwise sets `res.locals.user`. */
  requireUser: RequestHandler;
};
