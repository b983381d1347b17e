import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';

export function createLifecycleJobs({ guestLifecycleService }: Services): JobDefinition[] {
  return [
    {
      name: 'delete_unused_guests',
      schedule: '40 3 * * *',
      run: () => guestLifecycleService.deleteUnusedGuests(),
    },
  ];
}
