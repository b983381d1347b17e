import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { DEMO_ACCOUNTS } from '../dev/demo/accounts.js';
import { seedDemoData } from '../dev/demo/seed.js';
import { DEMO_USERS } from '../dev/demo/users.js';
import { systemClock } from '../src/adapters/clock.js';
import { createProductionAdapters } from '../src/adapters/productionAdapters.js';
import { parseConfig } from '../src/config.js';
import type { Database } from '../src/database/connection.js';
import { createServices } from '../src/services.js';
import { callApi } from './support/apiClient.js';
import { checkEqual, waitUntil } from './support/checks.js';
import { createOwnedDatabase } from './support/database.js';
import {
  createDeployment,
  createTemporaryDirectory,
  silentLogger,
  startCompiledServer,
  type Deployment,
} from './support/deployment.js';

const MANUAL_URL = new URL('../../docs/operations.md', import.meta.url);

/** Runs the first shell block under `heading` in docs/operations.md. */
async function runDocumentedCommands(
  heading: string,
  workingDirectory: string,
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  const [, section = ''] = (await readFile(MANUAL_URL, 'utf8')).split(`## ${heading}\n`);
  const commands = /```sh\n(.+?)```/s.exec(section)?.[1];
  if (!commands) {
    throw new Error(`docs/operations.md has no shell block under "${heading}"`);
  }
  await promisify(execFile)('sh', ['-euc', commands], {
    cwd: workingDirectory,
    env: { ...environment, PATH: process.env.PATH },
  });
}

/** Returns the access token of the demo manager. */
async function seedDeployment({ environment, pool, db, devTools }: Deployment): Promise<string> {
  const dependencies = {
    ...createProductionAdapters(environment),
    ...devTools.adapters,
    config: parseConfig(environment),
    pool,
    db,
    logger: silentLogger,
    clock: systemClock,
  };
  await seedDemoData(dependencies);
  return createServices(dependencies).sessionService.issueToken(db, DEMO_USERS.manager.id);
}

async function getSamplePaths(
  db: Database,
): Promise<Record<'invoice' | 'photo' | 'search' | 'signedPdf' | 'signature', string>> {
  const invoice = await db
    .selectFrom('invoices')
    .select('id')
    .where('status', '=', 'unpaid')
    .where('billingAccountId', '=', DEMO_ACCOUNTS.mia.id)
    .executeTakeFirstOrThrow();
  const request = await db
    .selectFrom('requests')
    .select(['id', 'photoIds'])
    .where(sql<boolean>`cardinality(photo_ids) > 0`)
    .executeTakeFirstOrThrow();
  const document = await db
    .selectFrom('documents')
    .select('id')
    .where('status', '=', 'signed')
    .executeTakeFirstOrThrow();
  return {
    invoice: `/invoices/${invoice.id}`,
    photo: `/requests/${request.id}/photos/${request.photoIds[0]}`,
    search: '/articles?search=shuttle',
    signedPdf: `/documents/${document.id}/pdf`,
    signature: `/documents/${document.id}/signature`,
  };
}

/** Backs up a running server that has the demo data, and compares it with a restored one. */
export async function runBackupScenario(): Promise<void> {
  const deployment = await createDeployment();
  const accessToken = await seedDeployment(deployment);
  const paths = await getSamplePaths(deployment.db);
  const originalServer = await startCompiledServer(deployment.environment);

  const backupDirectory = await createTemporaryDirectory();
  const restoredEnvironment = {
    ...deployment.environment,
    DATABASE_URL: (await createOwnedDatabase()).url,
    FILE_STORAGE_DIRECTORY: join(await createTemporaryDirectory(), 'restored'),
  };
  await runDocumentedCommands('Backup', backupDirectory, deployment.environment);
  await runDocumentedCommands('Restore', backupDirectory, restoredEnvironment);
  const restoredServer = await startCompiledServer(restoredEnvironment);

  for (const [name, path] of Object.entries(paths)) {
    const original = await callApi(originalServer.url, { path, accessToken });
    const { status, body } = await callApi(restoredServer.url, { path, accessToken });
    checkEqual(
      `Restored ${name}`,
      { status, byteCount: body.length, isIdentical: body.equals(original.body) },
      { status: 200, byteCount: original.body.length, isIdentical: true },
    );
  }

  const search = await callApi(restoredServer.url, { path: paths.search, accessToken });
  checkEqual('The search finds its article', search.body.includes('The free shuttle'), true);

  await originalServer.stop();
  const { status } = await callApi(restoredServer.url, {
    path: `${paths.invoice}/record-payment`,
    accessToken,
    body: { method: 'bank_transfer' },
  });
  checkEqual('Status of a payment recorded after the restore', status, 204);
  await waitUntil('the restored job queue sends the receipt', () =>
    deployment.emails.some(source => source.includes('Subject: Receipt')),
  );
}
