import { setImmediate } from 'node:timers/promises';

/**
 * Combines the calls of one event loop iteration into one call of `loadBatch`, whose result each
 * of them receives. Nothing is cached: a batch is loaded only after its last key was added.
 */
export function createBatchLoader<Key, Result>(
  loadBatch: (keys: Key[]) => Promise<Result>,
): (key: Key) => Promise<Result> {
  const pendingKeys: Key[] = [];
  let pendingResult: Promise<Result> | undefined;

  return key => {
    pendingKeys.push(key);
    pendingResult ??= setImmediate().then(() => {
      pendingResult = undefined;
      return loadBatch(pendingKeys.splice(0));
    });
    return pendingResult;
  };
}
