import type { JobDefinition } from '../../common/jobs.js';
import { BILLING_RUN_JOB } from '../billing/issuing/billingRunJob.js';
import type { BillingRunService } from './runs/billingRuns.service.js';

export function createScheduleJobs(billingRunService: BillingRunService): JobDefinition[] {
  return [
    {
      // Saving a schedule or a rent also starts it at once.
      name: BILLING_RUN_JOB,
      schedule: '* * * * *',
      async run() {
        await billingRunService.issueDueInvoices();
        await billingRunService.announceRuns();
      },
    },
  ];
}
