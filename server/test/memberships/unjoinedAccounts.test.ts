import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { formatInvitationCode } from '../../src/modules/memberships/invitations/invitationCodes.js';
import { generateEmail } from '../factories/users.js';
import { createInvoiceBatch } from '../support/billing.js';
import { downloadPdf, putAccount } from '../support/billingDocuments.js';
import { linkMembership, listEmailedCodes, listSchoolItems } from '../support/memberships.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { extractPdfPages } from '../support/pdf.js';
import { clock, factories, messageLog, pool, requestAs } from '../support/testServer.js';

const PDF_PATH = '/billing/undelivered-invoices/pdf?section=school';
const ARCHIVED = { isArchived: true, leavingOn: '2020-06-30' };

const manager = await factories.createManager();

// The totals cover the whole section, so the accounts of earlier tests get a payer.
beforeEach(async () => {
  const { id } = await factories.createUser();
  await pool.query(
    `insert into memberships (user_id, section, role, status, billing_account_id)
     select $1, section, 'parent', 'active', id from billing_accounts`,
    [id],
  );
});

async function getSchoolResource(path) {
  return (await requestAs(manager).get(path).query({ section: 'school' }).expect(200)).body;
}

async function inviteAgain() {
  const request = requestAs(manager).post('/unjoined-accounts/invite').send({ section: 'school' });
  return (await request.expect(200)).body.invitationCount;
}

async function createContact(accountOverrides = {}) {
  const email = generateEmail();
  const account = await factories.createBillingAccount({
    contactEmails: [email],
    ...accountOverrides,
  });
  return { billingAccountId: account.id, email };
}

async function createMembership({ billingAccountId, email }, overrides) {
  const user = await factories.createUser({ email });
  await factories.createMembership({ userId: user.id, billingAccountId, ...overrides });
}

describe('the count', () => {
  it.each([
    [0, 'an active parent', { status: 'active' }],
    [1, 'a pending parent', { status: 'pending' }],
    [1, 'a revoked parent', { status: 'revoked' }],
    [1, 'a parent who cannot view billing', { canViewBilling: false }],
  ])(
    'is %i for an account with %s, who is not invited again',
    async (accountCount, _name, membership) => {
      await createMembership(await createContact(), membership);

      expect(await getSchoolResource('/unjoined-accounts/totals')).toEqual({
        accountCount,
        invitableCount: 0,
      });
    },
  );

  it.each([
    ['an archived account', ARCHIVED],
    ["another section's account", { section: 'office' }],
  ])('omits %s', async (_name, overrides) => {
    await createContact(overrides);

    expect(await getSchoolResource('/unjoined-accounts/totals')).toMatchObject({ accountCount: 0 });
  });

  it('includes an archived account with an open invoice, without inviting it', async () => {
    const { billingAccountId } = await createContact(ARCHIVED);
    await factories.createInvoice({ billingAccountId });

    expect(await getSchoolResource('/unjoined-accounts/totals')).toEqual({
      accountCount: 1,
      invitableCount: 0,
    });
  });
});

describe('the list', () => {
  it.each([
    ['invited', 'an open invitation', {}],
    ['expired', 'an expired invitation', { expiresAt: new Date(0) }],
    ['excluded', 'a withdrawn invitation', { status: 'withdrawn' }],
    ['excluded', 'an invitation without billing', { canViewBilling: false }],
    ['excluded', "a student's expired invitation", { role: 'member', expiresAt: new Date(0) }],
  ])('has status "%s" for a contact with %s', async (status, _name, invitation) => {
    const contact = await createContact();
    await factories.createInvitation({ ...contact, ...invitation });

    expect(await listSchoolItems(manager, '/unjoined-accounts')).toMatchObject([
      { id: contact.billingAccountId, contacts: [{ email: contact.email, status }] },
    ]);
  });

  it('marks an account whose parent awaits approval', async () => {
    await factories.createPendingMember();

    expect(await listSchoolItems(manager, '/unjoined-accounts')).toMatchObject([
      { isAwaitingApproval: true },
    ]);
  });
});

describe('inviting again', () => {
  it('sends a valid code again', async () => {
    const contact = await createContact();
    const { code } = await factories.createInvitation(contact);

    await inviteAgain();

    expect(await listEmailedCodes(contact.email)).toEqual([formatInvitationCode(code)]);
  });

  it('extends a code that was about to expire', async () => {
    const { code } = await factories.createInvitation(await createContact());
    await inviteAgain();

    clock.advanceTime(2 * DAY_MS);

    expect((await linkMembership(await factories.createUser(), code)).ok).toBe(true);
  });

  it('replaces an expired code with one that works', async () => {
    const contact = await createContact();
    await factories.createInvitation({ ...contact, expiresAt: new Date(0) });

    await inviteAgain();

    const [code] = await listEmailedCodes(contact.email);
    expect((await linkMembership(await factories.createUser(), code)).ok).toBe(true);
  });

  it('reaches an invited address that is not a contact address', async () => {
    const { email } = await factories.createInvitation({ email: generateEmail() });

    await inviteAgain();

    expect(await listEmailedCodes(email)).toHaveLength(1);
  });

  it('does not undo a withdrawal', async () => {
    await factories.createInvitation({ ...(await createContact()), status: 'withdrawn' });

    expect(await inviteAgain()).toBe(0);
  });

  it('sends one email for concurrent requests', async () => {
    const { email } = await createContact();

    const counts = await Promise.all([inviteAgain(), inviteAgain()]);

    expect(counts.toSorted()).toEqual([0, 1]);
    expect(await listEmailedCodes(email)).toHaveLength(1);
  });

  it('works again after 24 hours', async () => {
    await createContact();
    await inviteAgain();

    clock.advanceTime(DAY_MS + 1);

    expect(await inviteAgain()).toBe(1);
  });

  it('sends a contact address no invoice content', async () => {
    const { billingAccountId, email } = await createContact();
    await factories.createInvoice({ billingAccountId });

    await inviteAgain();
    await deliverQueuedEmails();

    expect(messageLog.listMessages(email)).toMatchObject([
      { text: expect.not.stringMatching(/Spring term|SCH-\d{4}-|1,250|DE36 /) },
    ]);
  });
});

describe('the PDF of undelivered invoices', () => {
  async function createInvoicedAccount(name, invoiceOverrides = {}) {
    const { billingAccountId } = await createContact({ name });
    return factories.createInvoice({ billingAccountId, ...invoiceOverrides });
  }

  it('has only the open invoices of accounts without a payer, by name', async () => {
    await createInvoicedAccount('Zoe Andersen');
    await createInvoicedAccount('Bruno Costa');
    await createInvoicedAccount('Idris Bello', { status: 'recorded' });
    await factories.createParentWithInvoice();

    const pages = await extractPdfPages(await downloadPdf(manager, PDF_PATH));

    expect(pages).toEqual([
      expect.stringMatching(/Bruno Costa.+Reference RF.+Page 1 of 1/s),
      expect.stringMatching(/Zoe Andersen.+Reference RF.+Page 1 of 1/s),
    ]);
  });

  it('keeps the name that an invoice was issued to', async () => {
    const invoice = await createInvoicedAccount('Zoe Andersen');
    await putAccount(manager, invoice.billingAccountId, { name: 'Zoe Meyer' }).expect(200);

    const [page] = await extractPdfPages(await downloadPdf(manager, PDF_PATH));

    expect(page).toContain('Zoe Andersen');
  });

  it('puts the 401st invoice in a second part', async () => {
    await createInvoiceBatch((await createContact()).billingAccountId, 401);

    const totals = await getSchoolResource('/billing/undelivered-invoices/totals');
    const pages = await extractPdfPages(await downloadPdf(manager, `${PDF_PATH}&part=2`));

    expect(totals).toEqual({ invoiceCount: 401, amountDue: '40.10', partCount: 2 });
    expect(pages).toEqual([expect.stringContaining('Lesson 401')]);
  });

  it('returns 404 without such an invoice', async () => {
    expect((await requestAs(manager).get(PDF_PATH)).status).toBe(404);
  });
});
