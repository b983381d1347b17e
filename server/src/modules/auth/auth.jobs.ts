import type { JobDefinition } from '../../common/jobs.js';
import type { SessionService } from './sessions.service.js';
import type { SignInService } from './signIn.service.js';

export function createAuthJobs(
  sessionService: SessionService,
  signInService: SignInService,
): JobDefinition[] {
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
