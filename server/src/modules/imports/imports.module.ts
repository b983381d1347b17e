import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import { AccountImporter } from './accounts/accountImporter.js';
import { ImportPlanner } from './importPlanner.js';
import { ImportRunService } from './importRuns.service.js';
import { createImportJobs } from './imports.jobs.js';
import { importOperations } from './imports.openapi.js';
import { createImportsRouter } from './imports.routes.js';
import { ImportService } from './imports.service.js';
import { InvoiceImporter } from './invoices/invoiceImporter.js';

export type ImportServices = { importRunService: ImportRunService; importService: ImportService };

export function createImportServices(
  dependencies: Dependencies,
  services: BillingServices & MembershipServices,
): ImportServices {
  const planner = new ImportPlanner(
    dependencies,
    new AccountImporter(services),
    new InvoiceImporter(dependencies, services),
  );
  const importRunService = new ImportRunService(dependencies, planner);
  return {
    importRunService,
    importService: new ImportService(dependencies, planner, importRunService),
  };
}

export const importsModule: ApiModule = {
  routerFactories: [createImportsRouter],
  operations: importOperations,
  createJobs: createImportJobs,
};
