import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { pino } from 'pino';
import { createWorkerLogger } from '../common/jobs.js';
import { MIGRATIONS_DIRECTORY } from '../paths.js';

// Both libraries also report every failure by throwing.
const silentLogger = pino({ level: 'silent' });

/**
 * Migrates the job queue and the schema, and returns the names of the applied migrations.
 * A migration that dates existing records fails without `timeZone`.
 */
export async function migrateDatabase(
  databaseUrl: string,
  { timeZone = '' }: { timeZone?: string } = {},
): Promise<string[]> {
  await runWorkerMigrations({
    connectionString: databaseUrl,
    logger: createWorkerLogger(silentLogger),
  });
  const dbClient = new pg.Client(databaseUrl);
  await dbClient.connect();
  try {
    await dbClient.query(`select set_config('quadra.time_zone', $1, false)`, [timeZone]);
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger: silentLogger,
    });
    return migrations.map(migration => migration.name);
  } finally {
    await dbClient.end();
  }
}
