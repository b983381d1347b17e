import { describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/billing.js';
import { recordPayment } from '../support/ledger.js';
import { archiveAccount, revokeMembership, setBillingAccess } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { moveStudent } from '../support/offers.js';
import { factories } from '../support/testServer.js';

const manager = await factories.createManager();

/** Omits the notification about the revocation itself. */
async function listRemainingRefIds(user) {
  const notifications = await listNotifications(user);
  return notifications
    .filter(({ kind }) => kind !== 'membership_revoked')
    .map(({ refId }) => refId);
}

async function notifyOfAnnouncement(user, section) {
  const { id: refId } = await factories.createNewsItem({ section });
  await factories.createNotification({
    userId: user.id,
    category: 'announcements',
    section,
    refId,
  });
  return refId;
}

async function createFamily() {
  const parent = await factories.createParent();
  return { parent, sibling: await factories.addChild({ parentId: parent.id }) };
}

async function publishOffer(accountIds) {
  const { id: classId } = await factories.createClass();
  await Promise.all(accountIds.map(accountId => moveStudent(accountId, classId)));
  await factories.createOffer({ classIds: [classId] });
}

function hideBilling(parent) {
  return setBillingAccess(parent, false);
}

describe.each([
  ['a revocation', revokeMembership],
  ['archiving', archiveAccount],
  ['switching canViewBilling off', hideBilling],
])('%s for one of two children', (_name, endAccess) => {
  it("keeps the notification about the sibling's statement", async () => {
    const { parent, sibling } = await createFamily();
    await recordPayment(manager, sibling.id, '10.00');

    await endAccess(parent);

    expect(await listNotificationKinds(parent)).toContain('account_paid');
  });

  it("keeps a total of only the sibling's invoices", async () => {
    const { parent, sibling } = await createFamily();
    await factories.createInvoice({ billingAccountId: sibling.id, amount: '5.00' });
    await factories.createInvoice({ billingAccountId: sibling.id, amount: '5.00' });
    await recordPayment(manager, sibling.id, '10.00');

    await endAccess(parent);

    expect(await listNotificationKinds(parent)).toContain('invoices_paid');
  });

  it('keeps an offer to both children', async () => {
    const { parent, sibling } = await createFamily();
    await publishOffer([parent.billingAccountId, sibling.id]);

    await endAccess(parent);

    expect(await listNotificationKinds(parent)).toContain('offer_published');
  });

  it('deletes an offer to only that child', async () => {
    const { parent } = await createFamily();
    await publishOffer([parent.billingAccountId]);

    await endAccess(parent);

    expect(await listNotificationKinds(parent)).not.toContain('offer_published');
  });
});

describe('revoking a parent who keeps another child', () => {
  it("deletes only the notification about the revoked child's invoice", async () => {
    const { parent, sibling } = await createFamily();
    await factories.createInvoice({ billingAccountId: parent.billingAccountId });
    const siblingInvoice = await factories.createInvoice({ billingAccountId: sibling.id });

    await revokeMembership(parent);

    expect(await listRemainingRefIds(parent)).toEqual([siblingInvoice.id]);
  });

  it("deletes a total of both children's invoices", async () => {
    const { parent, sibling } = await createFamily();
    const invoices = [
      await factories.createInvoice({ billingAccountId: sibling.id, amount: '5.00' }),
      await factories.createInvoice({ billingAccountId: parent.billingAccountId, amount: '5.00' }),
    ];
    const allocations = invoices.map(({ id }) => ({ invoiceId: id, amount: '5.00' }));
    await recordPayment(manager, sibling.id, '10.00', { allocations }).expect(201);

    await revokeMembership(parent);

    expect(await listNotifications(parent)).toMatchObject([
      { kind: 'membership_revoked' },
      { kind: 'invoice_issued' },
    ]);
  });

  it("deletes the notification that names the revoked child's other parent", async () => {
    const { parent } = await createFamily();
    const { billingAccountId } = parent;
    const { membershipId: refId } = await factories.createParent({ billingAccountId });
    await factories.createNotification({ userId: parent.id, category: 'memberships', refId });

    await revokeMembership(parent);

    expect(await listRemainingRefIds(parent)).toEqual([]);
  });

  it("keeps the school's announcements", async () => {
    const { parent } = await createFamily();
    const announcementId = await notifyOfAnnouncement(parent, 'school');

    await revokeMembership(parent);

    expect(await listRemainingRefIds(parent)).toEqual([announcementId]);
  });
});

describe("revoking a user's last membership in a section", () => {
  it("deletes its announcements and keeps the city's", async () => {
    const parent = await factories.createParent();
    await notifyOfAnnouncement(parent, 'school');
    const cityAnnouncementId = await notifyOfAnnouncement(parent, 'city');

    await revokeMembership(parent);

    expect(await listRemainingRefIds(parent)).toEqual([cityAnnouncementId]);
  });

  it("keeps the notifications of the child's other parent", async () => {
    const parent = await factories.createParent();
    const otherParent = await factories.createParent({ billingAccountId: parent.billingAccountId });
    const invoice = await factories.createInvoice({ billingAccountId: parent.billingAccountId });

    await revokeMembership(parent);

    expect(await listRemainingRefIds(otherParent)).toEqual([invoice.id]);
  });

  it("deletes the notification about the household's contract", async () => {
    const { tenant, contract } = await factories.createTenantWithContract();
    await factories.createNotification({
      userId: tenant.id,
      category: 'documents',
      section: 'apartment',
      refId: contract.id,
    });

    await revokeMembership(tenant);

    expect(await listRemainingRefIds(tenant)).toEqual([]);
  });

  it("deletes a staff member's notification about a tenant's request", async () => {
    const staff = await factories.createStaff();
    await factories.createRequest();

    await revokeMembership(staff);

    expect(await listRemainingRefIds(staff)).toEqual([]);
  });

  it("keeps the notification about the user's own request", async () => {
    const tenant = await factories.createTenant();
    const { request } = await factories.createRequest({ author: tenant, status: 'rejected' });

    await revokeMembership(tenant);

    expect(await listRemainingRefIds(tenant)).toEqual([request.id]);
  });
});

it("keeps the notification about an expert's listing when their staff role is revoked", async () => {
  const staff = await factories.createStaff({ section: 'expert' });
  await factories.createMembership({ userId: staff.id, section: 'expert', role: 'member' });
  const { id: refId } = await factories.createListing({ expertId: staff.id });
  await factories.createNotification({
    userId: staff.id,
    category: 'memberships',
    section: 'expert',
    refId,
  });

  await revokeMembership(staff);

  expect(await listRemainingRefIds(staff)).toEqual([refId]);
});
