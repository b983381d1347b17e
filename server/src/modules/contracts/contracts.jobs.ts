import type { JobDefinition } from '../../common/jobs.js';
import type { ContractReminderService } from './endReminders.service.js';

export function createContractJobs(reminderService: ContractReminderService): JobDefinition[] {
  return [
    {
      name: 'send_contract_reminders',
      schedule: '0,30 * * * *',
      run: () => reminderService.sendReminders(),
    },
  ];
}
