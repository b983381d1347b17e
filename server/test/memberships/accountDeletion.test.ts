import { expect, it } from 'vitest';
import { linkMembership, revokeMembership } from '../support/memberships.js';
import { factories, pool, requestAs } from '../support/testServer.js';

const admin = await factories.createAdmin();

function deleteAccount(billingAccountId) {
  return requestAs(admin).delete(`/billing-accounts/${billingAccountId}`);
}

it('deletes an account with its invitation', async () => {
  const { billingAccountId, code } = await factories.createInvitation();

  await deleteAccount(billingAccountId).expect(204);

  const response = await linkMembership(await factories.createUser(), code);
  expect(response.body.fieldErrors.code.code).toBe('invitation_unknown');
});

it('deletes an account whose only membership was revoked', async () => {
  const parent = await factories.createParent();
  await revokeMembership(parent);

  const response = await deleteAccount(parent.billingAccountId);

  expect(response.status).toBe(204);
});

it.each([
  ['a member', fields => factories.createParent(fields)],
  ['a pending member', fields => factories.createPendingMember(fields)],
  ['an invoice', fields => factories.createInvoice(fields)],
  ['a void invoice', fields => factories.createInvoice({ ...fields, status: 'void' })],
])('returns 409 for an account with %s', async (_name, createRecord) => {
  const { id: billingAccountId } = await factories.createBillingAccount();
  await createRecord({ billingAccountId });

  const response = await deleteAccount(billingAccountId);

  expect(response.body.code).toBe('account_has_records');
});

it("returns 409 for an account with a revoked member's request", async () => {
  const { author } = await factories.createRequest({ type: 'certificate' });
  await revokeMembership(author);

  const response = await deleteAccount(author.billingAccountId);

  expect(response.body.code).toBe('account_has_records');
});

it('keeps the invitations of an account that cannot be deleted', async () => {
  const { id, billingAccountId } = await factories.createInvitation();
  await factories.createInvoice({ billingAccountId });

  await deleteAccount(billingAccountId).expect(409);

  expect((await requestAs(admin).get(`/invitations/${id}`)).body.status).toBe('open');
});

it('has a foreign key on every billing_account_id column, which the deletion relies on', async () => {
  const { rows } = await pool.query(`
    select relname from pg_attribute join pg_class on pg_class.oid = attrelid
    where attname = 'billing_account_id' and relkind = 'r' and not exists (
      select from pg_constraint where conrelid = attrelid and contype = 'f' and attnum = any(conkey)
    )
  `);

  // A trigger stores each snapshot with a ledger entry, which has a foreign key.
  expect(rows).toEqual([{ relname: 'document_snapshots' }]);
});
