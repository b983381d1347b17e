import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { createRequestActionsRouter } from './actions/requestActions.routes.js';
import { RequestActionService } from './actions/requestActions.service.js';
import { RequestLifecycleService } from './actions/requestLifecycle.service.js';
import { createAssigneeJobs } from './assignees/assignees.jobs.js';
import { AssigneeService } from './assignees/assignees.service.js';
import { RequestCreationService } from './creation/requestCreation.service.js';
import { RequestEventService } from './history/requestEvents.service.js';
import { createPassesRouter } from './passes/passes.routes.js';
import { PassService } from './passes/passes.service.js';
import { RequestFileService } from './records/requestFiles.service.js';
import { createRequestsRouter } from './records/requests.routes.js';
import { RequestService } from './records/requests.service.js';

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
    jobs: createAssigneeJobs(assigneeService),
  };
}

export type RequestServices = ReturnType<typeof createRequestsModule>['services'];
