import { beforeEach, expect, it } from 'vitest';
import { listEmails, listNotificationKinds } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { listOwnInvoices } from '../support/invoiceBatches.js';
import { getBalance, issueCreditNote, recordPayment } from '../support/ledger.js';
import { postOfferAction } from '../support/offers.js';
import { factories } from '../support/testServer.js';

let manager;
let classId;
let parent;
let offer;

beforeEach(async () => {
  ({ manager, classId, parent, offer } = await factories.createOffer());
});

function acceptOffer(user = parent) {
  return factories.acceptOffer({ offerId: offer.id, parent: user });
}

function cancelOffer(fields = {}) {
  return postOfferAction(manager, offer, 'cancel', {
    reason: 'The museum is closed.',
    ...fields,
  }).expect(200);
}

async function createPaidParent() {
  const paidParent = await factories.createClassParent({ classId });
  await acceptOffer(paidParent);
  await recordPayment(manager, paidParent.billingAccountId, '18.00');
  return paidParent;
}

it('voids an unpaid invoice with the reason', async () => {
  await acceptOffer();

  await cancelOffer();

  expect(await listOwnInvoices(parent)).toMatchObject([
    { status: 'void', voidReason: 'The museum is closed.' },
  ]);
});

it.each([
  ['18.00', {}, { creditAmount: '0.00', refundDueAmount: '18.00' }],
  ['7.50', {}, { creditAmount: '0.00', refundDueAmount: '7.50' }],
  ['18.00', { isRefundDue: false }, { creditAmount: '18.00', refundDueAmount: '0.00' }],
])('after a payment of %s, with %j, leaves %j', async (amount, fields, expectedBalance) => {
  await acceptOffer();
  await recordPayment(manager, parent.billingAccountId, amount);

  await cancelOffer(fields);

  expect(await getBalance(parent, parent.billingAccountId)).toMatchObject({
    amountDue: '0.00',
    ...expectedBalance,
  });
});

it('returns the credit that paid an invoice at its issue', async () => {
  await recordPayment(manager, parent.billingAccountId, '20.00');
  await acceptOffer();

  await cancelOffer();

  expect(await getBalance(parent, parent.billingAccountId)).toMatchObject({
    creditAmount: '20.00',
    refundDueAmount: '0.00',
  });
});

it.each(['5.00', '18.00'])('credits only the rest after a credit note of %s', async amount => {
  await issueCreditNote(manager, await acceptOffer(), amount);

  await cancelOffer();

  expect(await getBalance(parent, parent.billingAccountId)).toMatchObject({ balance: '0.00' });
});

it('credits each of several families once, also when it is repeated', async () => {
  await acceptOffer();
  const parents = [parent, await createPaidParent(), await createPaidParent()];

  await runConcurrently(2, () => cancelOffer());

  const balances = await Promise.all(parents.map(user => getBalance(user, user.billingAccountId)));
  expect(balances.map(({ balance }) => balance)).toEqual(['0.00', '-18.00', '-18.00']);
});

it('leaves no debt from acceptances that are concurrent with it', async () => {
  const parents = await runConcurrently(8, () => factories.createClassParent({ classId }));
  const requests = parents.map(user => postOfferAction(user, offer, 'accept'));

  const responses = await Promise.all(requests.toSpliced(4, 0, cancelOffer()));

  const invoices = (await Promise.all(parents.map(listOwnInvoices))).flat();
  expect(responses.filter(response => response.serverError)).toEqual([]);
  expect(invoices.filter(invoice => invoice.status !== 'void')).toEqual([]);
});

it('emails the reason to a family that had signed up', async () => {
  await acceptOffer();

  await cancelOffer();

  expect(await listEmails(parent, 'Cancelled: Science museum for Leo Novak')).toMatchObject([
    { text: expect.stringContaining('The museum is closed.') },
  ]);
});

it('deletes the notifications that ask for a response', async () => {
  await postOfferAction(manager, offer, 'remind').expect(200);

  await cancelOffer();

  expect(await listNotificationKinds(parent)).toEqual([]);
});

it('rejects a later acceptance', async () => {
  await cancelOffer();

  const response = await postOfferAction(parent, offer, 'accept');

  expect(response.body.code).toBe('offer_cancelled');
});
