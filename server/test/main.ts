// The server for the app's acceptance and browser tests: the real API and job worker on a
// temporary database, with the factories at POST {devToolsUrl}/factories/:name.
import { pino } from 'pino';
import { createDevConfig } from '../dev/config.js';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { seedDemoData } from '../dev/demo/seed.js';
import { startDevTools } from '../dev/devTools.js';
import { createTemporarySigner } from '../dev/signingKey.js';
import { createTemporaryFileStorage } from '../dev/temporaryFileStorage.js';
import { systemClock } from '../src/adapters/clock.js';
import { runEntryPoint, stopOnSignal } from '../src/common/startup.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { startServer } from '../src/server.js';
import { createFactories } from './factories/index.js';

await runEntryPoint(async () => {
  const { PORT = '0', DEV_TOOLS_PORT = '0', PREVIEW_PORT } = process.env;
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);

  const config = createDevConfig({ DATABASE_URL: databaseUrl, PORT, PREVIEW_PORT });
  const logger = pino({ level: 'error' });
  const { pool, db } = connectDatabase(databaseUrl, logger);
  const devTools = await startDevTools(Number(DEV_TOOLS_PORT), systemClock, logger);
  const { fileStorage, deleteStorageDirectory } = await createTemporaryFileStorage();
  const dependencies = {
    config,
    pool,
    db,
    logger,
    clock: systemClock,
    fileStorage,
    documentSigner: await createTemporarySigner(),
    ...devTools.adapters,
  };
  if (process.argv.includes('--demo-data')) {
    await seedDemoData(dependencies);
  }

  const factories = createFactories(dependencies);
  devTools.app.post('/factories/:name', async (req, res) => {
    res.json((await factories[req.params.name](req.body)) ?? null);
  });

  const server = await startServer(dependencies);
  const apiUrl = `http://127.0.0.1:${server.port}`;
  devTools.simulator.registerWebhook(`${apiUrl}/webhooks/payments`);
  process.send?.({ apiUrl, devToolsUrl: devTools.url });

  stopOnSignal(async () => {
    await Promise.all([server.stop(), devTools.stop()]);
    await pool.end();
    await dropDatabase(databaseUrl);
    await deleteStorageDirectory();
  });
});
