import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { UserServices } from '../users/users.module.js';
import { createAuthJobs } from './auth.jobs.js';
import { createAuthRouter } from './auth.routes.js';
import { GuestSessionService } from './guestSessions.service.js';
import { OneTimeCodeService } from './oneTimeCodes.service.js';
import type { SessionService } from './sessions.service.js';
import { SignInService } from './signIn.service.js';
import { UnlockKeyService } from './unlockKeys.service.js';

export function createAuthModule(
  dependencies: Dependencies,
  middleware: Middleware,
  { userService }: UserServices,
  sessionService: SessionService,
) {
  const oneTimeCodeService = new OneTimeCodeService(dependencies);
  const signInService = new SignInService(
    dependencies,
    userService,
    sessionService,
    oneTimeCodeService,
    new UnlockKeyService(dependencies, oneTimeCodeService),
  );
  const guestSessionService = new GuestSessionService(dependencies, userService, sessionService);
  return {
    services: { oneTimeCodeService, sessionService, signInService },
    routers: [createAuthRouter(middleware, guestSessionService, signInService)],
    jobs: createAuthJobs(sessionService, signInService),
  };
}

export type AuthServices = ReturnType<typeof createAuthModule>['services'];
