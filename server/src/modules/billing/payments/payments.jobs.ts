import type { JobDefinition } from '../../../common/jobs.js';
import type { Services } from '../../../services.js';

export function createPaymentJobs({ reconciliationService }: Services): JobDefinition[] {
  return [
    {
      name: 'reconcile_checkouts',
      schedule: '* * * * *',
      run: () => reconciliationService.reconcileCheckouts(),
    },
  ];
}
