import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { ImportServices } from '../imports/imports.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { createBankStatementJobs } from './bankStatements.jobs.js';
import { StatementCommitService } from './statements/commits.service.js';
import { createBankStatementsRouter } from './statements/statements.routes.js';
import { BankStatementService } from './statements/statements.service.js';
import { StatementWriter } from './statements/statementWriter.js';
import { StatementUploadService } from './statements/uploads.service.js';
import { TransferRecorder } from './transfers/transferRecorder.js';
import { createBankTransfersRouter } from './transfers/transfers.routes.js';
import { BankTransferService } from './transfers/transfers.service.js';

export function createBankStatementsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: BillingServices & ImportServices & NotificationServices,
) {
  const { columnChoiceService, managerActionRunner, paymentRecorder, pushService } = services;
  const recorder = new TransferRecorder(dependencies, paymentRecorder);
  const statementService = new BankStatementService(dependencies, columnChoiceService, pushService);
  const statementUploadService = new StatementUploadService(
    dependencies,
    statementService,
    columnChoiceService,
    new StatementWriter(dependencies, pushService),
  );
  const commitService = new StatementCommitService(
    dependencies,
    statementService,
    recorder,
    services,
  );
  const transferService = new BankTransferService(
    dependencies,
    managerActionRunner,
    recorder,
    pushService,
  );
  return {
    services: { statementUploadService },
    routers: [
      createBankStatementsRouter(
        middleware,
        statementService,
        statementUploadService,
        commitService,
      ),
      createBankTransfersRouter(middleware, transferService),
    ],
    jobs: createBankStatementJobs(commitService),
  };
}
