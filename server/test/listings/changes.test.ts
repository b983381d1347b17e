import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { revokeMembership } from '../support/memberships.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

const CONTENT = { title: 'Tax advice', field: 'Tax', description: 'Annual returns.' };

function postListing({ expert }, changes = {}) {
  return requestAs(expert)
    .post('/listings')
    .send({ ...CONTENT, clientId: randomUUID(), ...changes });
}

function putListing({ expert, listing }) {
  return requestAs(expert)
    .put(`/listings/${listing.id}`)
    .send({ ...CONTENT, version: listing.version });
}

it('accepts one of concurrent updates that have the same version', async () => {
  const scenario = await factories.createExpertWithListing();

  const responses = await runConcurrently(4, () => putListing(scenario));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
});

it('returns an unchanged replay for a repeated clientId', async () => {
  const scenario = await factories.createExpertWithListing();
  const clientId = randomUUID();
  const { body: original } = await postListing(scenario, { clientId });

  const response = await postListing(scenario, { clientId, title: 'Tax returns' });

  expect(response.headers['idempotent-replayed']).toBe('true');
  expect(response.body).toEqual(original);
});

describe('push', () => {
  it.each([
    ['a new listing', scenario => postListing(scenario)],
    ['an edit', scenario => putListing(scenario)],
    [
      'archiving',
      ({ expert, listing }) => requestAs(expert).post(`/listings/${listing.id}/archive`),
    ],
    ['a revocation', ({ expert }) => revokeMembership(expert)],
    ['an account deletion', ({ expert }) => requestAs(expert).delete('/me')],
  ])('publishes %s to every user', async (_description, applyChange) => {
    const scenario = await factories.createExpertWithListing();
    const reader = await factories.createUser();

    const message = await capturePushMessage(reader, () => applyChange(scenario));

    expect(message.topics).toEqual(['listings']);
  });

  it('publishes the edit of an archived listing to no other user', async () => {
    const scenario = await factories.createExpertWithListing({ status: 'archived' });
    const reader = await factories.createUser();

    const message = await capturePushMessage(reader, () => putListing(scenario).expect(200));

    expect(message).toBeUndefined();
  });
});
