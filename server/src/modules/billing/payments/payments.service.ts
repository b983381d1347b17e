import type { AuthenticatedUser } from '../../../common/access.js';
import { addMilliseconds, MINUTE_MS } from '../../../common/dates.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../../common/errors.js';
import { sumAmounts, toCents } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { assertPartPaymentsAllowed } from '../accounts/accounts.access.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import {
  assertAccountMember,
  assertInvoiceOpen,
  assertInvoiceVisible,
  isInvoiceVisible,
} from '../invoices/invoices.access.js';
import { listInvoicesById, lockInvoices } from '../invoices/invoices.repository.js';
import { updateOpenStatus } from '../ledger/ledger.repository.js';
import {
  getCheckout,
  insertCheckout,
  listUnconfirmedItems,
  type CheckoutRow,
} from './checkouts.repository.js';
import type { CheckoutService, PayableCheckout } from './checkouts.service.js';
import { createCheckoutItem, createPaymentDetails } from './paymentDetails.js';
import {
  insertOpenPayment,
  listCheckoutInvoiceIds,
  listOpenPayments,
  type CheckoutItem,
  type OpenPayment,
} from './payments.repository.js';
import type { CheckoutLink } from './payments.schemas.js';

const CHECKOUT_LIFETIME_MS = 30 * MINUTE_MS;

/** `invoiceIds` has no duplicates. `amount` is for a request with one invoice. */
type PaymentRequest = { invoiceIds: string[]; returnUrl?: string; amount?: string };

function assertSamePayment(
  openPayment: OpenPayment,
  user: AuthenticatedUser,
  items: CheckoutItem[],
): void {
  const hasSameInvoices =
    openPayment.invoiceIds.length === items.length &&
    items.every(item => openPayment.invoiceIds.includes(item.invoiceId));
  const hasSameAmount = openPayment.amount === sumAmounts(items.map(item => item.amount));
  if (openPayment.payerId !== user.id || !hasSameInvoices || !hasSameAmount) {
    throw new ConflictError(
      'payment_in_progress',
      `Payment ${openPayment.id} is open for another payer, amount or set of invoices`,
      {
        payerName: openPayment.payerName,
      },
    );
  }
}

/** The payer's actions. */
export class PaymentService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly checkoutService: CheckoutService,
    private readonly notifier: InvoiceNotifier,
  ) {}

  async startPayment(user: AuthenticatedUser, request: PaymentRequest): Promise<CheckoutLink> {
    this.checkoutService.requireProvider();
    const returnUrl = this.resolveReturnUrl(request);

    // The payment is committed before the provider is called, so that an early webhook finds it.
    const checkout = await this.dependencies.db
      .transaction()
      .execute(transaction => this.findOrCreatePayment(transaction, user, request, returnUrl));
    const checkoutLink = await this.checkoutService.openCheckout(checkout);
    await this.assertNoEarlierCharge(request.invoiceIds);
    return checkoutLink;
  }

  async continuePayment(user: AuthenticatedUser, paymentId: string): Promise<CheckoutLink> {
    const checkout = await this.getOwnCheckout(user, paymentId);
    if (checkout.status !== 'open') {
      throw new ConflictError(
        'payment_not_open',
        `Payment ${paymentId} has status "${checkout.status}"`,
      );
    }
    if (checkout.expiresAt <= this.dependencies.clock.now()) {
      throw new ConflictError(
        'payment_not_open',
        `Payment ${paymentId} expired at ${checkout.expiresAt.toISOString()}`,
      );
    }
    return this.checkoutService.openCheckout(checkout);
  }

  /** Does nothing when the payment has already ended. */
  async cancelPayment(user: AuthenticatedUser, paymentId: string): Promise<void> {
    const checkout = await this.getOwnCheckout(user, paymentId);
    if (checkout.status === 'open') {
      await this.checkoutService.cancelCheckout(checkout, { isPayerRequest: true });
    }
  }

  private async findOrCreatePayment(
    transaction: Transaction,
    user: AuthenticatedUser,
    { invoiceIds, amount }: PaymentRequest,
    returnUrl: string,
  ): Promise<PayableCheckout> {
    const invoices = await lockInvoices(transaction, invoiceIds);
    for (const invoiceId of invoiceIds) {
      const invoice = invoices.find(({ id }) => id === invoiceId);
      assertInvoiceVisible(user, invoiceId, invoice);
      assertAccountMember(user, invoice);
      assertInvoiceOpen(invoice);
      if (amount && toCents(amount) < toCents(invoice.amountDue)) {
        await assertPartPaymentsAllowed(transaction, invoice.billingAccountId);
      }
    }
    const items = invoices.map(invoice => createCheckoutItem(invoice, amount));

    const hasPendingInvoice = invoices.some(invoice => invoice.status === 'pending');
    const [openPayment] = hasPendingInvoice ? await listOpenPayments(transaction, invoiceIds) : [];
    if (openPayment) {
      assertSamePayment(openPayment, user, items);
      return getCheckout(transaction, openPayment.id);
    }

    const now = this.dependencies.clock.now();
    const details = createPaymentDetails(invoices, items);
    const paymentId = await insertOpenPayment(
      transaction,
      { ...details, createdBy: user.id, createdAt: now },
      items,
    );
    const expiresAt = addMilliseconds(now, CHECKOUT_LIFETIME_MS);
    await insertCheckout(transaction, { paymentId, returnUrl, expiresAt, nextCheckAt: now });
    await updateOpenStatus(transaction, invoiceIds, 'pending');
    await this.notifier.publishChange(transaction, invoices);
    return { ...details, paymentId, returnUrl, expiresAt, checkoutUrl: null };
  }

  /**
   * Queries the provider about the payments that ended while it was unreachable. One that was
   * charged pays its invoices and cancels the new checkout, before the payer receives its URL.
   */
  private async assertNoEarlierCharge(invoiceIds: string[]): Promise<void> {
    const { db } = this.dependencies;
    const items = await listUnconfirmedItems(db, invoiceIds);
    if (items.length === 0) {
      return;
    }
    const paymentIds = [...new Set(items.map(item => item.paymentId))];
    await Promise.all(
      paymentIds.map(async id => this.checkoutService.cancelCheckout(await getCheckout(db, id))),
    );
    (await listInvoicesById(db, invoiceIds)).forEach(assertInvoiceOpen);
  }

  private async getOwnCheckout(user: AuthenticatedUser, paymentId: string): Promise<CheckoutRow> {
    const { db } = this.dependencies;
    const invoices = await listInvoicesById(db, await listCheckoutInvoiceIds(db, paymentId));
    if (!invoices.some(invoice => isInvoiceVisible(user, invoice))) {
      throw new NotFoundError('Payment', paymentId);
    }
    const checkout = await getCheckout(db, paymentId);
    if (checkout.payerId !== user.id) {
      throw new ForbiddenError(`User ${user.id} is not the payer of payment ${paymentId}`);
    }
    return checkout;
  }

  private resolveReturnUrl({ invoiceIds, returnUrl }: PaymentRequest): string {
    const prefixes = this.dependencies.config.RETURN_URL_PREFIXES;
    if (returnUrl === undefined) {
      return invoiceIds.length === 1
        ? `${prefixes[0]}invoices/${invoiceIds[0]}`
        : `${prefixes[0]}invoices`;
    }
    if (!prefixes.some(prefix => returnUrl.startsWith(prefix))) {
      throw new ValidationError({
        returnUrl: {
          code: 'invalid',
          message: `Expected a URL that starts with ${prefixes.join(' or ')}`,
        },
      });
    }
    return returnUrl;
  }
}
