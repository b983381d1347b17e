import { expect, it } from 'vitest';
import { ThreadPool } from '../../src/threads/threadPool.js';
import { PDF_CONTENT } from '../support/pdf.js';

const LIMITS = { threadCount: 1, queueLength: 10, heapMegabytes: 128, timeoutMs: 50_000 };

function createRenderer(limits = {}) {
  const threadPool = new ThreadPool({ renderBillingPdf: { ...LIMITS, ...limits } });
  return () => threadPool.runTask('renderBillingPdf', PDF_CONTENT);
}

it('returns the result of a task in the built worker', async () => {
  const content = await createRenderer()();

  expect(Buffer.from(content).toString('latin1')).toMatch(/^%PDF-/);
});

it('rejects a task with 503 when its queue is full', async () => {
  const renderPdf = createRenderer({ queueLength: 1 });

  const results = await Promise.allSettled([renderPdf(), renderPdf(), renderPdf()]);

  expect(results.at(-1).reason).toMatchObject({ status: 503, code: 'server_busy' });
});

it('rejects a task with 503 after its timeout', async () => {
  const renderPdf = createRenderer({ timeoutMs: 1 });

  await expect(renderPdf()).rejects.toMatchObject({ status: 503, code: 'server_busy' });
});
