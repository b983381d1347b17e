import type { Readable } from 'node:stream';

export type FileContent = { stream: Readable; byteCount: number };

/** The server generates every `key`. It consists of letters, digits and hyphens. */
export interface FileStorage {
  /** Resolves once `content` is durable. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** The caller must consume or destroy the stream. */
  openFile(key: string): Promise<FileContent>;
  /** Does nothing when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
