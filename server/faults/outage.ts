import { setTimeout } from 'node:timers/promises';
import type { ServerProcess } from '../dev/serverProcess.js';
import {
  callApi,
  createPollRequest,
  parseJsonBody,
  type ApiResponse,
} from './support/apiClient.js';
import { checkEqual, waitUntil } from './support/checks.js';
import { countRows, type OwnedDatabase } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { seedPayerPair, type Payer } from './support/payers.js';

// Long enough for the push listener and the job worker to fail to reconnect.
const OUTAGE_DURATION_MS = 3000;
const PUSH_LISTENERS = `pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN push_events'`;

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

async function pollDuringPayment(
  { url }: ServerProcess,
  { accessToken, invoiceIds }: Payer,
): Promise<string[] | undefined> {
  const poll = callApi(url, await createPollRequest(url, accessToken));
  await callApi(url, { path: `/invoices/${invoiceIds[0]}/pay`, accessToken, body: {} });
  return parseJsonBody<{ message?: { topics: string[] } }>(await poll).message?.topics;
}

/** Makes the database refuse every connection, under a server process that is never restarted. */
export async function runOutageScenario(): Promise<void> {
  const { environment, database, pool } = await createDeployment();
  const [payer] = await seedPayerPair(pool);
  const server = await startCompiledServer(environment);

  await startOutage(database);
  checkEqual('Statuses during the outage', await getStatuses(server, payer), {
    liveness: 200,
    readiness: 503,
    home: 500,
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
