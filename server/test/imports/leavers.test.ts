import { describe, expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import {
  answerDecision,
  createDraft,
  INVOICE_HEADER,
  listStoredInvoices,
  runDraft,
} from '../support/imports.js';
import { archiveAccount, fetchAccount, listEmailedCodes } from '../support/memberships.js';
import { factories } from '../support/testServer.js';

const manager = await factories.createManager();

async function createLeaver(leavingOn?) {
  const account = await factories.createBillingAccount();
  await archiveAccount({ billingAccountId: account.id }, leavingOn);
  return { ...account, billingAccountId: account.id };
}

describe('the row of an archived student', () => {
  async function previewLeaver() {
    const [leaver, email] = [await createLeaver(), generateEmail()];
    const lines = [
      'Student ID,Name,Class,Parent email 1',
      `${leaver.externalId},Mia Novak,6B,${email}`,
    ];
    return { leaver, email, draft: await createDraft(manager, lines, { kind: 'accounts' }) };
  }

  it('changes nothing and invites nobody by default', async () => {
    const { draft } = await previewLeaver();

    expect(draft).toMatchObject({
      report: { updatedCount: 0, invitationCount: 0 },
      decisionGroups: [{ kind: 'archived_account', commonAction: 'skip' }],
    });
  });

  it('restores, updates and invites the student when the manager decides so', async () => {
    const { leaver, email, draft } = await previewLeaver();
    await answerDecision(manager, draft, { kind: 'archived_account', action: 'apply' });

    await runDraft(manager, draft);

    expect(await fetchAccount(leaver)).toMatchObject({ isArchived: false, className: '6B' });
    expect(await listEmailedCodes(email)).toHaveLength(1);
  });

  it('counts the invitation of a student who is to be restored', async () => {
    const { draft } = await previewLeaver();

    const { report } = await answerDecision(manager, draft, {
      kind: 'archived_account',
      action: 'apply',
    });

    expect(report.invitationCount).toBe(1);
  });
});

describe('an invoice due on 2027-03-24', () => {
  function previewInvoice({ externalId }) {
    return createDraft(manager, [INVOICE_HEADER, `${externalId};Spring term;2027-03-24;12`]);
  }

  it.each([
    ['2027-01-08', 0],
    ['2027-03-23', 0],
    ['2027-03-24', 1],
  ])('for a student whose last day is %s gives newCount %i', async (leavingOn, newCount) => {
    const draft = await previewInvoice(await createLeaver(leavingOn));

    expect(draft.report.newCount).toBe(newCount);
  });

  it('is issued to an archived student when the manager decides so', async () => {
    const leaver = await createLeaver();
    const draft = await previewInvoice(leaver);
    await answerDecision(manager, draft, { kind: 'after_leaving', action: 'apply' });

    await runDraft(manager, draft);

    expect(await listStoredInvoices(leaver)).toHaveLength(1);
  });
});
