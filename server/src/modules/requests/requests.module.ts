import type { ApiModule } from '../../apiModule.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { AssigneeService } from './assignees.service.js';
import { passOperations } from './passes.openapi.js';
import { createPassesRouter } from './passes.routes.js';
import { PassService } from './passes.service.js';
import { requestActionOperations } from './requestActions.openapi.js';
import { createRequestActionsRouter } from './requestActions.routes.js';
import { RequestActionService } from './requestActions.service.js';
import { RequestCreationService } from './requestCreation.service.js';
import { RequestEventService } from './requestEvents.service.js';
import { RequestFileService } from './requestFiles.service.js';
import { RequestLifecycleService } from './requestLifecycle.service.js';
import { createRequestJobs } from './requests.jobs.js';
import { REQUEST_ACTIONS_PER_USER } from './requests.limits.js';
import { requestOperations } from './requests.openapi.js';
import { createRequestsRouter } from './requests.routes.js';
import { RequestService } from './requests.service.js';

export type RequestServices = {
  assigneeService: AssigneeService;
  passService: PassService;
  requestActionService: RequestActionService;
  requestCreationService: RequestCreationService;
  requestFileService: RequestFileService;
  requestLifecycleService: RequestLifecycleService;
  requestService: RequestService;
};

export function createRequestServices(
  dependencies: Dependencies,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
): RequestServices {
  const { fileService, membershipService } = services;
  const eventService = new RequestEventService(dependencies, services);
  const limiter = new RateLimiter(dependencies.pool, REQUEST_ACTIONS_PER_USER);
  return {
    assigneeService: new AssigneeService(dependencies, membershipService, eventService, limiter),
    passService: new PassService(dependencies),
    requestActionService: new RequestActionService(dependencies, services, eventService, limiter),
    requestCreationService: new RequestCreationService(dependencies, services, eventService),
    requestFileService: new RequestFileService(dependencies, fileService),
    requestLifecycleService: new RequestLifecycleService(dependencies, services, eventService),
    requestService: new RequestService(dependencies),
  };
}

export const requestsModule: ApiModule = {
  routerFactories: [createRequestsRouter, createRequestActionsRouter, createPassesRouter],
  operations: [...requestOperations, ...requestActionOperations, ...passOperations],
  createJobs: createRequestJobs,
};
