import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createInvoiceBatch } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { getInvoice } from '../support/payments.js';
import { db, factories, requestAs, services } from '../support/testServer.js';

const LINE = { title: 'Tuition', qty: 1, price: '19.99' };

function createContent(overrides = {}) {
  return {
    clientId: randomUUID(),
    title: 'Spring term',
    dueDate: '2027-01-15',
    lines: [LINE],
    ...overrides,
  };
}

function issueInvoice(user, overrides) {
  return requestAs(user).post('/invoices').send(createContent(overrides));
}

async function countInvoices(billingAccountId) {
  const invoices = await db
    .selectFrom('invoices')
    .select('id')
    .where('billingAccountId', '=', billingAccountId)
    .execute();
  return invoices.length;
}

describe('POST /invoices', () => {
  it('issues an invoice that the parent sees, with its issuer', async () => {
    const parent = await factories.createParent();
    const lines = [
      { ...LINE, price: '1400.00' },
      { ...LINE, price: '-149.50' },
    ];

    const { body } = await issueInvoice(await factories.createManager(), {
      billingAccountId: parent.billingAccountId,
      lines,
    });

    expect(await getInvoice(parent, body)).toMatchObject({
      amount: '1250.50',
      status: 'unpaid',
      history: [{ kind: 'issued', actorName: 'Hanna Berg' }],
    });
  });

  it('issues once for concurrent requests with one clientId', async () => {
    const manager = await factories.createManager();
    const { billingAccountId } = await factories.createParent();

    const responses = await runConcurrently(15, () =>
      issueInvoice(manager, { billingAccountId, clientId: 'repeated' }).expect(201),
    );

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
    expect(await countInvoices(billingAccountId)).toBe(1);
  });

  it('accepts the clientId of a rejected request again', async () => {
    const manager = await factories.createManager();
    const { billingAccountId } = await factories.createParent();
    const body = { billingAccountId, clientId: 'corrected' };
    await issueInvoice(manager, { ...body, lines: [{ ...LINE, price: '-1.00' }] }).expect(422);

    const response = await issueInvoice(manager, body);

    expect(response.body.amount).toBe('19.99');
  });

  it.each([
    ['a title of 120 characters', { title: 'a'.repeat(120) }, 201],
    ['a title of 121 characters', { title: 'a'.repeat(121) }, 422],
    ['a title with a NUL character', { title: 'a\0' }, 422],
    ['no lines', { lines: [] }, 422],
    ['50 lines', { lines: Array(50).fill(LINE) }, 201],
    ['51 lines', { lines: Array(51).fill(LINE) }, 422],
    ['quantity 0', { lines: [{ ...LINE, qty: 0 }] }, 422],
    ['quantity 10,000', { lines: [{ ...LINE, qty: 10_000 }] }, 201],
    ['quantity 10,001', { lines: [{ ...LINE, qty: 10_001 }] }, 422],
    ['the largest price', { lines: [{ ...LINE, price: '9999999999.99' }] }, 201],
    ['a larger price', { lines: [{ ...LINE, price: '10000000000.00' }] }, 422],
    ['a price with three decimals', { lines: [{ ...LINE, price: '1.005' }] }, 422],
    ['31 February', { dueDate: '2027-02-31' }, 422],
    ['an unknown account', { billingAccountId: randomUUID() }, 404],
  ])('returns the expected status for %s', async (_description, overrides, expectedStatus) => {
    const { billingAccountId } = await factories.createParent();

    const response = await issueInvoice(await factories.createManager(), {
      billingAccountId,
      ...overrides,
    });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['staff', 'school', 403],
    ['manager', 'office', 404],
    ['member', 'school', 404],
  ])('rejects role %s of section %s with %i', async (role, section, expectedStatus) => {
    const { billingAccountId } = await factories.createParent();

    const response = await issueInvoice(await factories.createMember({ role, section }), {
      billingAccountId,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('POST /classes/:id/invoices', () => {
  async function createClassOf(studentCount) {
    const { id: classId } = await factories.createClass();
    const students = await runConcurrently(studentCount, () =>
      factories.createBillingAccount({ classId }),
    );
    return { classId, students, manager: await factories.createManager() };
  }

  function issueToClass(user, classId, overrides = {}) {
    return requestAs(user).post(`/classes/${classId}/invoices`).send(createContent(overrides));
  }

  it('issues one invoice to each student', async () => {
    const { manager, classId } = await createClassOf(3);

    const response = await issueToClass(manager, classId, { expectedCount: 3 });

    expect(response.body).toEqual({
      invoiceCount: 3,
      totalAmount: '59.97',
      batch: expect.objectContaining({ kind: 'class', invoiceCount: 3 }),
    });
  });

  it('returns the first result for a repeat, even after the class has grown', async () => {
    const { manager, classId, students } = await createClassOf(2);
    const body = { clientId: 'repeated', expectedCount: 2 };
    await issueToClass(manager, classId, body);
    await factories.createBillingAccount({ classId });

    const response = await issueToClass(manager, classId, body);

    expect(response.body).toEqual({
      invoiceCount: 2,
      totalAmount: '39.98',
      batch: expect.objectContaining({ kind: 'class', invoiceCount: 2 }),
    });
    expect(await countInvoices(students[0].id)).toBe(1);
  });

  it('issues nothing when the class size differs from the confirmed one', async () => {
    const { manager, classId, students } = await createClassOf(3);

    const response = await issueToClass(manager, classId, { expectedCount: 2 });

    expect(response.body.code).toBe('class_size_changed');
    expect(await countInvoices(students[0].id)).toBe(0);
  });

  it('issues nothing when the last step fails', async () => {
    const { manager, classId, students } = await createClassOf(2);
    await factories.createParent({ billingAccountId: students[1].id });
    vi.spyOn(services.notificationService, 'createNotifications').mockRejectedValueOnce(
      new Error('Connection lost'),
    );

    await issueToClass(manager, classId).expect(500);

    expect(await countInvoices(students[0].id)).toBe(0);
  });

  it('returns 409 for an empty class', async () => {
    const { manager, classId } = await createClassOf(0);

    expect((await issueToClass(manager, classId)).body.code).toBe('class_empty');
  });

  it('returns 404 for an unknown class', async () => {
    expect((await issueToClass(await factories.createManager(), randomUUID())).status).toBe(404);
  });

  it('returns 403 to staff', async () => {
    const { classId } = await createClassOf(1);

    const response = await issueToClass(await factories.createMember({ role: 'staff' }), classId);

    expect(response.status).toBe(403);
  });
});

describe('bulk creation', () => {
  it('stores 20,000 drafts in one call', async () => {
    const { billingAccountId } = await factories.createParent();

    await createInvoiceBatch(billingAccountId, 20_000);

    expect(await countInvoices(billingAccountId)).toBe(20_000);
  });
});
