import type { Fault } from './load/faults.js';
import { runLoadWithFaults } from './load/load.js';
import { startPostgresCluster, type PostgresCluster } from './support/postgresCluster.js';

/** As the out-of-memory killer would. PostgreSQL then ends every session and recovers by itself. */
async function killBackend(postgres: PostgresCluster): Promise<void> {
  const { pid } = await postgres.openSession();
  process.kill(pid, 'SIGKILL');
}

/** Crashes a PostgreSQL cluster of its own four times, during payments and messages. */
export async function runCrashScenario(): Promise<void> {
  const postgres = await startPostgresCluster();
  const faults: Fault[] = [
    { name: 'Crash of the cluster', inject: postgres.crashAndRestart },
    { name: 'SIGKILL of a backend', inject: () => killBackend(postgres) },
  ];
  await runLoadWithFaults(postgres.url, [...faults, ...faults]);
}
