import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { listEmails, listNotificationKinds } from '../support/billing.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { listOwnInvoices } from '../support/invoiceBatches.js';
import { recordPayment } from '../support/ledger.js';
import { listNotifications } from '../support/notifications.js';
import { createOfferFields, fetchOffer, moveStudent, postOfferAction } from '../support/offers.js';
import { fetchAllPages } from '../support/pagination.js';
import { clock, factories, requestAs } from '../support/testServer.js';

let manager;
let classId;
let parent;
let offer;

beforeEach(async () => {
  ({ manager, classId, parent, offer } = await factories.createOffer());
});

async function fetchOpenOffers(user) {
  const { body } = await requestAs(user).get('/home').expect(200);
  return body.openOffers;
}

async function listStudentNames(query = {}) {
  const pages = await fetchAllPages(manager, `/offers/${offer.id}/students`, query);
  return pages.flat().map(student => student.name);
}

function postOffer(fields = {}) {
  return requestAs(manager)
    .post('/offers')
    .send(createOfferFields(classId, { clientId: 'second', ...fields }));
}

describe('POST /offers', () => {
  it('creates no debt', async () => {
    expect(await listOwnInvoices(parent)).toEqual([]);
  });

  it('sends one email for two siblings', async () => {
    const sibling = await factories.addChild({ parentId: parent.id, name: 'Mia Novak' });
    await moveStudent(sibling.id, classId);

    await postOffer({ title: 'Zoo' });

    expect(await listEmails(parent, 'New offer: Zoo')).toMatchObject([
      { subject: 'New offer: Zoo for Leo Novak, Mia Novak' },
    ]);
  });

  it('returns the original for a repeated clientId, also after its deadline', async () => {
    const { body: original } = await postOffer({ deadline: '2027-01-08' });
    clock.setTime('2027-01-09T09:00:00Z');

    const response = await postOffer({ deadline: '2027-01-08', price: '20.00' });

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect(response.body).toMatchObject({ id: original.id, price: '18.00' });
  });

  it.each([
    ['title', ' ', 'required'],
    ['price', '0.00', 'amount_not_positive'],
    ['price', '-18.00', 'invalid'],
    ['price', '18.005', 'invalid'],
    ['price', '10000000000.00', 'total_too_large'],
    ['deadline', '2027-02-29', 'invalid'],
    ['deadline', '2027-01-07', 'offer_deadline_in_past'],
    ['deadline', '2028-01-09', 'offer_deadline_too_far'],
    ['capacity', 0, 'too_small'],
    ['capacity', 1.5, 'invalid'],
    ['classIds', [], 'too_few'],
    ['classIds', ['00000000-0000-4000-8000-000000000000'], 'class_unknown'],
  ])('rejects %s %j', async (fieldName, value, code) => {
    const response = await postOffer({ [fieldName]: value });

    expect(response.body.fieldErrors).toMatchObject({ [fieldName]: { code } });
  });
});

describe('PUT /offers/:id', () => {
  function putOffer(fields) {
    return requestAs(manager).put(`/offers/${offer.id}`).send(createOfferFields(classId, fields));
  }

  it('notifies only the parents of an added class', async () => {
    const addedClass = await factories.createClass();
    const addedParent = await factories.createClassParent({ classId: addedClass.id });

    await putOffer({ classIds: [classId, addedClass.id] });

    expect(await Promise.all([parent, addedParent].map(listNotificationKinds))).toEqual([
      ['offer_published'],
      ['offer_published'],
    ]);
  });

  it('corrects the price in earlier notifications', async () => {
    await putOffer({ price: '16.00' });

    expect(await listNotifications(parent)).toMatchObject([{ subject: 'Science museum · €16.00' }]);
  });

  it('returns 409 for an outdated version', async () => {
    await putOffer({ title: 'Zoo', version: 1 });

    const response = await putOffer({ title: 'Aquarium', version: 1 });

    expect(response.body.code).toBe('version_conflict');
  });

  it.each([
    ['price', '20.00', 'offer_price_invoiced'],
    ['capacity', 1, 'offer_capacity_exceeded'],
  ])('rejects %s %j while two students are going', async (fieldName, value, code) => {
    await postOfferAction(parent, offer, 'accept');
    await postOfferAction(await factories.createClassParent({ classId }), offer, 'accept');

    const response = await putOffer({ [fieldName]: value });

    expect(response.body.fieldErrors).toMatchObject({ [fieldName]: { code } });
  });

  it('reopens a closed offer with a later deadline', async () => {
    clock.setTime('2027-01-25T09:00:00Z');

    const response = await putOffer({ deadline: '2027-01-29' });

    expect(response.body.status).toBe('open');
  });
});

describe('GET /home', () => {
  it("lists an open offer with the student's status", async () => {
    await postOfferAction(parent, offer, 'accept');

    expect(await fetchOpenOffers(parent)).toMatchObject([
      { offerId: offer.id, billingAccountName: 'Leo Novak', status: 'unpaid' },
    ]);
  });

  it('lists it for a student who joins the class later', async () => {
    const laterParent = await factories.createClassParent({ classId });

    expect(await fetchOpenOffers(laterParent)).toMatchObject([{ status: 'unanswered' }]);
  });

  it('omits it after the deadline', async () => {
    clock.setTime('2027-01-23T00:00:00+01:00');

    expect(await fetchOpenOffers(parent)).toBeUndefined();
  });
});

describe('a member without canViewBilling', () => {
  let pupil;

  beforeEach(async () => {
    const { billingAccountId } = parent;
    pupil = { ...(await factories.createUser()), billingAccountId };
    await factories.createMembership({
      userId: pupil.id,
      role: 'member',
      billingAccountId,
      canViewBilling: false,
    });
  });

  it('has no offer on Home', async () => {
    expect(await fetchOpenOffers(pupil)).toBeUndefined();
  });

  it('is not notified', async () => {
    await postOffer();

    expect(await listNotifications(pupil)).toEqual([]);
  });

  it('cannot accept', async () => {
    const response = await postOfferAction(pupil, offer, 'accept');

    expect(response.status).toBe(404);
  });
});

describe("an offer's students", () => {
  beforeEach(async () => {
    const [paidParent, unpaidParent, decliningParent] = await Promise.all(
      ['Alma Berg', 'Bruno Costa', '=Chloe Martin'].map(childName =>
        factories.createClassParent({ classId, childName }),
      ),
    );
    await postOfferAction(paidParent, offer, 'accept');
    await recordPayment(manager, paidParent.billingAccountId, '18.00');
    await postOfferAction(unpaidParent, offer, 'accept');
    await postOfferAction(decliningParent, offer, 'decline');
  });

  it('are counted for a manager', async () => {
    expect((await fetchOffer(manager, offer)).totals).toEqual({
      goingCount: 2,
      paidCount: 1,
      unpaidCount: 1,
      declinedCount: 1,
      unansweredCount: 1,
      amountDue: '18.00',
    });
  });

  it('are not disclosed to a parent', async () => {
    const { totals, ownStudents } = await fetchOffer(parent, offer);

    expect({ totals, ownStudents }).toMatchObject({
      totals: undefined,
      ownStudents: [{ name: 'Leo Novak' }],
    });
  });

  it.each([
    [{ status: 'going', limit: 1 }, ['Alma Berg', 'Bruno Costa']],
    [{ status: 'paid' }, ['Alma Berg']],
    [{ status: 'declined' }, ['=Chloe Martin']],
    [{ status: 'unanswered' }, ['Leo Novak']],
    [{ search: 'costa' }, ['Bruno Costa']],
  ])('are filtered by %j', async (query, expectedNames) => {
    expect(await listStudentNames(query)).toEqual(expectedNames);
  });

  it('stay the same when the class changes after the deadline', async () => {
    clock.setTime('2027-01-25T09:00:00Z');

    await moveStudent(parent.billingAccountId, null);
    await factories.createClassParent({ classId, childName: 'Zoe Andersen' });

    expect(await listStudentNames({ status: 'unanswered' })).toEqual(['Leo Novak']);
  });

  it('are exported, with a formula as text', async () => {
    const response = await requestAs(manager).get(`/offers/${offer.id}/export`);

    expect(parse(response.text, { bom: true, columns: true })).toMatchObject([
      { Student: "'=Chloe Martin", Status: 'Declined' },
      { Student: 'Alma Berg', Status: 'Going, paid', 'Amount due': '0.00' },
      { Student: 'Bruno Costa', Status: 'Going, not paid', 'Amount due': '18.00' },
      { Student: 'Leo Novak', Status: 'No answer' },
    ]);
  });
});

describe('POST /offers/:id/remind', () => {
  it('reminds only the families that have not responded', async () => {
    const decliningParent = await factories.createClassParent({ classId });
    await postOfferAction(decliningParent, offer, 'decline');

    await postOfferAction(manager, offer, 'remind');

    expect(await Promise.all([parent, decliningParent].map(listNotificationKinds))).toEqual([
      ['offer_reminder', 'offer_published'],
      [],
    ]);
  });

  it('does not count a student without a payer', async () => {
    await factories.createBillingAccount({ classId });

    const response = await postOfferAction(manager, offer, 'remind');

    expect(response.body).toEqual({ studentCount: 1 });
  });

  it('returns 409 when nobody can be reminded', async () => {
    await postOfferAction(parent, offer, 'decline');

    const response = await postOfferAction(manager, offer, 'remind');

    expect(response.body.code).toBe('offer_no_recipient');
  });

  it('sends one of two concurrent reminders', async () => {
    const responses = await runConcurrently(2, () => postOfferAction(manager, offer, 'remind'));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});
