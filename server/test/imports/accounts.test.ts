import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { createDraft, importFile, listErrors } from '../support/imports.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { clock, db, factories, messageLog, requestAs, services } from '../support/testServer.js';

const HEADER = 'Student ID,Name,Class,Parent email 1,Parent email 2';

const admin = await factories.createUser({ roles: ['admin'] });

function previewStudents(lines) {
  return createDraft(admin, lines, { kind: 'accounts' });
}

function importStudents(lines) {
  return importFile(admin, lines, { kind: 'accounts' });
}

async function findStudent(externalId) {
  return (await services.billingAccountService.listByExternalIds(db, 'school', [externalId]))[0];
}

function createEmailList(length) {
  return Array.from({ length }, (_, index) => `p${index}@example.org`).join(' ');
}

it('creates a student with a class and contact emails', async () => {
  const id = randomUUID();

  await importStudents([HEADER, `${id},Zoë Łęcka,5B,Ana@Example.org,Jan <jan@example.org>`]);

  expect(await findStudent(id)).toMatchObject({
    name: 'Zoë Łęcka',
    className: '5B',
    contactEmails: ['ana@example.org', 'jan@example.org'],
  });
});

it('sends one invitation when the same file is imported twice', async () => {
  const email = generateEmail();
  const lines = [HEADER, `${randomUUID()},Ana Ruiz,5B,${email}`];
  await importStudents(lines);

  const { report } = await importStudents(lines);
  await deliverQueuedEmails();

  expect(report).toMatchObject({ newCount: 0, updatedCount: 0, invitationCount: 0 });
  expect(messageLog.listMessages(email)).toHaveLength(1);
});

it('invites a contact again after the first invitation has expired', async () => {
  const email = generateEmail();
  const lines = [HEADER, `${randomUUID()},Ben Osei,5B,${email}`];
  await importStudents(lines);
  clock.setTime('2027-02-08T09:00:00Z');

  await importStudents(lines);
  await deliverQueuedEmails();

  expect(messageLog.listMessages(email)).toHaveLength(2);
});

it('counts new, changed and unchanged students and their invitations', async () => {
  await importStudents([HEADER, 'C-1,Mia,5B', 'C-2,Leo,2A']);

  const { report } = await previewStudents([
    HEADER,
    'C-1,Mia,5b',
    'C-2,Leo,3A,a@example.org',
    'C-3,Omar,7C,b@example.org',
  ]);

  expect(report).toMatchObject({
    newCount: 1,
    updatedCount: 1,
    duplicateCount: 1,
    invitationCount: 2,
  });
});

it('lists first a row whose ID is stored with another name', async () => {
  const { externalId } = await factories.createBillingAccount({ name: 'Lea Fuchs' });

  const { report } = await previewStudents([HEADER, 'S-1,Leo', `${externalId},Omar Haddad`]);

  expect(report.renamedRowNumbers).toEqual([3]);
  expect(report.records[0]).toMatchObject({
    accountName: 'Omar Haddad',
    previousName: 'Lea Fuchs',
  });
});

it('keeps the stored class and emails when the file has none', async () => {
  const id = randomUUID();
  await importStudents([HEADER, `${id},Mia Novak,5B,elena@example.org`]);

  await importStudents(['ID,Name', `${id},Mia Berg`]);

  expect(await findStudent(id)).toMatchObject({
    name: 'Mia Berg',
    className: '5B',
    contactEmails: ['elena@example.org'],
  });
});

it('keeps no address in the record of a completed import', async () => {
  const email = generateEmail();

  const { id } = await importStudents([HEADER, `${randomUUID()},Eli Stern,5B,${email}`]);

  const rows = await db.selectFrom('imports').selectAll().where('id', '=', id).execute();
  expect(JSON.stringify(rows)).not.toContain(email);
});

it('merges one row for each parent into one student', async () => {
  const { report } = await previewStudents([
    HEADER,
    'S-1,Noa,5B,a@example.org',
    'S-1,Noa,5B,b@example.org',
  ]);

  expect(report).toMatchObject({ newCount: 1, invitationCount: 2 });
});

it('reports two students with one ID', async () => {
  const draft = await previewStudents([HEADER, 'S-1,Mia', 'S-1,Leo']);

  expect(listErrors(draft)).toEqual(['A3 conflicting_account']);
});

it.each(['ID,Last name,First name', 'ID,Surname,Name', 'ID,Name,Given name'])(
  'joins the name columns of %s',
  async header => {
    const { report } = await previewStudents([header, 'S-1,Novak,Mia']);

    expect(report.records).toMatchObject([{ accountName: 'Mia Novak' }]);
  },
);

it("does not invite a student's own address as a parent", async () => {
  const { report } = await previewStudents(['ID,Name,Student email', 'S-1,Mia,mia@example.org']);

  expect(report.invitationCount).toBe(0);
});

it.each([
  ['Name,ID', 'Total,O-1'],
  ['ID,Name', '1001,Total'],
  ['ID,Name', 'TOTAL,Total Energy'],
])('does not mistake a company for a totals row in %s: %s', async (header, line) => {
  const { report } = await createDraft(admin, [header, line], {
    section: 'office',
    kind: 'accounts',
  });

  expect(report.newCount).toBe(1);
});

it.each([
  'Total,2',
  'Total students:,2',
  'Number of pupils,2',
  'TOTAL,2 students',
  ',Total: 2',
  '2,Total',
  ',2',
])('skips the last row %j', async line => {
  const draft = await previewStudents([HEADER, 'T-1,Kim Lund', 'T-2,Sam Lund', line]);

  expect(draft).toMatchObject({
    report: { errorCount: 0, newCount: 2 },
    omissions: { rowNumbers: [4] },
  });
});

it.each([
  [',Mia', ['A2 required']],
  ['S-1,,5B', ['B2 required']],
  ['1.23457E+11,Mia', ['A2 truncated_id']],
  ['S-1,Mia,5B,ben&jo@example.org,post@bäckerei.example', []],
  ['S-1,Mia,5B,ivan@example.xn--p1ai', []],
  ['S-1,#N/A', ['B2 formula_error']],
  [`S-1,${'x'.repeat(120)}`, []],
  [`S-1,${'x'.repeat(121)}`, ['B2 too_long']],
  ['S-1,Mia,5B,a@example.org,b@example', ['E2 invalid_email']],
  [`S-1,Mia,5B,${createEmailList(5)}`, []],
  [`S-1,Mia,5B,${createEmailList(6)}`, ['D2 too_many_emails']],
])('gives the row %j the errors %j', async (line, expected) => {
  expect(listErrors(await previewStudents([HEADER, line]))).toEqual(expected);
});

it.each(['school', 'apartment', 'office'])(
  'imports a row added to the template for %s, and skips the example',
  async section => {
    const target = { section, kind: 'accounts' };
    const template = await requestAs(admin).get('/imports/template').query(target);

    const result = await importFile(admin, [template.text, 'N-1,North,,n@example.org'], target);

    expect(result).toMatchObject({
      status: 'completed',
      report: { newCount: 1, invitationCount: 1 },
      omissions: { headers: [], rowNumbers: [2] },
    });
  },
);
