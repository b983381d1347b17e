import {
  assertManager,
  findPayerMembership,
  isManager,
  type AuthenticatedUser,
} from '../../../common/access.js';
import { NotFoundError, ValidationError } from '../../../common/errors.js';
import type { Database } from '../../../database/connection.js';
import { assertInvoiceManaged } from '../invoices/invoices.access.js';
import { findInvoice } from '../invoices/invoices.repository.js';
import { findAccount, type AccountRow } from './accounts.repository.js';

/** An account's money is visible to its payers and to its section's managers, and not to staff. */
export async function getVisibleAccount(
  db: Database,
  user: AuthenticatedUser,
  accountId: string,
): Promise<AccountRow> {
  const account = await findAccount(db, accountId);
  if (!account || !(findPayerMembership(user, accountId) || isManager(user, account.section))) {
    throw new NotFoundError('Billing account', accountId);
  }
  return account;
}

export async function getManagedAccount(
  db: Database,
  user: AuthenticatedUser,
  accountId: string,
): Promise<AccountRow> {
  const account = await getVisibleAccount(db, user, accountId);
  assertManager(user, account.section);
  return account;
}

export async function getManagedInvoiceAccount(
  db: Database,
  user: AuthenticatedUser,
  invoiceId: string,
): Promise<AccountRow> {
  const invoice = await findInvoice(db, invoiceId);
  assertInvoiceManaged(user, invoiceId, invoice);
  return getManagedAccount(db, user, invoice.billingAccountId);
}

export async function assertPartPaymentsAllowed(db: Database, accountId: string): Promise<void> {
  if (!(await findAccount(db, accountId))?.allowsPartPayments) {
    throw new ValidationError({
      amount: {
        code: 'part_payment_not_allowed',
        message: `Billing account ${accountId} does not allow part payments`,
      },
    });
  }
}
