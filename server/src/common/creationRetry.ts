import { isDeepStrictEqual } from 'node:util';
import type { Creation } from './creation.js';

/**
 * Applies the `fields` of a repeated create to the locked `record` that the first request created.
 * A record that has changed since is returned as a replay, because `updateRecord` would undo that change.
 */
export async function applyRetry<Item extends { version: number }>(
  record: Item,
  fields: Partial<NoInfer<Item>>,
  updateRecord: () => Promise<Item>,
): Promise<Creation<Item>> {
  if (isDeepStrictEqual({ ...record }, { ...record, ...fields })) {
    return { record, isReplay: false };
  }
  if (record.version > 1) {
    return { record, isReplay: true };
  }
  return { record: await updateRecord(), isReplay: false };
}
