import type pg from 'pg';
import { MINUTE_MS } from '../../src/common/dates.js';
import { checkEqual, waitUntil } from '../support/checks.js';
import { countRows } from '../support/database.js';
import { createDeployment, startCompiledServer } from '../support/deployment.js';
import { seedPayers, type Payer } from '../support/payers.js';
import { FAULTS, type Cluster, type Fault } from './faults.js';
import { checkMessages, checkPayments, checkReceipts } from './invariants.js';
import { LoadClient } from './loadClient.js';

const ROUND_FAULTS = [...FAULTS, ...FAULTS];
const PAYER_COUNT = 20;
/** The number of payments, and of messages, of one payer in one round. */
const BATCH_SIZE = 5;
const INVOICES_PER_PAYER = ROUND_FAULTS.length * BATCH_SIZE;
const MESSAGE_TEXTS = Array.from({ length: INVOICES_PER_PAYER }, (_, index) => `Message ${index}`);
/** A round's fault starts when this many of its 200 operations are complete. */
const FAULT_START_OPERATION_COUNT = 70;
const RECOVERY_TIMEOUT_MS = 4 * MINUTE_MS;

type RoundReport = {
  fault: string;
  /** The failed calls that had been sent before the fault started. */
  inFlightCalls: number;
  retriedPayments: number;
  retriedMessages: number;
  lostWebhooks: number;
  retriedEmails: number;
};

/** Sends the items of round `roundIndex` one at a time, as the app's queue does. */
async function sendBatch(
  items: string[],
  roundIndex: number,
  sendItem: (item: string) => Promise<void>,
): Promise<void> {
  for (const item of items.slice(roundIndex * BATCH_SIZE, (roundIndex + 1) * BATCH_SIZE)) {
    await sendItem(item);
  }
}

/** Returns the time at which `fault` started. */
async function injectDuringLoad(
  cluster: Cluster,
  client: LoadClient,
  fault: Fault,
): Promise<number> {
  await waitUntil(
    `${FAULT_START_OPERATION_COUNT} operations are complete`,
    () => client.completedOperationCount >= FAULT_START_OPERATION_COUNT,
  );
  const startTime = performance.now();
  await fault.inject(cluster);
  if (!cluster.servers.every(server => server.isRunning())) {
    throw new Error(`A server process exited by itself during the fault "${fault.name}"`);
  }
  return startTime;
}

async function runRound(
  cluster: Cluster,
  payers: Payer[],
  roundIndex: number,
  fault: Fault,
): Promise<RoundReport> {
  const { servers, devTools, failedEmailCount: earlierFailedEmailCount } = cluster;
  const client = new LoadClient([servers[0].url, servers[1].url], devTools.simulator);
  const [faultTime] = await Promise.all([
    injectDuringLoad(cluster, client, fault),
    ...payers.flatMap(payer => [
      sendBatch(payer.invoiceIds, roundIndex, invoiceId => client.payInvoice(payer, invoiceId)),
      sendBatch(MESSAGE_TEXTS, roundIndex, text => client.sendMessage(payer, text)),
    ]),
  ]);

  const { failedCalls } = client;
  return {
    fault: fault.name,
    inFlightCalls: failedCalls.filter(call => call.startTime < faultTime).length,
    retriedPayments: failedCalls.filter(call => call.kind === 'payment').length,
    retriedMessages: failedCalls.filter(call => call.kind === 'message').length,
    lostWebhooks: failedCalls.filter(call => call.kind === 'webhook').length,
    retriedEmails: cluster.failedEmailCount - earlierFailedEmailCount,
  };
}

async function countUnfinishedWork(pool: pg.Pool): Promise<Record<string, number>> {
  return {
    pendingInvoices: await countRows(pool, `invoices WHERE status = 'pending'`),
    queuedEmails: await countRows(
      pool,
      `graphile_worker.jobs WHERE task_identifier = 'send_email'`,
    ),
  };
}

/** Only reads: the servers' scheduled jobs do the recovery. */
async function waitForRecovery(pool: pg.Pool): Promise<void> {
  console.log('  Waiting for the servers to finish', await countUnfinishedWork(pool));
  const startTime = Date.now();
  await waitUntil(
    'no invoice is pending and no email is queued',
    async () => Object.values(await countUnfinishedWork(pool)).every(count => count === 0),
    RECOVERY_TIMEOUT_MS,
  );
  console.log(`  Recovery took ${Math.round((Date.now() - startTime) / 1000)} s`);
}

/** Sends 1,000 payments and 1,000 messages to two server processes, with one fault per round. */
export async function runLoadScenario(): Promise<void> {
  const deployment = await createDeployment();
  const { environment, pool } = deployment;
  const payers = await seedPayers(pool, PAYER_COUNT, INVOICES_PER_PAYER);
  const cluster: Cluster = {
    ...deployment,
    servers: [await startCompiledServer(environment), await startCompiledServer(environment)],
    failedEmailCount: 0,
  };

  const reports: RoundReport[] = [];
  for (const [roundIndex, fault] of ROUND_FAULTS.entries()) {
    reports.push(await runRound(cluster, payers, roundIndex, fault));
  }
  console.table(reports);
  checkEqual(
    'A fault interrupted active calls, and failed payments, messages and webhooks',
    reports.some(
      report =>
        Math.min(
          report.inFlightCalls,
          report.retriedPayments,
          report.retriedMessages,
          report.lostWebhooks,
        ) > 0,
    ),
    true,
  );

  await waitForRecovery(pool);
  await checkPayments(cluster, PAYER_COUNT * INVOICES_PER_PAYER);
  await checkMessages(cluster, payers, MESSAGE_TEXTS);
  await checkReceipts(cluster);
}
