import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { ErrorReportService } from './errorReports.service.js';
import { createSystemRouter } from './system.routes.js';
import { SystemService } from './system.service.js';

export function createSystemModule(dependencies: Dependencies, middleware: Middleware) {
  const errorReportService = new ErrorReportService(dependencies);
  const systemService = new SystemService(dependencies);
  return { routers: [createSystemRouter(middleware, errorReportService, systemService)] };
}
