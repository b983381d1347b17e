import { beforeEach, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/billing.js';
import { createOfferFields, fetchOffer, postOfferAction } from '../support/offers.js';
import { clock, factories, requestAs } from '../support/testServer.js';

let manager;
let classId;
let otherClassId;
let parent;
let offer;

beforeEach(async () => {
  ({ manager, classId, parent, offer } = await factories.createOffer());
  otherClassId = (await factories.createClass()).id;
});

function replaceClass(newClassId) {
  return requestAs(manager)
    .put(`/offers/${offer.id}`)
    .send(createOfferFields(newClassId))
    .expect(200);
}

it("deletes the notifications of a removed class's parents", async () => {
  await replaceClass(otherClassId);

  expect(await listNotificationKinds(parent)).toEqual([]);
});

it('does not count a removed class as unanswered after the deadline', async () => {
  await replaceClass(otherClassId);

  clock.setTime('2027-01-25T09:00:00Z');

  expect((await fetchOffer(manager, offer)).totals.unansweredCount).toBe(0);
});

it('keeps the notification of a parent who has accepted', async () => {
  await postOfferAction(parent, offer, 'accept');

  await replaceClass(otherClassId);

  expect(await listNotificationKinds(parent)).toContain('offer_published');
});

it('notifies a class that is added again', async () => {
  await replaceClass(otherClassId);

  await replaceClass(classId);

  expect(await listNotificationKinds(parent)).toEqual(['offer_published']);
});
