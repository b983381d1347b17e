import { expect, it } from 'vitest';
import { archiveAccount, setBillingAccess } from '../support/memberships.js';
import { ACCESS_RULES, fetchOutcome } from './accessRules.js';
import { OPERATIONS } from './operations.js';
import { ALLOWED } from './outcomes.js';

const BILLING_PATHS = [
  '/invoices',
  '/payments',
  '/credit-notes',
  '/contracts',
  '/billing-accounts/{id}/',
];

/** Lists the operations of members whose path starts with one of `paths`. */
function listMemberOperationIds(paths) {
  return Object.keys(ACCESS_RULES).filter(
    id =>
      ACCESS_RULES[id].permitted === 'member' &&
      paths.some(path => OPERATIONS[id].path.startsWith(path)),
  );
}

it.each(listMemberOperationIds([...BILLING_PATHS, '/offers']))(
  '%s treats a member without canViewBilling as a revoked one',
  async operationId => {
    const { createScenario, expected } = ACCESS_RULES[operationId];
    const scenario = await createScenario();
    await setBillingAccess(scenario.member, false);

    const outcome = await fetchOutcome(operationId, scenario, scenario.member);

    expect(outcome).toBe(expected.revoked);
  },
);

it.each(listMemberOperationIds([...BILLING_PATHS, '/issuers']))(
  '%s allows a payer of an archived account',
  async operationId => {
    const scenario = await ACCESS_RULES[operationId].createScenario();
    await archiveAccount(scenario.member);

    const outcome = await fetchOutcome(operationId, scenario, scenario.member);

    expect(outcome).toBe(ALLOWED);
  },
);
