import { pino } from 'pino';
import { startDevTools, type DevTools } from '../../dev/devTools.js';
import { createProductionEnvironment } from '../../dev/localDeployment.js';
import { startServerProcess, type ServerProcess } from '../../dev/serverProcess.js';
import { startSmtpSink, type SmtpSink } from '../../dev/smtpSink.js';
import { createTemporaryFileStorage } from '../../dev/temporaryFileStorage.js';
import { systemClock } from '../../src/adapters/clock.js';
import { createProductionAdapters } from '../../src/adapters/productionAdapters.js';
import { parseConfig } from '../../src/config.js';
import { connectDatabase, type Database } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import type { DatabasePool } from '../../src/database/pool.js';
import type { Dependencies } from '../../src/dependencies.js';
import { trackResource } from './resources.js';

/** What server processes share. */
export type Deployment = {
  environment: NodeJS.ProcessEnv;
  pool: DatabasePool;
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

export function connectTrackedDatabase(
  databaseUrl: string,
): Promise<Pick<Deployment, 'pool' | 'db'>> {
  const connection = connectDatabase(databaseUrl, silentLogger);
  return trackResource(Promise.resolve(connection), ({ pool }) => pool.end());
}

/** Migrates the database, and creates a storage directory, the checkout simulator and an SMTP sink. */
export async function createDeployment(databaseUrl: string): Promise<Deployment> {
  await migrateDatabase(databaseUrl);
  const { pool, db } = await connectTrackedDatabase(databaseUrl);

  const devTools = await trackResource(startDevTools(0, systemClock, silentLogger), tools =>
    tools.stop(),
  );
  const emails: string[] = [];
  const smtpSink = await startEmailCollector(emails);
  const environment = await createProductionEnvironment({
    databaseUrl,
    storageDirectory: await createTemporaryDirectory(),
    smtpUrl: smtpSink.url,
    devToolsUrl: devTools.url,
  });
  return { environment, pool, db, devTools, smtpSink, emails };
}

/** For calling the server's services from this process. */
export function createDependencies({ environment, pool, db, devTools }: Deployment): Dependencies {
  return {
    ...createProductionAdapters(environment),
    ...devTools.adapters,
    config: parseConfig(environment),
    pool,
    db,
    logger: silentLogger,
    clock: systemClock,
  };
}
