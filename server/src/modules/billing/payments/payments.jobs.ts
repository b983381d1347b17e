import type { JobDefinition } from '../../../common/jobs.js';
import type { ReconciliationService } from './reconciliation.service.js';

export function createPaymentJobs(reconciliationService: ReconciliationService): JobDefinition[] {
  return [
    {
      name: 'reconcile_checkouts',
      schedule: '* * * * *',
      run: () => reconciliationService.reconcileCheckouts(),
    },
  ];
}
