import type { ApiModule } from '../../apiModule.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { batchOperations } from './batches/batches.openapi.js';
import { createBatchesRouter } from './batches/batches.routes.js';
import { InvoiceBatchService } from './batches/batches.service.js';
import { BILLING_ACTIONS_PER_USER } from './billing.limits.js';
import { CheckoutService } from './payments/checkouts.service.js';
import { collectionOperations } from './collection/collection.openapi.js';
import { createCollectionRouter } from './collection/collection.routes.js';
import { CollectionService } from './collection/collection.service.js';
import { InvoiceCreationService } from './issuing/invoiceCreation.service.js';
import { InvoiceDocumentService } from './invoices/invoiceDocuments.service.js';
import { InvoiceNotifier } from './invoices/invoiceNotifier.js';
import { invoiceOperations } from './invoices/invoices.openapi.js';
import { createInvoicesRouter } from './invoices/invoices.routes.js';
import { InvoiceService } from './invoices/invoices.service.js';
import { issuingOperations } from './issuing/issuing.openapi.js';
import { createIssuingRouter } from './issuing/issuing.routes.js';
import { IssuingService } from './issuing/issuing.service.js';
import { createPaymentJobs } from './payments/payments.jobs.js';
import { paymentOperations } from './payments/payments.openapi.js';
import { createPaymentsRouter } from './payments/payments.routes.js';
import { PaymentReviewService } from './payments/paymentReviews.service.js';
import { ReconciliationService } from './payments/reconciliation.service.js';
import { PaymentService } from './payments/payments.service.js';
import { createReminderJobs } from './collection/reminders.jobs.js';
import { InvoiceReminderService } from './collection/reminders.service.js';
import { reportOperations } from './reports/reports.openapi.js';
import { createReportsRouter } from './reports/reports.routes.js';
import { BillingReportService } from './reports/reports.service.js';
import { SettlementService } from './payments/settlement.service.js';

export type BillingServices = {
  billingReportService: BillingReportService;
  checkoutService: CheckoutService;
  collectionService: CollectionService;
  invoiceBatchService: InvoiceBatchService;
  invoiceCreationService: InvoiceCreationService;
  invoiceDocumentService: InvoiceDocumentService;
  invoiceReminderService: InvoiceReminderService;
  invoiceService: InvoiceService;
  issuingService: IssuingService;
  paymentReviewService: PaymentReviewService;
  paymentService: PaymentService;
  reconciliationService: ReconciliationService;
  settlementService: SettlementService;
};

export function createBillingServices(
  dependencies: Dependencies,
  services: MembershipServices & NotificationServices,
): BillingServices {
  const notifier = new InvoiceNotifier(dependencies, services);
  const actionLimiter = new RateLimiter(dependencies.pool, BILLING_ACTIONS_PER_USER);
  const invoiceService = new InvoiceService(dependencies);
  const invoiceCreationService = new InvoiceCreationService(dependencies, notifier);
  const settlementService = new SettlementService(dependencies, notifier);
  const paymentReviewService = new PaymentReviewService(dependencies, notifier, actionLimiter);
  const checkoutService = new CheckoutService(
    dependencies,
    settlementService,
    paymentReviewService,
  );
  const collectionService = new CollectionService(
    dependencies,
    checkoutService,
    notifier,
    actionLimiter,
    services.membershipService,
  );
  const invoiceBatchService = new InvoiceBatchService(dependencies, collectionService);
  return {
    billingReportService: new BillingReportService(dependencies),
    checkoutService,
    collectionService,
    invoiceBatchService,
    invoiceCreationService,
    invoiceDocumentService: new InvoiceDocumentService(dependencies, invoiceService),
    invoiceReminderService: new InvoiceReminderService(
      dependencies,
      notifier,
      actionLimiter,
      services,
    ),
    invoiceService,
    issuingService: new IssuingService(
      dependencies,
      invoiceCreationService,
      invoiceBatchService,
      services,
      actionLimiter,
    ),
    paymentReviewService,
    paymentService: new PaymentService(dependencies, checkoutService, notifier),
    reconciliationService: new ReconciliationService(
      dependencies,
      checkoutService,
      settlementService,
      paymentReviewService,
    ),
    settlementService,
  };
}

export const billingModule: ApiModule = {
  routerFactories: [
    createInvoicesRouter,
    createPaymentsRouter,
    createReportsRouter,
    createIssuingRouter,
    createBatchesRouter,
    createCollectionRouter,
  ],
  operations: [
    ...invoiceOperations,
    ...paymentOperations,
    ...reportOperations,
    ...issuingOperations,
    ...batchOperations,
    ...collectionOperations,
  ],
  createJobs: services => [...createPaymentJobs(services), ...createReminderJobs(services)],
};
