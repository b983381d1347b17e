import { pino } from 'pino';
import { systemClock } from '../src/adapters/clock.js';
import type { FileStorage } from '../src/adapters/fileStorage.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { DEV_ENVIRONMENT } from './config.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevTools } from './devTools.js';
import { startServerProcess, type ServerProcess } from './serverProcess.js';
import { createSigningFilesIfMissing } from './signingKey.js';
import { SIMULATOR_CREDENTIALS, type CheckoutSimulator } from './simulator/checkoutSimulator.js';
import { createTemporaryFileStorage } from './temporaryFileStorage.js';

export type LocalDeployment = {
  databaseUrl: string;
  fileStorage: FileStorage;
  server: ServerProcess;
  simulator: CheckoutSimulator;
  stop: () => Promise<void>;
};

type LocalResources = {
  databaseUrl: string;
  storageDirectory: string;
  smtpUrl: string;
  devToolsUrl: string;
};

/** Returns every production setting. The signing key is created in `resources.storageDirectory`. */
export async function createProductionEnvironment(
  resources: LocalResources,
): Promise<NodeJS.ProcessEnv> {
  return {
    ...DEV_ENVIRONMENT,
    ...(await createSigningFilesIfMissing(resources.storageDirectory)),
    DATABASE_URL: resources.databaseUrl,
    FILE_STORAGE_DIRECTORY: resources.storageDirectory,
    SMTP_URL: resources.smtpUrl,
    MAIL_FROM: 'quadra@example.org',
    PAYMENT_PROVIDER_URL: `http://127.0.0.1:${new URL(resources.devToolsUrl).port}/provider`,
    PAYMENT_PROVIDER_API_KEY: SIMULATOR_CREDENTIALS.apiKey,
    PAYMENT_WEBHOOK_SECRET: SIMULATOR_CREDENTIALS.webhookSecret,
  };
}

/**
 * Runs the production entry point that `nodeArguments` name, on an empty temporary database and
 * with the checkout simulator as its payment provider.
 */
export async function startLocalDeployment(
  nodeArguments: string[],
  smtpUrl: string,
): Promise<LocalDeployment> {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const { fileStorage, storageDirectory, deleteStorageDirectory } =
    await createTemporaryFileStorage();
  const devTools = await startDevTools(0, systemClock, pino({ level: 'silent' }));

  const server = await startServerProcess(
    nodeArguments,
    await createProductionEnvironment({
      databaseUrl,
      storageDirectory,
      smtpUrl,
      devToolsUrl: devTools.url,
    }),
  );
  devTools.simulator.registerWebhook(`${server.url}/webhooks/payments`);

  return {
    databaseUrl,
    fileStorage,
    server,
    simulator: devTools.simulator,
    async stop() {
      await server.stop();
      await devTools.stop();
      await dropDatabase(databaseUrl);
      await deleteStorageDirectory();
    },
  };
}
