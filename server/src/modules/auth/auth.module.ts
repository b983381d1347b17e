import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { createAuthJobs } from './auth.jobs.js';
import { createAuthRouter } from './auth.routes.js';
import { createDeviceSessionsRouter } from './deviceSessions.routes.js';
import { DeviceSessionService } from './deviceSessions.service.js';
import { GuestSessionService } from './guestSessions.service.js';
import { OneTimeCodeService } from './oneTimeCodes.service.js';
import type { SessionService } from './sessions.service.js';
import { SignInService } from './signIn.service.js';
import { UnlockKeyService } from './unlockKeys.service.js';
import { VerificationCodeService } from './verificationCodes.service.js';

export function createAuthModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: NotificationServices & UserServices,
  sessionService: SessionService,
) {
  const { userService } = services;
  const oneTimeCodeService = new OneTimeCodeService(dependencies);
  const verificationCodeService = new VerificationCodeService(dependencies, oneTimeCodeService);
  const deviceSessionService = new DeviceSessionService(dependencies, services, sessionService);
  const signInService = new SignInService(
    dependencies,
    userService,
    deviceSessionService,
    verificationCodeService,
    new UnlockKeyService(dependencies, oneTimeCodeService),
  );
  const guestSessionService = new GuestSessionService(dependencies, userService, sessionService);
  return {
    services: { oneTimeCodeService, sessionService, signInService, verificationCodeService },
    routers: [
      createAuthRouter(middleware, guestSessionService, signInService),
      createDeviceSessionsRouter(middleware, deviceSessionService),
    ],
    jobs: createAuthJobs(sessionService, signInService),
  };
}

export type AuthServices = ReturnType<typeof createAuthModule>['services'];
