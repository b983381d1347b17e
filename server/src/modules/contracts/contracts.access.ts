import {
  assertStaff,
  findPayerMembership,
  getPayerAccountIds,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import { ValidationError } from '../../common/errors.js';
import type { ContractRow, ContractScope } from './contracts.repository.js';
import type { ListContractsQuery } from './contracts.schemas.js';

export function canReadContract(user: AuthenticatedUser, contract: ContractRow): boolean {
  return (
    isStaff(user, contract.section) ||
    findPayerMembership(user, contract.billingAccountId) !== undefined
  );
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
