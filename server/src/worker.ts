import { EventEmitter } from 'node:events';
import { parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { createWorkerLogger, type JobDefinition } from './common/jobs.js';
import { createPool } from './database/pool.js';
import { startHeartbeat } from './database/sockets.js';
import type { Dependencies } from './dependencies.js';
import { RecurringJobRunner } from './recurringJobs.js';

/** For fetching and completing jobs. The jobs themselves use `dependencies.pool`. */
const QUEUE_CONNECTION_COUNT = 3;

/** Workers that take only the jobs of `taskList`, so that no other job can occupy them. */
type WorkerGroup = Pick<RunnerOptions, 'taskList' | 'parsedCronItems'> & { concurrency: number };

export type RunningWorker = { stop: () => Promise<void> };

function createRecurringGroup(jobs: JobDefinition[], jobRunner: RecurringJobRunner): WorkerGroup {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  const recurringJobs = jobs.filter(job => job.schedule);
  return {
    taskList: Object.fromEntries(recurringJobs.map(job => [job.name, jobRunner.createTask(job)])),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: 1,
  };
}

function createQueuedGroup(job: JobDefinition): WorkerGroup {
  return {
    taskList: { [job.name]: job.run },
    parsedCronItems: [],
    concurrency: job.concurrency ?? 1,
  };
}

/** Each group holds one LISTEN connection, and graphile-worker expects one for each worker of a group. */
function getQueuePoolSize(groups: WorkerGroup[]): number {
  const concurrencies = groups.map(group => group.concurrency);
  return Math.max(groups.length + QUEUE_CONNECTION_COUNT, ...concurrencies);
}

/** Gives a group's LISTEN connection a heartbeat. */
function createWorkerEvents(): WorkerEvents {
  const events = new EventEmitter() as WorkerEvents;
  return events.on('pool:listen:success', ({ client }) => {
    const stopHeartbeat = startHeartbeat(client);
    events.once('pool:listen:release', stopHeartbeat);
  });
}

/**
 * graphile-worker does not await the query that completes a job, and `end` drops waiting queries.
 * The pool is first in, first out, so none is waiting after one more query.
 */
async function drainPool(pool: pg.Pool): Promise<void> {
  await pool.query('select 1').catch(() => undefined);
  await pool.end();
}

/** `stop` waits for the running jobs. */
export async function startWorker(
  { config, logger }: Dependencies,
  jobs: JobDefinition[],
): Promise<RunningWorker> {
  const recurringJobRunner = new RecurringJobRunner(config.DATABASE_URL, logger);
  const groups = [
    createRecurringGroup(jobs, recurringJobRunner),
    ...jobs.filter(job => !job.schedule).map(createQueuedGroup),
  ];
  const queuePool = createPool(config.DATABASE_URL, logger, { size: getQueuePoolSize(groups) });
  const runners = await Promise.all(
    groups.map(group =>
      run({
        ...group,
        pgPool: queuePool,
        events: createWorkerEvents(),
        noHandleSignals: true,
        logger: createWorkerLogger(logger),
      }),
    ),
  );

  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      await Promise.all([recurringJobRunner.stop(), drainPool(queuePool)]);
    },
  };
}
