import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';
import { DELIVER_ANNOUNCEMENTS_JOB } from './announcements.repository.js';

export function createNewsJobs({ announcementService }: Services): JobDefinition[] {
  return [
    {
      name: DELIVER_ANNOUNCEMENTS_JOB,
      // Publishing enqueues this job. The schedule resumes a delivery that failed or was killed.
      schedule: '* * * * *',
      run: () => announcementService.deliverAnnouncements(),
    },
  ];
}
