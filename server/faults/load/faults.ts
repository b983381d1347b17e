import { setTimeout } from 'node:timers/promises';
import { waitUntil } from '../../dev/checks.js';
import { countRows } from '../../dev/databases.js';
import type { ServerProcess } from '../../dev/serverProcess.js';
import { type OwnedDatabase } from '../support/database.js';
import {
  startCompiledServer,
  startEmailCollector,
  type Deployment,
} from '../support/deployment.js';
import { QUEUED_EMAILS } from '../support/emails.js';

const CONNECTION_DROP_COUNT = 10;
const CONNECTION_DROP_INTERVAL_MS = 200;
const OUTAGE_DURATION_MS = 2000;

const FAILED_EMAIL_JOBS = `${QUEUED_EMAILS} AND last_error IS NOT NULL`;

export type Cluster = Deployment & {
  servers: [ServerProcess, ServerProcess];
  /** The number of emails whose delivery has failed during an SMTP outage. */
  failedEmailCount: number;
};

/** `inject` resolves when the fault has ended. */
export type Fault = { name: string; inject: (cluster: Cluster) => Promise<unknown> };

async function killAndRestartServer(
  { servers, environment }: Cluster,
  index: 0 | 1,
): Promise<void> {
  const { port } = new URL(servers[index].url);
  await servers[index].stop('SIGKILL');
  servers[index] = await startCompiledServer({ ...environment, PORT: port });
}

async function dropConnectionsRepeatedly(database: OwnedDatabase): Promise<void> {
  for (let dropCount = 0; dropCount < CONNECTION_DROP_COUNT; dropCount += 1) {
    await database.dropConnections();
    await setTimeout(CONNECTION_DROP_INTERVAL_MS);
  }
}

async function interruptDatabase(database: OwnedDatabase): Promise<void> {
  await database.setConnectionsAllowed(false);
  await database.dropConnections();
  await setTimeout(OUTAGE_DURATION_MS);
  await database.setConnectionsAllowed(true);
}

async function interruptSmtp(cluster: Cluster): Promise<void> {
  await cluster.smtpSink.stop();
  await waitUntil(
    'an email has failed',
    async () => (await countRows(cluster.pool, FAILED_EMAIL_JOBS)) > 0,
  );
  await setTimeout(OUTAGE_DURATION_MS);
  cluster.failedEmailCount += await countRows(cluster.pool, FAILED_EMAIL_JOBS);
  cluster.smtpSink = await startEmailCollector(cluster.emails, cluster.smtpSink.port);
}

export function createFaults(database: OwnedDatabase): Fault[] {
  return [
    { name: 'SIGKILL of process 1', inject: cluster => killAndRestartServer(cluster, 0) },
    { name: 'Dropped connections', inject: () => dropConnectionsRepeatedly(database) },
    { name: 'SMTP outage', inject: interruptSmtp },
    { name: 'Database outage', inject: () => interruptDatabase(database) },
    {
      name: 'SIGKILL of process 2, SMTP outage',
      inject: cluster => Promise.all([killAndRestartServer(cluster, 1), interruptSmtp(cluster)]),
    },
  ];
}
