import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { pino } from 'pino';
import { createWorkerLogger } from '../common/jobs.js';
import { MIGRATIONS_DIRECTORY } from '../paths.js';

// Both libraries also report every failure by throwing.
const silentLogger = pino({ level: 'silent' });

/** Migrates the job queue and the schema, and returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runWorkerMigrations({
    connectionString: databaseUrl,
    logger: createWorkerLogger(silentLogger),
  });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    logger: silentLogger,
  });
  return migrations.map(migration => migration.name);
}
