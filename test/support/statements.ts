import { randomUUID } from 'node:crypto';
import { callApi, callFactory } from './testServer';

/** Creates a record as a new manager of the school, and returns it. */
export async function postAsManager(path, fields) {
  const manager = await callFactory('createManager');
  const { status, body } = await callApi(manager, 'POST', path, {
    clientId: randomUUID(),
    ...fields,
  });
  if (status >= 400) {
    throw new Error(`POST ${path} returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export function recordCashPayment({ billingAccountId }, amount, fields = {}) {
  return postAsManager(`/billing-accounts/${billingAccountId}/record-payment`, {
    method: 'cash',
    amount,
    ...fields,
  });
}

export function issueCreditNote(invoice, amount, fields = {}) {
  return postAsManager(`/invoices/${invoice.id}/credit-notes`, {
    amount,
    reason: 'Left early',
    ...fields,
  });
}

/** Two parents of a student who may pay an invoice of 1,250.50 in parts. */
export async function createSeparatedParents() {
  const { id: billingAccountId } = await callFactory('createBillingAccount', {
    allowsPartPayments: true,
  });
  return {
    parent: await callFactory('createParent', { billingAccountId }),
    otherParent: await callFactory('createParent', {
      billingAccountId,
      displayName: 'Daniel Weber',
    }),
    invoice: await callFactory('createInvoice', { billingAccountId }),
  };
}
