import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { createFileJobs } from './files.jobs.js';
import { createFilesRouter } from './files.routes.js';
import { FileService } from './files.service.js';
import { UploadLimitService } from './uploadLimits.service.js';

export function createFilesModule(dependencies: Dependencies, middleware: Middleware) {
  const fileService = new FileService(dependencies);
  const uploadLimitService = new UploadLimitService(dependencies);
  return {
    services: { fileService },
    routers: [createFilesRouter(middleware, fileService, uploadLimitService)],
    jobs: createFileJobs(fileService),
  };
}

export type FileServices = ReturnType<typeof createFilesModule>['services'];
