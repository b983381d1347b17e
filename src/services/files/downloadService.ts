import { StorageFullError } from '../../platform/StorageFullError';
import type { DownloadProgress, DownloadResult, FileStore } from '../../platform/types';
import type { LocalFile, RemoteFile } from '../../types/files';
import { ApiError } from '../../utils/apiError';
import { apiClient, getAuthorizationHeaders, REQUEST_TIMEOUT_MS } from '../apiClient';

export type DownloadOptions = {
  /** The server returns 304 when the file still has this ETag. */
  etag?: string | null;
  isPersisted?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
};

// The access token must never be sent to another host.
const RELATIVE_URL_ONLY = { allowAbsoluteUrls: false };

const INSUFFICIENT_STORAGE_STATUS = 507;
const ERROR_CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'workbook_too_large',
  503: 'server_busy',
};

export function createStatusError(path: string, status: number): ApiError {
  return new ApiError({
    code: ERROR_CODES_BY_STATUS[status] ?? 'unexpected',
    status,
    detail: `Download of ${path} returned status ${status}`,
  });
}

/** The timeout restarts whenever data arrives, so it ends a stalled download and never a slow one. */
export async function requestFile(
  fileStore: FileStore,
  { path, name, mimeType }: RemoteFile,
  { etag, isPersisted = false, signal, onProgress }: DownloadOptions = {},
): Promise<DownloadResult> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let idleTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortDownload);

  try {
    return await fileStore.downloadFile({
      url: apiClient.getUri({ url: path, ...RELATIVE_URL_ONLY }),
      headers: { ...getAuthorizationHeaders(), ...(etag ? { 'If-None-Match': etag } : {}) },
      name,
      mimeType,
      isPersisted,
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    const detail = `Download of ${path} failed: ${String(error)}`;
    if (error instanceof StorageFullError) {
      // An ApiError without a status would be shown as a lost connection.
      throw new ApiError({ code: 'storage_full', status: INSUFFICIENT_STORAGE_STATUS, detail });
    }
    throw new ApiError({ code: controller.signal.aborted ? 'timeout' : 'unreachable', detail });
  } finally {
    clearTimeout(idleTimer);
  }
}

export async function downloadFile(
  fileStore: FileStore,
  remoteFile: RemoteFile,
): Promise<LocalFile> {
  const { status, file } = await requestFile(fileStore, remoteFile);
  if (!file) {
    throw createStatusError(remoteFile.path, status);
  }
  return file;
}

/** Rejects as a download of `path` would, without transferring the file. */
export async function checkFileAccess(path: string): Promise<void> {
  await apiClient.head(path, RELATIVE_URL_ONLY);
}
