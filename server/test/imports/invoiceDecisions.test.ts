import { beforeEach, describe, expect, it } from 'vitest';
import {
  answerDecision,
  createDraft,
  importFile,
  INVOICE_HEADER,
  listErrors,
  listStoredInvoices,
  runDraft,
} from '../support/imports.js';
import { factories, requestAs } from '../support/testServer.js';

const manager = await factories.createManager();
let student;

beforeEach(async () => {
  student = await factories.createBillingAccount();
});

/** Each of `invoices` is a title and a due date. */
function createLines(invoices, externalId = student.externalId) {
  return [INVOICE_HEADER, ...invoices.map(invoice => `${externalId};${invoice};1250.50`)];
}

function importInvoices(...invoices) {
  return importFile(manager, createLines(invoices));
}

function previewInvoices(...invoices) {
  return createDraft(manager, createLines(invoices));
}

it.each([
  ['Fees;2027-03-24', 'Fees;2027-03-31', 'other_due_date'],
  ['Fees;2027-03-31', 'Fees;2027-04-07', 'other_due_date'],
  ['Fees;2027-03-01', 'Fees;2027-03-31', 'other_due_date'],
  ['Théâtre – trip;2027-03-24', 'Theatre trip;2027-03-24', 'similar_title'],
  ['March 2027;2027-03-24', 'Mar-27;2027-03-24', 'similar_title'],
  ['2027-03-01;2027-03-24', 'March 2027;2027-03-24', 'similar_title'],
])('after %s, skips %s as %s', async (issuedInvoice, invoice, kind) => {
  await importInvoices(issuedInvoice);

  const draft = await previewInvoices(invoice);

  expect(draft).toMatchObject({
    report: { newCount: 0, duplicateCount: 1, likelyDuplicateCount: 1 },
    decisionGroups: [{ kind, commonAction: 'skip' }],
  });
});

it.each([
  ['Fees;2027-03-24', 'Fees;2027-04-24'],
  ['Fees;2027-01-31', 'Fees;2027-02-26'],
  ['Fees;2027-03-24', 'Camp;2027-03-24'],
])('after %s, imports %s without a decision', async (issuedInvoice, invoice) => {
  await importInvoices(issuedInvoice);

  expect(await previewInvoices(invoice)).toMatchObject({
    report: { newCount: 1 },
    decisionGroups: [],
  });
});

it('needs no decision for a week that is added below the issued one', async () => {
  await importInvoices('Lunch;2027-03-24');

  const draft = await previewInvoices('Lunch;2027-03-24', 'Lunch;2027-03-31');

  expect(draft).toMatchObject({ report: { newCount: 1 }, decisionGroups: [] });
});

it('bills once when a file with a corrected due date is committed without a decision', async () => {
  await importInvoices('Fees;2027-03-24');

  await importInvoices('Fees;2027-03-31');

  expect(await listStoredInvoices(student)).toHaveLength(1);
});

it('issues every likely duplicate of a kind after one answer', async () => {
  await importInvoices('Lunch;2027-03-24', 'Bus;2027-03-24');
  const draft = await previewInvoices('Lunch;2027-03-31', 'Bus;2027-03-31');
  await answerDecision(manager, draft, { kind: 'other_due_date', action: 'apply' });

  await runDraft(manager, draft);

  expect(await listStoredInvoices(student)).toHaveLength(4);
});

describe('a voided invoice', () => {
  async function previewVoidedInvoice() {
    await importInvoices('Fees;2027-03-24');
    const [invoice] = await listStoredInvoices(student);
    await requestAs(manager).post(`/invoices/${invoice.id}/void`).send({ reason: 'Fee waived' });
    return previewInvoices('Fees;2027-03-24');
  }

  it('is skipped, with the reason of its voiding', async () => {
    expect(await previewVoidedInvoice()).toMatchObject({
      report: { newCount: 0 },
      decisionGroups: [
        { kind: 'voided', decisions: [{ similarRecord: { voidReason: 'Fee waived' } }] },
      ],
    });
  });

  it('is issued again when the manager decides so', async () => {
    const draft = await previewVoidedInvoice();
    await answerDecision(manager, draft, { kind: 'voided', action: 'apply' });

    await runDraft(manager, draft);

    expect(await listStoredInvoices(student)).toMatchObject([
      { status: 'void' },
      { status: 'unpaid' },
    ]);
  });
});

describe('an ID that lost its leading zero', () => {
  it('adds nothing when its invoice is already issued', async () => {
    await factories.createBillingAccount({ externalId: '0701' });
    await importFile(manager, createLines(['Fees;2027-03-24'], '0701'));

    const { report } = await createDraft(manager, createLines(['Fees;2027-03-24'], '701'));

    expect(report).toMatchObject({ errorCount: 0, newCount: 0, duplicateCount: 1 });
  });

  it('is unknown until the manager confirms its student', async () => {
    await factories.createBillingAccount({ externalId: '0702' });

    const draft = await createDraft(manager, createLines(['Fees;2027-03-24'], '702'));

    expect(listErrors(draft)).toEqual(['A2 unknown_account']);
  });

  it('is billed to the student that the manager confirms', async () => {
    const account = await factories.createBillingAccount({ externalId: '0703' });
    const draft = await createDraft(manager, createLines(['Fees;2027-03-24'], '703'));
    await answerDecision(manager, draft, { kind: 'similar_account', action: 'apply' });

    await runDraft(manager, draft);

    expect(await listStoredInvoices(account)).toHaveLength(1);
  });

  it('is not matched when two students fit it', async () => {
    await factories.createBillingAccount({ externalId: '0704' });
    await factories.createBillingAccount({ externalId: '00704' });

    const draft = await createDraft(manager, createLines(['Fees;2027-03-24'], '704'));

    expect(draft).toMatchObject({ report: { errorCount: 1 }, decisionGroups: [] });
  });
});
