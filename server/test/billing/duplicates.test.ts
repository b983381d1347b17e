import { describe, expect, it } from 'vitest';
import { postInvoiceAction } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { createDraft, INVOICE_HEADER } from '../support/imports.js';
import {
  createClassWithParents,
  issueToAccount,
  issueToClass,
  listOwnInvoices,
} from '../support/invoiceBatches.js';
import { factories } from '../support/testServer.js';

const REJECT = { duplicatePolicy: 'reject' };

describe('an invoice that resembles an issued one', () => {
  it.each([
    ['an unpaid invoice', {}, 409],
    ['a paid invoice', { status: 'paid' }, 409],
    ['a title in another case and spacing', { title: 'MUSEUM  trip!' }, 409],
    ['a void invoice', { status: 'void' }, 201],
    ['another title', { title: 'Zoo trip' }, 201],
    ['another due date', { dueDate: '2027-02-15' }, 201],
    ['another amount', { amount: '20.01' }, 201],
  ])('after %s (%o) returns %i', async (_description, overrides, expectedStatus) => {
    const { parent } = await factories.createParentWithInvoice({
      title: 'Museum trip',
      amount: '20.00',
      ...overrides,
    });

    const response = await issueToAccount(await factories.createManager(), parent, REJECT);

    expect(response.status).toBe(expectedStatus);
  });

  it('is issued once for concurrent requests with different client ids', async () => {
    const { manager, schoolClass, parents } = await createClassWithParents(1);

    await runConcurrently(4, () => issueToClass(manager, schoolClass, REJECT));

    expect(await listOwnInvoices(parents[0])).toHaveLength(1);
  });

  it('returns the counts and the number of an equal invoice', async () => {
    const { manager, schoolClass, parents } = await createClassWithParents(3);
    const { body: invoice } = await issueToAccount(manager, parents[0]);

    const response = await issueToClass(manager, schoolClass, REJECT);

    expect(response.body).toMatchObject({
      code: 'invoice_duplicate',
      params: { duplicateCount: 1, otherCount: 2, number: invoice.number },
    });
  });

  it.each([
    [undefined, 3],
    ['issue', 3],
    ['skip', 2],
  ])('with policy %s is issued to %i of 3 students', async (duplicatePolicy, expectedCount) => {
    const { manager, schoolClass, parents } = await createClassWithParents(3);
    await issueToAccount(manager, parents[0]);

    const response = await issueToClass(manager, schoolClass, { duplicatePolicy });

    expect(response.body.invoiceCount).toBe(expectedCount);
  });

  it('returns 409 when every student is skipped', async () => {
    const { manager, schoolClass } = await createClassWithParents(2);
    await issueToClass(manager, schoolClass);

    const response = await issueToClass(manager, schoolClass, { duplicatePolicy: 'skip' });

    expect(response.body.code).toBe('invoice_duplicate');
  });
});

describe('a repeated client id', () => {
  const REPEATED = { ...REJECT, clientId: 'repeated' };

  it('is a replay, not a duplicate', async () => {
    const { manager, parents } = await createClassWithParents(1);
    await issueToAccount(manager, parents[0], REPEATED);

    const response = await issueToAccount(manager, parents[0], REPEATED);

    expect(response.headers['idempotent-replayed']).toBe('true');
  });

  it('returns the batch of the first class when the class has changed', async () => {
    const { manager, schoolClass } = await createClassWithParents(2);
    const { schoolClass: otherClass } = await createClassWithParents(1);
    await issueToClass(manager, schoolClass, REPEATED);

    const response = await issueToClass(manager, otherClass, REPEATED);

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect(response.body.batch).toMatchObject({ name: schoolClass.name, invoiceCount: 2 });
  });
});

describe('an invoice whose due date was extended', () => {
  async function createExtendedInvoice() {
    const manager = await factories.createManager();
    const account = await factories.createBillingAccount();
    const invoice = await factories.createInvoice({
      billingAccountId: account.id,
      title: 'Museum trip',
      amount: '20.00',
    });
    const extension = { clientId: 'extension', dueDate: '2027-06-01', note: 'As agreed' };
    await postInvoiceAction(manager, invoice, 'extensions', extension).expect(201);
    return { manager, account, invoice };
  }

  it('is a duplicate of the same form', async () => {
    const { manager, invoice } = await createExtendedInvoice();

    const response = await issueToAccount(manager, invoice, REJECT);

    expect(response.status).toBe(409);
  });

  it('is not imported again', async () => {
    const { manager, account, invoice } = await createExtendedInvoice();
    const row = [account.externalId, invoice.title, invoice.dueDate, '20'].join(';');

    const { report } = await createDraft(manager, [INVOICE_HEADER, row]);

    expect(report.totalAmount).toBe('0.00');
  });
});
