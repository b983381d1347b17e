import type { JobDefinition } from '../../common/jobs.js';
import { DELIVER_ANNOUNCEMENTS_JOB } from './announcements.repository.js';
import type { AnnouncementService } from './announcements.service.js';

export function createNewsJobs(announcementService: AnnouncementService): JobDefinition[] {
  return [
    {
      name: DELIVER_ANNOUNCEMENTS_JOB,
      // Publishing enqueues this job. The schedule resumes a delivery that failed or was killed.
      schedule: '* * * * *',
      run: () => announcementService.deliverAnnouncements(),
    },
  ];
}
