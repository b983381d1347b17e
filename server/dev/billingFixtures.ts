import { randomUUID } from 'node:crypto';
import type { CheckoutResult } from '../src/adapters/paymentProvider.js';
import type { BillingSection } from '../src/common/schemas.js';
import type { Dependencies } from '../src/dependencies.js';
import type {
  InvoiceDraft,
  InvoiceOrigin,
} from '../src/modules/billing/issuing/invoiceCreation.service.js';
import {
  getCheckout,
  updateCheckout,
} from '../src/modules/billing/payments/checkouts.repository.js';
import { createModules, type Services } from '../src/modules/index.js';
import { loadCaller } from './callers.js';
import { getPaymentId, signWebhook } from './simulator/checkoutSimulator.js';

/** Puts invoices into a given state, for demo data and test factories. */
export class BillingFixtures {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: Services = createModules(dependencies).services,
  ) {}

  async issueInvoice(
    section: BillingSection,
    draft: InvoiceDraft,
    origin: InvoiceOrigin,
  ): Promise<string> {
    const [invoiceId] = await this.dependencies.db.transaction().execute(transaction =>
      this.services.invoiceCreationService.createInvoices(transaction, {
        ...origin,
        section,
        drafts: [draft],
      }),
    );
    if (!invoiceId) {
      throw new Error(`Invoice "${draft.title}" was not created`);
    }
    return invoiceId;
  }

  /** Starts a payment as `payerId`, delivers a webhook with `status` for it, and returns its id. */
  async payInvoice(
    payerId: string,
    invoiceId: string,
    status: CheckoutResult['status'],
    amount?: string,
  ): Promise<string> {
    const { checkoutUrl } = await this.services.paymentService.startPayment(
      await loadCaller(this.dependencies.db, payerId),
      { invoiceIds: [invoiceId], amount },
    );
    const paymentId = getPaymentId(checkoutUrl);
    await this.deliverWebhook(paymentId, status);
    return paymentId;
  }

  async voidInvoice(managerId: string, invoiceId: string, reason: string): Promise<void> {
    const manager = await loadCaller(this.dependencies.db, managerId);
    await this.services.voidingService.voidInvoice(manager, invoiceId, reason);
  }

  async recordTransfer(managerId: string, invoiceId: string, amount?: string): Promise<void> {
    const manager = await loadCaller(this.dependencies.db, managerId);
    await this.services.recordedPaymentService.recordInvoicePayment(manager, invoiceId, {
      method: 'bank_transfer',
      amount,
    });
  }

  /** What the invoice does not need of `amount` becomes refund due. */
  async issueCreditNote(
    managerId: string,
    invoiceId: string,
    { amount, reason }: { amount: string; reason: string },
  ): Promise<void> {
    const manager = await loadCaller(this.dependencies.db, managerId);
    await this.services.creditNoteService.issueCreditNote(manager, invoiceId, {
      clientId: randomUUID(),
      amount,
      reason,
      isRefundDue: true,
    });
  }

  async recordRefund(managerId: string, accountId: string, amount: string): Promise<void> {
    const manager = await loadCaller(this.dependencies.db, managerId);
    await this.services.refundService.recordRefund(manager, accountId, {
      clientId: randomUUID(),
      amount,
      method: 'bank_transfer',
    });
  }

  async closeMonth(managerId: string, section: BillingSection, month: string): Promise<void> {
    const manager = await loadCaller(this.dependencies.db, managerId);
    await this.services.monthEndService.closeMonth(manager, { section, month });
  }

  async sendReminder(managerId: string, invoiceId: string): Promise<void> {
    const manager = await loadCaller(this.dependencies.db, managerId);
    await this.services.invoiceReminderService.sendReminder(manager, invoiceId);
  }

  /** Records a transfer during a checkout whose charge then succeeds, which leaves a refund due. */
  async payInvoiceTwice(managerId: string, payerId: string, invoiceId: string): Promise<void> {
    const paymentId = await this.payInvoice(payerId, invoiceId, 'open');
    await this.recordTransfer(managerId, invoiceId);
    await this.deliverWebhook(paymentId, 'succeeded');
  }

  /** Leaves an expired payment for which the provider reported `reportedAmount`. */
  async payOtherAmount(payerId: string, invoiceId: string, reportedAmount: string): Promise<void> {
    const paymentId = await this.payInvoice(payerId, invoiceId, 'open');
    await updateCheckout(this.dependencies.db, paymentId, { nextCheckAt: null });
    await this.services.paymentReviewService.requestReview({
      paymentId,
      reason: 'amount_mismatch',
      reportedAmount,
      reportedCurrency: this.dependencies.config.CURRENCY,
    });
    await this.services.settlementService.settlePayment(paymentId, 'expired');
  }

  private async deliverWebhook(paymentId: string, status: CheckoutResult['status']): Promise<void> {
    const { checkoutService } = this.services;
    const checkout = await getCheckout(this.dependencies.db, paymentId);
    const { body, headers } = signWebhook({ ...checkout, status });
    await checkoutService.handleWebhook(Buffer.from(body), headers);
  }
}
