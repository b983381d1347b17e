// A server process that runs the billing job at each time that its parent sends, and then replies.
import { on } from 'node:events';
import { BILLING_RUN_JOB } from '../../src/modules/billing/issuing/billingRunJob.js';
import { createModules } from '../../src/modules/index.js';
import { createDependencies } from './dependencies.js';

const dependencies = createDependencies(process.env);
const billingJob = createModules(dependencies).jobs.find(job => job.name === BILLING_RUN_JOB);
const messages = on(process, 'message') as AsyncIterable<[string]>;
process.on('disconnect', () => process.exit());
process.send?.('ready');

for await (const [time] of messages) {
  dependencies.clock.setTime(time);
  await billingJob?.run({});
  process.send?.('finished');
}
