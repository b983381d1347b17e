import { t } from 'i18next';
import type { PickedFile } from '../../types/files';
import { ApiError } from '../apiError';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function toMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}

/** "48 KB" or "3.2 MB" */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? t('files.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
    : t('files.megabytes', { size: toMegabytes(byteCount).toFixed(1) });
}

/** Throws the error that the server would return, without uploading the file. */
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
