import { expect, it } from 'vitest';
import { linkMembership, listSchoolItems } from '../support/memberships.js';
import { getInvoice, sendWebhook, startPayment } from '../support/payments.js';
import { api, db, factories, messageLog, requestAs, services } from '../support/testServer.js';

function deleteAccount(user) {
  return requestAs(user).delete('/me').expect(204);
}

it("ends the session on the user's other phone", async () => {
  const user = await factories.createUser();
  const accessToken = await services.sessionService.issueToken(db, user.id);

  await deleteAccount(user);

  expect((await requestAs({ accessToken }).get('/me')).status).toBe(401);
});

it.each([
  ['email', 'mira@example.org'],
  ['phone', '+4915123456789'],
])('frees the %s for a new user with no access', async (kind, recipient) => {
  const contact = { [kind]: recipient };
  await factories.createUser({ roles: ['admin'] });
  await deleteAccount(await factories.createParent({ ...contact, roles: ['admin'] }));

  await api.post('/auth/code/request').send(contact);
  const response = await api
    .post('/auth/code/verify')
    .send({ ...contact, code: messageLog.findLatestCode(recipient) });

  expect(response.body.user).toMatchObject({ displayName: null, roles: [], memberships: [] });
});

it("keeps a payment with its payer's name", async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({ status: 'paid' });

  await deleteAccount(parent);

  expect(await getInvoice(await factories.createManager(), invoice)).toMatchObject({
    status: 'paid',
    paidBy: 'Elena Novak',
  });
});

it('records a payment that succeeds after its payer was deleted', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const checkout = await startPayment(parent, invoice);
  await deleteAccount(parent);

  await sendWebhook(checkout, 'succeeded');

  expect((await getInvoice(await factories.createManager(), invoice)).status).toBe('paid');
});

it.each(['pending', 'active'])('ends a membership with status %s', async status => {
  const { membershipId, billingAccountId, accessToken } = await factories.createParent();
  await factories.setMembershipStatus({ membershipId, status });
  const manager = await factories.createManager();

  await deleteAccount({ accessToken });

  expect(await listSchoolItems(manager, '/memberships', { billingAccountId })).toEqual([]);
});

it('erases the address from the invitation that the user redeemed', async () => {
  const user = await factories.createUser();
  const { id, code } = await factories.createInvitation({ email: user.email });
  await linkMembership(user, code);

  await deleteAccount(user);

  const response = await requestAs(await factories.createManager()).get(`/invitations/${id}`);
  expect(response.body.email).toBeNull();
});

it("deletes the user's notifications", async () => {
  const manager = await factories.createManager();
  const { code } = await factories.createInvitation();
  await linkMembership(await factories.createUser(), code).expect(201);

  await deleteAccount(manager);

  const query = db.selectFrom('notifications').select('id').where('userId', '=', manager.id);
  expect(await query.execute()).toEqual([]);
});
