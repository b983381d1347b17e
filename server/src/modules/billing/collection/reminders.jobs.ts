import type { JobDefinition } from '../../../common/jobs.js';
import { OVERDUE_REMINDERS_JOB } from './reminderRuns.repository.js';
import type { InvoiceReminderService } from './reminders.service.js';

export function createReminderJobs(
  invoiceReminderService: InvoiceReminderService,
): JobDefinition[] {
  return [
    {
      name: 'send_invoice_reminders',
      schedule: '0,30 * * * *',
      run: () => invoiceReminderService.sendScheduledReminders(),
    },
    {
      // A request also starts it at once. The schedule continues a run after a crash.
      name: OVERDUE_REMINDERS_JOB,
      schedule: '* * * * *',
      run: () => invoiceReminderService.continueRuns(),
    },
  ];
}
