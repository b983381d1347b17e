import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { runConcurrently } from './concurrency.js';
import { db, factories, requestAs, services } from './testServer.js';

export function createIssueBody(overrides = {}) {
  return {
    clientId: randomUUID(),
    title: 'Museum trip',
    dueDate: '2027-01-15',
    lines: [{ title: 'Coach', qty: 1, price: '20.00' }],
    ...overrides,
  };
}

/** A class whose students have one parent each. */
export async function createClassWithParents(studentCount) {
  const schoolClass = await factories.createClass();
  const parents = await runConcurrently(studentCount, async () => {
    const student = await factories.createBillingAccount({ classId: schoolClass.id });
    return factories.createParent({ billingAccountId: student.id });
  });
  return { schoolClass, parents, manager: await factories.createManager() };
}

export function issueToClass(manager, schoolClass, overrides = {}) {
  return requestAs(manager)
    .post(`/classes/${schoolClass.id}/invoices`)
    .send(createIssueBody(overrides));
}

export function issueToAccount(manager, { billingAccountId }, overrides = {}) {
  return requestAs(manager)
    .post('/invoices')
    .send(createIssueBody({ billingAccountId, ...overrides }));
}

export async function listOwnInvoices(parent) {
  return (await requestAs(parent).get('/invoices').expect(200)).body.items;
}

/**
 * Issues 1,200 overdue invoices of 1.00 as one batch, sorted by title. Two parents have two children
 * each, so every family has more invoices than one transaction takes.
 */
export async function createLargeBatch() {
  const manager = await factories.createManager();
  const parents = await runConcurrently(2, () => factories.createParent());
  const siblings = await Promise.all(parents.map(({ id }) => factories.addChild({ parentId: id })));
  const accountIds = [
    ...parents.map(parent => parent.billingAccountId),
    ...siblings.map(({ id }) => id),
  ];
  const lines = [{ title: 'Lesson', qty: 1, price: '1.00' }];
  const drafts = Array.from({ length: 300 }, (_, index) => `Lesson ${index + 1}`).flatMap(title =>
    accountIds.map(billingAccountId => ({ billingAccountId, title, dueDate: '2027-01-04', lines })),
  );
  const batch = { id: randomUUID(), kind: 'import', name: 'lessons.csv' };
  const issue = { section: 'school', issuerId: manager.id, batch, drafts };
  await db
    .transaction()
    .execute(transaction => services.invoiceCreationService.createInvoices(transaction, issue));
  return { manager, parents, batch };
}

/** Interrupts an action on a large batch after its first family has been committed. */
export function failSecondNotificationCall() {
  const { notificationService } = services;
  vi.spyOn(notificationService, 'createNotifications')
    .mockImplementationOnce(Object.getPrototypeOf(notificationService).createNotifications)
    .mockRejectedValueOnce(new Error('Connection lost'));
}
