import { randomUUID } from 'node:crypto';
import { createManagedInvoice } from './billing.js';
import { db, pool, requestAs } from './testServer.js';

export function postAccountAction(manager, accountId, action, body = {}) {
  return requestAs(manager).post(`/billing-accounts/${accountId}/${action}`).send(body);
}

export function recordPayment(manager, accountId, amount, fields = {}) {
  const body = { clientId: randomUUID(), method: 'cash', amount, ...fields };
  return postAccountAction(manager, accountId, 'record-payment', body);
}

export function reversePayment(manager, accountId, paymentId) {
  return postAccountAction(manager, accountId, 'reverse-payment', { paymentId, reason: 'Mistake' });
}

export function recordRefund(manager, accountId, amount, fields = {}) {
  const body = { clientId: randomUUID(), method: 'bank_transfer', amount, ...fields };
  return postAccountAction(manager, accountId, 'refunds', body);
}

export function issueCreditNote(manager, invoice, amount, fields = {}) {
  return requestAs(manager)
    .post(`/invoices/${invoice.id}/credit-notes`)
    .send({ clientId: randomUUID(), amount, reason: 'Left early', ...fields });
}

export async function getBalance(user, accountId) {
  const { body } = await requestAs(user).get(`/billing-accounts/${accountId}/balance`).expect(200);
  return body;
}

export async function listEntries(user, accountId, query = {}) {
  const { body } = await requestAs(user)
    .get(`/billing-accounts/${accountId}/entries`)
    .query(query)
    .expect(200);
  return body.items;
}

export async function allowPartPayments(accountId) {
  await db
    .updateTable('billingAccounts')
    .set({ allowsPartPayments: true })
    .where('id', '=', accountId)
    .execute();
}

export async function createInvoicedAccount(amount, overrides = {}) {
  const records = await createManagedInvoice({ amount, ...overrides });
  return { ...records, accountId: records.parent.billingAccountId };
}

/** For the tests of a whole section. Only the tables' owner can suspend the append-only rule. */
export async function deleteBillingData() {
  await pool.query(`
    alter table account_entries disable trigger reject_ledger_change;
    alter table allocations disable trigger reject_ledger_change;
    truncate invoices, invoice_counters, closed_months, reminder_runs cascade;
    alter table account_entries enable trigger reject_ledger_change;
    alter table allocations enable trigger reject_ledger_change;
  `);
}
