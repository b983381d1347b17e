import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { getImport, listStoredInvoices, runDraft } from '../support/imports.js';
import { migrateToRelease } from '../support/releasedMigrations.js';
import { clock, db, factories } from '../support/testServer.js';

const RELEASED_REPORT = {
  newCount: 1,
  updatedCount: 0,
  duplicateCount: 0,
  invitationCount: 0,
  pastDueCount: 0,
  totalAmount: '85.50',
  errorCount: 0,
  errors: [],
  records: [],
  duplicates: [],
  changedAmountRowNumbers: [],
  renamedRowNumbers: [],
};

const manager = await factories.createManager();

/** Stores a draft as release 0.1.0 did, which read the column `idHeader` as the ID. */
function insertReleasedDraft(student, idHeader = 'Student ID') {
  const columns = [
    { field: 'externalId', index: 3, header: idHeader },
    { field: 'title', index: 0, header: 'Title' },
    { field: 'dueDate', index: 1, header: 'Due date' },
    { field: 'price', index: 5, header: 'Price' },
  ];
  const cells = [student.externalId, 'Trip', '2027-03-04', 85.5];
  return db
    .insertInto('imports')
    .values({
      section: 'school',
      kind: 'invoices',
      fileName: 'fees.xlsx',
      sourceTable: JSON.stringify({ columns, rows: [{ number: 2, cells, hasExtraCells: false }] }),
      omissions: JSON.stringify({ sheetNames: [], headers: [], rowNumbers: [] }),
      preview: JSON.stringify({ questions: [], report: RELEASED_REPORT }),
      createdBy: manager.id,
      createdAt: clock.now(),
      updatedAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

it('migrates an import of release 0.1.0 to one with no answers', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  onTestFinished(() => client.end().then(() => dropDatabase(databaseUrl)));
  await migrateToRelease(databaseUrl, '0.1.1');
  await client.connect();
  await client.query(`
    insert into users (email) values ('bursar@example.org');
    insert into imports (section, kind, file_name, source_table, omissions, preview, created_by, created_at, updated_at)
      select 'school', 'invoices', 'fees.csv', '{"rows": []}', '{}', '{}', id, now(), now() from users;
  `);

  await migrateDatabase(databaseUrl, { timeZone: 'Europe/Berlin' });

  expect((await client.query('select * from imports')).rows).toMatchObject([
    { source_table: { rows: [] }, column_choice: null, decision_actions: {} },
  ]);
});

it('returns the preview of a draft of release 0.1.0', async () => {
  const draft = await insertReleasedDraft(await factories.createBillingAccount());

  expect((await getImport(manager, draft)).report).toEqual(RELEASED_REPORT);
});

it('imports a draft of release 0.1.0', async () => {
  const student = await factories.createBillingAccount();

  await runDraft(manager, await insertReleasedDraft(student));

  expect(await listStoredInvoices(student)).toMatchObject([{ title: 'Trip', amount: '85.50' }]);
});

it('asks about a column that release 0.1.0 guessed', async () => {
  const draft = await insertReleasedDraft(await factories.createBillingAccount(), 'AccountCode');

  const result = await runDraft(manager, draft);

  expect(result).toMatchObject({ status: 'draft', mapping: { isConfirmed: false } });
});
