import { beforeEach, expect, it } from 'vitest';
import { importEntries } from '../support/bankStatements.js';
import { listEmails } from '../support/billing.js';
import { downloadText } from '../support/billingDocuments.js';
import { db, factories, requestAs, services } from '../support/testServer.js';

let manager;
let parent;

/** Both children owe a trip, and the first also a fee that is due later. */
beforeEach(async () => {
  manager = await factories.createManager();
  ({ parent } = await factories.createParentWithInvoice({ title: 'Fee', dueDate: '2100-02-01' }));
  const sibling = await factories.addChild({ parentId: parent.id });
  const drafts = [parent.billingAccountId, sibling.id].map(billingAccountId => ({
    billingAccountId,
    title: 'Trip',
    dueDate: '2100-01-01',
    lines: [{ title: 'Trip', qty: 1, price: '85.00' }],
  }));
  const batch = { section: 'school', issuerId: null, drafts };
  await db
    .transaction()
    .execute(transaction => services.invoiceCreationService.createInvoices(transaction, batch));
});

async function listOpenInvoices() {
  return (await requestAs(parent).get('/invoices?status=open').expect(200)).body.items;
}

it("pays siblings' invoices with the total and the references of their email", async () => {
  const [email] = await listEmails(parent, 'New invoice: 2 invoices');
  const [, amount, text] = /Total: €([\d.]+)[^]+earliest due first: (.+)/.exec(email.text);

  await importEntries(manager, [{ amount, text }]);

  expect(await listOpenInvoices()).toMatchObject([{ title: 'Fee', amountDue: '1250.50' }]);
});

it('pays an invoice with the amount and the reference of its PDF', async () => {
  const fee = (await listOpenInvoices()).at(-1);
  const pdfText = await downloadText(parent, `/invoices/${fee.id}/pdf`);
  const [, amount, text] = /Please pay €([\d,.]+)[^]+Reference (RF[A-Z\d ]+\d)/.exec(pdfText);

  await importEntries(manager, [{ amount: amount.replace(',', ''), text }]);

  expect(await listOpenInvoices()).toMatchObject([{ amountDue: '85.00' }, { amountDue: '85.00' }]);
});
