import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../common/startup.js';
import {
  createClientConfig,
  createPool,
  type DatabasePool,
  type DatabaseTimeouts,
} from './pool.js';
import { enablePreparedStatements } from './preparedStatements.js';
import type { DB } from './schema.generated.js';

const POOL_SIZE = 10;

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

// A DATE is a calendar date. The default parser would convert it to midnight in the process's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, date => date);

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  timeouts?: DatabaseTimeouts,
): { pool: DatabasePool; db: Database } {
  const pool = createPool(databaseUrl, logger, { size: POOL_SIZE, timeouts });
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, db };
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  try {
    await client.connect();
  } catch (error) {
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${String(cause)}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
  await client.end();
}
