import { ValidationError } from '../../common/errors.js';
import { mapConstraintViolation } from '../../database/constraintViolation.js';
import { createUnknownPropertyError } from '../memberships/billingAccounts/billingAccounts.service.js';
import type { ContractFields } from './contracts.schemas.js';

export function assertValidTerm({ startDate, endDate }: ContractFields): void {
  if (endDate < startDate) {
    throw new ValidationError({
      endDate: { code: 'contract_end_before_start', message: `Expected ${startDate} or later` },
    });
  }
}

/** Awaits a `statement` that writes `fields`, and reports a violated constraint at its field. */
export function mapContractViolation<Result>(
  statement: Promise<Result>,
  { number, billingAccountId, propertyId }: ContractFields,
): Promise<Result> {
  return mapConstraintViolation(statement, {
    contracts_number_key: new ValidationError({
      number: { code: 'contract_number_taken', message: `number "${number}" is in use` },
    }),
    contracts_account_fkey: new ValidationError({
      billingAccountId: {
        code: 'invalid',
        message: `The section has no billing account ${billingAccountId}`,
      },
    }),
    contracts_property_fkey: createUnknownPropertyError(propertyId),
  });
}
