import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { createWorkerLogger, type JobDefinition } from './common/jobs.js';
import type { Dependencies } from './dependencies.js';
import { API_MODULES } from './modules/index.js';
import type { Services } from './services.js';

const WORKER_CONCURRENCY = 4;

function createJobs(services: Services): JobDefinition[] {
  return API_MODULES.flatMap(apiModule => apiModule.createJobs?.(services) ?? []);
}

export function createTaskList(services: Services): TaskList {
  return Object.fromEntries(createJobs(services).map(job => [job.name, job.run]));
}

export function startWorker({ pool, logger }: Dependencies, services: Services): Promise<Runner> {
  // A recurring job has no job key or named queue, because a killed worker keeps those locked for
  // 4 hours. It has one attempt, because its next run is the retry.
  const cronItems = createJobs(services).flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );

  return run({
    pgPool: pool,
    taskList: createTaskList(services),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
  });
}
