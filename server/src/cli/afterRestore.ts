import { pino } from 'pino';
import * as z from 'zod';
import { getLocalDate } from '../common/dates.js';
import { runEntryPoint, StartupError } from '../common/startup.js';
import { parseEnvironment, readEnvironment, restoreEnvironmentSchema } from '../config.js';
import { assertDatabaseReachable, connectDatabase } from '../database/connection.js';
import { assertDatabaseMigrated } from '../database/migrationStatus.js';
import { finishRestore } from '../database/restore.js';

// Five imports of the maximum size.
const DEFAULT_SKIPPED_NUMBER_COUNT = 100_000;
const MAX_SKIPPED_NUMBER_COUNT = 10_000_000;

const skippedNumberCountSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_SKIPPED_NUMBER_COUNT)
  .default(DEFAULT_SKIPPED_NUMBER_COUNT);

await runEntryPoint(async () => {
  const commandArguments = process.argv.slice(2);
  const { data: skippedNumberCount } = skippedNumberCountSchema.safeParse(commandArguments[0]);
  if (!skippedNumberCount || commandArguments.length > 1) {
    throw new StartupError(
      `Expected a count from 1 to ${MAX_SKIPPED_NUMBER_COUNT}. Usage: npm run after-restore -- [COUNT]`,
    );
  }

  const { DATABASE_URL, TIME_ZONE } = parseEnvironment(restoreEnvironmentSchema, readEnvironment());
  await assertDatabaseReachable(DATABASE_URL);
  await assertDatabaseMigrated(DATABASE_URL);
  const { pool, db } = connectDatabase(DATABASE_URL, pino());
  const year = Number(getLocalDate(new Date(), TIME_ZONE).slice(0, 4));
  await finishRestore(db, { year, skippedNumberCount }).finally(() => pool.end());
  console.log(
    `Every session has ended, and ${skippedNumberCount} invoice and request numbers were skipped. ` +
      'Repeat the changes that "After a restore" in docs/operations.md lists.',
  );
});
