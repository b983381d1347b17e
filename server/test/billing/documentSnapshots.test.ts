import { expect, it } from 'vitest';
import { postInvoiceAction } from '../support/billing.js';
import {
  downloadPdf,
  downloadText,
  getReceiptPath,
  putAccount,
  putIssuer,
} from '../support/billingDocuments.js';
import { createInvoicedAccount, issueCreditNote, recordPayment } from '../support/ledger.js';
import { getInvoice } from '../support/payments.js';
import { db, factories } from '../support/testServer.js';

const DOCUMENT_KINDS = ['invoice', 'invoiceReceipt', 'paymentReceipt', 'creditNote'];

const admin = await factories.createAdmin();

/** Returns the path of each kind of document. */
async function createDocuments({ billingAccountId }) {
  const invoice = await factories.createInvoice({ billingAccountId, status: 'paid' });
  const { body: creditNote } = await issueCreditNote(admin, invoice, '10.00');
  const { payments } = await getInvoice(admin, invoice);
  return {
    invoice: `/invoices/${invoice.id}/pdf`,
    invoiceReceipt: `/invoices/${invoice.id}/receipt`,
    paymentReceipt: getReceiptPath(billingAccountId, payments[0]),
    creditNote: `/credit-notes/${creditNote.id}/pdf`,
  };
}

async function renameAllParties(parent) {
  await putIssuer(admin, { name: 'Renamed School', footer: 'New footer' }).expect(200);
  await putAccount(admin, parent.billingAccountId, { name: 'Renamed Student' }).expect(200);
  await db
    .updateTable('users')
    .set({ displayName: 'Renamed Payer' })
    .where('id', '=', parent.id)
    .execute();
}

it.each(DOCUMENT_KINDS)('returns the same %s after all parties are renamed', async kind => {
  await putIssuer(admin);
  const parent = await factories.createParent();
  const paths = await createDocuments(parent);
  const issuedPdf = await downloadPdf(parent, paths[kind]);

  await renameAllParties(parent);

  expect(issuedPdf.equals(await downloadPdf(parent, paths[kind]))).toBe(true);
});

it.each(DOCUMENT_KINDS)('prints the issuer and the recipient on a new %s', async kind => {
  await putIssuer(admin, { taxId: 'DE111', footer: 'Exempt from VAT' });
  const parent = await factories.createParent();
  await putAccount(admin, parent.billingAccountId, { billingAddress: '9 Elm Way', taxId: 'DE222' });

  const paths = await createDocuments(parent);

  expect(await downloadText(parent, paths[kind])).toMatch(
    /^Linden School\s2 School Lane\sTax ID DE111.+Mia Novak\s9 Elm Way\sTax ID DE222.+Exempt from VAT/s,
  );
});

it('returns the same receipt after its credit pays a later invoice', async () => {
  const { parent, accountId } = await createInvoicedAccount('85.00');
  const { body: payment } = await recordPayment(admin, accountId, '100.00');
  const issuedText = await downloadText(parent, getReceiptPath(accountId, payment));

  await factories.createInvoice({ billingAccountId: accountId, amount: '40.00' });

  expect(await downloadText(parent, getReceiptPath(accountId, payment))).toBe(issuedText);
});

it('keeps the due date of an extended invoice, and asks for payment by the new one', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({ dueDate: '2027-01-15' });
  const extension = { clientId: 'extension', dueDate: '2027-02-01', note: 'As agreed' };

  await postInvoiceAction(admin, invoice, 'extensions', extension);

  expect(await downloadText(parent, `/invoices/${invoice.id}/pdf`)).toMatch(
    /Due 15 January 2027.+by 1 February 2027/s,
  );
});

it.each([
  ['keeps', undefined, '9 Elm Way'],
  ['clears', null, null],
])('%s a billing address when an update has %s', async (_verb, billingAddress, expected) => {
  const { id } = await factories.createBillingAccount();
  await putAccount(admin, id, { billingAddress: '9 Elm Way' });

  const { body } = await putAccount(admin, id, { billingAddress });

  expect(body.billingAddress).toBe(expected);
});
