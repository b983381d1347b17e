import { runOnce } from 'graphile-worker';
import { createWorkerLogger } from '../../src/common/jobs.js';
import { SEND_EMAIL_JOB } from '../../src/modules/notifications/emails.repository.js';
import { fetchAllPages } from './pagination.js';
import { createTaskList, dependencies, pool } from './testServer.js';

/** Runs the jobs of `taskList` that are due, one at a time, in the worker's order. */
export function runQueuedJobs(taskList) {
  return runOnce({
    pgPool: pool,
    taskList,
    noHandleSignals: true,
    // Only with batching does graphile-worker await the queries that store the jobs' results.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(dependencies.logger),
  });
}

/** Sends the queued emails to `messageLog`. */
export function deliverQueuedEmails() {
  return runQueuedJobs({ [SEND_EMAIL_JOB]: createTaskList()[SEND_EMAIL_JOB] });
}

/** Returns all of the user's notifications, newest first. */
export async function listNotifications(user) {
  return (await fetchAllPages(user, '/notifications', { limit: 100 })).flat();
}
