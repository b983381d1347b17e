import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';

export function createRequestJobs({ assigneeService }: Services): JobDefinition[] {
  return [
    {
      name: 'delete_expired_positions',
      schedule: '*/5 * * * *',
      run: () => assigneeService.deleteExpiredPositions(),
    },
  ];
}
