import type { JobDefinition } from '../../common/jobs.js';
import type { EmailRejectionService } from './emailRejections.service.js';
import { SEND_EMAIL_JOB } from './emails.repository.js';
import type { EmailService } from './emails.service.js';
import type { NotificationService } from './notifications.service.js';
import type { PushService } from './push.service.js';

export function createNotificationJobs(
  emailRejectionService: EmailRejectionService,
  emailService: EmailService,
  notificationService: NotificationService,
  pushService: PushService,
): JobDefinition[] {
  return [
    { name: SEND_EMAIL_JOB, concurrency: 8, run: payload => emailService.sendQueuedEmail(payload) },
    {
      name: 'retry_stalled_emails',
      schedule: '* * * * *',
      run: () => emailService.retryStalledEmails(),
    },
    {
      name: 'delete_expired_email_rejections',
      schedule: '25 3 * * *',
      run: () => emailRejectionService.deleteExpiredRejections(),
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
