import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { ErrorReportService } from './errorReports.service.js';
import { systemOperations } from './system.openapi.js';
import { createSystemRouter } from './system.routes.js';
import { SystemService } from './system.service.js';

export type SystemServices = {
  errorReportService: ErrorReportService;
  systemService: SystemService;
};

export function createSystemServices(dependencies: Dependencies): SystemServices {
  return {
    errorReportService: new ErrorReportService(dependencies),
    systemService: new SystemService(dependencies),
  };
}

export const systemModule: ApiModule = {
  routerFactories: [createSystemRouter],
  operations: systemOperations,
};
