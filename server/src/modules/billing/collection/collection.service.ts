import type { AuthenticatedUser } from '../../../common/access.js';
import { getLocalDate, getLocalInstant } from '../../../common/dates.js';
import { ConflictError, NotFoundError, ValidationError } from '../../../common/errors.js';
import { sumAmounts } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipService } from '../../memberships/members/memberships.service.js';
import { INVOICES_PER_TRANSACTION } from '../billing.limits.js';
import { insertInvoiceEvents, type NewInvoiceEvent } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { assertInvoiceManaged, assertInvoiceOpen } from '../invoices/invoices.access.js';
import { lockInvoices, updateInvoices, type InvoiceRow } from '../invoices/invoices.repository.js';
import type { CheckoutService } from '../payments/checkouts.service.js';
import { createPaymentDetails } from '../payments/paymentDetails.js';
import {
  insertPayment,
  listInvoicePayments,
  setRefundDue,
  updatePaymentStatus,
  type InvoicePayment,
} from '../payments/payments.repository.js';
import type {
  RecordPaymentBody,
  ReversePaymentBody,
  VoidedInvoices,
} from './collection.schemas.js';

/** Changes the locked invoice, and returns the entry for its history. */
type InvoiceAction = (
  transaction: Transaction,
  invoice: InvoiceRow,
) => Promise<Pick<NewInvoiceEvent, 'kind' | 'paymentId' | 'note'>>;

function getPaymentById(payments: InvoicePayment[], paymentId: string): InvoicePayment {
  const payment = payments.find(({ id }) => id === paymentId);
  if (!payment) {
    throw new NotFoundError('Payment', paymentId);
  }
  return payment;
}

/** Gives a paid invoice the state that `otherPayments` imply once its payment is reversed. */
async function restoreInvoiceState(
  transaction: Transaction,
  invoiceId: string,
  otherPayments: InvoicePayment[],
): Promise<void> {
  const surplusPayment = otherPayments.find(payment => payment.refundDue);
  if (surplusPayment) {
    await setRefundDue(transaction, surplusPayment.id, [invoiceId], false);
    await updateInvoices(transaction, [invoiceId], {
      closedAt: surplusPayment.createdAt,
      paymentReference: surplusPayment.reference,
    });
    return;
  }
  await updateInvoices(transaction, [invoiceId], {
    status: otherPayments.some(payment => payment.status === 'open') ? 'pending' : 'unpaid',
    closedAt: null,
    paymentReference: null,
  });
}

/** The manager's actions on issued invoices. */
export class CollectionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly checkoutService: CheckoutService,
    private readonly notifier: InvoiceNotifier,
    private readonly membershipService: MembershipService,
  ) {}

  async voidInvoice(user: AuthenticatedUser, invoiceId: string, reason: string): Promise<void> {
    await this.applyAction(user, invoiceId, async (transaction, invoice) => {
      assertInvoiceOpen(invoice);
      await this.markVoid(transaction, [invoiceId], reason);
      return { kind: 'voided', note: reason };
    });
    await this.checkoutService.cancelOpenCheckouts([invoiceId]);
  }

  /** Skips an invoice that is no longer open. Each member gets one message. The caller checks access. */
  async voidOpenInvoices(
    actorId: string,
    invoices: Pick<InvoiceRow, 'id' | 'billingAccountId'>[],
    reason: string,
  ): Promise<VoidedInvoices> {
    const { db, clock } = this.dependencies;
    const chunks = await this.membershipService.splitByFamily(
      db,
      invoices,
      INVOICES_PER_TRANSACTION,
    );

    const voidedIds: string[] = [];
    const voidedAmounts: string[] = [];
    for (const chunk of chunks) {
      await db.transaction().execute(async transaction => {
        const lockedInvoices = await lockInvoices(
          transaction,
          chunk.map(invoice => invoice.id),
        );
        const openInvoices = lockedInvoices.filter(invoice => invoice.closedAt === null);
        const openIds = openInvoices.map(invoice => invoice.id);
        await this.markVoid(transaction, openIds, reason);
        const event = { kind: 'voided', note: reason, actorId, createdAt: clock.now() } as const;
        await insertInvoiceEvents(transaction, openIds, event);
        voidedIds.push(...openIds);
        voidedAmounts.push(...openInvoices.map(invoice => invoice.amount));
      });
    }
    await this.checkoutService.cancelOpenCheckouts(voidedIds);
    return { invoiceCount: voidedIds.length, totalAmount: sumAmounts(voidedAmounts) };
  }

  async recordPayment(
    user: AuthenticatedUser,
    invoiceId: string,
    { method, paidOn, note }: RecordPaymentBody,
  ): Promise<void> {
    await this.applyAction(user, invoiceId, async (transaction, invoice) => {
      assertInvoiceOpen(invoice);
      const closedAt = this.resolvePaidAt(paidOn);
      const details = createPaymentDetails([invoice]);
      const createdAt = this.dependencies.clock.now();
      const paymentId = await insertPayment(
        transaction,
        { ...details, method, status: 'succeeded', createdBy: user.id, createdAt },
        [invoice],
      );
      await updateInvoices(transaction, [invoiceId], {
        status: 'paid',
        closedAt,
        paymentReference: details.reference,
      });
      await this.notifier.notifyMembers(transaction, 'paid', [invoiceId]);
      return { kind: 'payment_recorded', paymentId, note };
    });
    await this.checkoutService.cancelOpenCheckouts([invoiceId]);
  }

  reversePayment(
    user: AuthenticatedUser,
    invoiceId: string,
    { paymentId, reason }: ReversePaymentBody,
  ): Promise<void> {
    return this.applyAction(user, invoiceId, async transaction => {
      const payments = await listInvoicePayments(transaction, invoiceId);
      const { method, status } = getPaymentById(payments, paymentId);
      if (method === 'online' || status !== 'succeeded') {
        throw new ConflictError(
          'payment_not_reversible',
          `Payment ${paymentId} has method "${method}" and status "${status}"`,
        );
      }
      await updatePaymentStatus(transaction, paymentId, 'reversed');
      const otherPayments = payments.filter(({ id }) => id !== paymentId);
      await restoreInvoiceState(transaction, invoiceId, otherPayments);
      await this.notifier.notifyMembers(transaction, 'reversed', [invoiceId]);
      return { kind: 'payment_reversed', paymentId, note: reason };
    });
  }

  markRefunded(user: AuthenticatedUser, invoiceId: string, paymentId: string): Promise<void> {
    return this.applyAction(user, invoiceId, async transaction => {
      const payment = getPaymentById(await listInvoicePayments(transaction, invoiceId), paymentId);
      if (!payment.refundDue) {
        throw new ConflictError(
          'refund_not_due',
          `Payment ${paymentId} has no refund due for invoice ${invoiceId}`,
        );
      }
      await setRefundDue(transaction, paymentId, [invoiceId], false);
      await this.notifier.notifyPayer(transaction, 'refunded', [invoiceId], payment.createdBy);
      return { kind: 'refunded', paymentId };
    });
  }

  private async markVoid(
    transaction: Transaction,
    invoiceIds: string[],
    voidReason: string,
  ): Promise<void> {
    const closedAt = this.dependencies.clock.now();
    await updateInvoices(transaction, invoiceIds, { status: 'void', voidReason, closedAt });
    await this.notifier.notifyMembers(transaction, 'voided', invoiceIds);
  }

  private async applyAction(
    user: AuthenticatedUser,
    invoiceId: string,
    action: InvoiceAction,
  ): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const [invoice] = await lockInvoices(transaction, [invoiceId]);
      assertInvoiceManaged(user, invoiceId, invoice);
      const event = await action(transaction, invoice);
      await insertInvoiceEvents(transaction, [invoiceId], {
        ...event,
        actorId: user.id,
        createdAt: clock.now(),
      });
    });
  }

  private resolvePaidAt(paidOn: string | undefined): Date {
    const { clock, config } = this.dependencies;
    const now = clock.now();
    const today = getLocalDate(now, config.TIME_ZONE);
    if (paidOn === undefined || paidOn === today) {
      return now;
    }
    if (paidOn > today) {
      throw new ValidationError({
        paidOn: { code: 'payment_date_in_future', message: `Date ${paidOn} is after ${today}` },
      });
    }
    return getLocalInstant(paidOn, '12:00', config.TIME_ZONE);
  }
}
