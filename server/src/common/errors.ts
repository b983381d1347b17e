import { MEGABYTE } from './limits.js';
import type { FieldError, Problem } from './schemas.js';

type ProblemExtensions = Omit<Problem, 'type' | 'title' | 'status' | 'code' | 'detail'>;

/** An error that the API reports to the caller. `code` is stable; `message` is for developers. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(message);
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, message: string) {
    super(400, code, message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for a record outside the caller's scope, so that its existence is not disclosed. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} ${id} was not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, extensions?: ProblemExtensions) {
    super(409, code, message, extensions);
  }
}

export class FileTooLargeError extends HttpError {
  constructor(maxBytes: number) {
    super(413, 'file_too_large', `The file exceeds ${maxBytes} bytes`, {
      params: { megabytes: maxBytes / MEGABYTE },
    });
  }
}

export class ValidationError extends HttpError {
  constructor(fieldErrors: Record<string, FieldError>) {
    super(422, 'validation_failed', `Invalid fields: ${Object.keys(fieldErrors).join(', ')}`, {
      fieldErrors,
    });
  }
}

export class LockedError extends HttpError {
  constructor(code: string, message: string, retryAfterSeconds: number) {
    super(423, code, message, { retryAfterSeconds });
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(code: string, message: string, retryAfterSeconds?: number) {
    super(429, code, message, { retryAfterSeconds });
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(code: string, message: string) {
    super(503, code, message);
  }
}

const BUSY_RETRY_AFTER_SECONDS = 5;

/** The request changed nothing, and can be repeated after the delay in `Retry-After`. */
export class ServerBusyError extends HttpError {
  constructor(message: string, retryAfterSeconds: number = BUSY_RETRY_AFTER_SECONDS) {
    super(503, 'server_busy', message, { retryAfterSeconds });
  }
}
