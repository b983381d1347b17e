import {
  assertManager,
  findAccountMembership,
  findPayerMembership,
  isStaff,
  type AuthenticatedUser,
} from '../../../common/access.js';
import { NotFoundError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import { lockBillingAccount } from './billingAccounts.repository.js';
import type { BillingAccount } from './billingAccounts.schemas.js';

export function assertAccountVisible(
  user: AuthenticatedUser,
  accountId: string,
  account: BillingAccount | undefined,
): asserts account is BillingAccount {
  const membership = findAccountMembership(user, accountId) ?? findPayerMembership(user, accountId);
  if (!account || !(membership || isStaff(user, account.section))) {
    throw new NotFoundError('Billing account', accountId);
  }
}

/** Members do not see each other's contact details, and only payers see the billing details. */
export function redactAccount(user: AuthenticatedUser, account: BillingAccount): BillingAccount {
  if (isStaff(user, account.section)) {
    return account;
  }
  return findPayerMembership(user, account.id)
    ? { ...account, contactEmails: [] }
    : {
        ...account,
        contactEmails: [],
        billingAddress: null,
        taxId: null,
        transferReference: undefined,
      };
}

export async function lockManagedAccount(
  transaction: Transaction,
  user: AuthenticatedUser,
  accountId: string,
): Promise<BillingAccount> {
  const account = await lockBillingAccount(transaction, accountId);
  assertAccountVisible(user, accountId, account);
  assertManager(user, account.section);
  return account;
}
