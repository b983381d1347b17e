import { beforeEach, describe, expect, it } from 'vitest';
import { createQrText } from '../../src/modules/billing/transfers/transferQrCode.js';
import {
  findReferences,
  formatReference,
} from '../../src/modules/billing/transfers/transferReferences.js';
import {
  createFamilyOfTwo,
  createInvoiceBatch,
  createManagedInvoice,
  listEmails,
} from '../support/billing.js';
import {
  downloadPdf,
  downloadText,
  OTHER_IBAN,
  putAccount,
  putIssuer,
} from '../support/billingDocuments.js';
import { recordPayment } from '../support/ledger.js';
import { decodePdfQrCode } from '../support/pdf.js';
import { factories, pool, requestAs } from '../support/testServer.js';
import qrCases from './transferQrCases.json' with { type: 'json' };

const admin = await factories.createAdmin();

beforeEach(async () => {
  await putIssuer(admin).expect(200);
});

async function getInvoice(user, { id }) {
  return (await requestAs(user).get(`/invoices/${id}`).expect(200)).body;
}

describe("an invoice's transferReference", () => {
  it('names the invoice in the list', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    const { body } = await requestAs(parent).get('/invoices');

    expect(findReferences(body.items[0].transferReference)).toMatchObject([
      { invoiceNumber: invoice.number },
    ]);
  });

  it('is printed in the PDF', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { transferReference } = await getInvoice(parent, invoice);

    const text = await downloadText(parent, `/invoices/${invoice.id}/pdf`);

    expect(text).toContain(`Reference ${formatReference(transferReference)}`);
  });

  it('is in the email', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { transferReference } = await getInvoice(parent, invoice);

    const [email] = await listEmails(parent, 'New invoice');

    expect(email.text).toContain(`Reference for ${invoice.number}: ${transferReference}`);
  });

  it('is not in the email of an issuer without an IBAN', async () => {
    await putIssuer(admin, { iban: null }).expect(200);
    const { parent } = await factories.createParentWithInvoice();

    const [email] = await listEmails(parent, 'New invoice');

    expect(findReferences(email.text)).toEqual([]);
  });
});

describe("an account's transferReference", () => {
  it('differs between siblings', async () => {
    const { parent, miaInvoice, leoInvoice } = await createFamilyOfTwo();

    const mia = await getInvoice(parent, miaInvoice);
    const leo = await getInvoice(parent, leoInvoice);

    expect(mia.accountTransferReference).not.toBe(leo.accountTransferReference);
  });

  it('survives a change of the name and the externalId', async () => {
    const { manager, invoice } = await createManagedInvoice();
    const { accountTransferReference } = await getInvoice(manager, invoice);

    const { body } = await putAccount(manager, invoice.billingAccountId, { name: 'Mia Weber' });

    expect(body.transferReference).toBe(accountTransferReference);
  });

  it('cannot be set in the database', async () => {
    await expect(
      pool.query('update billing_accounts set account_number = 12345678'),
    ).rejects.toThrow('account_number');
  });

  it('follows the invoice references in an email about several invoices', async () => {
    const parent = await factories.createParent();
    await createInvoiceBatch(parent.billingAccountId, 2);

    const [email] = await listEmails(parent, 'New invoice');

    expect(findReferences(email.text).map(({ kind }) => kind)).toEqual([
      'invoice',
      'invoice',
      'account',
    ]);
  });
});

describe('the QR code', () => {
  it.each(qrCases.cases)('has the expected text for $name', ({ overrides, expectedText }) => {
    expect(createQrText({ ...qrCases.transfer, ...overrides })).toBe(expectedText);
  });

  it('decodes from the rendered PDF to the current bank details and the amount due', async () => {
    const { manager, parent, invoice } = await createManagedInvoice();
    const { transferReference } = await getInvoice(parent, invoice);
    await recordPayment(manager, invoice.billingAccountId, '250.50');
    await putIssuer(admin, { name: 'Förderverein Linden', iban: OTHER_IBAN, bic: 'NWBKGB2L' });

    const pdf = await downloadPdf(parent, `/invoices/${invoice.id}/pdf`);

    expect(await decodePdfQrCode(pdf)).toBe(
      `BCD\n002\n1\nSCT\nNWBKGB2L\nFörderverein Linden\nGB82WEST12345698765432\nEUR1000.00\n\n${transferReference}`,
    );
  });

  it.each(['paid', 'void'])('is not on a %s invoice', async status => {
    const { parent, invoice } = await factories.createParentWithInvoice({ status });

    const text = await downloadText(parent, `/invoices/${invoice.id}/pdf`);

    expect(text).not.toContain('Scan in your banking app');
  });
});
