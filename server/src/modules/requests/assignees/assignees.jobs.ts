import type { JobDefinition } from '../../../common/jobs.js';
import type { AssigneeService } from './assignees.service.js';

export function createAssigneeJobs(assigneeService: AssigneeService): JobDefinition[] {
  return [
    {
      name: 'delete_expired_positions',
      schedule: '*/5 * * * *',
      run: () => assigneeService.deleteExpiredPositions(),
    },
  ];
}
