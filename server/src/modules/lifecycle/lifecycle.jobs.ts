import type { JobDefinition } from '../../common/jobs.js';
import type { GuestLifecycleService } from './guestLifecycle.service.js';

export function createLifecycleJobs(guestLifecycleService: GuestLifecycleService): JobDefinition[] {
  return [
    {
      name: 'delete_unused_guests',
      schedule: '40 3 * * *',
      run: () => guestLifecycleService.deleteUnusedGuests(),
    },
  ];
}
