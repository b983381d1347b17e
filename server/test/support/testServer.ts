import { fileURLToPath } from 'node:url';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, afterEach, beforeEach, expect, inject } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startDevTools } from '../../dev/devTools.js';
import { FakeClock } from '../../dev/fakeClock.js';
import { createTemporarySigner } from '../../dev/signingKey.js';
import { createTemporaryFileStorage } from '../../dev/temporaryFileStorage.js';
import { createApp } from '../../src/app.js';
import { startHttpServer } from '../../src/common/httpServer.js';
import { connectDatabase } from '../../src/database/connection.js';
import { createModules } from '../../src/modules/index.js';
import { createFactories } from '../factories/index.js';

// Importing this module gives a test file its own database, API and checkout simulator.

export const logEntries = [];
export const clock = new FakeClock();

const logger = pino({}, { write: line => logEntries.push(JSON.parse(line)) });
const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
const config = createDevConfig({ DATABASE_URL: databaseUrl });
const devTools = await startDevTools(0, clock, pino({ level: 'silent' }));

export const { pool, db } = connectDatabase(databaseUrl, logger);
export const { messageLog, simulator } = devTools;
export const { fileStorage, storageDirectory, deleteStorageDirectory } =
  await createTemporaryFileStorage();
export const dependencies = {
  config,
  pool,
  db,
  logger,
  clock,
  fileStorage,
  documentSigner: await createTemporarySigner(),
  ...devTools.adapters,
};
export const { services, routers, jobs } = createModules(dependencies);
export const factories = createFactories(dependencies);

const contractViolations = [];
const responseValidator = createOpenApiValidator({
  apiSpec: fileURLToPath(new URL('../../openapi.json', import.meta.url)),
  ignoreUndocumented: true,
  validateRequests: false,
  validateSecurity: false,
  fileUploader: false,
  validateResponses: {
    onError: (error, _body, req) =>
      contractViolations.push(`${req.method} ${req.originalUrl}: ${error.message}`),
  },
});

const drainTimeoutMs = 0;
const server = await startHttpServer(
  express().use(responseValidator, createApp(dependencies, routers)),
  '127.0.0.1',
  0,
  drainTimeoutMs,
);
export const apiUrl = `http://127.0.0.1:${server.port}`;
simulator.registerWebhook(`${apiUrl}/webhooks/payments`);

/** A client with no access token. */
export const api = supertest(apiUrl);

export function requestAs(user, app = apiUrl) {
  return supertest.agent(app).auth(user.accessToken, { type: 'bearer' });
}

/** A second app on the same database, with other settings or adapters. */
export function createAppWith({ config: configOverrides, ...adapters }) {
  return createApp({ ...dependencies, ...adapters, config: { ...config, ...configOverrides } });
}

export function createTaskList(jobDefinitions = jobs) {
  return Object.fromEntries(jobDefinitions.map(job => [job.name, job.run]));
}

export function runJob(name) {
  return createTaskList()[name]({});
}

beforeEach(() => {
  clock.setTime('2027-01-08T09:00:00Z');
  logEntries.length = 0;
});

afterEach(() => {
  expect(contractViolations.splice(0)).toEqual([]);
});

afterAll(async () => {
  await Promise.all([server.stop(), devTools.stop()]);
  await pool.end();
  await dropDatabase(databaseUrl);
  await deleteStorageDirectory();
});
