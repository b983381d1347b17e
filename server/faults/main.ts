import { createDevConfig } from '../dev/config.js';
import { MINUTE_MS } from '../src/common/dates.js';
import { runEntryPoint, StartupError } from '../src/common/startup.js';
import { readEnvironment } from '../src/config.js';
import { runBackupScenario } from './backup.js';
import { runBillingYearScenario } from './billingYear/billingYear.js';
import { runCrashScenario } from './crash.js';
import { runFrozenBackendScenario } from './frozenBackend.js';
import { runHangingProviderScenario } from './hangingProvider.js';
import { runLimitedRelayScenario } from './limitedRelay.js';
import { runLoadScenario } from './load/load.js';
import { runOutageScenario } from './outage.js';
import { runShutdownScenario } from './shutdown.js';
import { runSilentDatabaseScenario } from './silentDatabase.js';
import { releaseResources } from './support/resources.js';

const RUN_TIMEOUT_MS = 20 * MINUTE_MS;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const ABORT_EVENTS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'uncaughtException'];

const SCENARIOS: Record<string, () => Promise<void>> = {
  shutdown: runShutdownScenario,
  outage: runOutageScenario,
  'silent-database': runSilentDatabaseScenario,
  'frozen-backend': runFrozenBackendScenario,
  'hanging-provider': runHangingProviderScenario,
  'limited-relay': runLimitedRelayScenario,
  backup: runBackupScenario,
  'billing-year': runBillingYearScenario,
  load: runLoadScenario,
  crash: runCrashScenario,
};

function assertLoopbackDatabase(): void {
  const { hostname } = new URL(createDevConfig(readEnvironment()).DATABASE_URL);
  if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new StartupError(`DATABASE_URL has host "${hostname}". Expected a loopback address.`);
  }
}

async function runScenarios(names: string[]): Promise<void> {
  for (const name of names) {
    const runScenario = SCENARIOS[name];
    if (!runScenario) {
      throw new StartupError(
        `Unknown scenario "${name}". Available: ${Object.keys(SCENARIOS).join(', ')}`,
      );
    }
    console.log(`\n${name}`);
    await runScenario();
    await releaseResources();
  }
}

/** The listeners stay registered, so that a second signal does not interrupt the cleanup. */
function rejectOnAbort(): Promise<never> {
  return new Promise((_resolve, reject) => {
    for (const eventName of ABORT_EVENTS) {
      process.on(eventName, (cause: unknown) =>
        reject(new Error(`Aborted by ${eventName}`, { cause })),
      );
    }
    const timeoutError = new Error(`The run exceeded its timeout of ${RUN_TIMEOUT_MS} ms`);
    setTimeout(() => reject(timeoutError), RUN_TIMEOUT_MS).unref();
  });
}

// Runs the scenarios named on the command line, or all of them.
await runEntryPoint(async () => {
  assertLoopbackDatabase();
  const requestedNames = process.argv.slice(2);
  const names = requestedNames.length > 0 ? requestedNames : Object.keys(SCENARIOS);
  try {
    await Promise.race([runScenarios(names), rejectOnAbort()]);
  } finally {
    await releaseResources();
  }
});
