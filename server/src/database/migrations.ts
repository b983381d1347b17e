import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { pino } from 'pino';
import { createWorkerLogger } from '../common/jobs.js';
import { StartupError } from '../common/startup.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

// Both libraries also report every failure by throwing.
const silentLogger = pino({ level: 'silent' });

async function runSchemaMigrations(
  databaseUrl: string,
  options: { dryRun: boolean },
): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    logger: silentLogger,
    ...options,
  });
  return migrations.map(migration => migration.name);
}

/** Migrates the job queue and the schema, and returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runWorkerMigrations({
    connectionString: databaseUrl,
    logger: createWorkerLogger(silentLogger),
  });
  return runSchemaMigrations(databaseUrl, { dryRun: false });
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const pendingNames = await runSchemaMigrations(databaseUrl, { dryRun: true });
  if (pendingNames.length > 0) {
    throw new StartupError(
      `Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate" first.`,
    );
  }
}
