import { runEntryPoint } from '../common/startup.js';
import { migrationEnvironmentSchema, parseEnvironment, readEnvironment } from '../config.js';
import { assertDatabaseReachable } from '../database/connection.js';
import { migrateDatabase } from '../database/migrations.js';

await runEntryPoint(async () => {
  const { DATABASE_URL, TIME_ZONE } = parseEnvironment(
    migrationEnvironmentSchema,
    readEnvironment(),
  );
  await assertDatabaseReachable(DATABASE_URL);
  const migrationNames = await migrateDatabase(DATABASE_URL, { timeZone: TIME_ZONE });
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
