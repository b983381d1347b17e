import type { JobDefinition } from '../../../common/jobs.js';
import type { PassService } from './passes.service.js';

export function createPassJobs(passService: PassService): JobDefinition[] {
  return [
    {
      name: 'advance_pass_requests',
      schedule: '* * * * *',
      run: () => passService.advancePassRequests(),
    },
    {
      name: 'reject_expired_pass_requests',
      schedule: '* * * * *',
      run: () => passService.rejectExpiredRequests(),
    },
  ];
}
