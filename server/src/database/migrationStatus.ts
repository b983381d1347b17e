import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import pg from 'pg';
import { StartupError } from '../common/startup.js';
import { MIGRATIONS_DIRECTORY } from '../paths.js';

// This module does not use node-pg-migrate, which would add 25 MB to every server process.

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const tableLookup = await client.query(`SELECT WHERE to_regclass('migrations') IS NOT NULL`);
    if (tableLookup.rowCount === 0) {
      return [];
    }
    const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
    return rows.map(row => row.name);
  } finally {
    await client.end();
  }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new StartupError(
      `Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate" first.`,
    );
  }
}
