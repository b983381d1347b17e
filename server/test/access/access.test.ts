import { describe, expect, it } from 'vitest';
import { listOperations } from '../../dev/openapi.js';
import { revokeMembership } from '../support/memberships.js';
import { db, routers } from '../support/testServer.js';
import { ACCESS_RULES, createValidRequest, fetchOutcome } from './accessRules.js';
import { createUnrelatedCallers } from './callers.js';
import { OPERATIONS, sendRequest } from './operations.js';
import { ALLOWED, PUBLIC } from './outcomes.js';

// The first two delete the caller's token. The webhook needs the provider's signature.
const UNLIMITED_WRITE_IDS = ['signOut', 'deleteAccount', 'receivePaymentWebhook'];

const LIMITED_WRITE_IDS = Object.keys(OPERATIONS).filter(
  id => OPERATIONS[id].method !== 'get' && !UNLIMITED_WRITE_IDS.includes(id),
);

/** Returns the routes of every module in the form "get /invoices/{id}". */
function listExpressRoutes() {
  return listOperations(routers).map(({ method, path }) => `${method} ${path}`);
}

/** Calls the operation as each of `callerNames` in order, and returns the outcomes by name. */
async function fetchOutcomes(operationId, scenario, callerNames) {
  const callers = { ...scenario, ...(await createUnrelatedCallers(scenario.section)) };
  const outcomes = {};
  for (const name of callerNames) {
    outcomes[name] = await fetchOutcome(operationId, scenario, callers[name]);
  }
  return outcomes;
}

describe('coverage', () => {
  it('has one access rule for each operation in openapi.json', () => {
    expect(Object.keys(ACCESS_RULES).sort()).toEqual(Object.keys(OPERATIONS).sort());
  });

  it('has one operation in openapi.json for each Express route', () => {
    const documentedRoutes = Object.values(OPERATIONS).map(
      ({ method, path }) => `${method} ${path}`,
    );

    expect(listExpressRoutes().sort()).toEqual(documentedRoutes.sort());
  });

  it.each(Object.keys(PUBLIC))('has an outcome for %s in each access rule', callerName => {
    const incompleteIds = Object.keys(ACCESS_RULES).filter(
      id => !ACCESS_RULES[id].expected[callerName],
    );

    expect(incompleteIds).toEqual([]);
  });
});

describe.each(Object.keys(ACCESS_RULES))('%s', operationId => {
  const { createScenario, permitted, expected } = ACCESS_RULES[operationId];
  const { revoked: expectedAfterRevocation, ...expectedForOthers } = expected;

  it('returns the outcome of its access rule to each caller', async () => {
    const scenario = await createScenario();
    // The permitted user calls last, which shows that the request and the record were valid throughout.
    const expectedOutcomes = { ...expectedForOthers, [permitted]: ALLOWED };

    const outcomes = await fetchOutcomes(operationId, scenario, Object.keys(expectedOutcomes));

    expect(outcomes).toEqual(expectedOutcomes);
  });

  it('applies a revocation on the next call', async () => {
    const scenario = await createScenario();
    await revokeMembership(scenario[permitted]);

    const outcome = await fetchOutcome(operationId, scenario, scenario[permitted]);

    expect(outcome).toBe(expectedAfterRevocation);
  });
});

it.each(LIMITED_WRITE_IDS)('counts %s against a rate limit', async operationId => {
  const rule = ACCESS_RULES[operationId];
  const scenario = await rule.createScenario();
  const request = await createValidRequest(rule, scenario);
  await db.deleteFrom('rateLimits').execute();

  await sendRequest(operationId, scenario[rule.permitted], request);

  expect(await db.selectFrom('rateLimits').select('key').execute()).not.toEqual([]);
});
