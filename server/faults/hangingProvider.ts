import type pg from 'pg';
import { checkElapsedTime, checkEqual, waitUntil } from '../dev/checks.js';
import { countRows } from '../dev/databases.js';
import type { ServerProcess } from '../dev/serverProcess.js';
import { startHttpServer } from '../src/common/httpServer.js';
import { createOwnedDatabase } from './support/database.js';
import { createDeployment, startCompiledServer, type Deployment } from './support/deployment.js';
import { enqueueEmails } from './support/emails.js';
import { seedPayers, startPayment } from './support/payers.js';
import { trackResource } from './support/resources.js';

const CHECKOUT_COUNT = 500;
const EXTRA_RUN_COUNT = 10;
const EMAIL_MAX_MS = 5000;
const TAKEOVER_MAX_MS = 5000;
const QUEUED_RUNS = `graphile_worker.jobs WHERE task_identifier = 'reconcile_checkouts'`;

/** Each process has its own provider address, which shows the process that is reconciling. */
type ObservedServer = { server: ServerProcess; requestedPaths: (string | undefined)[] };

/** Returns a server whose provider accepts requests and never responds. */
async function startObservedServer({ environment }: Deployment): Promise<ObservedServer> {
  const requestedPaths: ObservedServer['requestedPaths'] = [];
  const provider = await trackResource(
    startHttpServer(req => requestedPaths.push(req.url), '127.0.0.1', 0, { drainTimeoutMs: 0 }),
    ({ stop }) => stop(),
  );
  const server = await startCompiledServer({
    ...environment,
    PAYMENT_PROVIDER_URL: `http://127.0.0.1:${provider.port}`,
  });
  return { server, requestedPaths };
}

/** Leaves checkouts that are open and due for reconciliation. */
async function openCheckouts({ environment, pool }: Deployment): Promise<void> {
  const server = await startCompiledServer(environment);
  for (const payer of await seedPayers(pool, CHECKOUT_COUNT, 1)) {
    await startPayment(server, payer);
  }
  await server.stop();
  await pool.query('UPDATE checkouts SET next_check_at = now()');
}

/** Adds the jobs that `runCount` minutes of the schedule would add. */
function scheduleRuns(pool: pg.Pool, runCount: number): Promise<unknown> {
  return pool.query(
    `SELECT graphile_worker.add_job('reconcile_checkouts', '{"_cron": {}}', max_attempts => 1)
     FROM generate_series(1, $1)`,
    [runCount],
  );
}

function hasCalledProvider({ requestedPaths }: ObservedServer): boolean {
  return requestedPaths.length > 0;
}

/** The provider stops responding while 500 checkouts are open, under two server processes. */
export async function runHangingProviderScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const deployment = await createDeployment(database.url);
  const { pool, emails } = deployment;
  await openCheckouts(deployment);
  checkEqual(
    'Open checkouts',
    await countRows(pool, `payments WHERE status = 'open'`),
    CHECKOUT_COUNT,
  );
  const servers = [await startObservedServer(deployment), await startObservedServer(deployment)];

  await scheduleRuns(pool, 1);
  await waitUntil('a reconciliation hangs', () => servers.some(hasCalledProvider));
  await scheduleRuns(pool, EXTRA_RUN_COUNT);
  const enqueueTime = Date.now();
  await enqueueEmails(deployment, ['parent@example.org']);
  await waitUntil('the queued email is sent', () => emails.length > 0);
  checkElapsedTime('A queued email was sent', enqueueTime, EMAIL_MAX_MS);

  await waitUntil(
    'the extra runs are skipped',
    async () => (await countRows(pool, QUEUED_RUNS)) === 0,
  );
  const activeServers = servers.filter(hasCalledProvider);
  const paths = servers.flatMap(({ requestedPaths }) => requestedPaths);
  checkEqual('Processes that reconcile', activeServers.length, 1);
  checkEqual('Repeated provider calls', paths.length - new Set(paths).size, 0);

  await Promise.all(activeServers.map(({ server }) => server.stop('SIGKILL')));
  const killTime = Date.now();
  await waitUntil('the other process reconciles', async () => {
    await scheduleRuns(pool, 1);
    return servers.every(hasCalledProvider);
  });
  checkElapsedTime("The other process got the killed one's lock", killTime, TAKEOVER_MAX_MS);
}
