import { pino } from 'pino';
import { PinoPretty } from 'pino-pretty';
import { systemClock } from '../src/adapters/clock.js';
import { DirectoryFileStorage } from '../src/adapters/directoryFileStorage.js';
import { createDocumentSigner } from '../src/adapters/productionAdapters.js';
import { runEntryPoint, stopOnSignal } from '../src/common/startup.js';
import { exitOnUnhandledRejection } from '../src/common/unhandledRejections.js';
import { readEnvironment } from '../src/config.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { startServer } from '../src/server.js';
import { createDemoStatementRouter } from './bankStatements/demoStatement.js';
import { createDevConfig, DEV_SIGNING_DIRECTORY, DEV_STORAGE_DIRECTORY } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { seedDemoData } from './demo/seed.js';
import { startDevTools } from './devTools.js';
import { createSigningFilesIfMissing } from './signingKey.js';

await runEntryPoint(async () => {
  const environment = readEnvironment();
  const config = createDevConfig(environment);
  const logger = pino(
    { level: config.LOG_LEVEL },
    PinoPretty({ singleLine: true, ignore: 'pid,hostname' }),
  );
  const clock = systemClock;
  const fileStorage = new DirectoryFileStorage(
    environment.FILE_STORAGE_DIRECTORY ?? DEV_STORAGE_DIRECTORY,
  );
  const documentSigner = createDocumentSigner(
    await createSigningFilesIfMissing(DEV_SIGNING_DIRECTORY),
  );

  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, { timeZone: config.TIME_ZONE });
  const { pool, db } = connectDatabase(config.DATABASE_URL, logger);

  const devTools = await startDevTools(Number(environment.DEV_TOOLS_PORT ?? 3001), clock, logger);
  const dependencies = {
    config,
    pool,
    db,
    logger,
    clock,
    fileStorage,
    documentSigner,
    ...devTools.adapters,
  };
  await seedDemoData(dependencies);
  devTools.app.use(createDemoStatementRouter(dependencies));

  exitOnUnhandledRejection(logger);
  // The demo data is paid through the simulator in either case.
  const paymentProvider =
    environment.PAYMENT_PROVIDER === 'none' ? null : dependencies.paymentProvider;
  const server = await startServer({ ...dependencies, paymentProvider });
  devTools.simulator.registerWebhook(`http://127.0.0.1:${server.port}/webhooks/payments`);
  console.log(`API:       http://localhost:${server.port}`);
  console.log(`Dev tools: ${devTools.url} (demo users and their one-time codes)`);

  stopOnSignal(async () => {
    await Promise.all([server.stop(), devTools.stop()]);
    await pool.end();
  });
});
