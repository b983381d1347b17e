import type { FileStore, LocalFile } from '../platform/types';
import { ApiError } from '../utils/apiError';
import { apiClient, getAuthorizationHeaders, REQUEST_TIMEOUT_MS } from './apiClient';

/** `path` is relative to the API's base URL. */
export type RemoteFile = { path: string; name: string; mimeType: string };

export async function downloadFile(
  fileStore: FileStore,
  { path, name, mimeType }: RemoteFile,
): Promise<LocalFile> {
  // The access token must never be sent to another host.
  const url = apiClient.getUri({ url: path, allowAbsoluteUrls: false });
  const { status, file } = await fileStore
    .downloadFile({
      url,
      name,
      mimeType,
      headers: getAuthorizationHeaders(),
      timeoutMs: REQUEST_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      throw new ApiError({
        code: 'unreachable',
        detail: `Download of ${path} failed: ${String(error)}`,
      });
    });

  if (!file) {
    const code = status === 404 ? 'not_found' : 'unexpected';
    throw new ApiError({
      code,
      status,
      detail: `Download of ${path} answered with status ${status}`,
    });
  }
  return file;
}
