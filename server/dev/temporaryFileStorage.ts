import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DirectoryFileStorage } from '../src/adapters/directoryFileStorage.js';
import type { FileStorage } from '../src/adapters/fileStorage.js';

type TemporaryFileStorage = {
  fileStorage: FileStorage;
  storageDirectory: string;
  deleteStorageDirectory: () => Promise<void>;
};

export async function createTemporaryFileStorage(): Promise<TemporaryFileStorage> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'quadra-files-'));
  return {
    fileStorage: new DirectoryFileStorage(storageDirectory),
    storageDirectory,
    deleteStorageDirectory: () => rm(storageDirectory, { recursive: true, force: true }),
  };
}
