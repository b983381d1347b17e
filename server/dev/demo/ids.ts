import { createHash } from 'node:crypto';

/** Derives a UUID from `key`, so that demo records can refer to each other before they are stored. */
export function createDemoId(key: string): string {
  return `00000000-0000-4000-8000-${createHash('sha256').update(key).digest('hex').slice(0, 12)}`;
}
