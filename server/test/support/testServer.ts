import express from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { inject } from 'vitest';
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
import { responseValidator } from './responseValidator.js';

// `startTestServer` reassigns these for each test file. A worker evaluates a support module only
// once, so such a module must read them inside its functions.
export let logEntries;
export let clock;
export let pool;
export let db;
export let messageLog;
export let simulator;
export let fileStorage;
export let storageDirectory;
export let dependencies;
export let services;
export let routers;
export let jobs;
export let factories;
export let apiUrl;
/** A client with no access token. */
export let api;

/** Returns a function that stops the server and deletes its database and files. */
export async function startTestServer() {
  logEntries = [];
  clock = new FakeClock();
  const logger = pino({}, { write: line => logEntries.push(JSON.parse(line)) });
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const devTools = await startDevTools(0, clock, pino({ level: 'silent' }));
  const temporaryStorage = await createTemporaryFileStorage();

  ({ pool, db } = connectDatabase(databaseUrl, logger));
  ({ messageLog, simulator } = devTools);
  ({ fileStorage, storageDirectory } = temporaryStorage);
  dependencies = {
    config: createDevConfig({ DATABASE_URL: databaseUrl }),
    pool,
    db,
    logger,
    clock,
    fileStorage,
    documentSigner: await createTemporarySigner(),
    ...devTools.adapters,
  };
  ({ services, routers, jobs } = createModules(dependencies));
  factories = createFactories(dependencies);

  const app = express().use(responseValidator, createApp(dependencies, routers));
  const server = await startHttpServer(app, '127.0.0.1', 0, { drainTimeoutMs: 0 });
  apiUrl = `http://127.0.0.1:${server.port}`;
  api = supertest(apiUrl);
  simulator.registerWebhook(`${apiUrl}/webhooks/payments`);

  return async function stopTestServer() {
    await Promise.all([server.stop(), devTools.stop()]);
    await pool.end();
    await dropDatabase(databaseUrl);
    await temporaryStorage.deleteStorageDirectory();
  };
}

export function requestAs(user, app = apiUrl) {
  return supertest.agent(app).auth(user.accessToken, { type: 'bearer' });
}

/** A second app on the same database, with other settings or adapters. */
export function createAppWith({ config: configOverrides, ...adapters }) {
  const config = { ...dependencies.config, ...configOverrides };
  return createApp({ ...dependencies, ...adapters, config });
}

export function createTaskList(jobDefinitions = jobs) {
  return Object.fromEntries(jobDefinitions.map(job => [job.name, job.run]));
}

export function runJob(name) {
  return createTaskList()[name]({});
}
