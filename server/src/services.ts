import type { Dependencies } from './dependencies.js';
import { SessionService } from './modules/auth/sessions.service.js';
import { SignInService } from './modules/auth/signIn.service.js';
import { CheckoutService } from './modules/billing/checkouts.service.js';
import { InvoiceCreationService } from './modules/billing/invoiceCreation.service.js';
import { InvoiceDocumentService } from './modules/billing/invoiceDocuments.service.js';
import { InvoiceService } from './modules/billing/invoices.service.js';
import { PaymentService } from './modules/billing/payments.service.js';
import { SettlementService } from './modules/billing/settlement.service.js';
import { HomeService } from './modules/home/home.service.js';
import { SystemService } from './modules/system/system.service.js';
import { UserService } from './modules/users/users.service.js';

export type Services = {
  checkoutService: CheckoutService;
  homeService: HomeService;
  invoiceCreationService: InvoiceCreationService;
  invoiceDocumentService: InvoiceDocumentService;
  invoiceService: InvoiceService;
  paymentService: PaymentService;
  sessionService: SessionService;
  settlementService: SettlementService;
  signInService: SignInService;
  systemService: SystemService;
  userService: UserService;
};

/** Builds every service, each after the services that it calls. */
export function createServices(dependencies: Dependencies): Services {
  const systemService = new SystemService(dependencies);
  const userService = new UserService(dependencies);
  const sessionService = new SessionService(dependencies);
  const signInService = new SignInService(dependencies, userService, sessionService);

  const invoiceService = new InvoiceService(dependencies);
  const invoiceCreationService = new InvoiceCreationService(dependencies);
  const invoiceDocumentService = new InvoiceDocumentService(dependencies, invoiceService);
  const settlementService = new SettlementService(dependencies);
  const checkoutService = new CheckoutService(dependencies, settlementService);
  const paymentService = new PaymentService(dependencies, checkoutService);

  const homeService = new HomeService(userService, invoiceService);

  return {
    checkoutService,
    homeService,
    invoiceCreationService,
    invoiceDocumentService,
    invoiceService,
    paymentService,
    sessionService,
    settlementService,
    signInService,
    systemService,
    userService,
  };
}
