import { read, utils } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { postInvoiceAction } from '../support/billing.js';
import {
  createInvoicedAccount,
  deleteBillingData,
  issueCreditNote,
  recordPayment,
  recordRefund,
  reversePayment,
} from '../support/ledger.js';
import { clock, factories, requestAs } from '../support/testServer.js';

beforeEach(deleteBillingData);

function setDate(date) {
  clock.setTime(`${date}T09:00:00Z`);
}

async function getReport(manager, month, path = '') {
  const { body } = await requestAs(manager)
    .get(`/billing/report${path}`)
    .query({ section: 'school', month })
    .expect(200);
  return body;
}

function changeMonth(user, action, month) {
  return requestAs(user).post(`/billing/${action}-month`).send({ section: 'school', month });
}

function createDecemberInvoice(overrides = {}) {
  setDate('2026-12-10');
  return createInvoicedAccount('500.00', overrides);
}

describe('GET /billing/report', () => {
  it('leads from the opening to the closing balance', async () => {
    const { manager, accountId, invoice } = await createDecemberInvoice();
    setDate('2027-01-08');
    await factories.createInvoice({ billingAccountId: accountId, amount: '40.00', status: 'void' });
    await recordPayment(manager, accountId, '500.00');
    await issueCreditNote(manager, invoice, '100.00');
    await recordRefund(manager, accountId, '70.00');

    expect(await getReport(manager, '2027-01')).toMatchObject({
      openingBalance: '500.00',
      invoicedAmount: '40.00',
      creditedAmount: '140.00',
      receivedAmount: '500.00',
      refundedAmount: '70.00',
      closingBalance: '-30.00',
      creditAmount: '30.00',
      receivedByMethod: [{ method: 'cash', amount: '500.00' }],
    });
  });

  it.each([
    ['2026-12-31', 'notYetDue'],
    ['2026-12-01', 'upTo30DaysLate'],
    ['2026-11-01', 'upTo60DaysLate'],
    ['2026-10-31', 'over60DaysLate'],
  ])('counts a debt due on %s as %s at the end of December', async (dueDate, age) => {
    const { manager } = await createDecemberInvoice({ dueDate });
    setDate('2027-03-01');

    expect((await getReport(manager, '2026-12')).debts[age]).toBe('500.00');
  });

  it.each([
    ['record-payment', { method: 'cash' }],
    ['void', { reason: 'Mistake' }],
    ['credit-notes', { clientId: 'first', amount: '100.00', reason: 'Left early' }],
    ['extensions', { clientId: 'first', dueDate: '2027-03-01', note: 'Agreed by phone' }],
  ])('keeps December as it was after %s in January', async (action, body) => {
    const { manager, invoice } = await createDecemberInvoice();
    setDate('2027-01-08');
    const decemberReport = await getReport(manager, '2026-12');

    const response = await postInvoiceAction(manager, invoice, action, body);

    expect(response.ok).toBe(true);
    expect(await getReport(manager, '2026-12')).toEqual(decemberReport);
  });

  it('adds up tax by rate, less credit notes', async () => {
    const lines = [{ title: 'Rent', qty: 1, price: '3470.00', taxRate: '19' }];
    const { manager, invoice } = await createDecemberInvoice({ lines });
    await issueCreditNote(manager, invoice, '119.00');

    const { taxes } = await getReport(manager, '2026-12');

    expect(taxes).toEqual([{ rate: '19', netAmount: '2815.97', taxAmount: '535.03' }]);
  });

  it('includes the tax of an invoice that an untaxed discount reduces to zero', async () => {
    const lines = [
      { title: 'Rent', qty: 1, price: '119.00', taxRate: '19' },
      { title: 'Deposit', qty: 1, price: '-119.00' },
    ];
    const { manager } = await createDecemberInvoice({ lines });

    const { taxes } = await getReport(manager, '2026-12');

    expect(taxes).toEqual([{ rate: '19', netAmount: '100.00', taxAmount: '19.00' }]);
  });

  it('returns no debt after a payment is reversed and recorded again with an earlier date', async () => {
    const { manager, accountId } = await createDecemberInvoice();
    setDate('2027-01-08');
    const { body: misdatedPayment } = await recordPayment(manager, accountId, '500.00');
    await reversePayment(manager, accountId, misdatedPayment.id).expect(204);

    await recordPayment(manager, accountId, '500.00', { paidOn: '2026-12-28' }).expect(201);

    expect((await getReport(manager, '2026-12', '/debtors')).items).toEqual([]);
  });

  it('lists who owed at the end of the month, largest debt first', async () => {
    const { manager, accountId } = await createDecemberInvoice();
    await recordPayment(manager, accountId, '450.00');
    const other = await createInvoicedAccount('85.00');
    setDate('2027-01-08');
    await recordPayment(manager, other.accountId, '85.00');

    const { items } = await getReport(manager, '2026-12', '/debtors');

    expect(items).toMatchObject([
      { id: other.accountId, amount: '85.00' },
      { id: accountId, amount: '50.00' },
    ]);
  });
});

describe('closing a month', () => {
  it('keeps its report and the earlier one after a reversal', async () => {
    const { manager, accountId } = await createDecemberInvoice();
    setDate('2027-01-08');
    const { body: payment } = await recordPayment(manager, accountId, '500.00');
    setDate('2027-02-03');
    await changeMonth(manager, 'close', '2027-01').expect(204);
    const getReports = () =>
      Promise.all(['2026-12', '2027-01'].map(month => getReport(manager, month)));
    const closedReports = await getReports();

    await reversePayment(manager, accountId, payment.id).expect(204);

    expect(await getReports()).toEqual(closedReports);
  });

  it('returns 409 on its last day', async () => {
    setDate('2027-01-31');

    const response = await changeMonth(await factories.createManager(), 'close', '2027-01').expect(
      409,
    );

    expect(response.body.code).toBe('month_not_finished');
  });

  it('is undone for a month and the later ones by an admin', async () => {
    const admin = await factories.createUser({ roles: ['admin'] });
    await changeMonth(admin, 'close', '2026-12').expect(204);

    await changeMonth(admin, 'reopen', '2026-11').expect(204);

    const reports = await Promise.all(
      ['2026-10', '2026-11', '2026-12'].map(month => getReport(admin, month)),
    );
    expect(reports.map(report => report.status)).toEqual(['closed', 'finished', 'finished']);
  });

  it("keeps a reversal in its payment's month after the reopening", async () => {
    const { manager, accountId } = await createDecemberInvoice();
    const admin = await factories.createUser({ roles: ['admin'] });
    setDate('2027-01-08');
    await changeMonth(manager, 'close', '2026-12').expect(204);
    const { body: payment } = await recordPayment(manager, accountId, '500.00', {
      paidOn: '2026-12-28',
    });
    await changeMonth(admin, 'reopen', '2026-12').expect(204);

    await reversePayment(manager, accountId, payment.id).expect(204);

    expect((await getReport(manager, '2026-12')).receivedAmount).toBe('0.00');
  });
});

describe('GET /billing/report/export', () => {
  const PAYER_NAME = '=SUM(A1:A9)';

  async function exportEntries(format) {
    const { manager, accountId } = await createInvoicedAccount('1250.50');
    await recordPayment(manager, accountId, '625.25', { payerName: PAYER_NAME });
    const query = { section: 'school', month: '2027-01', format };
    const { body } = await requestAs(manager)
      .get('/billing/report/export')
      .query(query)
      .responseType('blob')
      .expect(200);
    return { content: body, manager };
  }

  it.each([
    ['csv', ',', '625.25'],
    ['csv_semicolon', ';', '625,25'],
  ])(
    'writes %s with who made each entry, and names as text',
    async (format, delimiter, expectedAmount) => {
      const { content, manager } = await exportEntries(format);

      const [, paymentRow] = parse(content, { bom: true, columns: true, delimiter });

      expect(paymentRow).toMatchObject({
        Credit: expectedAmount,
        Payer: `'${PAYER_NAME}`,
        'Entered by': manager.displayName,
      });
    },
  );

  it('writes a workbook with amounts as numbers and names as text', async () => {
    const { Sheets, SheetNames } = read((await exportEntries('xlsx')).content);

    expect(utils.sheet_to_json(Sheets[SheetNames[0]])).toMatchObject([
      { Debit: 1250.5 },
      { Credit: 625.25, Payer: PAYER_NAME },
    ]);
  });
});
