import { writeFile } from 'node:fs/promises';
import { pino } from 'pino';
import { systemClock } from '../src/adapters/clock.js';
import { DirectoryFileStorage } from '../src/adapters/directoryFileStorage.js';
import { connectDatabase } from '../src/database/connection.js';
import { createModules } from '../src/modules/index.js';
import { createDevConfig, DEV_STORAGE_DIRECTORY } from './config.js';
import { inlineTaskRunner } from './inlineTaskRunner.js';
import { MessageLog } from './messageLog.js';
import { createOpenApiDocument } from './openapi.js';

const outputFile = new URL('../openapi.json', import.meta.url);
const config = createDevConfig({});
const logger = pino();

// The routers handle no request, so the pool opens no connection.
const { routers } = createModules({
  ...connectDatabase(config.DATABASE_URL, logger),
  config,
  logger,
  clock: systemClock,
  fileStorage: new DirectoryFileStorage(DEV_STORAGE_DIRECTORY),
  mailer: new MessageLog(logger),
  smsSender: null,
  paymentProvider: null,
  documentSigner: null,
  taskRunner: inlineTaskRunner,
});

await writeFile(outputFile, `${JSON.stringify(createOpenApiDocument(routers), null, 2)}\n`);
