import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';

export function createDocumentJobs({ certificateWarningService }: Services): JobDefinition[] {
  return [
    {
      name: 'warn_of_certificate_expiry',
      schedule: '5 * * * *',
      run: () => certificateWarningService.warnOfExpiry(),
    },
  ];
}
