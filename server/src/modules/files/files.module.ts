import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { createFileJobs } from './files.jobs.js';
import { fileOperations } from './files.openapi.js';
import { createFilesRouter } from './files.routes.js';
import { FileService } from './files.service.js';
import { UploadLimitService } from './uploadLimits.service.js';

export type FileServices = { fileService: FileService; uploadLimitService: UploadLimitService };

export function createFileServices(dependencies: Dependencies): FileServices {
  return {
    fileService: new FileService(dependencies),
    uploadLimitService: new UploadLimitService(dependencies),
  };
}

export const filesModule: ApiModule = {
  routerFactories: [createFilesRouter],
  operations: fileOperations,
  createJobs: createFileJobs,
};
