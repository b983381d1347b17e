import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { getRelativeDate } from '../bench/support/dates.js';
import { checkEqual, waitUntil } from '../dev/checks.js';
import { DEMO_ACCOUNTS } from '../dev/demo/accounts.js';
import { seedDemoData } from '../dev/demo/seed.js';
import { DEMO_USERS } from '../dev/demo/users.js';
import type { ServerProcess } from '../dev/serverProcess.js';
import type { Database } from '../src/database/connection.js';
import { createModules } from '../src/modules/index.js';
import { callApi, parseJsonBody } from './support/apiClient.js';
import { createOwnedDatabase } from './support/database.js';
import {
  connectTrackedDatabase,
  createDependencies,
  createDeployment,
  createTemporaryDirectory,
  startCompiledServer,
  type Deployment,
} from './support/deployment.js';

const MANUAL_URL = new URL('../../docs/operations.md', import.meta.url);
const AFTER_RESTORE_FILE = fileURLToPath(new URL('../dist/cli/afterRestore.js', import.meta.url));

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
function signInManager(deployment: Deployment): Promise<string> {
  const { sessionService } = createModules(createDependencies(deployment)).services;
  return sessionService.issueToken(deployment.db, DEMO_USERS.manager.id);
}

/** Issues an invoice, and returns its number. */
async function issueInvoice({ url }: ServerProcess, accessToken: string): Promise<string> {
  const body = {
    clientId: randomUUID(),
    billingAccountId: DEMO_ACCOUNTS.mia.id,
    title: 'Chess club',
    dueDate: getRelativeDate(14),
    lines: [{ title: 'Membership', qty: 1, price: '12.00' }],
  };
  const response = await callApi(url, { path: '/invoices', accessToken, body });
  return parseJsonBody<{ number: string }>(response).number;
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

async function backUpAndRestore(deployment: Deployment): Promise<Deployment> {
  const backupDirectory = await createTemporaryDirectory();
  const environment = {
    ...deployment.environment,
    DATABASE_URL: (await createOwnedDatabase()).url,
    FILE_STORAGE_DIRECTORY: join(await createTemporaryDirectory(), 'restored'),
  };
  await runDocumentedCommands('Backup', backupDirectory, deployment.environment);
  await runDocumentedCommands('Restore', backupDirectory, environment);
  await promisify(execFile)(process.execPath, [AFTER_RESTORE_FILE], { env: environment });
  return {
    ...deployment,
    environment,
    ...(await connectTrackedDatabase(environment.DATABASE_URL)),
  };
}

/** Backs up a running server that has the demo data, and compares it with a restored one. */
export async function runBackupScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const deployment = await createDeployment(database.url);
  await seedDemoData(createDependencies(deployment));
  const originalToken = await signInManager(deployment);
  const paths = await getSamplePaths(deployment.db);
  const originalServer = await startCompiledServer(deployment.environment);

  const restoredDeployment = await backUpAndRestore(deployment);
  const accessToken = await signInManager(restoredDeployment);
  const restoredServer = await startCompiledServer(restoredDeployment.environment);

  for (const [name, path] of Object.entries(paths)) {
    const original = await callApi(originalServer.url, { path, accessToken: originalToken });
    const { status, body } = await callApi(restoredServer.url, { path, accessToken });
    checkEqual(
      `Restored ${name}`,
      { status, byteCount: body.length, isIdentical: body.equals(original.body) },
      { status: 200, byteCount: original.body.length, isIdentical: true },
    );
  }

  const search = await callApi(restoredServer.url, { path: paths.search, accessToken });
  checkEqual('The search finds its article', search.body.includes('The free shuttle'), true);

  const oldSession = await callApi(restoredServer.url, { path: '/me', accessToken: originalToken });
  checkEqual('Status of a session from the backup', oldSession.status, 401);
  const lostNumber = await issueInvoice(originalServer, originalToken);
  const nextNumber = await issueInvoice(restoredServer, accessToken);
  checkEqual(`${nextNumber} repeats the lost ${lostNumber}`, nextNumber === lostNumber, false);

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
