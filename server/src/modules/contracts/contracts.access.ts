import {
  assertManager,
  assertStaff,
  findPayerMembership,
  getPayerAccountIds,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import { NotFoundError, ValidationError } from '../../common/errors.js';
import type { Database, Transaction } from '../../database/connection.js';
import {
  findContract,
  lockContract,
  type ContractRow,
  type ContractScope,
} from './contracts.repository.js';
import type { ListContractsQuery } from './contracts.schemas.js';

function canReadContract(user: AuthenticatedUser, contract: ContractRow): boolean {
  return (
    isStaff(user, contract.section) ||
    findPayerMembership(user, contract.billingAccountId) !== undefined
  );
}

export async function getVisibleContract(
  db: Database,
  user: AuthenticatedUser,
  contractId: string,
): Promise<ContractRow> {
  const row = await findContract(db, contractId);
  if (!row || !canReadContract(user, row)) {
    throw new NotFoundError('Contract', contractId);
  }
  return row;
}

export async function lockManagedContract(
  transaction: Transaction,
  user: AuthenticatedUser,
  contractId: string,
): Promise<ContractRow> {
  await lockContract(transaction, contractId);
  const row = await getVisibleContract(transaction, user, contractId);
  assertManager(user, row.section);
  return row;
}

export function authorizeListScope(
  user: AuthenticatedUser,
  { scope, section, billingAccountId }: ListContractsQuery,
): ContractScope {
  if (scope === 'own') {
    return { billingAccountIds: getPayerAccountIds(user, { section, billingAccountId }) };
  }
  if (!section) {
    throw new ValidationError({
      section: { code: 'required', message: 'Expected a section with scope "section"' },
    });
  }
  assertStaff(user, section);
  return { section, billingAccountIds: billingAccountId ? [billingAccountId] : undefined };
}
