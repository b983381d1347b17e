import { expect, it, vi } from 'vitest';
import { createBatchLoader } from '../../src/common/batchLoader.js';

it('loads the keys of one event loop iteration in one batch', async () => {
  const loadBatch = vi.fn().mockResolvedValue('result');
  const loadKey = createBatchLoader(loadBatch);

  await Promise.all([loadKey('first'), loadKey('second')]);

  expect(loadBatch).toHaveBeenCalledExactlyOnceWith(['first', 'second']);
});

it('does not answer a call from a batch that has already started', async () => {
  const loadBatch = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue('new');
  const loadKey = createBatchLoader(loadBatch);
  void loadKey('key');
  await vi.waitUntil(() => loadBatch.mock.calls.length > 0);

  expect(await loadKey('key')).toBe('new');
});

it('loads a new batch after a failed one', async () => {
  const loadBatch = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValue('new');
  const loadKey = createBatchLoader(loadBatch);
  await Promise.allSettled([loadKey('key')]);

  expect(await loadKey('key')).toBe('new');
});
