import { ApiError } from '../apiError';

/** Reports a file that the phone cannot read in the same way as one that the server rejects. */
export function createFileError(
  code: 'file_missing' | 'file_unavailable' | 'photo_damaged',
  cause: unknown,
): ApiError {
  const message = String(cause);
  return new ApiError({
    status: 422,
    code: 'validation_failed',
    detail: message,
    fieldErrors: { file: { code, message } },
  });
}
