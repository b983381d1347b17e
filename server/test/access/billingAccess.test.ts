import { describe, expect, it } from 'vitest';
import { archiveAccount, setBillingAccess } from '../support/memberships.js';
import { ACCESS_RULES, fetchOutcome } from './accessRules.js';
import { OPERATIONS } from './operations.js';
import { ALLOWED } from './outcomes.js';

const BILLING_PATH_PATTERN =
  /^\/(invoices|payments|credit-notes|contracts|billing-accounts\/\{id\}\/)/;

const PAYER_OPERATION_IDS = Object.keys(ACCESS_RULES).filter(
  id => ACCESS_RULES[id].permitted === 'member' && BILLING_PATH_PATTERN.test(OPERATIONS[id].path),
);

describe.each(PAYER_OPERATION_IDS)('%s', operationId => {
  const { createScenario, expected } = ACCESS_RULES[operationId];

  it('treats a member without canViewBilling as a revoked one', async () => {
    const scenario = await createScenario();
    await setBillingAccess(scenario.member, false);

    const outcome = await fetchOutcome(operationId, scenario, scenario.member);

    expect(outcome).toBe(expected.revoked);
  });

  it('allows a payer of an archived account', async () => {
    const scenario = await createScenario();
    await archiveAccount(scenario.member);

    const outcome = await fetchOutcome(operationId, scenario, scenario.member);

    expect(outcome).toBe(ALLOWED);
  });
});
