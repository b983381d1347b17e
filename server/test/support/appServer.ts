import { pino } from 'pino';
import { createDevConfig } from '../../dev/config.js';
import { dropDatabase } from '../../dev/databases.js';
import { startDevTools } from '../../dev/devTools.js';
import { createTemporarySigner } from '../../dev/signingKey.js';
import { createTemporaryFileStorage } from '../../dev/temporaryFileStorage.js';
import { systemClock } from '../../src/adapters/clock.js';
import { connectDatabase } from '../../src/database/connection.js';
import { startServer } from '../../src/server.js';
import { createFactories } from '../factories/index.js';

/**
 * Starts the real API and job worker for the app's tests, with the factories at
 * POST {devToolsUrl}/factories/:name. `stop` drops the database at `environment.DATABASE_URL`.
 */
export async function startAppServer(environment, seedData?) {
  const { DATABASE_URL, DEV_TOOLS_PORT = '0' } = environment;
  const logger = pino({ level: 'error' });
  const { pool, db } = connectDatabase(DATABASE_URL, logger);
  const devTools = await startDevTools(Number(DEV_TOOLS_PORT), systemClock, logger);
  const { fileStorage, deleteStorageDirectory } = await createTemporaryFileStorage();
  const dependencies = {
    config: createDevConfig(environment),
    pool,
    db,
    logger,
    clock: systemClock,
    fileStorage,
    documentSigner: await createTemporarySigner(),
    ...devTools.adapters,
  };
  await seedData?.(dependencies);

  const factories = createFactories(dependencies);
  devTools.app.post('/factories/:name', async (req, res) => {
    res.json((await factories[req.params.name](req.body)) ?? null);
  });

  // A client can leave a connection that never sends a request, which a drain would wait for.
  const drainTimeoutMs = 0;
  const server = await startServer(dependencies, drainTimeoutMs);
  const apiUrl = `http://127.0.0.1:${server.port}`;
  devTools.simulator.registerWebhook(`${apiUrl}/webhooks/payments`);

  return {
    apiUrl,
    devToolsUrl: devTools.url,
    async stop() {
      await Promise.all([server.stop(), devTools.stop()]);
      await pool.end();
      await dropDatabase(DATABASE_URL);
      await deleteStorageDirectory();
    },
  };
}
