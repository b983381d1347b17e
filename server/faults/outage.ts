import { setTimeout } from 'node:timers/promises';
import { checkEqual, waitUntil } from '../dev/checks.js';
import { countRows } from '../dev/databases.js';
import type { ServerProcess } from '../dev/serverProcess.js';
import { callApi, type ApiResponse } from './support/apiClient.js';
import { createOwnedDatabase, PUSH_LISTENERS, type OwnedDatabase } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { pollDuringPayment, seedPayerPair, type Payer } from './support/payers.js';

// Long enough for the push listener and the job worker to fail to reconnect.
const OUTAGE_DURATION_MS = 3000;

async function startOutage(database: OwnedDatabase): Promise<void> {
  await database.setConnectionsAllowed(false);
  await database.dropConnections();
  await setTimeout(OUTAGE_DURATION_MS);
}

async function getStatuses(
  { url }: ServerProcess,
  { accessToken }: Payer,
): Promise<Record<string, ApiResponse['status']>> {
  return {
    liveness: (await callApi(url, { path: '/health' })).status,
    readiness: (await callApi(url, { path: '/health/ready' })).status,
    home: (await callApi(url, { path: '/home', accessToken })).status,
  };
}

/** Makes the database refuse every connection, under a server process that is never restarted. */
export async function runOutageScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const { environment, pool } = await createDeployment(database.url);
  const [payer] = await seedPayerPair(pool);
  const server = await startCompiledServer(environment);

  await startOutage(database);
  checkEqual('Statuses during the outage', await getStatuses(server, payer), {
    liveness: 200,
    readiness: 503,
    home: 503,
  });

  await database.setConnectionsAllowed(true);
  checkEqual('Statuses after the outage', await getStatuses(server, payer), {
    liveness: 200,
    readiness: 200,
    home: 200,
  });
  await waitUntil(
    'the push listener has reconnected',
    async () => (await countRows(pool, PUSH_LISTENERS)) > 0,
  );
  checkEqual('Topics pushed after the outage', await pollDuringPayment(server, payer), [
    'invoices',
  ]);

  await startOutage(database);
  checkEqual('Exit code after SIGTERM during an outage', await server.stop('SIGTERM'), 0);
}
