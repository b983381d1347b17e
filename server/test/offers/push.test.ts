import { expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { postOfferAction } from '../support/offers.js';
import { capturePushMessage } from '../support/push.js';
import { factories } from '../support/testServer.js';

async function createUsersAndOffer(capacity) {
  const records = await factories.createOffer({ capacity });
  return {
    ...records,
    classParent: await factories.createClassParent({ classId: records.classId }),
    unrelatedParent: await factories.createParent(),
  };
}

it.each([
  ['accept', 10, 'manager', ['invoices']],
  ['accept', 10, 'classParent', ['invoices']],
  ['accept', 10, 'unrelatedParent', undefined],
  ['accept', null, 'classParent', undefined],
  ['decline', 10, 'manager', ['invoices']],
  ['decline', 10, 'parent', ['invoices']],
  ['decline', 10, 'classParent', undefined],
])('"%s" with capacity %s pushes to %s the topics %j', async (action, capacity, role, topics) => {
  const records = await createUsersAndOffer(capacity);

  const message = await capturePushMessage(records[role], () =>
    postOfferAction(records.parent, records.offer, action).expect(200),
  );

  expect(message?.topics).toEqual(topics);
});

it('pushes an acceptance to the whole school when the offer has over 100 students', async () => {
  const { classId, parent, unrelatedParent, offer } = await createUsersAndOffer(10);
  await runConcurrently(99, () => factories.createBillingAccount({ classId }));

  const message = await capturePushMessage(unrelatedParent, () =>
    postOfferAction(parent, offer, 'accept').expect(200),
  );

  expect(message?.topics).toEqual(['invoices']);
});
