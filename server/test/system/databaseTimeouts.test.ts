import { sql } from 'kysely';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startDatabaseProxy } from '../../dev/databaseProxy.js';
import { SilentConnectionError } from '../../src/database/availability.js';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { DATABASE_TIMEOUTS } from '../../src/database/pool.js';
import { createAppWith, dependencies, factories, pool, requestAs } from '../support/testServer.js';

const { DATABASE_URL } = dependencies.config;

function connectWithTimeouts(timeouts, databaseUrl = DATABASE_URL) {
  const connection = connectDatabase(databaseUrl, dependencies.logger, {
    ...DATABASE_TIMEOUTS,
    ...timeouts,
  });
  onTestFinished(() => connection.pool.end());
  return connection;
}

/** Returns a pool whose only connection is silent. */
async function openSilentConnection() {
  const proxy = await startDatabaseProxy(DATABASE_URL);
  onTestFinished(proxy.stop);
  const connection = connectWithTimeouts({ socketMs: 2000 }, proxy.url);
  await connection.pool.query('select 1');
  proxy.silenceConnections();
  return connection;
}

async function lockTable(tableName) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName}`);
  return { release: () => client.query('rollback') };
}

it('cancels a statement that exceeds the statement timeout', async () => {
  const { db } = connectWithTimeouts({ statementMs: 500 });

  await expect(sql`select pg_sleep(30)`.execute(db)).rejects.toThrow('statement timeout');
});

it('returns 503 with Retry-After when a frozen session holds a lock', async () => {
  const user = await factories.createUser();
  const app = createAppWith(connectWithTimeouts({ lockMs: 100 }));
  await lockTable('users');

  const response = await requestAs(user, app).get('/me');

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  expect(response.headers['retry-after']).toBe('5');
});

it('releases the locks of a transaction that stays idle', async () => {
  const client = await connectWithTimeouts({ idleTransactionMs: 100 }).pool.connect();
  onTestFinished(() => client.release());

  await client.query('begin; lock table users');

  await expect(pool.query('select from users limit 0')).resolves.toMatchObject({ rowCount: 0 });
});

it('rejects a query on a silent connection', async () => {
  const { db } = await openSilentConnection();

  await expect(sql`select 1`.execute(db)).rejects.toThrow(SilentConnectionError);
});

it('returns 503 on a silent connection, and replaces it for the next request', async () => {
  const user = await factories.createUser();
  const app = createAppWith(await openSilentConnection());

  const firstResponse = await requestAs(user, app).get('/me');
  const secondResponse = await requestAs(user, app).get('/me');

  expect([firstResponse.status, secondResponse.status]).toEqual([503, 200]);
});

it('lets a migration wait longer than the lock timeout', async () => {
  const lock = await lockTable('migrations');
  const migration = migrateDatabase(DATABASE_URL);
  const longWaitsSql = `
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
      and query_start < now() - interval '${DATABASE_TIMEOUTS.lockMs + 500} ms'`;
  await vi.waitUntil(async () => (await pool.query(longWaitsSql)).rowCount, { timeout: 30_000 });

  await lock.release();

  expect(await migration).toEqual([]);
});
