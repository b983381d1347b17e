import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { createRequestActionsRouter } from './actions/requestActions.routes.js';
import { RequestActionService } from './actions/requestActions.service.js';
import { RequestLifecycleService } from './actions/requestLifecycle.service.js';
import { createRequestTriageRouter } from './actions/requestTriage.routes.js';
import { createAssigneeJobs } from './assignees/assignees.jobs.js';
import { AssigneeService } from './assignees/assignees.service.js';
import { RequestCreationService } from './creation/requestCreation.service.js';
import { RequestEventService } from './history/requestEvents.service.js';
import { DuplicateService } from './links/duplicates.service.js';
import { RequestNoteService } from './notes/requestNotes.service.js';
import { GateService } from './passes/gate.service.js';
import { createPassJobs } from './passes/passes.jobs.js';
import { createPassesRouter } from './passes/passes.routes.js';
import { PassService } from './passes/passes.service.js';
import { RequestFileService } from './records/requestFiles.service.js';
import { RequestListService } from './records/requestLists.service.js';
import { createRequestsRouter } from './records/requests.routes.js';
import { RequestService } from './records/requests.service.js';
import { createTargetsRouter } from './targets/targets.routes.js';
import { TargetService } from './targets/targets.service.js';

export function createRequestsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const { fileService, membershipService } = services;
  const eventService = new RequestEventService(dependencies, services);
  const assigneeService = new AssigneeService(dependencies, membershipService, eventService);
  const duplicateService = new DuplicateService(dependencies, eventService);
  const gateService = new GateService(dependencies, eventService);
  const passService = new PassService(dependencies, eventService);
  const requestActionService = new RequestActionService(
    dependencies,
    services,
    eventService,
    duplicateService,
  );
  const requestCreationService = new RequestCreationService(dependencies, services, eventService);
  const requestFileService = new RequestFileService(dependencies, fileService);
  const requestListService = new RequestListService(dependencies);
  const requestNoteService = new RequestNoteService(dependencies, services, eventService);
  const requestService = new RequestService(dependencies);
  return {
    services: {
      assigneeService,
      gateService,
      passService,
      requestActionService,
      requestCreationService,
      requestDuplicateService: duplicateService,
      requestLifecycleService: new RequestLifecycleService(
        dependencies,
        services,
        eventService,
        duplicateService,
      ),
      requestListService,
      requestNoteService,
      requestService,
    },
    routers: [
      createRequestsRouter(
        middleware,
        assigneeService,
        requestCreationService,
        requestFileService,
        requestListService,
        requestService,
      ),
      createRequestActionsRouter(middleware, assigneeService, requestActionService, requestService),
      createRequestTriageRouter(
        middleware,
        duplicateService,
        requestActionService,
        requestNoteService,
        requestService,
      ),
      createPassesRouter(middleware, gateService, passService),
      createTargetsRouter(middleware, new TargetService(dependencies, eventService)),
    ],
    jobs: [...createAssigneeJobs(assigneeService), ...createPassJobs(passService)],
  };
}

export type RequestServices = ReturnType<typeof createRequestsModule>['services'];
