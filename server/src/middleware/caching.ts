import type { RequestHandler } from 'express';

/** Keeps responses out of the phone's HTTP cache, which sign-out does not erase. */
export const disableCaching: RequestHandler = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};
