import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

async function addProperty() {
  const manager = await factories.createManager({ section: 'apartment' });
  const fields = { section: 'apartment', clientId: randomUUID(), label: randomUUID(), area: '50' };
  const postProperty = changes =>
    requestAs(manager)
      .post('/properties')
      .send({ ...fields, ...changes });
  const { body: property } = await postProperty({}).expect(201);
  const putProperty = changes =>
    requestAs(manager)
      .put(`/properties/${property.id}`)
      .send({ ...fields, ...changes });
  return { manager, postProperty, putProperty };
}

it('accepts one of concurrent updates that have the same version', async () => {
  const { putProperty } = await addProperty();

  const responses = await runConcurrently(4, () => putProperty({ version: 1 }));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
});

it('returns a replay for a repeated create after an edit', async () => {
  const { postProperty, putProperty } = await addProperty();
  await putProperty({ rooms: 4 });

  const response = await postProperty({ rooms: 2 });

  expect(response.headers['idempotent-replayed']).toBe('true');
  expect(response.body.rooms).toBe(4);
});

it('applies a corrected create that follows an identical retry', async () => {
  const { postProperty } = await addProperty();
  await postProperty({});

  const { body } = await postProperty({ rooms: 2 });

  expect(body.rooms).toBe(2);
});

it('publishes an edit to the contracts and the billing accounts that show it', async () => {
  const { manager, putProperty } = await addProperty();

  const message = await capturePushMessage(manager, () => putProperty({ label: randomUUID() }));

  expect(message.topics.sort()).toEqual(['billing-accounts', 'contracts']);
});

it.each([
  ['2027-03-01', '2027-12-31', '2027-03-01'],
  ['2026-01-01', '2026-12-31', null],
])('returns rentedFrom for a contract from %s to %s', async (startDate, endDate, expectedDate) => {
  const { tenant, property } = await factories.createTenantWithContract({ startDate, endDate });

  const { body } = await requestAs(tenant).get(`/properties/${property.id}`);

  expect(body.rentedFrom).toBe(expectedDate);
});
