import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserServices } from '../users/users.module.js';
import { createAuthJobs } from './auth.jobs.js';
import { authOperations } from './auth.openapi.js';
import { createAuthRouter } from './auth.routes.js';
import { GuestSessionService } from './guestSessions.service.js';
import { OneTimeCodeService } from './oneTimeCodes.service.js';
import { SessionService } from './sessions.service.js';
import { SignInService } from './signIn.service.js';
import { UnlockKeyService } from './unlockKeys.service.js';

export type AuthServices = {
  guestSessionService: GuestSessionService;
  oneTimeCodeService: OneTimeCodeService;
  sessionService: SessionService;
  signInService: SignInService;
};

export function createAuthServices(
  dependencies: Dependencies,
  { userService }: UserServices,
): AuthServices {
  const sessionService = new SessionService(dependencies);
  const oneTimeCodeService = new OneTimeCodeService(dependencies);
  const signInService = new SignInService(
    dependencies,
    userService,
    sessionService,
    oneTimeCodeService,
    new UnlockKeyService(dependencies, oneTimeCodeService),
  );
  const guestSessionService = new GuestSessionService(dependencies, userService, sessionService);
  return { guestSessionService, oneTimeCodeService, sessionService, signInService };
}

export const authModule: ApiModule = {
  routerFactories: [createAuthRouter],
  operations: authOperations,
  createJobs: createAuthJobs,
};
