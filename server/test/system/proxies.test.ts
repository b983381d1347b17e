import supertest from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { createAppWith, logEntries, pool } from '../support/testServer.js';

const CLIENT_ADDRESS = '203.0.113.7';
const FORGED_ADDRESS = '192.0.2.1';
const REMOTE_PROXY_ADDRESS = '198.51.100.2';
const TWO_PROXY_HEADERS = { 'x-forwarded-for': `${CLIENT_ADDRESS}, ${REMOTE_PROXY_ADDRESS}` };

beforeEach(() => pool.query('delete from rate_limits'));

function listWarnings() {
  return logEntries.filter(entry => entry.level === 40).map(entry => entry.msg);
}

it.each([
  [undefined, CLIENT_ADDRESS, CLIENT_ADDRESS],
  [undefined, `${FORGED_ADDRESS}, ${CLIENT_ADDRESS}`, CLIENT_ADDRESS],
  [0, CLIENT_ADDRESS, '127.0.0.1'],
  [2, `${CLIENT_ADDRESS}, ${REMOTE_PROXY_ADDRESS}`, CLIENT_ADDRESS],
])(
  'with TRUSTED_PROXY_COUNT=%s and X-Forwarded-For "%s" over loopback, rate-limits %s',
  async (proxyCount, forwardedFor, expectedAddress) => {
    const app = createAppWith({ config: { TRUSTED_PROXY_COUNT: proxyCount } });

    await supertest(app).post('/auth/guest').set('x-forwarded-for', forwardedFor);

    const { rows } = await pool.query('select key from rate_limits');
    expect(rows).toEqual([{ key: expect.stringContaining(expectedAddress) }]);
  },
);

it('logs the address of an untrusted proxy, and the setting that trusts it', async () => {
  await supertest(createAppWith({})).get('/config').set(TWO_PROXY_HEADERS);

  expect(listWarnings()).toEqual([
    expect.stringMatching(/^198\.51\.100\.2 .* set TRUSTED_PROXY_COUNT to 2/),
  ]);
});

it('logs a proxy that sends no X-Forwarded-For', async () => {
  await supertest(createAppWith({})).get('/config').set('x-real-ip', CLIENT_ADDRESS);

  expect(listWarnings()).toEqual([expect.stringContaining('make it send X-Forwarded-For')]);
});

it('logs one warning for repeated requests', async () => {
  const app = createAppWith({});

  await supertest(app).get('/config').set(TWO_PROXY_HEADERS);
  await supertest(app).get('/config').set(TWO_PROXY_HEADERS);

  expect(listWarnings()).toHaveLength(1);
});

it('logs no warning for a loopback proxy', async () => {
  await supertest(createAppWith({})).get('/config').set('x-forwarded-for', CLIENT_ADDRESS);

  expect(listWarnings()).toEqual([]);
});
