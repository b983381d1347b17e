import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readEnvironment } from '../src/config.js';
import { assertDatabaseReachable } from '../src/database/connection.js';
import { createDevConfig } from './config.js';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `sql` in the "postgres" database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
  }
}

/** Creates an empty database, or a copy of `templateUrl`, on the server at DATABASE_URL. Returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const { DATABASE_URL } = createDevConfig(readEnvironment());
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `quadra_temporary_${randomBytes(6).toString('hex')}`,
  );
  const templateName = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${templateName}`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/** `source` is the SQL text after FROM. */
export async function countRows(pool: pg.Pool, source: string): Promise<number> {
  const { rows } = await pool.query<{ count: string }>(`SELECT count(*) FROM ${source}`);
  return Number(rows[0]?.count);
}
