import { pino } from 'pino';
import { FakeClock } from '../../dev/fakeClock.js';
import { createProductionAdapters } from '../../src/adapters/productionAdapters.js';
import { parseConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';

/** The production server's dependencies, with a fake clock. */
export function createDependencies(
  environment: NodeJS.ProcessEnv,
): Dependencies & { clock: FakeClock } {
  const config = parseConfig(environment);
  const logger = pino({ level: 'error' });
  return {
    config,
    logger,
    clock: new FakeClock(),
    ...connectDatabase(config.DATABASE_URL, logger),
    ...createProductionAdapters(environment),
  };
}
