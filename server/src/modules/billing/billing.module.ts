import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { CreditNoteService } from './accounts/creditNotes.service.js';
import { ManagerActionRunner } from './accounts/managerActions.js';
import { PaymentRecorder } from './accounts/paymentRecorder.js';
import { createPostingsRouter } from './accounts/postings.routes.js';
import { createReceivablesRouter } from './accounts/receivables.routes.js';
import { ReceivableService } from './accounts/receivables.service.js';
import { RecordedPaymentService } from './accounts/recordedPayments.service.js';
import { RefundService } from './accounts/refunds.service.js';
import { createStatementsRouter } from './accounts/statements.routes.js';
import { StatementService } from './accounts/statements.service.js';
import { createBatchesRouter } from './batches/batches.routes.js';
import { InvoiceBatchService } from './batches/batches.service.js';
import { InvoiceCancellationService } from './collection/cancellation.service.js';
import { createCollectionRouter } from './collection/collection.routes.js';
import { createExtensionsRouter } from './collection/extensions.routes.js';
import { DueDateExtensionService } from './collection/extensions.service.js';
import { VoidingService } from './collection/voiding.service.js';
import { createReminderJobs } from './collection/reminders.jobs.js';
import { InvoiceReminderService } from './collection/reminders.service.js';
import { DocumentPrinter } from './documents/documentPrinter.js';
import { createBillingDocumentsRouter } from './documents/documents.routes.js';
import { BillingDocumentService } from './documents/documents.service.js';
import { createUndeliveredInvoicesRouter } from './documents/undeliveredInvoices.routes.js';
import { UndeliveredInvoiceService } from './documents/undeliveredInvoices.service.js';
import { InvoiceNotifier } from './invoices/invoiceNotifier.js';
import { createInvoicesRouter } from './invoices/invoices.routes.js';
import { InvoiceService } from './invoices/invoices.service.js';
import { createIssuersRouter } from './issuers/issuers.routes.js';
import { IssuerService } from './issuers/issuers.service.js';
import { InvoiceCreationService } from './issuing/invoiceCreation.service.js';
import { createIssuingRouter } from './issuing/issuing.routes.js';
import { IssuingService } from './issuing/issuing.service.js';
import { LedgerService } from './ledger/ledger.service.js';
import { createMonthEndRouter } from './monthEnd/monthEnd.routes.js';
import { MonthEndService } from './monthEnd/monthEnd.service.js';
import { CheckoutService } from './payments/checkouts.service.js';
import { PaymentReviewService } from './payments/paymentReviews.service.js';
import { createPaymentJobs } from './payments/payments.jobs.js';
import { createPaymentsRouter } from './payments/payments.routes.js';
import { PaymentService } from './payments/payments.service.js';
import { ReconciliationService } from './payments/reconciliation.service.js';
import { SettlementService } from './payments/settlement.service.js';
import { createReportsRouter } from './reports/reports.routes.js';
import { BillingReportService } from './reports/reports.service.js';

export function createBillingModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: MembershipServices & NotificationServices & UserServices,
) {
  const notifier = new InvoiceNotifier(dependencies, services);
  const ledgerService = new LedgerService(dependencies);
  const invoiceService = new InvoiceService(dependencies);
  const invoiceCreationService = new InvoiceCreationService(dependencies, ledgerService, notifier);
  const settlementService = new SettlementService(dependencies, ledgerService, notifier);
  const paymentReviewService = new PaymentReviewService(dependencies, notifier);
  const checkoutService = new CheckoutService(
    dependencies,
    settlementService,
    paymentReviewService,
  );
  const actionRunner = new ManagerActionRunner(dependencies, checkoutService);
  const paymentRecorder = new PaymentRecorder(dependencies, ledgerService, notifier);
  const recordedPaymentService = new RecordedPaymentService(
    dependencies,
    ledgerService,
    actionRunner,
    paymentRecorder,
    notifier,
  );
  const creditNoteService = new CreditNoteService(
    dependencies,
    ledgerService,
    actionRunner,
    notifier,
  );
  const refundService = new RefundService(dependencies, ledgerService, actionRunner, notifier);
  const statementService = new StatementService(dependencies);
  const receivableService = new ReceivableService(dependencies, notifier);
  const dueDateExtensionService = new DueDateExtensionService(dependencies, notifier);
  const voidingService = new VoidingService(
    dependencies,
    ledgerService,
    actionRunner,
    notifier,
    services.membershipService,
  );
  const invoiceBatchService = new InvoiceBatchService(dependencies, voidingService);
  const monthEndService = new MonthEndService(dependencies, services.pushService);
  const billingReportService = new BillingReportService(dependencies);
  const printer = new DocumentPrinter(dependencies);
  const documentService = new BillingDocumentService(dependencies, printer);
  const undeliveredInvoiceService = new UndeliveredInvoiceService(dependencies, printer);
  const issuerService = new IssuerService(dependencies, services);
  const invoiceReminderService = new InvoiceReminderService(dependencies, notifier, services);
  const issuingService = new IssuingService(
    dependencies,
    invoiceCreationService,
    invoiceBatchService,
    services,
  );
  const paymentService = new PaymentService(dependencies, checkoutService, notifier);
  const reconciliationService = new ReconciliationService(
    dependencies,
    checkoutService,
    settlementService,
    paymentReviewService,
  );
  return {
    services: {
      checkoutService,
      creditNoteService,
      dueDateExtensionService,
      invoiceBatchService,
      invoiceCancellationService: new InvoiceCancellationService(voidingService, creditNoteService),
      invoiceCreationService,
      invoiceReminderService,
      invoiceService,
      issuerService,
      managerActionRunner: actionRunner,
      monthEndService,
      paymentRecorder,
      paymentReviewService,
      paymentService,
      recordedPaymentService,
      refundService,
      settlementService,
      voidingService,
    },
    routers: [
      createInvoicesRouter(middleware, invoiceService),
      createPaymentsRouter(middleware, checkoutService, paymentReviewService, paymentService),
      createMonthEndRouter(middleware, monthEndService),
      createReportsRouter(middleware, billingReportService),
      createBillingDocumentsRouter(middleware, documentService),
      createUndeliveredInvoicesRouter(middleware, undeliveredInvoiceService),
      createIssuersRouter(middleware, issuerService),
      createIssuingRouter(middleware, invoiceService, issuingService),
      createBatchesRouter(middleware, invoiceBatchService),
      createCollectionRouter(
        middleware,
        voidingService,
        recordedPaymentService,
        refundService,
        invoiceReminderService,
      ),
      createExtensionsRouter(middleware, dueDateExtensionService),
      createReceivablesRouter(middleware, receivableService),
      createPostingsRouter(middleware, recordedPaymentService, creditNoteService, refundService),
      createStatementsRouter(middleware, statementService),
    ],
    jobs: [
      ...createPaymentJobs(reconciliationService),
      ...createReminderJobs(invoiceReminderService),
    ],
  };
}

export type BillingServices = ReturnType<typeof createBillingModule>['services'];
