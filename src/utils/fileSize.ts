import type { PickedFile } from '../platform/types';
import { ApiError } from './apiError';

const MEGABYTE = 1024 * 1024;

export function toMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}

/** Throws the error that the server would answer with, before the file is uploaded in vain. */
export function assertFileSize({ byteCount }: PickedFile, maxBytes: number): void {
  if (byteCount !== null && byteCount > maxBytes) {
    throw new ApiError({
      status: 413,
      code: 'file_too_large',
      detail: `The file has ${byteCount} bytes; the limit is ${maxBytes}`,
      params: { megabytes: toMegabytes(maxBytes) },
    });
  }
}
