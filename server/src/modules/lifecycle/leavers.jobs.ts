import type { JobDefinition } from '../../common/jobs.js';
import type { LeaverService } from './leavers.service.js';

export function createLeaverJobs(leaverService: LeaverService): JobDefinition[] {
  return [
    {
      name: 'archive_leavers',
      // Every time zone's midnight is on a quarter of an hour.
      schedule: '*/15 * * * *',
      run: () => leaverService.archiveLeavers(),
    },
  ];
}
