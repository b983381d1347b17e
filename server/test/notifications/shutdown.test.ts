import { expect, it, vi } from 'vitest';
import { PollRegistry } from '../../src/modules/notifications/pollRegistry.js';
import { startServer } from '../../src/server.js';
import { dependencies, factories } from '../support/testServer.js';

async function startServerWithWaitingPoll() {
  const user = await factories.createUser();
  const config = { ...dependencies.config, HOST: '127.0.0.1', PORT: 0 };
  const server = await startServer({ ...dependencies, config });
  const openPollSpy = vi.spyOn(PollRegistry.prototype, 'openPoll');
  const response = fetch(`http://127.0.0.1:${server.port}/push?cursor=1:1:`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  await vi.waitUntil(() => openPollSpy.mock.calls.length > 0, { timeout: 10_000 });
  return { server, response };
}

it('completes a waiting poll and stops well before the 15 s drain timeout', async () => {
  const { server, response } = await startServerWithWaitingPoll();
  const startTime = performance.now();

  await server.stop();

  expect(performance.now() - startTime).toBeLessThan(10_000);
  expect((await response).status).toBe(200);
});

it('rejects a new poll once the shutdown has begun', () => {
  const pollRegistry = new PollRegistry(dependencies.pool);

  pollRegistry.close();

  expect(() => pollRegistry.openPoll({ userId: 'user', audiences: [] }, 0)).toThrow(
    'The server is shutting down',
  );
});
