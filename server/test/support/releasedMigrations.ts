import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../../src/paths.js';

const MIGRATION_COUNTS = { '0.1.0': 18, '0.1.1': 19 };

/** Gives the empty database at `databaseUrl` the schema of `release`. */
export async function migrateToRelease(
  databaseUrl: string,
  release: keyof typeof MIGRATION_COUNTS,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    count: MIGRATION_COUNTS[release],
    log: () => undefined,
  });
}
