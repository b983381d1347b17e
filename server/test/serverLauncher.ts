// Gives each Jest test file a server of its own, on a copy of one migrated database.
import express from 'express';
import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { startHttpServer } from '../src/common/httpServer.js';
import { runEntryPoint, stopOnSignal } from '../src/common/startup.js';
import { migrateDatabase } from '../src/database/migrations.js';

/** Returns a zone whose date does not change in the next four hours, so "today" is constant in a test. */
function selectTimeZone() {
  return new Date().getUTCHours() < 18 ? 'Europe/Berlin' : 'America/New_York';
}

// graphile-worker does not await a job's last query, which rejects if its server has just stopped.
process.on('unhandledRejection', error => console.error(error));

await runEntryPoint(async () => {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  const servers = new Map();
  // Loading the server takes seconds, during which Jest can already compile and run tests.
  const appServerModule = import('./support/appServer.js');

  const app = express();
  app.post('/servers', async (_req, res) => {
    const { startAppServer } = await appServerModule;
    const id = randomUUID();
    const server = await startAppServer({
      DATABASE_URL: await createTemporaryDatabase(templateUrl),
      PORT: '0',
      TIME_ZONE: selectTimeZone(),
    });
    servers.set(id, server);
    res.json({ id, apiUrl: server.apiUrl, devToolsUrl: server.devToolsUrl });
  });
  app.delete('/servers/:id', async (req, res) => {
    const server = servers.get(req.params.id);
    servers.delete(req.params.id);
    await server.stop();
    res.sendStatus(204);
  });

  const launcher = await startHttpServer(app, '127.0.0.1', 0);
  process.send?.(`http://127.0.0.1:${launcher.port}`);

  stopOnSignal(async () => {
    await launcher.stop();
    await Promise.all([...servers.values()].map(server => server.stop()));
    await dropDatabase(templateUrl);
  });
});
