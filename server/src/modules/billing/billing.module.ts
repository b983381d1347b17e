import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { CheckoutService } from './checkouts.service.js';
import { InvoiceCreationService } from './invoiceCreation.service.js';
import { InvoiceDocumentService } from './invoiceDocuments.service.js';
import { invoiceOperations } from './invoices.openapi.js';
import { createInvoicesRouter } from './invoices.routes.js';
import { InvoiceService } from './invoices.service.js';
import { createPaymentJobs } from './payments.jobs.js';
import { paymentOperations } from './payments.openapi.js';
import { createPaymentsRouter } from './payments.routes.js';
import { PaymentService } from './payments.service.js';
import { SettlementService } from './settlement.service.js';

export type BillingServices = {
  checkoutService: CheckoutService;
  invoiceCreationService: InvoiceCreationService;
  invoiceDocumentService: InvoiceDocumentService;
  invoiceService: InvoiceService;
  paymentService: PaymentService;
  settlementService: SettlementService;
};

export function createBillingServices(
  dependencies: Dependencies,
  _services: object,
): BillingServices {
  const invoiceService = new InvoiceService(dependencies);
  const settlementService = new SettlementService(dependencies);
  const checkoutService = new CheckoutService(dependencies, settlementService);
  return {
    checkoutService,
    invoiceCreationService: new InvoiceCreationService(dependencies),
    invoiceDocumentService: new InvoiceDocumentService(dependencies, invoiceService),
    invoiceService,
    paymentService: new PaymentService(dependencies, checkoutService),
    settlementService,
  };
}

export const billingModule: ApiModule = {
  routerFactories: [createInvoicesRouter, createPaymentsRouter],
  operations: [...invoiceOperations, ...paymentOperations],
  createJobs: createPaymentJobs,
};
