import type { JobDefinition } from '../../common/jobs.js';
import type { ChatLifecycleService } from './chatLifecycle.service.js';
import type { UnreadEmailService } from './unreadEmails.service.js';

export function createChatJobs(
  chatLifecycleService: ChatLifecycleService,
  unreadEmailService: UnreadEmailService,
): JobDefinition[] {
  return [
    {
      name: 'delete_orphaned_threads',
      schedule: '50 3 * * *',
      run: () => chatLifecycleService.deleteOrphanedThreads(),
    },
    {
      name: 'send_unread_message_emails',
      schedule: '* * * * *',
      run: () => unreadEmailService.sendThreadEmails(),
    },
    {
      // The summary is due at a local time, and every zone's offset is a multiple of 15 minutes.
      name: 'send_unread_message_summaries',
      schedule: '*/15 * * * *',
      run: () => unreadEmailService.sendDailySummaries(),
    },
  ];
}
