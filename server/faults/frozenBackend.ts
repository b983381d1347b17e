import { checkElapsedTime, checkEqual, waitUntil } from '../dev/checks.js';
import { countRows } from '../dev/databases.js';
import { BLOCKED_QUERIES } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { seedPayerPair, startPayment } from './support/payers.js';
import { startPostgresCluster } from './support/postgresCluster.js';
import { trackResource } from './support/resources.js';

// More than the server's pool has connections.
const BLOCKED_REQUEST_COUNT = 15;
// The app's request timeout.
const BLOCKED_RESPONSE_MAX_MS = 15_000;
const UNRELATED_RESPONSE_MAX_MS = 8000;

/** Stops a backend with SIGSTOP while it holds the lock of an invoice that a parent is paying. */
export async function runFrozenBackendScenario(): Promise<void> {
  const postgres = await startPostgresCluster();
  const { environment, pool } = await createDeployment(postgres.url);
  const [blockedPayer, otherPayer] = await seedPayerPair(pool);
  const server = await startCompiledServer(environment);

  const { client, pid } = await postgres.openSession();
  await client.query('BEGIN');
  await client.query('SELECT FROM invoices WHERE id = $1 FOR UPDATE', blockedPayer.invoiceIds);
  async function resumeBackend(): Promise<void> {
    process.kill(pid, 'SIGCONT');
    await client.query('ROLLBACK');
  }
  await trackResource(Promise.resolve(pid), resumeBackend);
  process.kill(pid, 'SIGSTOP');

  const startTime = Date.now();
  const blockedPayments = Promise.all(
    Array.from({ length: BLOCKED_REQUEST_COUNT }, () => startPayment(server, blockedPayer)),
  );
  await waitUntil(
    'every connection of the server is blocked',
    async () => (await countRows(pool, BLOCKED_QUERIES)) >= pool.options.max,
  );
  const otherPayment = await startPayment(server, otherPayer);
  checkEqual("Status of another parent's payment", otherPayment.status, 200);
  checkElapsedTime('It ended', startTime, UNRELATED_RESPONSE_MAX_MS);

  const statuses = new Set((await blockedPayments).map(response => response.status));
  checkEqual('Statuses of the blocked payments', [...statuses], [503]);
  checkElapsedTime('They ended', startTime, BLOCKED_RESPONSE_MAX_MS);

  await resumeBackend();
  checkEqual(
    'Status of the repeated payment',
    (await startPayment(server, blockedPayer)).status,
    200,
  );
}
