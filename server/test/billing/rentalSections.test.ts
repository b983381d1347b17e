import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { exportRows, listEmails, postInvoiceAction } from '../support/billing.js';
import { fetchItems } from '../support/chats.js';
import { importFile } from '../support/imports.js';
import { getInvoiceStatus, sendWebhook, startCombinedPayment } from '../support/payments.js';
import { extractPdfText } from '../support/pdf.js';
import { factories, requestAs } from '../support/testServer.js';

const SCHOOL_WORDS = /student|class|child|parent|school|tuition|famil/i;

describe.each([
  { section: 'apartment', accountLabel: 'Household', numberPattern: /^APT-/ },
  { section: 'office', accountLabel: 'Company', numberPattern: /^OFF-/ },
])('$section invoices', ({ section, accountLabel, numberPattern }) => {
  let account;
  let tenant;
  let manager;

  function createRentInvoice(overrides = {}) {
    const lines = [{ title: 'Rent', qty: 1, price: '980.00' }];
    return factories.createInvoice({
      section,
      billingAccountId: account.id,
      title: 'May rent',
      lines,
      ...overrides,
    });
  }

  beforeEach(async () => {
    account = await factories.createBillingAccount({ section, name: 'Alder Yard' });
    tenant = await factories.createMember({ section, billingAccountId: account.id });
    manager = await factories.createManager({ section });
  });

  it("are numbered with the section's prefix", async () => {
    expect((await createRentInvoice()).number).toMatch(numberPattern);
  });

  it('are paid together in one checkout', async () => {
    const invoices = [await createRentInvoice(), await createRentInvoice({ title: 'June rent' })];

    await sendWebhook(await startCombinedPayment(tenant, invoices), 'succeeded');

    expect(await fetchItems(tenant, '/invoices')).toMatchObject([
      { status: 'paid' },
      { status: 'paid' },
    ]);
  });

  it("are voided by the section's manager", async () => {
    const invoice = await createRentInvoice();

    await postInvoiceAction(manager, invoice, 'void', { reason: 'Wrong month' });

    expect(await getInvoiceStatus(tenant, invoice)).toBe('void');
  });

  it("return 404 to the school's manager", async () => {
    const invoice = await createRentInvoice();
    const schoolManager = await factories.createManager();

    expect((await requestAs(schoolManager).get(`/invoices/${invoice.id}`)).status).toBe(404);
  });

  it("are imported by the section's ID column", async () => {
    const lines = [
      `${accountLabel} ID,Title,Due date,Price`,
      `${account.externalId},May rent,2099-05-01,980.00`,
    ];

    await importFile(manager, lines, { section });

    expect(await fetchItems(tenant, '/invoices')).toMatchObject([
      { title: 'May rent', amount: '980.00' },
    ]);
  });

  describe('have no school word in', () => {
    it.each(['pdf', 'receipt'])('GET /invoices/:id/%s', async documentName => {
      const invoice = await createRentInvoice({ status: 'paid' });

      const response = await requestAs(tenant)
        .get(`/invoices/${invoice.id}/${documentName}`)
        .expect(200);

      expect(await extractPdfText(response.body)).not.toMatch(SCHOOL_WORDS);
    });

    it.each([
      ['New invoice', 'unpaid'],
      ['Receipt', 'recorded'],
      ['Payment declined', 'failed'],
      ['Invoice voided', 'void'],
    ])('the email "%s"', async (heading, status) => {
      await createRentInvoice({ status });

      const [email] = await listEmails(tenant, heading);

      expect(email.subject + email.text).not.toMatch(SCHOOL_WORDS);
    });

    it('a reminder', async () => {
      await postInvoiceAction(manager, await createRentInvoice({ dueInDays: -3 }), 'remind');

      const [email] = await listEmails(tenant, 'Payment overdue');

      expect(email.text).not.toMatch(SCHOOL_WORDS);
    });

    it('the export', async () => {
      await createRentInvoice();

      const [row] = await exportRows(manager, { section });

      expect(Object.keys(row).join()).not.toMatch(SCHOOL_WORDS);
    });

    it.each(['accounts', 'invoices'])('the template for %s', async kind => {
      const response = await requestAs(manager)
        .get('/imports/template')
        .query({ section, kind })
        .expect(200);

      expect(response.text).not.toMatch(SCHOOL_WORDS);
    });

    it("an imported account's invitation", async () => {
      const contact = { email: generateEmail() };
      const lines = [
        `${accountLabel} ID,Name,Contact email`,
        `${randomUUID()},Birch Yard,${contact.email}`,
      ];
      await importFile(manager, lines, { section, kind: 'accounts' });

      const [email] = await listEmails(contact, '');

      expect(email.subject + email.text).not.toMatch(SCHOOL_WORDS);
    });
  });
});
