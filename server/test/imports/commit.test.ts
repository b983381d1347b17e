import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import {
  commitDraft,
  createDraft,
  createLessonLines,
  getImport,
  importFile,
  INVOICE_HEADER,
  listStoredInvoices,
  runDraft,
  runQueuedImports,
  uploadFile,
} from '../support/imports.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import {
  api,
  clock,
  db,
  factories,
  messageLog,
  requestAs,
  runJob,
  services,
} from '../support/testServer.js';

const BATCH_ROW_COUNT = 500;

let manager;
let student;

beforeEach(async () => {
  manager = await factories.createManager();
  student = await factories.createBillingAccount();
});

function createLessonDraft(count = 1) {
  return createDraft(manager, createLessonLines(student, count));
}

/** The first batch is for `student`, and the second for another family. */
async function createTwoBatchDraft() {
  const [, otherLine] = createLessonLines(await factories.createBillingAccount(), 1);
  return createDraft(manager, [...createLessonLines(student, BATCH_ROW_COUNT), otherLine]);
}

/** Lets the first batch of invoices be saved, and runs `action` before the second. */
function interceptSecondBatch(action) {
  const { invoiceCreationService } = services;
  const createInvoices = invoiceCreationService.createInvoices.bind(invoiceCreationService);
  vi.spyOn(invoiceCreationService, 'createInvoices')
    .mockImplementationOnce(createInvoices)
    .mockImplementationOnce((...args) => action(args[0]).then(() => createInvoices(...args)));
}

it('stores no invoice before the commit', async () => {
  await createLessonDraft();

  expect(await listStoredInvoices(student)).toEqual([]);
});

it('issues rows with one student, title and due date as one invoice', async () => {
  await importFile(manager, [
    'Student ID;Title;Due date;Item;Quantity;Price',
    `${student.externalId};Spring term;2027-03-04;Tuition;2;700,00`,
    `${student.externalId};Spring term;2027-03-04;Discount;;-149,50`,
  ]);

  expect(await listStoredInvoices(student)).toMatchObject([
    {
      title: 'Spring term',
      dueDate: '2027-03-04',
      amount: '1250.50',
      lines: [
        { title: 'Tuition', qty: 2, price: '700.00' },
        { title: 'Discount', qty: 1, price: '-149.50' },
      ],
    },
  ]);
});

it('reports its progress while its transaction is open', async () => {
  const draft = await createTwoBatchDraft();
  const getProgress = async () => (await getImport(manager, draft)).progressPercent;
  interceptSecondBatch(async () => await expect.poll(getProgress, { timeout: 20_000 }).toBe(66));

  const result = await runDraft(manager, draft);

  expect(result).toMatchObject({ status: 'completed', progressPercent: 100 });
});

it("groups its invoices in a batch that has the import's id", async () => {
  const { id } = await importFile(manager, createLessonLines(student, 1));

  expect(await listStoredInvoices(student)).toMatchObject([{ batchId: id }]);
});

describe('a file that is sorted by fee', () => {
  /** The rows of the parent's two children are more than one batch apart. */
  async function importForParent() {
    const parent = await factories.createParent({ billingAccountId: student.id });
    const sibling = await factories.addChild({ parentId: parent.id });
    const [header, ...otherLines] = createLessonLines(
      await factories.createBillingAccount(),
      BATCH_ROW_COUNT,
    );
    await importFile(manager, [
      header,
      `${student.externalId};Bus;2027-03-04;45`,
      ...otherLines,
      `${sibling.externalId};Tuition;2027-03-04;300`,
    ]);
    return parent;
  }

  it('gives a parent one notification', async () => {
    const { body } = await requestAs(await importForParent()).get('/notifications');

    expect(body.items).toMatchObject([{ kind: 'invoices_issued' }]);
  });

  it('gives a parent one email', async () => {
    const parent = await importForParent();

    await deliverQueuedEmails();

    expect(messageLog.listMessages(parent.email)).toHaveLength(1);
  });
});

describe('duplicates', () => {
  it.each([
    ['nothing for the same file', 2, 0],
    ['one invoice for the same file with one row added', 3, 1],
  ])('creates %s', async (_description, rowCount, newCount) => {
    await importFile(manager, createLessonLines(student, 2));

    const { report } = await importFile(manager, createLessonLines(student, rowCount));

    expect(report).toMatchObject({ newCount, duplicateCount: 2 });
    expect(await listStoredInvoices(student)).toHaveLength(rowCount);
  });

  it('skips a row whose title differs from the issued invoice only in case', async () => {
    await importFile(manager, createLessonLines(student, 1));

    const { report } = await createDraft(manager, [
      INVOICE_HEADER,
      `${student.externalId};LESSON 1;2027-03-04;13`,
    ]);

    expect(report).toMatchObject({ newCount: 0, duplicateCount: 1 });
  });

  it('names a skipped row whose amount differs from the issued invoice', async () => {
    await importFile(manager, createLessonLines(student, 1));

    const { report } = await createDraft(manager, [
      INVOICE_HEADER,
      `${student.externalId};Lesson 1;2027-03-04;13`,
    ]);

    expect(report).toMatchObject({ newCount: 0, changedAmountRowNumbers: [2] });
  });

  it('runs once when it is committed five times concurrently', async () => {
    const draft = await createLessonDraft();

    await runConcurrently(5, () => commitDraft(manager, draft).expect(202));
    await runQueuedImports();

    expect((await getImport(manager, draft)).report.newCount).toBe(1);
    expect(await listStoredInvoices(student)).toHaveLength(1);
  });

  it('returns the result when a completed import is committed again', async () => {
    const result = await importFile(manager, createLessonLines(student, 1));

    expect((await commitDraft(manager, result)).body).toEqual(result);
  });

  it('issues each invoice once when two uploads of one file run concurrently', async () => {
    const drafts = await runConcurrently(2, () => createLessonDraft(50));
    await runConcurrently(2, index => commitDraft(manager, drafts[index]));

    await runConcurrently(2, index => services.importRunService.runImport(drafts[index].id));

    expect(await listStoredInvoices(student)).toHaveLength(50);
  });

  it('does not issue again an invoice that was voided after the preview', async () => {
    await importFile(manager, createLessonLines(student, 1));
    const draft = await createLessonDraft(2);
    const [invoice] = await listStoredInvoices(student);
    await requestAs(manager).post(`/invoices/${invoice.id}/void`).send({ reason: 'Wrong' });

    const result = await runDraft(manager, draft);

    expect(result).toMatchObject({ status: 'completed', report: { newCount: 1 } });
  });

  it('returns to the preview when it would issue more than the manager confirmed', async () => {
    await importFile(manager, createLessonLines(student, 1));
    const draft = await createLessonDraft(2);
    await db
      .updateTable('billingAccounts')
      .set({ externalId: student.id })
      .where('id', '=', student.id)
      .execute();
    await factories.createBillingAccount({ externalId: student.externalId });

    const result = await runDraft(manager, draft);

    expect(result).toMatchObject({ status: 'draft', report: { newCount: 2 } });
  });
});

describe('failure', () => {
  async function createFailedImport() {
    interceptSecondBatch(() => Promise.reject(new Error('Connection lost')));
    return runDraft(manager, await createTwoBatchDraft());
  }

  it('stores nothing when the last batch fails', async () => {
    const result = await createFailedImport();

    expect(result.status).toBe('failed');
    expect(await listStoredInvoices(student)).toEqual([]);
  });

  it('completes when it is committed again', async () => {
    await runDraft(manager, await createFailedImport());

    expect(await listStoredInvoices(student)).toHaveLength(BATCH_ROW_COUNT);
  });

  it('reports a failure when its connection is terminated', async () => {
    interceptSecondBatch(transaction =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
    );

    const result = await runDraft(manager, await createTwoBatchDraft());

    expect(result.status).toBe('failed');
  });

  it('saves a failure when the database is available again', async () => {
    const draft = await createLessonDraft();
    await commitDraft(manager, draft);
    const throwConnectionError = () => {
      throw new Error('Connection terminated unexpectedly');
    };
    vi.spyOn(db, 'transaction').mockImplementationOnce(throwConnectionError);
    vi.spyOn(db, 'updateTable').mockImplementationOnce(throwConnectionError);

    await services.importRunService.runImport(draft.id);

    expect((await getImport(manager, draft)).status).toBe('failed');
  });

  it('reports at once an import whose transaction ended in a crash', async () => {
    const draft = await createLessonDraft();

    await db
      .updateTable('imports')
      .set({ status: 'running', progressPercent: 40 })
      .where('id', '=', draft.id)
      .execute();

    expect((await getImport(manager, draft)).status).toBe('failed');
  });

  it.each([
    ['running', '2027-01-08T09:04:59Z'],
    ['failed', '2027-01-08T09:05:01Z'],
  ])('reports an import with no progress since 09:00 as %s at %s', async (status, time) => {
    const draft = await createLessonDraft();
    await commitDraft(manager, draft);
    clock.setTime(time);

    await runJob('expire_imports');

    expect((await getImport(manager, draft)).status).toBe(status);
  });

  it.each([
    [200, '2027-01-09T08:59:59Z'],
    [404, '2027-01-09T09:00:01Z'],
  ])('returns %i for a draft of the previous 09:00 at %s', async (status, time) => {
    const draft = await createLessonDraft();
    clock.setTime(time);

    await runJob('expire_imports');

    expect((await requestAs(manager).get(`/imports/${draft.id}`)).status).toBe(status);
  });
});

it("lists the manager's committed imports, newest first", async () => {
  const firstImport = await importFile(manager, createLessonLines(student, 1));
  clock.setTime('2027-01-08T10:00:00Z');
  const secondImport = await importFile(manager, createLessonLines(student, 2));
  await createLessonDraft();

  const pages = await fetchAllPages(manager, '/imports', {
    section: 'school',
    kind: 'invoices',
    limit: 1,
  });

  expect(pages).toMatchObject([[{ id: secondImport.id }], [{ id: firstImport.id }]]);
});

describe('access', () => {
  it('requires a signed-in user', async () => {
    expect((await api.post('/imports?section=school&kind=invoices')).status).toBe(401);
  });

  it.each([{ role: 'member' }, { role: 'staff' }, { role: 'manager', section: 'office' }])(
    'rejects an upload by %j',
    async membership => {
      const user = await factories.createMember(membership);

      expect((await uploadFile(user, createLessonLines(student, 1))).status).toBe(403);
    },
  );

  it.each(['/imports', '/imports/template'])('rejects GET %s to staff', async path => {
    const staff = await factories.createMember({ role: 'staff' });

    expect((await requestAs(staff).get(`${path}?section=school&kind=accounts`)).status).toBe(403);
  });

  it.each([
    ['get', ''],
    ['post', '/choose-formats'],
    ['post', '/commit'],
  ])('returns 404 for %s /imports/:id%s by another manager', async (method, suffix) => {
    const draft = await createLessonDraft();
    const client = requestAs(await factories.createManager());

    const response = await client[method](`/imports/${draft.id}${suffix}`).send({});

    expect(response.status).toBe(404);
  });

  it('rejects the commit of a revoked manager', async () => {
    const draft = await createLessonDraft();
    await factories.setMembershipStatus({ membershipId: manager.membershipId, status: 'revoked' });

    expect((await commitDraft(manager, draft)).status).toBe(404);
  });
});
