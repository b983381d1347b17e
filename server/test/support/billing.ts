import { parse } from 'csv-parse/sync';
import { deliverQueuedEmails, listNotifications } from './notifications.js';
import { db, factories, messageLog, requestAs, services } from './testServer.js';

export async function createManagedInvoice(overrides = {}) {
  const manager = await factories.createManager();
  return { manager, ...(await factories.createParentWithInvoice(overrides)) };
}

/** A parent of Mia (1,250.50) and Leo (85.00), and a second parent of Leo only. */
export async function createFamilyOfTwo() {
  const { parent, invoice: miaInvoice } = await factories.createParentWithInvoice();
  const leo = await factories.addChild({ parentId: parent.id });
  const secondParent = await factories.createParent({ billingAccountId: leo.id });
  const leoInvoice = await factories.createInvoice({
    billingAccountId: leo.id,
    title: 'Museum trip',
    amount: '85.00',
  });
  return { parent, secondParent, miaInvoice, leoInvoice, invoices: [miaInvoice, leoInvoice] };
}

/** Issues "Lesson 1" to "Lesson {count}", of 0.10 each, in one call. */
export function createInvoiceBatch(billingAccountId, count) {
  const drafts = Array.from({ length: count }, (_, index) => ({
    billingAccountId,
    title: `Lesson ${index + 1}`,
    dueDate: '2027-01-15',
    lines: [{ title: 'Lesson', qty: 1, price: '0.10' }],
  }));
  const batch = { section: 'school', issuerId: null, drafts };
  return db
    .transaction()
    .execute(transaction => services.invoiceCreationService.createInvoices(transaction, batch));
}

export function postInvoiceAction(user, invoice, action, body = {}) {
  return requestAs(user).post(`/invoices/${invoice.id}/${action}`).send(body);
}

export async function listNotificationKinds(user) {
  return (await listNotifications(user)).map(notification => notification.kind);
}

/** Delivers the queue, and returns the emails to `user` whose subject starts with `heading`. */
export async function listEmails(user, heading) {
  await deliverQueuedEmails();
  return messageLog.listMessages(user.email).filter(email => email.subject.startsWith(heading));
}

export async function exportRows(manager, query = {}) {
  const response = await requestAs(manager)
    .get('/billing/export')
    .query({ section: 'school', ...query })
    .expect(200);
  return parse(response.text, { bom: true, columns: true });
}
