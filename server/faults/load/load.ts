import type pg from 'pg';
import { checkEqual, waitUntil } from '../../dev/checks.js';
import { countRows } from '../../dev/databases.js';
import { MINUTE_MS } from '../../src/common/dates.js';
import { createOwnedDatabase } from '../support/database.js';
import { createDeployment, startCompiledServer } from '../support/deployment.js';
import { QUEUED_EMAILS } from '../support/emails.js';
import { seedPayers, type Payer } from '../support/payers.js';
import { createFaults, type Cluster, type Fault } from './faults.js';
import { checkMessages, checkPayments, checkReceipts } from './invariants.js';
import { LoadClient } from './loadClient.js';

const PAYER_COUNT = 20;
/** The number of payments, and of messages, of one payer in one round. */
const BATCH_SIZE = 5;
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

function listMessageTexts(roundCount: number): string[] {
  return Array.from({ length: roundCount * BATCH_SIZE }, (_, index) => `Message ${index}`);
}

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
  const messageTexts = listMessageTexts(roundIndex + 1);
  const [faultTime] = await Promise.all([
    injectDuringLoad(cluster, client, fault),
    ...payers.flatMap(payer => [
      sendBatch(payer.invoiceIds, roundIndex, invoiceId => client.payInvoice(payer, invoiceId)),
      sendBatch(messageTexts, roundIndex, text => client.sendMessage(payer, text)),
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
    queuedEmails: await countRows(pool, QUEUED_EMAILS),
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

/** Sends 100 payments and 100 messages to two server processes during each of `faults`. */
export async function runLoadWithFaults(databaseUrl: string, faults: Fault[]): Promise<void> {
  const invoicesPerPayer = faults.length * BATCH_SIZE;
  const deployment = await createDeployment(databaseUrl);
  const { environment, pool } = deployment;
  const payers = await seedPayers(pool, PAYER_COUNT, invoicesPerPayer);
  const cluster: Cluster = {
    ...deployment,
    servers: [await startCompiledServer(environment), await startCompiledServer(environment)],
    failedEmailCount: 0,
  };

  const reports: RoundReport[] = [];
  for (const [roundIndex, fault] of faults.entries()) {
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
  await checkPayments(cluster, PAYER_COUNT * invoicesPerPayer);
  await checkMessages(cluster, payers, listMessageTexts(faults.length));
  await checkReceipts(cluster);
}

export async function runLoadScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const faults = createFaults(database);
  await runLoadWithFaults(database.url, [...faults, ...faults]);
}
