import type { CheckoutResult } from '../src/adapters/paymentProvider.js';
import type { AuthenticatedUser } from '../src/common/access.js';
import type { BillingSection } from '../src/common/schemas.js';
import type { Dependencies } from '../src/dependencies.js';
import type { InvoiceDraft } from '../src/modules/billing/invoiceCreation.service.js';
import { insertInvoiceEvents } from '../src/modules/billing/invoiceEvents.repository.js';
import { updateInvoices } from '../src/modules/billing/invoices.repository.js';
import { createServices, type Services } from '../src/services.js';
import { getPaymentId, signWebhook } from './simulator/checkoutSimulator.js';

/** Puts invoices into a given state, for demo data and test factories. */
export class BillingFixtures {
  private readonly services: Services;

  constructor(private readonly dependencies: Dependencies) {
    this.services = createServices(dependencies);
  }

  async issueInvoice(
    section: BillingSection,
    draft: InvoiceDraft,
    issuerId: string | null,
  ): Promise<string> {
    const [invoiceId] = await this.dependencies.db.transaction().execute(transaction =>
      this.services.invoiceCreationService.createInvoices(transaction, {
        section,
        issuerId,
        drafts: [draft],
      }),
    );
    if (!invoiceId) {
      throw new Error(`Invoice "${draft.title}" was not created`);
    }
    return invoiceId;
  }

  /** Starts a payment as `payerId`, and delivers a webhook with `status` for it. */
  async payInvoice(
    payerId: string,
    invoiceId: string,
    status: CheckoutResult['status'],
  ): Promise<void> {
    const { paymentService, checkoutService } = this.services;
    const { checkoutUrl } = await paymentService.startPayment(
      await this.authenticateUser(payerId),
      { invoiceIds: [invoiceId] },
    );
    const checkout = await checkoutService.getCheckout(getPaymentId(checkoutUrl));
    const { body, headers } = signWebhook({ ...checkout, status });
    await checkoutService.handleWebhook(Buffer.from(body), headers);
  }

  async voidInvoice(managerId: string, invoiceId: string, reason: string): Promise<void> {
    const now = this.dependencies.clock.now();
    await this.dependencies.db.transaction().execute(async transaction => {
      await updateInvoices(transaction, [invoiceId], {
        status: 'void',
        voidReason: reason,
        closedAt: now,
      });
      await insertInvoiceEvents(transaction, [invoiceId], {
        kind: 'voided',
        actorId: managerId,
        note: reason,
        createdAt: now,
      });
    });
  }

  private async authenticateUser(userId: string): Promise<AuthenticatedUser> {
    const { sessionService } = this.services;
    return sessionService.authenticateToken(
      await sessionService.issueToken(this.dependencies.db, userId),
    );
  }
}
