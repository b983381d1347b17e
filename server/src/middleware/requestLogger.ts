import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query or body, because they can hold tokens, codes and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, res, next) => {
    const startTime = performance.now();
    res.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { user }: Partial<typeof res.locals> = res.locals;
      // The author of a write identifies what to repeat after a backup is restored.
      const userId = method === 'GET' ? undefined : user?.id;
      logger.info(
        { method, path, status: res.statusCode, durationMs, userId },
        'Request completed',
      );
    });
    next();
  };
}
