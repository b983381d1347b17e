import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { checkEqual } from '../../dev/checks.js';
import { createOwnedDatabase } from '../support/database.js';
import { createDeployment } from '../support/deployment.js';
import { trackResource } from '../support/resources.js';
import { createDependencies } from './dependencies.js';
import { createDistrict } from './district.js';
import { calculateExpectedResult, readActualResult, simulateYear } from './simulation.js';

const STUDENT_COUNT = 400;
const TENANCY_COUNT = 150;

async function startJobProcess(environment: NodeJS.ProcessEnv): Promise<ChildProcess> {
  const child = fork(new URL('jobProcess.ts', import.meta.url), { env: environment });
  await once(child, 'message');
  return child;
}

function stopJobProcess(child: ChildProcess): Promise<unknown> {
  child.disconnect();
  return once(child, 'exit');
}

function runBillingJob(child: ChildProcess, time: string): Promise<unknown> {
  child.send(time);
  return once(child, 'message');
}

/** Two processes run the billing job together on each day of a year, except for three days. */
export async function runBillingYearScenario(): Promise<void> {
  const { environment } = await createDeployment((await createOwnedDatabase()).url);
  const dependencies = await trackResource(
    Promise.resolve(createDependencies(environment)),
    ({ pool }) => pool.end(),
  );
  const processes = await Promise.all([
    trackResource(startJobProcess(environment), stopJobProcess),
    trackResource(startJobProcess(environment), stopJobProcess),
  ]);
  const district = createDistrict(STUDENT_COUNT, TENANCY_COUNT);

  await simulateYear(dependencies, district, time =>
    Promise.all(processes.map(child => runBillingJob(child, time))),
  );

  checkEqual(
    'The year equals the independent calculation',
    await readActualResult(dependencies.db, district),
    calculateExpectedResult(district),
  );
}
