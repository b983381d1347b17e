import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';

export function createChatJobs({ chatLifecycleService }: Services): JobDefinition[] {
  return [
    {
      name: 'delete_orphaned_threads',
      schedule: '50 3 * * *',
      run: () => chatLifecycleService.deleteOrphanedThreads(),
    },
  ];
}
