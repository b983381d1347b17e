import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { createDevConfig } from '../../dev/config.js';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
  runMaintenanceQuery,
} from '../../dev/databases.js';
import { readEnvironment } from '../../src/config.js';
import { trackResource } from './resources.js';

export type OwnedDatabase = {
  /** Connects as the database's owner, a role that is not a superuser. */
  url: string;
  dropConnections: () => Promise<unknown>;
  setConnectionsAllowed: (isAllowed: boolean) => Promise<unknown>;
};

async function createRole(): Promise<{ username: string; password: string }> {
  const { DATABASE_URL } = createDevConfig(readEnvironment());
  const username = `quadra_temporary_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  await trackResource(
    runMaintenanceQuery(DATABASE_URL, `CREATE ROLE ${username} LOGIN PASSWORD '${password}'`),
    () => runMaintenanceQuery(DATABASE_URL, `DROP ROLE ${username}`),
  );
  return { username, password };
}

/** Creates an empty database. Its faults affect no other database on the PostgreSQL server. */
export async function createOwnedDatabase(): Promise<OwnedDatabase> {
  const owner = await createRole();
  const superuserUrl = await trackResource(createTemporaryDatabase(), dropDatabase);
  const name = getDatabaseName(superuserUrl);
  await runMaintenanceQuery(superuserUrl, `ALTER DATABASE ${name} OWNER TO ${owner.username}`);

  return {
    url: Object.assign(new URL(superuserUrl), owner).href,
    dropConnections: () =>
      runMaintenanceQuery(
        superuserUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [name],
      ),
    setConnectionsAllowed: isAllowed =>
      runMaintenanceQuery(superuserUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
  };
}

/** `source` is the SQL text after FROM. */
export async function countRows(pool: pg.Pool, source: string): Promise<number> {
  const { rows } = await pool.query<{ count: string }>(`SELECT count(*) FROM ${source}`);
  return Number(rows[0]?.count);
}
