import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import {
  answerDecision,
  createDraft,
  importFile,
  listErrors,
  runDraft,
} from '../support/imports.js';
import { db, factories, requestAs, services } from '../support/testServer.js';

const HEADER = 'Student ID,Name,Class,Parent email 1,Parent email 2';

const manager = await factories.createManager();

function previewStudents(...lines) {
  return createDraft(manager, [HEADER, ...lines], { kind: 'accounts' });
}

function importStudents(...lines) {
  return importFile(manager, [HEADER, ...lines], { kind: 'accounts' });
}

async function findStudent(externalId) {
  return (await services.billingAccountService.listByExternalIds(db, 'school', [externalId]))[0];
}

describe('a likely duplicate', async () => {
  const { id: classId } = await factories.createClass({ name: '5B' });
  await factories.createBillingAccount({ externalId: '0701', name: 'Zoë Adler', classId });
  await factories.createBillingAccount({ externalId: '0702', name: 'Max Adler', classId });
  await factories.createBillingAccount({ externalId: 'S-1001', name: 'Ravi Nair', classId });

  it.each([
    ['701,Zoë Adler,5B', 'similar_id', '0701'],
    ['s-1001,Ravi Nair,5B', 'similar_id', 'S-1001'],
    ['N-1,Zoë Adler,5b', 'same_name', '0701'],
    ['N-1,"ADLER, Zoe",', 'same_name', '0701'],
  ])('%s is skipped as %s of %s', async (line, kind, storedId) => {
    const draft = await previewStudents(line);

    expect(draft).toMatchObject({
      report: { newCount: 0, updatedCount: 0, likelyDuplicateCount: 1 },
      decisionGroups: [
        { kind, decisions: [{ action: 'skip', similarRecord: { details: [storedId, '5B'] } }] },
      ],
    });
  });

  it('is not stored or invited by a commit without a decision', async () => {
    const { report } = await importStudents('701,Zoë Adler,5B,adler@example.org');

    expect(report.invitationCount).toBe(0);
    expect(await findStudent('701')).toBeUndefined();
  });

  it('is not suspected for a known name in another class', async () => {
    expect((await previewStudents('N-1,Zoë Adler,9A')).report.newCount).toBe(1);
  });

  it('is also found within the file', async () => {
    const draft = await previewStudents('k-5,Ida Lorenz', 'K-5,Ida Lorenz');

    expect(draft).toMatchObject({
      report: { newCount: 1 },
      decisionGroups: [{ kind: 'repeated_id' }],
    });
  });

  it('is imported alone when the manager decides only on its row', async () => {
    const draft = await previewStudents('701,Ana Other,2A', '702,Max Adler,5B');
    const { key } = draft.decisionGroups[0].decisions[0];

    const { report } = await answerDecision(manager, draft, {
      kind: 'similar_id',
      key,
      action: 'apply',
    });

    expect(report.records).toMatchObject([{ accountName: 'Ana Other' }]);
  });

  it('is stored when the manager decides that it is another student', async () => {
    const draft = await previewStudents('N-2,Ravi Nair,5B');
    await answerDecision(manager, draft, { kind: 'same_name', action: 'apply' });

    await runDraft(manager, draft);

    expect(await findStudent('N-2')).toMatchObject({ name: 'Ravi Nair' });
  });

  it('updates the stored student when the manager decides that it is the same one', async () => {
    await importStudents('0815,Tom Wirth,1A');
    const draft = await previewStudents('815,Tom Wirth,2A');
    await answerDecision(manager, draft, { kind: 'similar_id', action: 'merge' });

    await runDraft(manager, draft);

    expect(await findStudent('0815')).toMatchObject({ className: '2A' });
    expect(await findStudent('815')).toBeUndefined();
  });

  it('rejects an action that its kind does not have', async () => {
    const { id } = await previewStudents('N-1,Zoë Adler,5B');

    const response = await requestAs(manager)
      .post(`/imports/${id}/decide`)
      .send({ kind: 'same_name', action: 'merge' });

    expect(response.status).toBe(422);
  });
});

it('lists each change of a student', async () => {
  await importStudents('C-1,Eva Roos,3A,a@example.org');

  const { report } = await previewStudents('C-1,Eva Roos-Lind,4A,a@example.org,b@example.org');

  expect(report.records[0].changes).toEqual([
    { field: 'name', oldValue: 'Eva Roos', newValue: 'Eva Roos-Lind' },
    { field: 'className', oldValue: '3A', newValue: '4A' },
    { field: 'email', oldValue: null, newValue: 'b@example.org' },
  ]);
});

describe('a stored address that the file omits', () => {
  const REMOVAL = { kind: 'omitted_email', action: 'apply' };

  async function previewWithoutMother() {
    const [id, fatherEmail, motherEmail] = [randomUUID(), generateEmail(), generateEmail()];
    await importStudents(`${id},${id},,${fatherEmail},${motherEmail}`);
    return {
      id,
      fatherEmail,
      motherEmail,
      draft: await previewStudents(`${id},${id},,${fatherEmail}`),
    };
  }

  function listInvitations(email) {
    return db.selectFrom('invitations').select('id').where('email', '=', email).execute();
  }

  it('is offered for removal', async () => {
    const { draft, motherEmail } = await previewWithoutMother();

    expect(draft.decisionGroups).toMatchObject([
      { kind: 'omitted_email', decisions: [{ email: motherEmail, action: 'skip' }] },
    ]);
  });

  it('is kept with its invitation by default', async () => {
    const { id, draft, motherEmail } = await previewWithoutMother();

    await runDraft(manager, draft);

    expect((await findStudent(id)).contactEmails).toContain(motherEmail);
    expect(await listInvitations(motherEmail)).toHaveLength(1);
  });

  it('is listed as a change when the manager removes it', async () => {
    const { draft, motherEmail } = await previewWithoutMother();

    const { report } = await answerDecision(manager, draft, REMOVAL);

    expect(report.records[0].changes).toEqual([
      { field: 'email', oldValue: motherEmail, newValue: null },
    ]);
  });

  it('is deleted with its invitation when the manager removes it', async () => {
    const { id, draft, fatherEmail, motherEmail } = await previewWithoutMother();

    await runDraft(manager, await answerDecision(manager, draft, REMOVAL));

    expect((await findStudent(id)).contactEmails).toEqual([fatherEmail]);
    expect(await listInvitations(motherEmail)).toEqual([]);
  });

  it('does not stay in the record of the completed import', async () => {
    const { draft, motherEmail } = await previewWithoutMother();

    await runDraft(manager, await answerDecision(manager, draft, REMOVAL));

    const rows = await db.selectFrom('imports').selectAll().where('id', '=', draft.id).execute();
    expect(JSON.stringify(rows)).not.toContain(motherEmail);
  });

  it('counts towards the limit of five while it is kept', async () => {
    await importStudents('F-1,Finn Voss,,a@example.org b@example.org c@example.org');

    const draft = await previewStudents('F-1,Finn Voss,,d@example.org e@example.org f@example.org');

    expect(listErrors(draft)).toEqual(['2 too_many_emails']);
  });
});
