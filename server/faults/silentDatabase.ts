import { checkElapsedTime, checkEqual, waitUntil } from '../dev/checks.js';
import { startDatabaseProxy } from '../dev/databaseProxy.js';
import { countRows } from '../dev/databases.js';
import type { ServerProcess } from '../dev/serverProcess.js';
import { callApi } from './support/apiClient.js';
import { createOwnedDatabase, PUSH_LISTENERS } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { enqueueEmails } from './support/emails.js';
import { pollDuringPayment, seedPayerPair, type Payer } from './support/payers.js';
import { trackResource } from './support/resources.js';

const RECOVERY_MAX_MS = 30_000;
const SHUTDOWN_MAX_MS = 27_000;
// Enough to use every connection of the server's pool.
const CONCURRENT_REQUEST_COUNT = 30;

async function isServingHome({ url }: ServerProcess, { accessToken }: Payer): Promise<boolean> {
  const responses = await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
      callApi(url, { path: '/home', accessToken }),
    ),
  );
  return responses.every(response => response.status === 200);
}

/** Discards the traffic of every open database connection, without closing any. */
export async function runSilentDatabaseScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const deployment = await createDeployment(database.url);
  const { environment, pool, emails } = deployment;
  const [payer] = await seedPayerPair(pool);
  const proxy = await trackResource(startDatabaseProxy(database.url), ({ stop }) => stop());
  const server = await startCompiledServer({ ...environment, DATABASE_URL: proxy.url });
  checkEqual('Requests succeed before the fault', await isServingHome(server, payer), true);

  const faultTime = Date.now();
  proxy.silenceConnections();
  await enqueueEmails(deployment, ['parent@example.org']);
  checkEqual('Requests succeed during the fault', await isServingHome(server, payer), false);

  await waitUntil('requests succeed', () => isServingHome(server, payer));
  checkElapsedTime('Requests succeeded', faultTime, RECOVERY_MAX_MS);
  await waitUntil('the queued email is sent', () => emails.length > 0);
  checkElapsedTime('The queued email was sent', faultTime, RECOVERY_MAX_MS);
  const newPushListeners = `${PUSH_LISTENERS} AND backend_start > to_timestamp(${faultTime / 1000})`;
  await waitUntil(
    'the push listener has reconnected',
    async () => (await countRows(pool, newPushListeners)) > 0,
  );
  checkEqual('Topics pushed after the fault', await pollDuringPayment(server, payer), ['invoices']);
  checkElapsedTime('A waiting poll was woken', faultTime, RECOVERY_MAX_MS);

  const signalTime = Date.now();
  proxy.silenceConnections();
  await server.stop('SIGTERM');
  checkElapsedTime('SIGTERM during a second fault ended the process', signalTime, SHUTDOWN_MAX_MS);
}
