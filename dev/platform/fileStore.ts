import type { DownloadRequest, FileStore } from '../../src/platform/types';

const DOWNLOAD_CACHE_NAME = 'persisted-downloads';
const PERSISTED_CACHE_NAME = 'persisted-files';
const PERSISTED_URI_PREFIX = '/persisted/';

const objectUrls: string[] = [];

function createObjectUrl(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  objectUrls.push(uri);
  return uri;
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await (uri.startsWith(PERSISTED_URI_PREFIX) ? caches.match(uri) : fetch(uri));
  if (!response) {
    throw new Error(`Persisted file ${uri} does not exist`);
  }
  return response.blob();
}

async function readBody(
  response: Response,
  { mimeType, onProgress }: DownloadRequest,
): Promise<Blob> {
  const totalBytes = Number(response.headers.get('content-length')) || null;
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let receivedBytes = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        chunks.push(chunk);
        receivedBytes += chunk.length;
        onProgress({ receivedBytes, totalBytes });
      },
    }),
  );
  return new Blob(chunks, { type: mimeType });
}

async function persistBlob(cacheName: string, blob: Blob): Promise<string> {
  const uri = `${PERSISTED_URI_PREFIX}${crypto.randomUUID()}`;
  const cache = await caches.open(cacheName);
  await cache.put(uri, new Response(blob));
  return uri;
}

export const fileStore: FileStore = {
  async downloadFile(request) {
    const { url, headers, signal, name, mimeType, isPersisted } = request;
    const response = await fetch(url, { headers, signal });
    const { status } = response;
    const etag = response.headers.get('etag');
    if (status !== 200) {
      return { status, etag, file: null };
    }
    const blob = await readBody(response, request);
    const uri = isPersisted ? await persistBlob(DOWNLOAD_CACHE_NAME, blob) : createObjectUrl(blob);
    return { status, etag, file: { uri, name, mimeType } };
  },

  async writeFile(file, base64Content) {
    return { ...file, uri: `data:${file.mimeType};base64,${base64Content}` };
  },

  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = createObjectUrl(await readBlob(uri));
    link.download = name;
    link.click();
  },

  async deleteDownloads() {
    objectUrls.splice(0).forEach(uri => URL.revokeObjectURL(uri));
    await caches.delete(DOWNLOAD_CACHE_NAME);
  },

  async persistFile(file) {
    return { ...file, uri: await persistBlob(PERSISTED_CACHE_NAME, await readBlob(file.uri)) };
  },

  async deletePersistedFile({ uri }) {
    for (const cacheName of [PERSISTED_CACHE_NAME, DOWNLOAD_CACHE_NAME]) {
      const cache = await caches.open(cacheName);
      await cache.delete(uri);
    }
  },

  async resolveUri({ uri }) {
    return createObjectUrl(await readBlob(uri));
  },

  async createFormData({ uri, name }) {
    const formData = new FormData();
    formData.append('file', await readBlob(uri), name);
    return formData;
  },
};
