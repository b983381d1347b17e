import { rmSync } from 'node:fs';
import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from './dates.js';

const NAME_PREFIX = 'quadra-upload-';
const REMOVAL_OPTIONS = { recursive: true, force: true };
// Node ends a request that takes over five minutes to arrive.
const ABANDONED_AFTER_MS = HOUR_MS;

const activeDirectories = new Set<string>();

function deleteActiveDirectories(): void {
  activeDirectories.forEach(directory => rmSync(directory, REMOVAL_OPTIONS));
}

/** The directory is deleted when `action` settles, or when the process exits before that. */
export async function runWithSpoolDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), NAME_PREFIX));
  if (activeDirectories.size === 0) {
    process.on('exit', deleteActiveDirectories);
  }
  activeDirectories.add(directory);
  try {
    return await action(directory);
  } finally {
    await rm(directory, REMOVAL_OPTIONS);
    activeDirectories.delete(directory);
    if (activeDirectories.size === 0) {
      process.off('exit', deleteActiveDirectories);
    }
  }
}

async function isAbandoned(directory: string): Promise<boolean> {
  const stats = await lstat(directory).catch(() => undefined);
  const isOwn = stats !== undefined && stats.uid === process.getuid?.();
  return isOwn && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS;
}

/** Deletes the directories that a killed process left behind. */
export async function deleteAbandonedSpoolDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter(name => name.startsWith(NAME_PREFIX));
  for (const name of names) {
    const directory = join(tmpdir(), name);
    if (await isAbandoned(directory)) {
      await rm(directory, REMOVAL_OPTIONS);
    }
  }
}
