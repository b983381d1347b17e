import type { DownloadRequest, FileStore, LocalFile } from '../../src/platform/types';

/** Downloads from the real server into memory. */
export class FakeFileStore implements FileStore {
  downloads = new Map<string, Buffer>();
  sharedFiles: LocalFile[] = [];

  async downloadFile({ url, headers, name, mimeType }: DownloadRequest) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      return { status: response.status, file: null };
    }
    const uri = `memory://${name}`;
    this.downloads.set(uri, Buffer.from(await response.arrayBuffer()));
    return { status: response.status, file: { uri, name, mimeType } };
  }

  async shareFile(file: LocalFile) {
    this.sharedFiles.push(file);
  }

  async deleteDownloads() {
    this.downloads.clear();
  }
}
