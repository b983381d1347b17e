import BlobUtil from 'react-native-blob-util';
import type { DownloadRequest, DownloadResult } from '../types';

type ResponseHeaders = Record<string, string>;

/** The case of a header's name depends on the platform and on the HTTP version. */
function findHeader(headers: ResponseHeaders, lowercaseName: string): string | null {
  return (
    Object.entries(headers).find(([name]) => name.toLowerCase() === lowercaseName)?.[1] ?? null
  );
}

/** On iOS, BlobUtil ignores a failed write, so a full disk yields a truncated file and no error. */
async function assertCompleteFile(path: string, headers: ResponseHeaders): Promise<void> {
  const contentLength = findHeader(headers, 'content-length');
  if (contentLength === null || findHeader(headers, 'content-encoding') !== null) {
    return;
  }
  const { size } = await BlobUtil.fs.stat(path);
  if (Number(size) !== Number(contentLength)) {
    throw new Error(`File ${path} has ${size} bytes; Content-Length is ${contentLength}`);
  }
}

/**
 * Writes the response body to `path`, whatever its status is. BlobUtil's `timeout` option does not
 * cover reads on Android, so the caller ends a stalled download through `signal`.
 */
export async function downloadToPath(
  path: string,
  { url, headers, signal, onProgress }: DownloadRequest,
): Promise<Omit<DownloadResult, 'file'>> {
  if (signal.aborted) {
    throw new Error(`Download of ${url} was aborted`);
  }
  const task = BlobUtil.config({ path })
    .fetch('GET', url, headers)
    .progress((received, total) =>
      onProgress({
        receivedBytes: Number(received),
        totalBytes: Number(total) > 0 ? Number(total) : null,
      }),
    );
  signal.addEventListener('abort', () => void task.cancel());

  const response = (await task).info();
  const responseHeaders = response.headers as ResponseHeaders;
  if (response.status === 200) {
    await assertCompleteFile(path, responseHeaders);
  }
  return { status: response.status, etag: findHeader(responseHeaders, 'etag') };
}
