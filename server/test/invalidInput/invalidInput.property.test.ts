import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ACCESS_RULES, createValidRequest } from '../access/accessRules.js';
import { OPERATIONS, sendRequest } from '../access/operations.js';
import { db, logEntries } from '../support/testServer.js';
import { serializeBody } from './arbitraries.js';
import { encodeCursor, VALID_CURSORS } from './cursors.js';
import { listRequestMutations } from './mutations.js';
import { REQUEST_VARIANTS } from './variants.js';

// For a longer search: FUZZ_SEED=2 FUZZ_RUNS_PER_PART=50 npx vitest run test/invalidInput
const SEED = Number(process.env.FUZZ_SEED ?? 20270108);
const RUNS_PER_PART = Number(process.env.FUZZ_RUNS_PER_PART ?? 3);

const TARGETS = [
  ...Object.entries(ACCESS_RULES).map(([operationId, rule]) => ({
    ...rule,
    name: operationId,
    operationId,
  })),
  ...REQUEST_VARIANTS,
].map((target, index) => ({ ...target, seed: SEED * 1000 + index }));

const CURSOR_CASES = Object.entries(VALID_CURSORS).flatMap(([operationId, contents]) =>
  contents.map(content => [operationId, content]),
);

/** Calls `target` as its permitted user, and renews the scenario after a call that may have changed it. */
async function createClient(target) {
  const { operationId, createScenario, permitted } = target;
  let scenario = await createScenario();
  let validRequest = await createValidRequest(target, scenario);
  return {
    listMutations: () => listRequestMutations(operationId, validRequest),
    async sendRequest(request = validRequest) {
      // A 429 would hide the handler's response to the input.
      await db.deleteFrom('rateLimits').execute();
      const response = await sendRequest(operationId, scenario[permitted], request, serializeBody);
      if (OPERATIONS[operationId].method !== 'get' && ![404, 422].includes(response.status)) {
        scenario = await createScenario();
        validRequest = await createValidRequest(target, scenario);
      }
      return response;
    },
  };
}

function listLoggedErrors() {
  return logEntries.flatMap(entry => entry.err?.stack ?? []).join('\n');
}

it.each(TARGETS)(
  'returns no 5xx for $name when one part is invalid',
  async target => {
    const client = await createClient(target);
    const property = fc.asyncProperty(fc.gen(), async generate => {
      const request = generate(() => fc.oneof(...client.listMutations()));

      const response = await client.sendRequest(request);

      expect(response.status, listLoggedErrors()).toBeLessThan(500);
    });

    const numRuns = RUNS_PER_PART * client.listMutations().length;
    await fc.assert(property, { seed: target.seed, numRuns, endOnFailure: true, unbiased: true });
  },
  300_000,
);

it.each(REQUEST_VARIANTS)('accepts $name when no part is changed', async variant => {
  const client = await createClient(variant);

  const response = await client.sendRequest();

  expect(response.ok, response.text).toBe(true);
});

it.each(CURSOR_CASES)('accepts %s with the unchanged cursor %j', async (operationId, content) => {
  const rule = ACCESS_RULES[operationId];
  const scenario = await rule.createScenario();
  const request = await createValidRequest(rule, scenario);
  const query = { ...request.query, cursor: encodeCursor(content) };

  const response = await sendRequest(operationId, scenario[rule.permitted], { ...request, query });

  expect(response.status).toBe(200);
});

it('has a valid cursor for each paged operation', () => {
  const pagedIds = Object.keys(OPERATIONS).filter(id =>
    OPERATIONS[id].queryNames.includes('limit'),
  );

  expect(Object.keys(VALID_CURSORS).sort()).toEqual(pagedIds.sort());
});
