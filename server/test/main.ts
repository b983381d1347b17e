// The server for the browser tests: the demo data on a temporary database.
import { createTemporaryDatabase } from '../dev/databases.js';
import { seedDemoData } from '../dev/demo/seed.js';
import { runEntryPoint, stopOnSignal } from '../src/common/startup.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { startAppServer } from './support/appServer.js';

await runEntryPoint(async () => {
  const { PORT, DEV_TOOLS_PORT, PREVIEW_PORT } = process.env;
  const DATABASE_URL = await createTemporaryDatabase();
  await migrateDatabase(DATABASE_URL);

  const environment = { DATABASE_URL, PORT, DEV_TOOLS_PORT, PREVIEW_PORT };
  const server = await startAppServer(environment, seedDemoData);
  stopOnSignal(server.stop);
});
