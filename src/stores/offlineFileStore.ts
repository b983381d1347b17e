import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalFile } from '../types/files';
import { storage } from './storage';

/** A complete download in persistent storage. */
export type OfflineCopy = {
  /** The file's API path, which identifies the copy. */
  path: string;
  file: LocalFile;
  etag: string | null;
  /** When the server last sent or confirmed this content. */
  updatedAtMs: number;
  /** When the server last granted access, and the result of `getAccessKey` at that time. */
  accessCheck: { timeMs: number; accessKey: string };
};

/** A photo never changes, so its copy needs no check. */
export type OfflinePhoto = Pick<OfflineCopy, 'path' | 'file'> & { accessKey: string };

/** The most recently downloaded or confirmed copy is first. */
type OfflineFileState = { copies: OfflineCopy[]; photos: OfflinePhoto[] };

export const useOfflineFileStore = create<OfflineFileState>()(
  persist((): OfflineFileState => ({ copies: [], photos: [] }), {
    name: 'offlineFiles',
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

export function listOfflineCopies(): OfflineCopy[] {
  return useOfflineFileStore.getState().copies;
}

export function findOfflineCopy(path: string): OfflineCopy | undefined {
  return listOfflineCopies().find(copy => copy.path === path);
}
