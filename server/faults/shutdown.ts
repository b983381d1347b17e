import { callApi, createPollRequest } from './support/apiClient.js';
import { checkEqual, waitUntil } from './support/checks.js';
import { countRows } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { seedPayerPair } from './support/payers.js';

const POLL_RESPONSE_MAX_MS = 5000;
const BLOCKED_QUERIES = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Sends SIGTERM while a long poll waits and a payment request is blocked by a row lock. */
export async function runShutdownScenario(): Promise<void> {
  const { environment, pool, db } = await createDeployment();
  const [payer, poller] = await seedPayerPair(pool);
  const server = await startCompiledServer(environment);
  const poll = callApi(server.url, await createPollRequest(server.url, poller.accessToken));

  const { payment, exitCode } = await db.transaction().execute(async transaction => {
    await transaction.selectFrom('invoices').select('id').forUpdate().execute();
    const payment = callApi(server.url, {
      path: `/invoices/${payer.invoiceIds[0]}/pay`,
      accessToken: payer.accessToken,
      body: {},
    });
    await waitUntil(
      'the payment is blocked',
      async () => (await countRows(pool, BLOCKED_QUERIES)) > 0,
    );

    const signalTime = Date.now();
    const exitCode = server.stop('SIGTERM');

    checkEqual('Status of the waiting long poll', (await poll).status, 200);
    checkEqual(
      `The poll ended within ${POLL_RESPONSE_MAX_MS} ms`,
      Date.now() - signalTime < POLL_RESPONSE_MAX_MS,
      true,
    );
    await waitUntil(
      'new requests are refused',
      async () => (await callApi(server.url, { path: '/health' })).status === 'no response',
      POLL_RESPONSE_MAX_MS,
    );
    checkEqual('The process runs until the payment request ends', server.isRunning(), true);
    return { payment, exitCode };
  });

  checkEqual('Status of the active payment request', (await payment).status, 200);
  checkEqual('Exit code', await exitCode, 0);
}
