import { randomUUID } from 'node:crypto';
import type { AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { getToday } from '../../../common/dates.js';
import { ConflictError, NotFoundError, ValidationError } from '../../../common/errors.js';
import { toCents } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { RecordPaymentBody } from '../collection/collection.schemas.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { assertInvoiceOpen } from '../invoices/invoices.access.js';
import { getInvoice, listInvoiceSummaries } from '../invoices/invoices.repository.js';
import { listPaymentAccountIds } from '../ledger/balances.repository.js';
import { lockAccounts } from '../ledger/ledger.repository.js';
import { listPaymentItems, type LedgerService } from '../ledger/ledger.service.js';
import { postPaymentReversal, type PaymentShare } from '../ledger/postingRules.js';
import { isInvoicePayment } from '../payments/payments.repository.js';
import { getManagedAccount, getManagedInvoiceAccount } from './accounts.access.js';
import { listSiblingIds, type AccountRow } from './accounts.repository.js';
import type {
  RecordAccountPaymentBody,
  RecordedPayment,
  ReversePaymentBody,
} from './accounts.schemas.js';
import type { ManagerActionRunner } from './managerActions.js';
import type { PaymentRecorder } from './paymentRecorder.js';
import { createTargets } from './paymentShares.js';
import {
  findPaymentByClientId,
  getReceivedPayment,
  markPaymentReversed,
} from './recordedPayments.repository.js';

type PaymentFields = Omit<RecordPaymentBody, 'amount'>;
type Division = Omit<PaymentShare, 'paymentId'>;

function assertNotInFuture(paidOn: string, today: string): void {
  if (paidOn > today) {
    throw new ValidationError({
      paidOn: { code: 'payment_date_in_future', message: `Date ${paidOn} is after ${today}` },
    });
  }
}

/** The cash and bank payments that managers record, and the reversal of any payment. */
export class RecordedPaymentService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly actionRunner: ManagerActionRunner,
    private readonly paymentRecorder: PaymentRecorder,
    private readonly notifier: InvoiceNotifier,
  ) {}

  async recordAccountPayment(
    user: AuthenticatedUser,
    accountId: string,
    { amount, allocations: items = [], ...fields }: RecordAccountPaymentBody,
  ): Promise<Creation<RecordedPayment>> {
    const account = await getManagedAccount(this.dependencies.db, user, accountId);
    return this.recordPayment(user.id, account, fields, () => Promise.resolve({ amount, items }));
  }

  /** Without `amount`, it pays what is due. */
  async recordInvoicePayment(
    user: AuthenticatedUser,
    invoiceId: string,
    { amount: requestedAmount, ...fields }: RecordPaymentBody,
  ): Promise<Creation<RecordedPayment>> {
    const account = await getManagedInvoiceAccount(this.dependencies.db, user, invoiceId);
    return this.recordPayment(user.id, account, fields, async transaction => {
      const invoice = await getInvoice(transaction, invoiceId);
      assertInvoiceOpen(invoice);
      const amount = requestedAmount ?? invoice.amountDue;
      const itemAmount = toCents(amount) < toCents(invoice.amountDue) ? amount : invoice.amountDue;
      return { amount, items: [{ invoiceId, amount: itemAmount }] };
    });
  }

  async reverseAccountPayment(
    user: AuthenticatedUser,
    accountId: string,
    body: ReversePaymentBody,
  ): Promise<void> {
    const { db } = this.dependencies;
    const account = await getManagedAccount(db, user, accountId);
    if (!(await listPaymentAccountIds(db, body.paymentId)).includes(accountId)) {
      throw new NotFoundError('Payment', body.paymentId);
    }
    await this.reversePayment(user.id, account, body);
  }

  async reverseInvoicePayment(
    user: AuthenticatedUser,
    invoiceId: string,
    body: ReversePaymentBody,
  ): Promise<void> {
    const { db } = this.dependencies;
    const account = await getManagedInvoiceAccount(db, user, invoiceId);
    if (!(await isInvoicePayment(db, body.paymentId, invoiceId))) {
      throw new NotFoundError('Payment', body.paymentId);
    }
    await this.reversePayment(user.id, account, body);
  }

  /** `getDivision` is called with the accounts locked, and not for a repeated `clientId`. */
  private async recordPayment(
    actorId: string,
    account: AccountRow,
    { paidOn = getToday(this.dependencies), ...fields }: PaymentFields,
    getDivision: (transaction: Transaction) => Promise<Division>,
  ): Promise<Creation<RecordedPayment>> {
    const { db } = this.dependencies;
    assertNotInFuture(paidOn, getToday(this.dependencies));
    const familyIds = [account.id, ...(await listSiblingIds(db, account.id))];

    return this.actionRunner.runAction(account.section, async transaction => {
      await lockAccounts(transaction, familyIds);
      const earlierPayment =
        fields.clientId && (await findPaymentByClientId(transaction, actorId, fields.clientId));
      if (earlierPayment) {
        return { record: earlierPayment, isReplay: true };
      }

      const { amount, items } = await getDivision(transaction);
      const invoices = await listInvoiceSummaries(
        transaction,
        items.map(item => item.invoiceId),
      );
      const familyInvoices = invoices.filter(invoice =>
        familyIds.includes(invoice.billingAccountId),
      );
      const targets = createTargets(amount, items, familyInvoices);
      const id = randomUUID();
      const invoiceIds = await this.paymentRecorder.recordPayments(transaction, {
        actorId,
        payments: [{ ...fields, id, billingAccountId: account.id, amount, paidOn, targets }],
      });
      return { record: await getReceivedPayment(transaction, id), isReplay: false, invoiceIds };
    });
  }

  private async reversePayment(
    actorId: string,
    { section }: AccountRow,
    { paymentId, reason }: ReversePaymentBody,
  ): Promise<void> {
    await this.actionRunner.runAction(section, async transaction => {
      const accountIds = await listPaymentAccountIds(transaction, paymentId);
      await lockAccounts(transaction, accountIds);
      const payment =
        accountIds.length > 0 && (await markPaymentReversed(transaction, paymentId, reason));
      if (!payment) {
        throw new ConflictError(
          'payment_not_reversible',
          `Payment ${paymentId} does not have status "succeeded"`,
        );
      }

      // A recorded payment is reversed because it never happened, so its own date is corrected.
      const effectiveOn = payment.method === 'online' ? undefined : payment.paidOn;
      const result = await this.ledgerService.postEntries(
        transaction,
        { accountIds, actorId, effectiveOn },
        ledger => postPaymentReversal(ledger, paymentId),
      );
      const items = [
        ...listPaymentItems(result, paymentId, 'invoice'),
        ...listPaymentItems(result, paymentId, 'refund_due'),
      ];
      const invoiceIds = [...new Set(items.map(item => item.invoiceId))];
      await insertInvoiceEvents(transaction, invoiceIds, {
        kind: 'payment_reversed',
        paymentId,
        note: accountIds.length === 1 ? reason : null,
        actorId,
        createdAt: this.dependencies.clock.now(),
      });
      await this.notifier.notifyOfPosting(transaction, result, {
        ...payment,
        kind: 'reversed',
        note: reason,
      });
      return result;
    });
  }
}
