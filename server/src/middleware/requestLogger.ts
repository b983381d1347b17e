import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query or body, because they can hold tokens, codes and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, res, next) => {
    const startTime = performance.now();
    res.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: res.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
