import { checkElapsedTime, checkEqual, waitUntil } from '../dev/checks.js';
import { countRows } from '../dev/databases.js';
import { callApi, createPollRequest } from './support/apiClient.js';
import { BLOCKED_QUERIES, createOwnedDatabase } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { seedPayerPair, startPayment } from './support/payers.js';

const POLL_RESPONSE_MAX_MS = 5000;

/** Sends SIGTERM while a long poll waits and a payment request is blocked by a row lock. */
export async function runShutdownScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const { environment, pool, db } = await createDeployment(database.url);
  const [payer, poller] = await seedPayerPair(pool);
  const server = await startCompiledServer(environment);
  const poll = callApi(server.url, await createPollRequest(server.url, poller.accessToken));

  const { payment, exitCode } = await db.transaction().execute(async transaction => {
    await transaction.selectFrom('invoices').select('id').forUpdate().execute();
    const payment = startPayment(server, payer);
    await waitUntil(
      'the payment is blocked',
      async () => (await countRows(pool, BLOCKED_QUERIES)) > 0,
    );

    const signalTime = Date.now();
    const exitCode = server.stop('SIGTERM');

    checkEqual('Status of the waiting long poll', (await poll).status, 200);
    checkElapsedTime('The poll ended', signalTime, POLL_RESPONSE_MAX_MS);
    await waitUntil(
      'new requests are rejected',
      async () => (await callApi(server.url, { path: '/health' })).status === 'no response',
      POLL_RESPONSE_MAX_MS,
    );
    checkEqual('The process runs until the payment request ends', server.isRunning(), true);
    return { payment, exitCode };
  });

  checkEqual('Status of the active payment request', (await payment).status, 200);
  checkEqual('Exit code', await exitCode, 0);
}
