import { expect, it, onTestFinished } from 'vitest';
import { AdvisoryLocks } from '../../src/database/advisoryLocks.js';
import { dependencies, pool } from '../support/testServer.js';

/** Each call uses a new session, as another server process would. */
async function tryAcquireLock(name) {
  const locks = new AdvisoryLocks(dependencies.config.DATABASE_URL, dependencies.logger);
  const lock = await locks.tryAcquireLock(name);
  onTestFinished(async () => {
    await lock?.release();
    await locks.close();
  });
  return lock;
}

it('returns null for a lock that another process holds', async () => {
  await tryAcquireLock('job');

  expect(await tryAcquireLock('job')).toBeNull();
});

it('returns a lock that another process has released', async () => {
  const lock = await tryAcquireLock('job');

  await lock.release();

  expect(await tryAcquireLock('job')).not.toBeNull();
});

it('returns a lock whose holder has disconnected without releasing it', async () => {
  await tryAcquireLock('job');

  await pool.query(`
    select pg_terminate_backend(pid, 5000) from pg_locks join pg_stat_activity using (pid)
    where locktype = 'advisory' and datname = current_database()
  `);

  expect(await tryAcquireLock('job')).not.toBeNull();
});
