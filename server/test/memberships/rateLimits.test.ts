import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { factories, pool, requestAs } from '../support/testServer.js';

it.each([
  ['post', '/invitations', 300, () => ({ section: 'school', role: 'staff' })],
  [
    'post',
    '/billing-accounts',
    600,
    () => ({ section: 'school', name: 'Mia', externalId: randomUUID() }),
  ],
  ['post', '/classes', 600, () => ({ name: randomUUID() })],
  ['patch', '/me', 30, () => ({ displayName: 'Hanna' })],
])('allows %s %s %i times an hour', async (method, path, limit, createBody) => {
  const manager = await factories.createManager();
  const sendRequest = () => requestAs(manager)[method](path).send(createBody());
  await sendRequest();
  await pool.query('UPDATE rate_limits SET points = $1 WHERE key LIKE $2', [
    limit - 1,
    `%${manager.id}`,
  ]);

  const lastAllowedResponse = await sendRequest();
  const nextResponse = await sendRequest();

  expect(lastAllowedResponse.ok).toBe(true);
  expect(nextResponse.status).toBe(429);
});
