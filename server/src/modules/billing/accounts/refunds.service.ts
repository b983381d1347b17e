import type { AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { ConflictError, NotFoundError } from '../../../common/errors.js';
import { toCents } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import type { PostingEvent } from '../invoices/postingMessages.js';
import type { AccountLedger } from '../ledger/accountLedger.js';
import { sumSurplus } from '../ledger/balances.repository.js';
import { lockAccounts } from '../ledger/ledger.repository.js';
import type { LedgerService, PostingResult } from '../ledger/ledger.service.js';
import {
  keepRefundDueAsCredit,
  postRefund,
  postRefundReversal,
  type NewRefund,
} from '../ledger/postingRules.js';
import { getPayment, isInvoicePayment } from '../payments/payments.repository.js';
import { getManagedAccount, getManagedInvoiceAccount } from './accounts.access.js';
import type { RecordRefundBody, Refund, ReverseRefundBody } from './accounts.schemas.js';
import type { ManagerActionRunner } from './managerActions.js';
import { findRefundByClientId, insertRefund, markRefundReversed } from './refunds.repository.js';

type Actor = { accountId: string; actorId: string };

/** Records the money that managers have returned. Quadra itself moves none. */
export class RefundService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly actionRunner: ManagerActionRunner,
    private readonly notifier: InvoiceNotifier,
  ) {}

  async recordRefund(
    user: AuthenticatedUser,
    accountId: string,
    body: RecordRefundBody,
  ): Promise<Creation<Refund>> {
    const { section } = await getManagedAccount(this.dependencies.db, user, accountId);
    return this.actionRunner.runAction(section, async transaction => {
      await lockAccounts(transaction, [accountId]);
      const earlierRefund = await findRefundByClientId(transaction, user.id, body.clientId);
      if (earlierRefund) {
        return { record: earlierRefund, isReplay: true };
      }
      const refund = await insertRefund(transaction, {
        ...body,
        billingAccountId: accountId,
        createdBy: user.id,
      });
      await this.enterRefund(
        transaction,
        { accountId, actorId: user.id },
        { ...refund, refundId: refund.id },
      );
      return { record: refund, isReplay: false };
    });
  }

  /** Refunds what one payment overpaid on one invoice. */
  async refundSurplus(
    user: AuthenticatedUser,
    invoiceId: string,
    paymentId: string,
  ): Promise<void> {
    const { db } = this.dependencies;
    const { id: accountId, section } = await getManagedInvoiceAccount(db, user, invoiceId);
    if (!(await isInvoicePayment(db, paymentId, invoiceId))) {
      throw new NotFoundError('Payment', paymentId);
    }

    await this.actionRunner.runAction(section, async transaction => {
      await lockAccounts(transaction, [accountId]);
      const amount = await sumSurplus(transaction, paymentId, invoiceId);
      if (toCents(amount) === 0n) {
        throw new ConflictError(
          'refund_not_due',
          `Payment ${paymentId} has no refund due for invoice ${invoiceId}`,
        );
      }
      const { method } = await getPayment(transaction, paymentId);
      const { id: refundId } = await insertRefund(transaction, {
        amount,
        method,
        billingAccountId: accountId,
        createdBy: user.id,
      });
      const refund = { refundId, amount, method, surplus: { paymentId, invoiceId } };
      return this.enterRefund(transaction, { accountId, actorId: user.id }, refund);
    });
  }

  async reverseRefund(
    user: AuthenticatedUser,
    accountId: string,
    { refundId, reason }: ReverseRefundBody,
  ): Promise<void> {
    const { section } = await getManagedAccount(this.dependencies.db, user, accountId);
    await this.actionRunner.runAction(section, async transaction => {
      const result = await this.postToAccount(
        transaction,
        { accountId, actorId: user.id },
        { kind: 'refund_reversed', note: reason },
        ledger => postRefundReversal(ledger, refundId),
      );
      await markRefundReversed(transaction, refundId, reason);
      return result;
    });
  }

  async keepAsCredit(
    user: AuthenticatedUser,
    accountId: string,
    invoiceId: string | undefined,
  ): Promise<void> {
    const { section } = await getManagedAccount(this.dependencies.db, user, accountId);
    await this.actionRunner.runAction(section, transaction =>
      this.postToAccount(
        transaction,
        { accountId, actorId: user.id },
        { kind: 'kept_as_credit' },
        ledger => keepRefundDueAsCredit(ledger, invoiceId),
      ),
    );
  }

  /** Also adds the refund to the history of each invoice whose overpayment it returns. */
  private async enterRefund(
    transaction: Transaction,
    actor: Actor,
    { method, note, ...refund }: NewRefund & Pick<PostingEvent, 'method' | 'note'>,
  ): Promise<PostingResult> {
    const result = await this.postToAccount(
      transaction,
      actor,
      { kind: 'refunded', method, note },
      ledger => postRefund(ledger, refund),
    );
    const event = {
      kind: 'refunded',
      actorId: actor.actorId,
      createdAt: this.dependencies.clock.now(),
    } as const;
    for (const { purpose, invoiceId, paymentId } of result.allocations) {
      if (purpose === 'refund' && invoiceId && paymentId) {
        await insertInvoiceEvents(transaction, [invoiceId], { ...event, paymentId });
      }
    }
    return result;
  }

  private async postToAccount(
    transaction: Transaction,
    { accountId, actorId }: Actor,
    event: PostingEvent,
    applyRules: (ledger: AccountLedger) => void,
  ): Promise<PostingResult> {
    const result = await this.ledgerService.postEntries(
      transaction,
      { accountIds: [accountId], actorId },
      applyRules,
    );
    await this.notifier.notifyOfPosting(transaction, result, event);
    return result;
  }
}
