import { runEntryPoint } from '../common/startup.js';
import { databaseEnvironmentSchema, parseEnvironment, readEnvironment } from '../config.js';
import { assertDatabaseReachable } from '../database/connection.js';
import { migrateDatabase } from '../database/migrations.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, readEnvironment());
  await assertDatabaseReachable(DATABASE_URL);
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
