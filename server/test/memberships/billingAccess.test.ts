import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { generateEmail } from '../factories/users.js';
import { listEmails, listNotificationKinds } from '../support/billing.js';
import { fetchItems } from '../support/chats.js';
import {
  changeMembership,
  linkMembership,
  listOwnMemberships,
  listSchoolItems,
  revokeMembership,
  setBillingAccess,
} from '../support/memberships.js';
import { getInvoiceStatus, startPayment } from '../support/payments.js';
import { capturePushMessage } from '../support/push.js';
import { submitRequest } from '../support/requests.js';
import { clock, db, factories, requestAs, services } from '../support/testServer.js';

const manager = await factories.createManager();

/** A parent who sees the billing, and a student of the same account who does not. */
async function createFamily() {
  const parent = await factories.createParent();
  const { billingAccountId } = parent;
  const student = await factories.createMember({ billingAccountId, canViewBilling: false });
  return { parent, student, billingAccountId };
}

async function createInvitation(fields) {
  const { body } = await requestAs(manager)
    .post('/invitations')
    .send({ section: 'school', role: 'member', ...fields })
    .expect(201);
  return body;
}

describe('an invitation', () => {
  it.each([
    [undefined, true],
    [false, false],
  ])('with canViewBilling %s creates a membership with %s', async (canViewBilling, expected) => {
    const { id: billingAccountId } = await factories.createBillingAccount();
    const { code } = await createInvitation({ billingAccountId, canViewBilling });

    const response = await linkMembership(await factories.createUser(), code);

    expect(response.body.canViewBilling).toBe(expected);
  });

  it('keeps canViewBilling off when its contact is invited again after it expired', async () => {
    const { id: billingAccountId } = await factories.createBillingAccount();
    const contact = { billingAccountId, email: generateEmail() };
    await createInvitation({ ...contact, canViewBilling: false });
    clock.advanceTime(31 * DAY_MS);

    await db.transaction().execute(transaction =>
      services.invitationService.inviteContacts(transaction, {
        inviterId: manager.id,
        section: 'school',
        contacts: [contact],
      }),
    );

    expect(await listSchoolItems(manager, '/invitations', { billingAccountId })).toMatchObject([
      { canViewBilling: false },
    ]);
  });

  it('without canViewBilling is announced to the other members as access to the services', async () => {
    const parent = await factories.createParent();
    const { billingAccountId } = parent;
    const student = await factories.createPendingMember({
      billingAccountId,
      canViewBilling: false,
    });

    await changeMembership(manager, 'approve', student);

    const [email] = await listEmails(parent, 'Someone new');
    expect(email.text).toContain('can now use the services');
  });
});

describe('a member without canViewBilling', () => {
  it('can submit a request', async () => {
    const { student } = await createFamily();

    const response = await submitRequest({ author: student, type: 'certificate' });

    expect(response.status).toBe(201);
  });

  it('gets no notification or email about a new invoice', async () => {
    const { student, billingAccountId } = await createFamily();

    await factories.createInvoice({ billingAccountId });

    expect(await listNotificationKinds(student)).toEqual([]);
    expect(await listEmails(student, '')).toEqual([]);
  });

  it('gets no push message about a new invoice', async () => {
    const { student, billingAccountId } = await createFamily();

    const message = await capturePushMessage(student, () =>
      factories.createInvoice({ billingAccountId }),
    );

    expect(message).toBeUndefined();
  });

  it('has no amount on Home', async () => {
    const { student, billingAccountId } = await createFamily();
    await factories.createInvoice({ billingAccountId });

    const response = await requestAs(student).get('/home');

    expect(response.body.invoiceTotals.outstandingAmount).toBe('0.00');
  });

  it("does not see the account's billing details", async () => {
    const account = await factories.createBillingAccount({
      taxId: 'DE1',
      billingAddress: 'Lane 1',
    });
    const student = await factories.createMember({
      billingAccountId: account.id,
      canViewBilling: false,
    });

    const response = await requestAs(student).get(`/billing-accounts/${account.id}`);

    expect(response.body).toMatchObject({ taxId: null, billingAddress: null });
    expect(response.body).not.toHaveProperty('transferReference');
  });

  it('cannot switch it on', async () => {
    const { student } = await createFamily();

    const response = await requestAs(student)
      .put(`/memberships/${student.membershipId}/billing-access`)
      .send({ canViewBilling: true });

    expect(response.status).toBe(403);
  });

  it("does not gain it with a parent's invitation code", async () => {
    const { student, billingAccountId } = await createFamily();
    const { code } = await createInvitation({ billingAccountId, role: 'parent' });

    await linkMembership(student, code).expect(422);

    expect(await listOwnMemberships(student)).toMatchObject([{ canViewBilling: false }]);
  });

  it('sees earlier invoices once a manager switches it on', async () => {
    const { student, billingAccountId } = await createFamily();
    const invoice = await factories.createInvoice({ billingAccountId });

    await setBillingAccess(student, true);

    expect(await fetchItems(student, '/invoices')).toMatchObject([{ id: invoice.id }]);
  });
});

describe('switching canViewBilling off', () => {
  it("deletes only that account's billing notifications", async () => {
    const { parent } = await factories.createParentWithInvoice();
    const sibling = await factories.addChild({ parentId: parent.id });
    const siblingInvoice = await factories.createInvoice({ billingAccountId: sibling.id });

    await setBillingAccess(parent, false);

    expect(await fetchItems(parent, '/notifications')).toMatchObject([
      { refId: siblingInvoice.id },
    ]);
  });

  it("cancels the member's open checkout", async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    await startPayment(parent, invoice);

    await setBillingAccess(parent, false);

    expect(await getInvoiceStatus(manager, invoice)).toBe('unpaid');
  });

  it("makes the member's app refetch", async () => {
    const parent = await factories.createParent();

    const message = await capturePushMessage(parent, () => setBillingAccess(parent, false));

    expect(message.topics).toContain('invoices');
  });

  it('returns 409 for a revoked membership', async () => {
    const parent = await factories.createParent();
    await revokeMembership(parent);

    const response = await setBillingAccess(parent, false);

    expect(response.body.code).toBe('membership_not_active');
  });

  it('returns 409 for a membership without an account', async () => {
    const response = await setBillingAccess(await factories.createManager(), false);

    expect(response.body.code).toBe('membership_has_no_account');
  });
});
