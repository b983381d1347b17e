import { describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/billing.js';
import {
  archiveAccount,
  changeMembership,
  fetchAccount,
  linkMembership,
  listOwnMemberships,
  listSchoolItems,
  restoreAccount,
  revokeMembership,
} from '../support/memberships.js';
import { getInvoiceStatus, sendWebhook, startPayment } from '../support/payments.js';
import { getRequest, submitRequest } from '../support/requests.js';
import { fetchBooking, postBooking } from '../support/rooms.js';
import { clock, factories, requestAs, runJob } from '../support/testServer.js';

const manager = await factories.createManager();

describe('archiving an account', () => {
  it('takes it out of its class, with today as its last day', async () => {
    const { parent } = await factories.createClassThread();

    const response = await archiveAccount(parent);

    expect(response.body).toMatchObject({
      isArchived: true,
      leavingOn: '2027-01-08',
      classId: null,
    });
  });

  it('removes its members from the class thread', async () => {
    const { parent, threadId } = await factories.createClassThread();

    await archiveAccount(parent);

    expect((await requestAs(parent).get(`/threads/${threadId}`)).status).toBe(404);
  });

  it('keeps a parent in the class thread through a sibling', async () => {
    const { parent, otherParent, threadId } = await factories.createClassThread();
    await factories.createMembership({
      userId: parent.id,
      billingAccountId: otherParent.billingAccountId,
    });

    await archiveAccount(parent);

    expect((await requestAs(parent).get(`/threads/${threadId}`)).status).toBe(200);
  });

  it.each([
    [undefined, 0],
    ['archived', 1],
    ['all', 1],
  ])('makes the list with status %s return it %i times', async (status, expectedCount) => {
    const { id, externalId: search } = await factories.createBillingAccount();
    await archiveAccount({ billingAccountId: id });

    const accounts = await listSchoolItems(manager, '/billing-accounts', { status, search });

    expect(accounts).toHaveLength(expectedCount);
  });

  it("rejects its members' open requests", async () => {
    const { author, request } = await factories.createRequest({ type: 'certificate' });

    await archiveAccount(author);

    expect((await getRequest(author, request)).status).toBe('rejected');
  });

  it("cancels its members' future bookings", async () => {
    const tenant = await factories.createTenant({ section: 'office' });
    const { body: booking } = await postBooking(
      tenant,
      await factories.createRoom(),
      '10:00',
      '11:00',
    );

    await archiveAccount(tenant);

    expect((await fetchBooking(await factories.createAdmin(), booking)).status).toBe('cancelled');
  });

  it('withdraws its open invitations', async () => {
    const invitation = await factories.createInvitation();
    await archiveAccount(invitation);

    const response = await linkMembership(await factories.createUser(), invitation.code);

    expect(response.body.fieldErrors.code.code).toBe('invitation_withdrawn');
  });

  it('notifies its members, who keep their billing notifications', async () => {
    const { parent } = await factories.createParentWithInvoice();

    await archiveAccount(parent);

    expect(await listNotificationKinds(parent)).toEqual(['membership_archived', 'invoice_issued']);
  });

  it('notifies once for concurrent calls', async () => {
    const parent = await factories.createParent();

    const responses = await Promise.all([archiveAccount(parent), archiveAccount(parent)]);

    expect(responses.map(response => response.status)).toEqual([200, 200]);
    expect(await listNotificationKinds(parent)).toEqual(['membership_archived']);
  });

  it('archives a membership that is approved concurrently', async () => {
    const parent = await factories.createPendingMember();

    await Promise.all([archiveAccount(parent), changeMembership(manager, 'approve', parent)]);

    expect(await listOwnMemberships(parent)).toMatchObject([{ isAccountArchived: true }]);
  });

  it.each(['2027-02-30', '30.06.2027', ''])('rejects the date "%s" at its field', async date => {
    const response = await archiveAccount(await factories.createParent(), date);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['leavingOn']);
  });
});

describe('an archived account', () => {
  it('can have its invoice paid', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    await archiveAccount(parent);

    await sendWebhook(await startPayment(parent, invoice), 'succeeded');

    expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
  });

  it('gives its members no requests', async () => {
    const parent = await factories.createParent();
    await archiveAccount(parent);

    const response = await submitRequest({ author: parent, type: 'certificate' });

    expect(response.status).toBe(403);
  });

  it('gives its members no rooms', async () => {
    const tenant = await factories.createTenant({ section: 'office' });
    await archiveAccount(tenant);

    const response = await postBooking(tenant, await factories.createRoom(), '10:00', '11:00');

    expect(response.status).toBe(404);
  });

  it('gives a member who is approved later only its billing', async () => {
    const parent = await factories.createPendingMember();
    await archiveAccount(parent);

    await changeMembership(manager, 'approve', parent);

    expect(await listOwnMemberships(parent)).toMatchObject([
      { status: 'active', isAccountArchived: true },
    ]);
  });

  it('returns 409 for another leaving date', async () => {
    const parent = await factories.createParent();
    await archiveAccount(parent);

    const response = await archiveAccount(parent, '2027-06-30');

    expect(response.body.code).toBe('account_archived');
  });

  it('returns 409 for an invitation', async () => {
    const { billingAccountId } = await factories.createParent();
    await archiveAccount({ billingAccountId });

    const response = await requestAs(manager)
      .post('/invitations')
      .send({ section: 'school', role: 'parent', billingAccountId });

    expect(response.body.code).toBe('account_archived');
  });

  it('returns 409 for an edit that gives it a class', async () => {
    const { parent, schoolClass } = await factories.createClassThread();
    const { body: account } = await archiveAccount(parent);

    const response = await requestAs(manager)
      .put(`/billing-accounts/${account.id}`)
      .send({ ...account, classId: schoolClass.id });

    expect(response.body.code).toBe('account_archived');
  });
});

describe('a future leaving date', () => {
  // Midnight in Europe/Berlin is 23:00 UTC in winter.
  it.each([
    ['2027-01-31T22:59:00Z', false],
    ['2027-01-31T23:00:00Z', true],
    ['2027-02-04T09:00:00Z', true],
  ])('gives, after the job at %s, isArchived %s', async (time, isArchived) => {
    const parent = await factories.createParent();
    await archiveAccount(parent, '2027-01-31');
    clock.setTime(time);

    await runJob('archive_leavers');

    expect(await fetchAccount(parent)).toMatchObject({ isArchived, leavingOn: '2027-01-31' });
  });

  it('is removed by a restoration, which keeps the class', async () => {
    const { parent, schoolClass } = await factories.createClassThread();
    await archiveAccount(parent, '2027-01-31');

    const response = await restoreAccount(parent);

    expect(response.body).toMatchObject({ leavingOn: null, classId: schoolClass.id });
  });
});

describe('restoring an account', () => {
  async function createArchivedTenant() {
    const property = await factories.createProperty();
    const tenant = await factories.createTenant({ propertyId: property.id });
    await archiveAccount(tenant);
    return { property, tenant };
  }

  it('returns its members to the class thread', async () => {
    const { parent, threadId } = await factories.createClassThread();
    await archiveAccount(parent);

    await restoreAccount(parent);

    expect((await requestAs(parent).get(`/threads/${threadId}`)).status).toBe(200);
  });

  it('notifies its members once', async () => {
    const parent = await factories.createParent();
    await archiveAccount(parent);

    await Promise.all([restoreAccount(parent), restoreAccount(parent)]);

    expect(await listNotificationKinds(parent)).toEqual([
      'membership_restored',
      'membership_archived',
    ]);
  });

  it('does not return a membership that was revoked in the meantime', async () => {
    const parent = await factories.createParent();
    await archiveAccount(parent);
    await revokeMembership(parent);

    await restoreAccount(parent);

    expect(await listOwnMemberships(parent)).toMatchObject([{ status: 'revoked' }]);
  });

  it('returns its property', async () => {
    const { property, tenant } = await createArchivedTenant();

    const response = await restoreAccount(tenant);

    expect(response.body.propertyId).toBe(property.id);
  });

  it('does not return a property that another account has', async () => {
    const { property, tenant } = await createArchivedTenant();
    await factories.createTenant({ propertyId: property.id });

    const response = await restoreAccount(tenant);

    expect(response.body.propertyId).toBeNull();
  });
});
