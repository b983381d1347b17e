import { randomUUID } from 'node:crypto';
import type { DownloadRequest, FileStore } from '../../src/platform/types';
import type { LocalFile } from '../../src/types/files';

/** Downloads from the real server into memory. */
export class FakeFileStore implements FileStore {
  downloads = new Map<string, Buffer>();
  localFiles = new Map<string, Buffer>();
  persistedFiles = new Map<string, Buffer>();
  sharedFiles: LocalFile[] = [];

  async downloadFile(request: DownloadRequest) {
    const { url, headers, signal, name, mimeType, isPersisted, onProgress } = request;
    const response = await fetch(url, { headers, signal });
    const { status } = response;
    const etag = response.headers.get('etag');
    if (status !== 200) {
      return { status, etag, file: null };
    }

    const totalBytes = Number(response.headers.get('content-length')) || null;
    let content = Buffer.alloc(0);
    for await (const chunk of response.body) {
      content = Buffer.concat([content, chunk]);
      onProgress({ receivedBytes: content.length, totalBytes });
    }
    const uri = isPersisted ? `persisted:${randomUUID()}` : `memory://${name}`;
    this.downloads.set(uri, content);
    return { status, etag, file: { uri, name, mimeType } };
  }

  async writeFile(file: Omit<LocalFile, 'uri'>, base64Content: string) {
    const uri = `memory://${file.name}`;
    this.downloads.set(uri, Buffer.from(base64Content, 'base64'));
    return { ...file, uri };
  }

  async shareFile(file: LocalFile) {
    this.sharedFiles.push(file);
  }

  async deleteDownloads() {
    this.downloads.clear();
  }

  /** Puts a file on the phone, for a picker to return. */
  createFile(name: string, mimeType: string, content: string | Buffer) {
    const uri = `memory://${name}`;
    this.localFiles.set(uri, Buffer.from(content));
    return { uri, name, mimeType, byteCount: Buffer.byteLength(content) };
  }

  async persistFile(file: LocalFile) {
    const uri = `persisted:${randomUUID()}`;
    this.persistedFiles.set(uri, this.readContent(file.uri));
    return { ...file, uri };
  }

  async deletePersistedFile({ uri }: LocalFile) {
    this.persistedFiles.delete(uri);
    this.downloads.delete(uri);
  }

  async resolveUri({ uri }: LocalFile) {
    return uri;
  }

  async createFormData({ uri, name, mimeType }: LocalFile) {
    const formData = new FormData();
    formData.append('file', new Blob([this.readContent(uri)], { type: mimeType }), name);
    return formData;
  }

  private readContent(uri: string) {
    const content = this.persistedFiles.get(uri) ?? this.localFiles.get(uri);
    if (!content) {
      throw new Error(`File ${uri} does not exist`);
    }
    return content;
  }
}
