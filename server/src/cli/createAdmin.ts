import { pino } from 'pino';
import { emailSchema } from '../common/schemas.js';
import { runEntryPoint, StartupError } from '../common/startup.js';
import { databaseEnvironmentSchema, parseEnvironment, readEnvironment } from '../config.js';
import { assertDatabaseReachable, connectDatabase } from '../database/connection.js';
import { assertDatabaseMigrated } from '../database/migrationStatus.js';
import { upsertAdmin } from '../modules/users/users.repository.js';

await runEntryPoint(async () => {
  const commandArguments = process.argv.slice(2);
  const { data: email } = emailSchema.safeParse(commandArguments[0]);
  if (!email || commandArguments.length > 1) {
    throw new StartupError('Expected one email address. Usage: npm run create-admin -- EMAIL');
  }

  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, readEnvironment());
  await assertDatabaseReachable(DATABASE_URL);
  await assertDatabaseMigrated(DATABASE_URL);
  const { pool, db } = connectDatabase(DATABASE_URL, pino());
  await upsertAdmin(db, email).finally(() => pool.end());
  console.log(`${email} is an admin. Sign in to the app with this address.`);
});
