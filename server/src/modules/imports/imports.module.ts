import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import { AccountImporter } from './accounts/accountImporter.js';
import { ColumnChoiceService } from './columns/columnChoices.service.js';
import { ImportPlanner } from './importPlanner.js';
import { ImportRunService } from './importRuns.service.js';
import { createImportJobs } from './imports.jobs.js';
import { createImportsRouter } from './imports.routes.js';
import { ImportService } from './imports.service.js';
import { InvoiceImporter } from './invoices/invoiceImporter.js';

export function createImportsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: BillingServices & MembershipServices,
) {
  const planner = new ImportPlanner(
    dependencies,
    new AccountImporter(services),
    new InvoiceImporter(dependencies, services),
  );
  const importRunService = new ImportRunService(dependencies, planner);
  const importService = new ImportService(dependencies, planner, importRunService);
  return {
    services: { columnChoiceService: new ColumnChoiceService(dependencies), importRunService },
    routers: [createImportsRouter(middleware, importService)],
    jobs: createImportJobs(importRunService),
  };
}

export type ImportServices = ReturnType<typeof createImportsModule>['services'];
