import type pg from 'pg';
import { pino } from 'pino';
import { startDevTools, type DevTools } from '../../dev/devTools.js';
import { createProductionEnvironment } from '../../dev/localDeployment.js';
import { startServerProcess, type ServerProcess } from '../../dev/serverProcess.js';
import { startSmtpSink, type SmtpSink } from '../../dev/smtpSink.js';
import { createTemporaryFileStorage } from '../../dev/temporaryFileStorage.js';
import { systemClock } from '../../src/adapters/clock.js';
import { connectDatabase, type Database } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createOwnedDatabase, type OwnedDatabase } from './database.js';
import { trackResource } from './resources.js';

/** What server processes share. */
export type Deployment = {
  environment: NodeJS.ProcessEnv;
  database: OwnedDatabase;
  pool: pg.Pool;
  db: Database;
  devTools: DevTools;
  smtpSink: SmtpSink;
  /** The MIME source of each email that the SMTP sink has accepted. */
  emails: string[];
};

export const silentLogger = pino({ level: 'silent' });

export async function createTemporaryDirectory(): Promise<string> {
  const { storageDirectory } = await trackResource(createTemporaryFileStorage(), storage =>
    storage.deleteStorageDirectory(),
  );
  return storageDirectory;
}

export function startEmailCollector(emails: string[], port?: number): Promise<SmtpSink> {
  return trackResource(
    startSmtpSink(source => emails.push(source), port),
    smtpSink => smtpSink.stop(),
  );
}

export function startCompiledServer(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  return trackResource(startServerProcess(['dist/main.js'], environment), server =>
    server.stop('SIGKILL'),
  );
}

/** Creates a migrated database, a storage directory, the checkout simulator and an SMTP sink. */
export async function createDeployment(): Promise<Deployment> {
  const database = await createOwnedDatabase();
  await migrateDatabase(database.url);
  const { pool, db } = connectDatabase(database.url, silentLogger);
  await trackResource(Promise.resolve(pool), () => pool.end());

  const devTools = await trackResource(startDevTools(0, systemClock, silentLogger), tools =>
    tools.stop(),
  );
  const emails: string[] = [];
  const smtpSink = await startEmailCollector(emails);
  const environment = await createProductionEnvironment({
    databaseUrl: database.url,
    storageDirectory: await createTemporaryDirectory(),
    smtpUrl: smtpSink.url,
    devToolsUrl: devTools.url,
  });
  return { environment, database, pool, db, devTools, smtpSink, emails };
}
