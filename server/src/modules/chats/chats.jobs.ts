import type { JobDefinition } from '../../common/jobs.js';
import type { ChatLifecycleService } from './chatLifecycle.service.js';

export function createChatJobs(chatLifecycleService: ChatLifecycleService): JobDefinition[] {
  return [
    {
      name: 'delete_orphaned_threads',
      schedule: '50 3 * * *',
      run: () => chatLifecycleService.deleteOrphanedThreads(),
    },
  ];
}
