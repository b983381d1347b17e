import type { JobDefinition } from '../../common/jobs.js';
import type { Services } from '../../services.js';

export function createAuthJobs({ sessionService, signInService }: Services): JobDefinition[] {
  return [
    {
      name: 'delete_expired_codes',
      schedule: '10 * * * *',
      run: () => signInService.deleteExpiredCodes(),
    },
    {
      name: 'delete_expired_tokens',
      schedule: '20 3 * * *',
      run: () => sessionService.deleteExpiredTokens(),
    },
  ];
}
