import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { lockAccounts } from '../../src/modules/billing/ledger/ledger.repository.js';
import { generateEmail } from '../factories/users.js';
import { linkMembership, listEmailedCodes } from '../support/memberships.js';
import { db, factories, pool, services } from '../support/testServer.js';

function waitUntilQueryBlocked() {
  const lockWaitsSql = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await pool.query(lockWaitsSql)).rowCount, { timeout: 5000 });
}

describe('upsertAccounts', () => {
  function upsertAccounts(...overridesList) {
    const drafts = overridesList.map(overrides => ({
      externalId: randomUUID(),
      name: 'Mia Novak',
      className: null,
      contactEmails: [],
      ...overrides,
    }));
    return db
      .transaction()
      .execute(transaction =>
        services.billingAccountService.upsertAccounts(transaction, 'school', drafts),
      );
  }

  it('updates the account that has the external id', async () => {
    const { id, externalId } = await factories.createBillingAccount();

    const accounts = await upsertAccounts({ externalId, name: 'Mia Weber', className: '6B' });

    expect(accounts).toMatchObject([{ id, name: 'Mia Weber', className: '6B' }]);
  });

  it('does not deadlock with a posting to the same accounts', async () => {
    const [lowerId, higherId] = [randomUUID(), randomUUID()].toSorted();
    await factories.createBillingAccount({ id: lowerId, externalId: 'ORDER-2' });
    await factories.createBillingAccount({ id: higherId, externalId: 'ORDER-1' });
    const posting = await db.startTransaction().execute();
    await lockAccounts(posting, [lowerId]);

    const upsert = upsertAccounts({ externalId: 'ORDER-1' }, { externalId: 'ORDER-2' });
    await waitUntilQueryBlocked();
    await lockAccounts(posting, [higherId]).finally(() => posting.commit().execute());

    expect(await upsert).toHaveLength(2);
  });

  it('creates one class for names that differ in case', async () => {
    const accounts = await upsertAccounts({ className: '9F' }, { className: '9f' });

    expect(accounts.map(account => account.className)).toEqual(['9F', '9F']);
  });

  it("withdraws a removed contact's invitation", async () => {
    const email = generateEmail();
    const { id, externalId } = await factories.createBillingAccount({ contactEmails: [email] });
    const { code } = await factories.createInvitation({ billingAccountId: id, email });

    await upsertAccounts({ externalId, contactEmails: [generateEmail()] });

    const response = await linkMembership(await factories.createUser(), code);
    expect(response.body.fieldErrors.code.code).toBe('invitation_withdrawn');
  });
});

describe('inviteContacts', () => {
  async function inviteContacts(contacts, section = 'school') {
    const { id: inviterId } = await factories.createManager({ section });
    return db
      .transaction()
      .execute(transaction =>
        services.invitationService.inviteContacts(transaction, { inviterId, section, contacts }),
      );
  }

  it.each([
    ['school', 'parent'],
    ['apartment', 'member'],
  ])('invites a contact in section %s as a %s', async (section, role) => {
    const { id: billingAccountId } = await factories.createBillingAccount({ section });
    const user = await factories.createUser();

    await inviteContacts([{ billingAccountId, email: user.email }], section);

    const [code] = await listEmailedCodes(user.email);
    expect((await linkMembership(user, code)).body).toMatchObject({ role, billingAccountId });
  });

  it('invites a repeated contact once', async () => {
    const { id: billingAccountId } = await factories.createBillingAccount();
    const contact = { billingAccountId, email: generateEmail() };

    expect(await inviteContacts([contact, contact])).toBe(1);
  });

  it('invites a parent for a second child', async () => {
    const { email } = await factories.createParent();
    const { id: billingAccountId } = await factories.createBillingAccount();

    expect(await inviteContacts([{ billingAccountId, email }])).toBe(1);
  });

  it.each(['pending', 'active', 'revoked'])('skips a member with status %s', async status => {
    const { membershipId, billingAccountId, email } = await factories.createParent();
    await factories.setMembershipStatus({ membershipId, status });

    expect(await inviteContacts([{ billingAccountId, email }])).toBe(0);
  });

  it.each([
    [{ status: 'open' }, 0],
    [{ status: 'used' }, 0],
    [{ status: 'withdrawn' }, 0],
    [{ expiresAt: '2027-01-01T00:00:00Z' }, 1],
  ])('after an invitation with %j, creates %i', async (overrides, expectedCount) => {
    const email = generateEmail();
    const { billingAccountId } = await factories.createInvitation({ ...overrides, email });

    expect(await inviteContacts([{ billingAccountId, email }])).toBe(expectedCount);
  });
});
