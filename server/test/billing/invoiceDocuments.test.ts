import { expect, it } from 'vitest';
import { downloadText } from '../support/billingDocuments.js';
import { factories, requestAs } from '../support/testServer.js';

it.each(['Ярослава Їжак', 'Łukasz Şahin-Nguyễn', '=SUM(A1:A9)', '<b>Ana</b>'])(
  'prints the name %s as it is',
  async childName => {
    const parent = await factories.createParent({ childName });
    const invoice = await factories.createInvoice({ billingAccountId: parent.billingAccountId });

    expect(await downloadText(parent, `/invoices/${invoice.id}/pdf`)).toContain(childName);
  },
);

it('continues a long invoice on further pages', async () => {
  const lines = Array.from({ length: 50 }, (_, index) => ({
    title: `Lesson ${index + 1}`,
    qty: 1,
    price: '10.00',
  }));
  const { parent, invoice } = await factories.createParentWithInvoice({ lines });

  expect(await downloadText(parent, `/invoices/${invoice.id}/pdf`)).toMatch(
    /Lesson 50 1 €10.00 €10.00\sTotal €500.00/,
  );
});

it('prints the reason on a void invoice', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({ status: 'void' });

  expect(await downloadText(parent, `/invoices/${invoice.id}/pdf`)).toContain(invoice.voidReason);
});

it('prints the payment reference on the receipt', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({ status: 'paid' });

  expect(await downloadText(parent, `/invoices/${invoice.id}/receipt`)).toContain(
    invoice.paymentReference,
  );
});

it('returns 409 for the receipt of an unpaid invoice', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();

  const response = await requestAs(parent).get(`/invoices/${invoice.id}/receipt`);

  expect(response.body).toMatchObject({ status: 409, code: 'invoice_not_paid' });
});

it.each(['pdf', 'receipt'])("returns 404 for another family's %s", async resource => {
  const { invoice } = await factories.createParentWithInvoice({ status: 'paid' });

  const response = await requestAs(await factories.createParent()).get(
    `/invoices/${invoice.id}/${resource}`,
  );

  expect(response.status).toBe(404);
});
