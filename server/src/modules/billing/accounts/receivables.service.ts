import type { AuthenticatedUser } from '../../../common/access.js';
import { NotFoundError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { findBalance } from '../ledger/balances.repository.js';
import { getManagedAccount } from './accounts.access.js';
import { listSiblingIds } from './accounts.repository.js';
import type { Refund } from './accounts.schemas.js';
import {
  findFirstOpenDate,
  listAccountNames,
  listOpenInvoices,
  savePaymentSettings,
} from './receivables.repository.js';
import type { PaymentDetail, PaymentSettings, Receivables } from './receivables.schemas.js';
import { getReceivedPayment, listPaymentShares } from './recordedPayments.repository.js';
import { findRefund } from './refunds.repository.js';

/** What a manager reads before posting to an account, and the account's payment settings. */
export class ReceivableService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: InvoiceNotifier,
  ) {}

  async getReceivables(user: AuthenticatedUser, accountId: string): Promise<Receivables> {
    const { db } = this.dependencies;
    const { id, section } = await getManagedAccount(db, user, accountId);
    const familyIds = [id, ...(await listSiblingIds(db, id))];
    const accounts = await listAccountNames(db, familyIds);
    const account = accounts.find(candidate => candidate.id === id);
    const balance = await findBalance(db, id);
    if (!account || !balance) {
      throw new NotFoundError('Billing account', accountId);
    }
    return {
      section,
      account,
      siblings: accounts.filter(candidate => candidate !== account),
      invoices: await listOpenInvoices(db, familyIds),
      creditAmount: balance.creditAmount,
      refundDueAmount: balance.refundDueAmount,
      firstOpenDate: await findFirstOpenDate(db, section),
    };
  }

  async getPayment(
    user: AuthenticatedUser,
    accountId: string,
    paymentId: string,
  ): Promise<PaymentDetail> {
    const { db } = this.dependencies;
    const account = await getManagedAccount(db, user, accountId);
    const shares = await listPaymentShares(db, paymentId);
    if (!shares.some(share => share.billingAccountId === account.id)) {
      throw new NotFoundError('Payment', paymentId);
    }
    return { ...(await getReceivedPayment(db, paymentId)), shares };
  }

  async getRefund(user: AuthenticatedUser, accountId: string, refundId: string): Promise<Refund> {
    const { db } = this.dependencies;
    await getManagedAccount(db, user, accountId);
    const refund = await findRefund(db, accountId, refundId);
    if (!refund) {
      throw new NotFoundError('Refund', refundId);
    }
    return refund;
  }

  async getPaymentSettings(user: AuthenticatedUser, accountId: string): Promise<PaymentSettings> {
    const { allowsPartPayments } = await getManagedAccount(this.dependencies.db, user, accountId);
    return { allowsPartPayments };
  }

  async updatePaymentSettings(
    user: AuthenticatedUser,
    accountId: string,
    settings: PaymentSettings,
  ): Promise<PaymentSettings> {
    const { db } = this.dependencies;
    const { id, section } = await getManagedAccount(db, user, accountId);
    await db.transaction().execute(async transaction => {
      await savePaymentSettings(transaction, id, settings);
      await this.notifier.publishChange(transaction, [{ billingAccountId: id, section }]);
    });
    return settings;
  }
}
