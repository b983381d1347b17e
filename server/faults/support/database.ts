import { randomBytes } from 'node:crypto';
import { createDevConfig } from '../../dev/config.js';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
  runMaintenanceQuery,
} from '../../dev/databases.js';
import { readEnvironment } from '../../src/config.js';
import { trackResource } from './resources.js';

export const BLOCKED_QUERIES = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
export const PUSH_LISTENERS = `pg_stat_activity WHERE datname = current_database() AND application_name = 'quadra_push_listener'`;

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
