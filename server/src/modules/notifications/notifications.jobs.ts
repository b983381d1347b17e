import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';
import { SEND_EMAIL_JOB } from './emails.repository.js';

export function createNotificationJobs({
  emailService,
  notificationService,
  pushService,
}: Services): JobDefinition[] {
  return [
    { name: SEND_EMAIL_JOB, concurrency: 8, run: payload => emailService.sendQueuedEmail(payload) },
    {
      name: 'retry_stalled_emails',
      schedule: '* * * * *',
      run: () => emailService.retryStalledEmails(),
    },
    {
      name: 'delete_expired_push_events',
      schedule: '*/15 * * * *',
      run: () => pushService.deleteExpiredEvents(),
    },
    {
      name: 'delete_expired_notifications',
      schedule: '20 3 * * *',
      run: () => notificationService.deleteExpiredNotifications(),
    },
  ];
}
