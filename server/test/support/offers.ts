import { db, requestAs } from './testServer.js';

export function createOfferFields(classId, overrides = {}) {
  return {
    title: 'Science museum',
    description: 'Please bring a packed lunch.',
    price: '18.00',
    deadline: '2027-01-22',
    classIds: [classId],
    ...overrides,
  };
}

/** By default, the action is for the student of `user`. */
export function postOfferAction(user, offer, action, body = {}) {
  return requestAs(user)
    .post(`/offers/${offer.id}/${action}`)
    .send({ billingAccountId: user.billingAccountId, ...body });
}

export async function fetchOffer(user, offer) {
  const { body } = await requestAs(user).get(`/offers/${offer.id}`).expect(200);
  return body;
}

export async function moveStudent(billingAccountId, classId) {
  await db
    .updateTable('billingAccounts')
    .set({ classId })
    .where('id', '=', billingAccountId)
    .execute();
}
