import { pino } from 'pino';
import { systemClock } from './adapters/clock.js';
import { createProductionAdapters } from './adapters/productionAdapters.js';
import { runEntryPoint, stopOnSignal } from './common/startup.js';
import { exitOnUnhandledRejection } from './common/unhandledRejections.js';
import { parseConfig, readEnvironment } from './config.js';
import { assertDatabaseReachable, connectDatabase } from './database/connection.js';
import { assertDatabaseMigrated } from './database/migrationStatus.js';
import { startServer } from './server.js';

await runEntryPoint(async () => {
  const environment = readEnvironment();
  const config = parseConfig(environment);
  const adapters = createProductionAdapters(environment);
  // A PostgreSQL error quotes the failing row in these fields, and a row can hold an invitation code.
  const logger = pino({ level: config.LOG_LEVEL, redact: ['err.detail', 'err.where'] });
  if (!adapters.documentSigner) {
    logger.warn('Document signing is disabled: SIGNING_KEY_FILE is not set');
  } else if (!adapters.documentSigner.canSignAt(systemClock.now())) {
    logger.warn(
      'Document signing is disabled: SIGNING_CERTIFICATE_FILE has expired or is not valid yet',
    );
  }
  if (!config.PRIVACY_POLICY_URL || !config.TERMS_URL) {
    logger.warn('PRIVACY_POLICY_URL or TERMS_URL is not set: the app stores require both links');
  }

  await assertDatabaseReachable(config.DATABASE_URL);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const { pool, db } = connectDatabase(config.DATABASE_URL, logger);

  exitOnUnhandledRejection(logger);
  const server = await startServer({ config, pool, db, logger, clock: systemClock, ...adapters });
  logger.info({ port: server.port }, 'Server is listening');

  stopOnSignal(async () => {
    await server.stop();
    await pool.end();
  });
});
