import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../common/startup.js';
import type { FileContent, FileStorage } from './fileStorage.js';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_OPTIONS = { flush: true, mode: 0o600 };
const SHARD_NAME_LENGTH = 2;

export class DirectoryFileStorage implements FileStorage {
  /** Creates `directory` if it is missing. */
  constructor(private readonly directory: string) {
    try {
      mkdirSync(directory, DIRECTORY_OPTIONS);
      accessSync(directory, constants.R_OK | constants.W_OK);
    } catch (error) {
      throw new StartupError(
        `FILE_STORAGE_DIRECTORY "${directory}" is not a writable directory: ${String(error)}`,
      );
    }
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    const path = this.getPath(key);
    await mkdir(dirname(path), DIRECTORY_OPTIONS);
    await writeFile(path, content, FILE_OPTIONS);
  }

  async openFile(key: string): Promise<FileContent> {
    const path = this.getPath(key);
    const { size } = await stat(path);
    const file = await open(path);
    return { stream: file.createReadStream(), byteCount: size };
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  private getPath(key: string): string {
    return join(this.directory, key.slice(0, SHARD_NAME_LENGTH), key);
  }
}
