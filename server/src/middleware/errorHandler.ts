import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { HttpError, NotFoundError, ValidationError } from '../common/errors.js';
import { toFieldErrors } from '../common/fieldErrors.js';
import type { Problem } from '../common/schemas.js';
import { isDatabaseUnavailableError } from '../database/availability.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Matches the 4xx errors of Express and its body parsers. */
function isExpressClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && DISK_FULL_CODES.includes(String(error.code));
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ZodError) {
    return new ValidationError(toFieldErrors(error));
  }
  if (isDatabaseUnavailableError(error)) {
    // Unlike ServerBusyError, this does not promise that nothing changed: a commit may be unconfirmed.
    return new HttpError(503, 'database_unavailable', 'PostgreSQL is unreachable or too slow', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  if (isDiskFullError(error)) {
    return new HttpError(507, 'server_storage_full', 'The server has no free disk space');
  }
  if (!isExpressClientError(error)) {
    return new HttpError(500, 'internal_error', 'An unexpected error occurred');
  }
  if ('limit' in error) {
    return new HttpError(
      413,
      'body_too_large',
      `The request body exceeds ${String(error.limit)} bytes`,
    );
  }
  return new ValidationError({ request: { code: 'invalid', message: error.message } });
}

export const rejectUnknownRoute: RequestHandler = req => {
  throw new NotFoundError('Route', `${req.method} ${req.path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, req, res, next) => {
    const { status, code, message, extensions } = toHttpError(error);
    if (status >= 500 && !(error instanceof HttpError)) {
      logger.error({ err: error, method: req.method, path: req.path }, 'Request failed');
    }
    if (res.headersSent) {
      next(error);
      return;
    }
    if (status === 401) {
      res.setHeader('WWW-Authenticate', 'Bearer');
    }
    if (extensions.retryAfterSeconds !== undefined) {
      res.setHeader('Retry-After', extensions.retryAfterSeconds);
    }

    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = {
      type: 'about:blank',
      title,
      status,
      code,
      detail: message,
      ...extensions,
    };
    res.status(status).type('application/problem+json').json(problem);
  };
}
