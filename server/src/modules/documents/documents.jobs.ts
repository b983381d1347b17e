import type { JobDefinition } from '../../common/jobs.js';
import type { CertificateWarningService } from './certificateWarnings.service.js';

export function createDocumentJobs(
  certificateWarningService: CertificateWarningService,
): JobDefinition[] {
  return [
    {
      name: 'warn_of_certificate_expiry',
      schedule: '5 * * * *',
      run: () => certificateWarningService.warnOfExpiry(),
    },
  ];
}
