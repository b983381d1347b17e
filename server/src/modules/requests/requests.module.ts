import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { AssigneeService } from './assignees.service.js';
import { createPassesRouter } from './passes.routes.js';
import { PassService } from './passes.service.js';
import { createRequestActionsRouter } from './requestActions.routes.js';
import { RequestActionService } from './requestActions.service.js';
import { RequestCreationService } from './requestCreation.service.js';
import { RequestEventService } from './requestEvents.service.js';
import { RequestFileService } from './requestFiles.service.js';
import { RequestLifecycleService } from './requestLifecycle.service.js';
import { createRequestJobs } from './requests.jobs.js';
import { createRequestsRouter } from './requests.routes.js';
import { RequestService } from './requests.service.js';

export function createRequestsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const { fileService, membershipService } = services;
  const eventService = new RequestEventService(dependencies, services);
  const assigneeService = new AssigneeService(dependencies, membershipService, eventService);
  const passService = new PassService(dependencies);
  const requestActionService = new RequestActionService(dependencies, services, eventService);
  const requestCreationService = new RequestCreationService(dependencies, services, eventService);
  const requestFileService = new RequestFileService(dependencies, fileService);
  const requestService = new RequestService(dependencies);
  return {
    services: {
      assigneeService,
      requestActionService,
      requestCreationService,
      requestLifecycleService: new RequestLifecycleService(dependencies, services, eventService),
      requestService,
    },
    routers: [
      createRequestsRouter(
        middleware,
        assigneeService,
        requestCreationService,
        requestFileService,
        requestService,
      ),
      createRequestActionsRouter(middleware, assigneeService, requestActionService, requestService),
      createPassesRouter(middleware, passService),
    ],
    jobs: createRequestJobs(assigneeService),
  };
}

export type RequestServices = ReturnType<typeof createRequestsModule>['services'];
