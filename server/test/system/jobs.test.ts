import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { startWorker } from '../../src/worker.js';
import { dependencies, logEntries, pool } from '../support/testServer.js';

const WAIT_OPTIONS = { timeout: 15_000 };
/** 30 February never occurs, so only the tests start a run. */
const UNUSED_SCHEDULE = '0 0 30 2 *';
const CRON_PAYLOAD = { _cron: {} };

beforeEach(() => pool.query('delete from graphile_worker._private_jobs'));

/** Returns a job whose runs last until `finishRuns` is called. */
function createBlockingJob(name, options = {}) {
  let finishRuns;
  const finished = new Promise(resolve => (finishRuns = resolve));
  return { name, run: vi.fn(() => finished), finishRuns, ...options };
}

function createRecurringJob(name = 'reconcile') {
  return createBlockingJob(name, { schedule: UNUSED_SCHEDULE });
}

/** Each worker has its own connections, as a server process does. */
async function startTestWorker(jobs) {
  const worker = await startWorker(dependencies, [createRecurringJob('unused'), ...jobs]);
  onTestFinished(() => {
    jobs.forEach(job => job.finishRuns());
    return worker.stop();
  });
}

function enqueueJobs({ name }, { count = 1, payload = {} } = {}) {
  return pool.query('select graphile_worker.add_job($1, $2) from generate_series(1, $3)', [
    name,
    payload,
    count,
  ]);
}

function waitForRunCount(job, runCount) {
  return vi.waitUntil(() => job.run.mock.calls.length >= runCount, WAIT_OPTIONS);
}

async function startRun(job) {
  await enqueueJobs(job, { payload: CRON_PAYLOAD });
  await waitForRunCount(job, 1);
}

async function countQueuedJobs(condition = 'true') {
  return (await pool.query(`select from graphile_worker.jobs where ${condition}`)).rowCount;
}

it.each([1, 2])('skips the scheduled runs of an active job in %i processes', async processCount => {
  const job = createRecurringJob();
  await Promise.all(Array.from({ length: processCount }, () => startTestWorker([job])));
  await startRun(job);

  await enqueueJobs(job, { count: 20, payload: CRON_PAYLOAD });

  await expect.poll(countQueuedJobs, WAIT_OPTIONS).toBe(0);
  expect(job.run).toHaveBeenCalledOnce();
});

it('runs a recurring job again when it was enqueued during a run', async () => {
  const job = createRecurringJob();
  await startTestWorker([job]);
  await startRun(job);
  await enqueueJobs(job);
  await vi.waitUntil(() => countQueuedJobs('run_at > created_at'), WAIT_OPTIONS);

  job.finishRuns();

  await expect.poll(() => job.run, WAIT_OPTIONS).toHaveBeenCalledTimes(2);
});

it('runs a recurring job again after a failed run', async () => {
  const job = createRecurringJob();
  job.run.mockRejectedValueOnce(new Error('The provider is unreachable'));
  await startTestWorker([job]);
  await startRun(job);

  await enqueueJobs(job);

  await expect.poll(() => job.run, WAIT_OPTIONS).toHaveBeenCalledTimes(2);
  expect(logEntries).toContainEqual(expect.objectContaining({ msg: 'Job failed', job: job.name }));
});

it('runs a job of each kind while every other kind is blocked', async () => {
  const recurringJobs = ['a', 'b', 'c', 'd', 'e'].map(name => createRecurringJob(name));
  const jobs = [...recurringJobs, createBlockingJob('import'), createBlockingJob('email')];
  await startTestWorker(jobs);

  await Promise.all(jobs.map(job => enqueueJobs(job, { count: 10, payload: CRON_PAYLOAD })));

  await expect
    .poll(() => jobs.map(job => job.run.mock.calls.length), WAIT_OPTIONS)
    .toEqual([1, 1, 1, 1, 1, 1, 1]);
});

it('runs as many jobs of a kind at once as its concurrency', async () => {
  const job = createBlockingJob('email', { concurrency: 8 });
  await startTestWorker([job]);

  await enqueueJobs(job, { count: 20 });

  await waitForRunCount(job, 8);
  expect(await countQueuedJobs('locked_at is null')).toBe(12);
});

it('completes the jobs that finish during a shutdown', async () => {
  const job = createBlockingJob('email', { concurrency: 8 });
  const worker = await startWorker(dependencies, [createRecurringJob(), job]);
  await enqueueJobs(job, { count: 8 });
  await waitForRunCount(job, 8);

  await Promise.all([worker.stop(), job.finishRuns()]);

  expect(await countQueuedJobs()).toBe(0);
});
