import type { JobDefinition } from '../../../common/jobs.js';
import type { Services } from '../../../services.js';

export function createReminderJobs({ invoiceReminderService }: Services): JobDefinition[] {
  return [
    {
      name: 'send_invoice_reminders',
      schedule: '0,30 * * * *',
      run: () => invoiceReminderService.sendScheduledReminders(),
    },
  ];
}
